use russh::keys::ssh_encoding::Error::CharacterEncoding;

use crate::error::{Error, ErrorKind};

pub fn connection_lost() -> Error {
    Error::new(ErrorKind::ConnectionLost, "The connection was lost.")
}

pub fn refused(what: &str) -> Error {
    Error::new(
        ErrorKind::RequestRefused,
        format!("The server refused {what}."),
    )
}

pub fn no_common_algorithm(mut offered: Vec<String>) -> Error {
    // These announce extensions, and are no algorithms.
    offered.retain(|name| !name.starts_with("ext-info-") && !name.starts_with("kex-strict-"));
    Error {
        kind: ErrorKind::NoCommonAlgorithm,
        message: format!("The server offers only {}.", offered.join(", ")),
        offered: Some(offered),
    }
}

impl From<russh::Error> for Error {
    fn from(error: russh::Error) -> Self {
        use russh::Error::*;
        match error {
            IO(_) | HUP | Disconnect | KeepaliveTimeout | SendError | RecvError => {
                connection_lost()
            }
            NoCommonAlgo { theirs, .. } => no_common_algorithm(theirs),
            ChannelOpenFailure(_) => refused("a session"),
            NoAuthMethod => refused("every way to log in"),
            // russh decodes strictly, and gives up before we see the text.
            SshEncoding(CharacterEncoding) => Self::new(
                ErrorKind::ProtocolError,
                "The server's login banner or prompt is not UTF-8 text. \
                 Convert it on the server, then try again.",
            ),
            _ => Self::new(ErrorKind::ProtocolError, error),
        }
    }
}
