use std::sync::Arc;

use russh::client::{self, Handle, KeyboardInteractiveAuthResponse as Interactive};
use russh::keys::{HashAlg, PrivateKeyWithHashAlg};
use russh::{MethodKind, MethodSet};

use super::events::Listener;
use super::failure::no_common_algorithm;
use super::keys;
use crate::error::{Error, ErrorKind, Result};
use crate::messages::{AuthMethod, AuthPrompt, AuthResult, AuthStep};

/// OpenSSH's server takes no more answers than this. One packet could hold 50,000 prompts.
const MAX_PROMPTS: usize = 100;

pub async fn take_step(
    handle: &mut Handle<Listener>,
    step: AuthStep,
    allows_sha1: bool,
) -> Result<AuthResult> {
    Ok(match step {
        AuthStep::None { user } => handle.authenticate_none(user).await?.into(),
        AuthStep::Password { user, password } => {
            handle.authenticate_password(user, password).await?.into()
        }
        AuthStep::Key { user, private_key } => {
            let key = keys::decode(&private_key, None)?;
            let hash = if key.algorithm().is_rsa() {
                rsa_hash(handle, allows_sha1).await?
            } else {
                None
            };
            let key = PrivateKeyWithHashAlg::new(Arc::new(key), hash);
            // Signing at once saves the round trip of asking whether the key would do.
            handle
                .authenticate_publickey_direct(user, key)
                .await?
                .into()
        }
        AuthStep::Interactive { user } => handle
            .authenticate_keyboard_interactive_start(user, None)
            .await?
            .try_into()?,
        AuthStep::Answer { answers } => handle
            .authenticate_keyboard_interactive_respond(answers)
            .await?
            .try_into()?,
    })
}

/// To russh, no hash means SHA-1.
async fn rsa_hash(handle: &Handle<Listener>, allows_sha1: bool) -> Result<Option<HashAlg>> {
    match handle.best_supported_rsa_hash().await? {
        Some(Some(sha2)) => Ok(Some(sha2)),
        _ if allows_sha1 => Ok(None),
        Some(None) => Err(no_common_algorithm(vec!["ssh-rsa".into()])),
        // The server has not said what it takes.
        None => Ok(Some(HashAlg::Sha256)),
    }
}

impl From<client::AuthResult> for AuthResult {
    fn from(result: client::AuthResult) -> Self {
        match result {
            client::AuthResult::Success => Self::Success,
            client::AuthResult::Failure {
                remaining_methods,
                partial_success,
            } => failure(&remaining_methods, partial_success),
        }
    }
}

impl TryFrom<Interactive> for AuthResult {
    type Error = Error;

    fn try_from(response: Interactive) -> Result<Self> {
        Ok(match response {
            Interactive::Success => Self::Success,
            Interactive::Failure {
                remaining_methods,
                partial_success,
            } => failure(&remaining_methods, partial_success),
            Interactive::InfoRequest { prompts, .. } if prompts.len() > MAX_PROMPTS => {
                let message = "The server asks too many questions at once.";
                return Err(Error::new(ErrorKind::ProtocolError, message));
            }
            Interactive::InfoRequest {
                name,
                instructions,
                prompts,
            } => Self::Prompts {
                name,
                instructions,
                prompts: prompts.into_iter().map(prompt).collect(),
            },
        })
    }
}

fn prompt(client::Prompt { prompt: text, echo }: client::Prompt) -> AuthPrompt {
    AuthPrompt { text, echo }
}

fn failure(remaining: &MethodSet, partial_success: bool) -> AuthResult {
    let ours = |method: &MethodKind| match method {
        MethodKind::Password => Some(AuthMethod::Password),
        MethodKind::PublicKey => Some(AuthMethod::Key),
        MethodKind::KeyboardInteractive => Some(AuthMethod::Interactive),
        _ => None,
    };
    AuthResult::Failure {
        remaining_methods: remaining.iter().filter_map(ours).collect(),
        partial_success,
    }
}
