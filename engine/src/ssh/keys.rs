use russh::keys::ssh_key::{self, LineEnding};
use russh::keys::{self, Algorithm, HashAlg, PrivateKey, PublicKey, decode_secret_key};
use tokio::task::spawn_blocking;

use super::old_pem::OldPem;
use crate::error::{Error, ErrorKind, Result};
use crate::messages::{HostKey, KeyPair};

pub fn identify(key: &PublicKey) -> HostKey {
    HostKey {
        algorithm: key.algorithm().to_string(),
        fingerprint: key.fingerprint(HashAlg::Sha256).to_string(),
    }
}

pub fn generate() -> Result<KeyPair> {
    let key = PrivateKey::random(&mut rand::rng(), Algorithm::Ed25519);
    key.and_then(export)
        .map_err(|error| Error::new(ErrorKind::Internal, error))
}

pub async fn import(text: String, passphrase: Option<String>) -> Result<KeyPair> {
    // Trying a passphrase is slow by design, and must not hold up open terminals.
    let key = spawn_blocking(move || decode(&text, passphrase.as_deref())).await??;
    export(key).map_err(|_| invalid())
}

/// The libraries' own messages are left out, since they could quote the key.
pub fn decode(text: &str, passphrase: Option<&str>) -> Result<PrivateKey> {
    if text.contains("BEGIN DSA PRIVATE KEY") {
        return Err(unsupported());
    }
    let key = match decode_secret_key(text, None) {
        Ok(key) => key,
        Err(keys::Error::KeyIsEncrypted) => decrypt(text, passphrase)?,
        Err(_) if is_marked_encrypted(text) => decrypt(text, passphrase)?,
        Err(error) if is_unknown_type(&error) => return Err(unsupported()),
        Err(_) => return Err(invalid()),
    };
    match key.algorithm() {
        Algorithm::Ed25519 | Algorithm::Ecdsa { .. } | Algorithm::Rsa { .. } => Ok(key),
        _ => Err(unsupported()),
    }
}

fn is_marked_encrypted(text: &str) -> bool {
    let marks = [
        "BEGIN ENCRYPTED PRIVATE KEY",
        "Encryption: aes",
        OldPem::MARK,
    ];
    marks.iter().any(|mark| text.contains(mark))
}

fn decrypt(text: &str, passphrase: Option<&str>) -> Result<PrivateKey> {
    let Some(passphrase) = passphrase.filter(|passphrase| !passphrase.is_empty()) else {
        return Err(Error::new(
            ErrorKind::PassphraseNeeded,
            "The key has a passphrase.",
        ));
    };
    let wrong = || Error::new(ErrorKind::WrongPassphrase, "The passphrase is wrong.");
    let decoded = if text.contains(OldPem::MARK) {
        let pem = OldPem::parse(text).ok_or_else(invalid)?;
        decode_secret_key(&pem.decrypt(passphrase).ok_or_else(wrong)?, None)
    } else {
        decode_secret_key(text, Some(passphrase))
    };
    decoded.map_err(|error| {
        if is_unknown_type(&error) {
            unsupported()
        } else {
            wrong()
        }
    })
}

fn is_unknown_type(error: &keys::Error) -> bool {
    use ssh_key::Error::{AlgorithmUnknown, AlgorithmUnsupported};
    matches!(
        error,
        keys::Error::UnsupportedKeyType { .. }
            | keys::Error::UnknownAlgorithm(_)
            | keys::Error::SshKey(AlgorithmUnknown | AlgorithmUnsupported { .. })
    )
}

fn export(mut key: PrivateKey) -> ssh_key::Result<KeyPair> {
    key.set_comment("");
    let HostKey {
        algorithm,
        fingerprint,
    } = identify(key.public_key());
    Ok(KeyPair {
        private_key: key.to_openssh(LineEnding::LF)?.to_string(),
        public_key: key.public_key().to_openssh()?,
        algorithm,
        fingerprint,
    })
}

fn invalid() -> Error {
    Error::new(ErrorKind::InvalidKey, "This is not a whole private key.")
}

fn unsupported() -> Error {
    Error::new(
        ErrorKind::UnsupportedKey,
        "Only Ed25519, ECDSA and RSA keys are supported.",
    )
}
