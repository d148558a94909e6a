use std::sync::Arc;

use russh::client::connect_stream;
use tokio::time::{Instant, timeout_at};

use super::connection::Connection;
use super::{config, events, wire};
use crate::error::{Error, ErrorKind, Result};
use crate::messages::{ConnectRequest, HostKey};
use crate::net::address;
use crate::net::sockets::Sockets;

/// What OpenSSH says in place of its version when it turns a client away.
const OPENSSH_REFUSALS: [&str; 2] = ["Exceeded MaxStartups", "Not allowed at this time"];

pub enum Outcome {
    Connected(Box<Connection>),
    Untrusted(HostKey),
}

pub async fn connect(sockets: &Sockets, request: &ConnectRequest) -> Result<Outcome> {
    let peer = address::parse(&request.ip, request.port)?;
    let config = Arc::new(config::for_request(request)?);
    let deadline = Instant::now() + request.timeout_ms.into();
    let (wire, tap) = wire::tap(timeout_at(deadline, sockets.connect_tcp(peer)).await??)?;
    let (listener, events) = events::listen(request.trusted_key.clone());

    let error = match timeout_at(deadline, connect_stream(config, wire, listener)).await {
        Ok(Ok(handle)) => {
            let connection = Connection::new(handle, events, tap, request.allow_old_algorithms);
            return Ok(Outcome::Connected(Box::new(connection)));
        }
        Ok(Err(error)) => events.explain(error.into()).await,
        Err(elapsed) => elapsed.into(),
    };
    match events.refused_key() {
        Some(key) => Ok(Outcome::Untrusted(key)),
        None => Err(fault_in_greeting(&tap.greeting()).unwrap_or(error)),
    }
}

fn fault_in_greeting(greeting: &str) -> Option<Error> {
    let is_version = |line: &str| line.starts_with("SSH-2.0-") || line.starts_with("SSH-1.99-");
    if greeting.is_empty() || greeting.lines().any(is_version) {
        None
    } else if OPENSSH_REFUSALS.contains(&greeting.trim()) {
        Some(Error::new(ErrorKind::Disconnected, greeting.trim()))
    } else {
        Some(Error::new(ErrorKind::NotSsh, "This is not an SSH server."))
    }
}
