use std::io;
use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;

use socket2::{Domain, Protocol, Socket, Type};
use tokio::net::{TcpStream, UdpSocket};

use super::android;
use crate::error::{Error, ErrorKind, Result};
use crate::messages::LocalNetwork;

/// Opens every socket of the engine, each on the network that leads to its peer.
#[derive(Clone, Default)]
pub struct Sockets(Option<Arc<LocalNetwork>>);

impl Sockets {
    pub fn new(network: Option<LocalNetwork>) -> Self {
        Self(network.map(Arc::new))
    }

    pub fn local_network(&self) -> Result<&LocalNetwork> {
        let none = || Error::new(ErrorKind::NoLocalNetwork, "There is no local network.");
        self.0.as_deref().ok_or_else(none)
    }

    pub fn open(&self, peer: SocketAddr, kind: Type, protocol: Protocol) -> io::Result<Socket> {
        let socket = Socket::new(Domain::for_address(peer), kind, Some(protocol))?;
        socket.set_nonblocking(true)?;
        if let Some(network) = &self.0
            && let Some(handle) = &network.handle
            && is_on_link(network, peer.ip())
        {
            android::bind_to_network(&socket, handle)?;
        }
        Ok(socket)
    }

    pub fn connect_datagrams(&self, peer: SocketAddr, protocol: Protocol) -> io::Result<UdpSocket> {
        let socket = self.open(peer, Type::DGRAM, protocol)?;
        socket.connect(&peer.into())?;
        UdpSocket::from_std(socket.into())
    }

    pub async fn connect_tcp(&self, peer: SocketAddr) -> io::Result<TcpStream> {
        let socket = self.open(peer, Type::STREAM, Protocol::TCP)?;
        if let Err(error) = socket.connect(&peer.into())
            && error.raw_os_error() != Some(libc::EINPROGRESS)
        {
            return Err(error);
        }
        let stream = TcpStream::from_std(socket.into())?;
        stream.writable().await?;
        match stream.take_error()? {
            Some(error) => Err(as_remote_failure(error)),
            None => Ok(stream),
        }
    }
}

/// Once the first packet has left, these errors are a router's or a firewall's word about the host,
/// and not a failure of the phone.
fn as_remote_failure(error: io::Error) -> io::Error {
    match error.raw_os_error() {
        Some(libc::ENETUNREACH | libc::EACCES | libc::ENOPROTOOPT) => {
            io::Error::from_raw_os_error(libc::EHOSTUNREACH)
        }
        _ => error,
    }
}

fn is_on_link(network: &LocalNetwork, ip: IpAddr) -> bool {
    match ip {
        IpAddr::V4(ip) => {
            let shared_bits = (ip.to_bits() ^ network.address.to_bits()).leading_zeros();
            shared_bits >= network.prefix_length.into() || ip.is_link_local() || ip.is_multicast()
        }
        IpAddr::V6(ip) => ip.is_unicast_link_local(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_on_office_link(ip: &str) -> bool {
        let office = LocalNetwork {
            interface_name: "wlan0".into(),
            address: [10, 0, 21, 50].into(),
            prefix_length: 20,
            handle: None,
        };
        is_on_link(&office, ip.parse().unwrap())
    }

    #[test]
    fn the_whole_subnet_is_on_the_link() {
        assert!(is_on_office_link("10.0.16.0"));
        assert!(is_on_office_link("10.0.31.255"));
    }

    #[test]
    fn link_local_and_multicast_addresses_are_on_the_link() {
        assert!(is_on_office_link("169.254.3.4"));
        assert!(is_on_office_link("fe80::1"));
        assert!(is_on_office_link("224.0.0.251"));
    }

    #[test]
    fn other_addresses_keep_the_default_route() {
        assert!(!is_on_office_link("10.0.32.0"));
        assert!(!is_on_office_link("2001:db8::1"));
    }
}
