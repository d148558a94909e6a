//! Finds the addresses to connect to. The system's resolver knows search domains and VPN names.

use std::net::SocketAddr;
use std::time::Duration;

use dns_lookup::{AddrInfoHints, LookupError, LookupErrorKind, SockType, getaddrinfo};
use futures_util::FutureExt;
use futures_util::future::select_ok;
use tokio::task::spawn_blocking;
use tokio::time::timeout;

use crate::error::{Error, ErrorKind, Result};
use crate::mdns;
use crate::net::address;
use crate::net::sockets::Sockets;

pub async fn resolve(sockets: &Sockets, name: String, limit: Duration) -> Result<Vec<String>> {
    match address::parse(&name, 0) {
        Ok(_) => return Ok(vec![name]),
        Err(error) if name.contains(':') => return Err(error),
        Err(_) => {}
    }
    // iOS allows an app no multicast of its own, and its resolver does the same work.
    if !is_mdns_name(&name) || cfg!(target_os = "ios") {
        return timeout(limit, ask_system(name))
            .await
            .map_err(|_| no_answer())?;
    }

    sockets.local_network()?;
    // Some routers serve `.local` names by ordinary DNS.
    let first_found = select_ok([
        mdns::host::addresses(sockets, &name).boxed(),
        ask_system(name.clone()).boxed(),
    ]);
    let (addresses, _) = timeout(limit, first_found)
        .await
        .map_err(|_| no_such_name())??;
    Ok(addresses)
}

/// Longer names, such as `files.office.local`, belong to an office's own DNS.
fn is_mdns_name(name: &str) -> bool {
    let labels = name.trim_end_matches('.').split_once('.');
    labels.is_some_and(|(_, domain)| domain.eq_ignore_ascii_case("local"))
}

async fn ask_system(name: String) -> Result<Vec<String>> {
    spawn_blocking(move || {
        let hints = AddrInfoHints {
            socktype: SockType::Stream.into(),
            ..AddrInfoHints::default()
        };
        let entries = getaddrinfo(Some(&name), None, Some(hints)).map_err(system_failure)?;
        let addresses: Vec<_> = entries
            .flatten()
            .map(|entry| ip_text(entry.sockaddr))
            .collect();
        if addresses.is_empty() {
            Err(no_such_name())
        } else {
            Ok(addresses)
        }
    })
    .await?
}

fn ip_text(address: SocketAddr) -> String {
    match address {
        SocketAddr::V6(v6) if v6.scope_id() != 0 => format!("{}%{}", v6.ip(), v6.scope_id()),
        _ => address.ip().to_string(),
    }
}

fn system_failure(error: LookupError) -> Error {
    match error.kind() {
        LookupErrorKind::Again => no_answer(),
        LookupErrorKind::System => std::io::Error::from(error).into(),
        _ => no_such_name(),
    }
}

fn no_such_name() -> Error {
    Error::new(ErrorKind::NoSuchName, "There is no such name.")
}

fn no_answer() -> Error {
    Error::new(ErrorKind::NoAnswer, "The DNS server did not answer.")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn one_label_before_local_is_an_mdns_name() {
        assert!(is_mdns_name("pi.local"));
        assert!(is_mdns_name("Pi.LOCAL."));
    }

    #[test]
    fn other_names_are_left_to_the_system() {
        assert!(!is_mdns_name("files.office.local"));
        assert!(!is_mdns_name("local"));
    }
}
