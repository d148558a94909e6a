use std::sync::Arc;

use futures_util::FutureExt;
use futures_util::future::BoxFuture;
use serde::Serialize;
use serde_json::{Value, json};
use tokio_util::sync::CancellationToken;

use crate::dns::{lookup, resolve};
use crate::error::Result;
use crate::mdns::browse::Browses;
use crate::messages::Request;
use crate::net::sockets::Sockets;
use crate::net::{banner, ping, probe};
use crate::ssh::connections::Connections;
use crate::ssh::keys;

/// What requests share. A reset replaces it, which closes everything that it held.
#[derive(Clone, Default)]
pub struct Context {
    pub sockets: Sockets,
    pub reset: CancellationToken,
    browses: Arc<Browses>,
    connections: Arc<Connections>,
}

pub fn dispatch(request: Request, context: &Context) -> BoxFuture<'_, Result<Value>> {
    let Context {
        sockets,
        browses,
        connections,
        ..
    } = context;
    match request {
        Request::Reset | Request::SetLocalNetwork { .. } => answer(async { Ok(()) }),
        Request::TcpProbe {
            ip,
            port,
            timeout_ms,
        } => answer(probe::probe(sockets, ip, port, timeout_ms.into())),
        Request::IcmpPing { ip, timeout_ms } => answer(ping::ping(sockets, ip, timeout_ms.into())),
        Request::ReadBanner(request) => answer(banner::read(sockets, request)),
        Request::DnsLookup(request) => answer(lookup::look_up(sockets, request)),
        Request::ResolveHost { name, timeout_ms } => {
            answer(resolve::resolve(sockets, name, timeout_ms.into()))
        }
        Request::MdnsStart(request) => answer(browses.start(sockets, request)),
        Request::MdnsNext { id } => answer(browses.next(id)),
        Request::MdnsStop { id } => answer(async move { browses.stop(id) }.map(Ok)),
        Request::SshConnect(request) => answer(connections.connect(sockets, request)),
        Request::Ssh { id, action } => answer(connections.act(id, action)),
        Request::SshClose { id } => answer(connections.close(id).map(Ok)),
        Request::KeyGenerate => answer(async { keys::generate() }),
        Request::KeyImport { text, passphrase } => answer(keys::import(text, passphrase)),
    }
}

/// Boxed, so that each of a thousand probes does not carry the room that an SSH handshake needs.
fn answer<'a, T: Serialize>(
    work: impl Future<Output = Result<T>> + Send + 'a,
) -> BoxFuture<'a, Result<Value>> {
    work.map(|result| Ok(json!(result?))).boxed()
}
