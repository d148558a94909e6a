use std::io;

use serde::Serialize;

pub type Result<T, E = Error> = std::result::Result<T, E>;

#[derive(Clone, Copy, Debug, PartialEq, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub enum ErrorKind {
    // The phone's own failures. The first two pass when fewer sockets are in use.
    NoDescriptors,
    NoBuffers,
    NetworkDown,
    NotPermitted,
    NoLocalNetwork,
    // Reaching a host.
    HostUnreachable,
    Refused,
    TimedOut,
    ConnectionLost,
    TlsFailed,
    // Names.
    NoSuchName,
    NoRecords,
    ServerFailed,
    NoAnswer,
    // SSH. With `Disconnected`, the message is the server's own.
    NotSsh,
    NoCommonAlgorithm,
    Disconnected,
    RequestRefused,
    ProtocolError,
    Closed,
    // Keys.
    PassphraseNeeded,
    WrongPassphrase,
    UnsupportedKey,
    InvalidKey,
    // Faults of the app or the engine.
    InvalidRequest,
    Internal,
}

#[derive(Clone, Debug, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(rename = "Failure", optional_fields))]
pub struct Error {
    pub kind: ErrorKind,
    pub message: String,
    /// With `noCommonAlgorithm`, the algorithms that the server offers instead.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub offered: Option<Vec<String>>,
}

impl Error {
    pub fn new(kind: ErrorKind, message: impl ToString) -> Self {
        Self {
            kind,
            message: message.to_string(),
            offered: None,
        }
    }

    pub fn invalid(message: impl ToString) -> Self {
        Self::new(ErrorKind::InvalidRequest, message)
    }

    /// Leaves the panic's own message out, since it could quote a request.
    pub fn panicked() -> Self {
        Self::new(ErrorKind::Internal, "The engine failed.")
    }

    pub fn closed() -> Self {
        Self::new(ErrorKind::Closed, "The app has closed it.")
    }
}

impl From<io::Error> for Error {
    fn from(error: io::Error) -> Self {
        let kind = match error.raw_os_error() {
            Some(libc::EMFILE | libc::ENFILE) => ErrorKind::NoDescriptors,
            Some(libc::ENOBUFS | libc::ENOMEM | libc::EAGAIN) => ErrorKind::NoBuffers,
            // The phone has run out of local ports.
            Some(libc::EADDRNOTAVAIL | libc::EADDRINUSE) => ErrorKind::NoBuffers,
            Some(libc::ENETDOWN | libc::ENETUNREACH | libc::ENODEV | libc::EAFNOSUPPORT) => {
                ErrorKind::NetworkDown
            }
            Some(libc::EACCES | libc::EPERM) => ErrorKind::NotPermitted,
            Some(libc::EHOSTUNREACH | libc::EHOSTDOWN) => ErrorKind::HostUnreachable,
            Some(libc::ECONNREFUSED) => ErrorKind::Refused,
            Some(libc::ETIMEDOUT) => ErrorKind::TimedOut,
            Some(libc::ECONNRESET | libc::ECONNABORTED | libc::ENOTCONN | libc::EPIPE) => {
                ErrorKind::ConnectionLost
            }
            _ if error.kind() == io::ErrorKind::UnexpectedEof => ErrorKind::ConnectionLost,
            _ => ErrorKind::Internal,
        };
        Self::new(kind, error)
    }
}

impl From<tokio::time::error::Elapsed> for Error {
    fn from(_: tokio::time::error::Elapsed) -> Self {
        Self::new(ErrorKind::TimedOut, "The host did not answer in time.")
    }
}

impl From<tokio::task::JoinError> for Error {
    fn from(_: tokio::task::JoinError) -> Self {
        Self::panicked()
    }
}
