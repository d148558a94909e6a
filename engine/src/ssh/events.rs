//! Turns russh's callbacks into things that a request can wait for.

use russh::client::{DisconnectReason, Handler, Session};
use russh::keys::PublicKeyOrCertificate;
use tokio::sync::{Mutex, mpsc, watch};

use super::failure::connection_lost;
use super::keys;
use crate::error::{Error, ErrorKind, Result};
use crate::messages::HostKey;

const MAX_UNREAD_BANNERS: usize = 16;

/// Lives as long as russh's task for the connection.
pub struct Listener {
    trusted_key: Option<HostKey>,
    refused_key: watch::Sender<Option<HostKey>>,
    banners: mpsc::Sender<String>,
    ending: watch::Sender<Error>,
}

pub struct Events {
    refused_key: watch::Receiver<Option<HostKey>>,
    banners: Mutex<mpsc::Receiver<String>>,
    ending: watch::Receiver<Error>,
}

pub fn listen(trusted_key: Option<HostKey>) -> (Listener, Events) {
    let (key_sender, refused_key) = watch::channel(None);
    let (banner_sender, banners) = mpsc::channel(MAX_UNREAD_BANNERS);
    let (ending_sender, ending) = watch::channel(connection_lost());
    let listener = Listener {
        trusted_key,
        refused_key: key_sender,
        banners: banner_sender,
        ending: ending_sender,
    };
    let events = Events {
        refused_key,
        banners: Mutex::new(banners),
        ending,
    };
    (listener, events)
}

impl Events {
    pub fn refused_key(&self) -> Option<HostKey> {
        self.refused_key.borrow().clone()
    }

    pub async fn next_banner(&self) -> Option<String> {
        self.banners.lock().await.recv().await
    }

    /// Waits for the connection to end, and says why it did.
    pub async fn ending(&self) -> Error {
        let mut ending = self.ending.clone();
        ending.changed().await.ok();
        ending.borrow().clone()
    }

    /// A call into russh sees only that the connection has gone. The listener knows why.
    pub async fn explain(&self, error: Error) -> Error {
        match error.kind {
            ErrorKind::ConnectionLost => self.ending().await,
            _ => error,
        }
    }
}

impl Handler for Listener {
    type Error = russh::Error;

    async fn check_server_key(
        &mut self,
        key: &PublicKeyOrCertificate,
    ) -> Result<bool, Self::Error> {
        let key = keys::identify(&key.public_key());
        let is_trusted = self
            .trusted_key
            .as_ref()
            .is_some_and(|trusted| trusted.fingerprint == key.fingerprint);
        if !is_trusted {
            self.refused_key.send_replace(Some(key));
        }
        Ok(is_trusted)
    }

    async fn auth_banner(&mut self, banner: &str, _: &mut Session) -> Result<(), Self::Error> {
        self.banners.try_send(banner.to_owned()).ok();
        Ok(())
    }

    async fn disconnected(
        &mut self,
        reason: DisconnectReason<Self::Error>,
    ) -> Result<(), Self::Error> {
        self.ending.send_replace(match reason {
            DisconnectReason::ReceivedDisconnect(info) => {
                Error::new(ErrorKind::Disconnected, info.message)
            }
            DisconnectReason::Error(error) => error.into(),
        });
        Ok(())
    }
}
