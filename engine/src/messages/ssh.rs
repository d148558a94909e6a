use serde::{Deserialize, Serialize};

use super::Milliseconds;

#[derive(Clone, Debug, Deserialize, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
pub struct HostKey {
    /// Such as `ssh-ed25519`. Every RSA key is `ssh-rsa`, whichever hash it signs with.
    pub algorithm: String,
    /// `SHA256:…`, as `ssh-keygen -l` prints it.
    pub fingerprint: String,
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
#[serde(rename_all = "camelCase")]
pub struct ConnectRequest {
    pub ip: String,
    pub port: u16,
    /// Its algorithm is asked for first. Any other key ends the connection before login.
    pub trusted_key: Option<HostKey>,
    /// Also offers SHA-1 and CBC, after everything else.
    pub allow_old_algorithms: bool,
    /// Covers the connection and the key exchange. Later steps have no limit of their own.
    pub timeout_ms: Milliseconds,
    /// A silent server is asked this often, and given up after three unanswered questions.
    pub keepalive_ms: Option<Milliseconds>,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum ConnectResult {
    Connected {
        id: u32,
    },
    #[serde(rename_all = "camelCase")]
    HostKeyUnknown {
        host_key: HostKey,
    },
    #[serde(rename_all = "camelCase")]
    HostKeyChanged {
        host_key: HostKey,
    },
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(
    tag = "kind",
    rename_all = "camelCase",
    rename_all_fields = "camelCase"
)]
pub enum SshAction {
    Auth { step: AuthStep },
    NextBanner,
    OpenShell(ShellOptions),
    Exec(ExecRequest),
    Read,
    Write { data: String },
    Resize { cols: u32, rows: u32 },
    CheckAlive { timeout_ms: Milliseconds },
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(
    tag = "kind",
    rename_all = "camelCase",
    rename_all_fields = "camelCase"
)]
pub enum AuthStep {
    None { user: String },
    Password { user: String, password: String },
    Key { user: String, private_key: String },
    Interactive { user: String },
    Answer { answers: Vec<String> },
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub enum AuthMethod {
    Password,
    Key,
    Interactive,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
pub struct AuthPrompt {
    pub text: String,
    pub echo: bool,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(
    tag = "kind",
    rename_all = "camelCase",
    rename_all_fields = "camelCase"
)]
pub enum AuthResult {
    Success,
    Failure {
        remaining_methods: Vec<AuthMethod>,
        partial_success: bool,
    },
    Prompts {
        name: String,
        instructions: String,
        prompts: Vec<AuthPrompt>,
    },
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
pub struct ShellOptions {
    pub cols: u32,
    pub rows: u32,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum SshRead {
    Data { data: String },
    End { reason: ShellEnd },
}

#[derive(Clone, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum ShellEnd {
    Exited(Exit),
    Disconnected { message: String },
    ConnectionLost,
    Closed,
}

#[derive(Clone, Default, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
pub struct Exit {
    #[serde(skip_serializing_if = "Option::is_none")]
    pub status: Option<u32>,
    /// Such as `KILL`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub signal: Option<String>,
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
#[serde(rename_all = "camelCase")]
pub struct ExecRequest {
    pub command: String,
    /// Text.
    pub stdin: Option<String>,
    pub timeout_ms: Milliseconds,
}

/// Holds the first 64 KB of each stream, as text.
#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
#[serde(rename_all = "camelCase")]
pub struct ExecResult {
    #[serde(skip_serializing_if = "Option::is_none")]
    pub exit_status: Option<u32>,
    pub stdout: String,
    pub stderr: String,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct KeyPair {
    /// In OpenSSH's format, without a passphrase.
    pub private_key: String,
    /// A line for `authorized_keys`, without a comment.
    pub public_key: String,
    pub algorithm: String,
    pub fingerprint: String,
}
