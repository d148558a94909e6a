//! One echo on a datagram ICMP socket, which needs no privilege on either phone.
//!
//! Each echo has its own socket. Packets that wait for ARP stay charged to their socket, so a
//! shared one would fill up part-way through a sweep.

use std::io;
use std::time::{Duration, Instant};

use socket2::Protocol;
use tokio::net::UdpSocket;
use tokio::time::timeout;

use super::address;
use super::sockets::Sockets;
use crate::error::Result;
use crate::messages::Echo;

const HEADER_LENGTH: usize = 8;

type Payload = [u8; 16];

struct Icmp {
    protocol: Protocol,
    request_type: u8,
    reply_type: u8,
}

const V4: Icmp = Icmp {
    protocol: Protocol::ICMPV4,
    request_type: 8,
    reply_type: 0,
};
const V6: Icmp = Icmp {
    protocol: Protocol::ICMPV6,
    request_type: 128,
    reply_type: 129,
};

pub async fn ping(sockets: &Sockets, ip: String, limit: Duration) -> Result<Echo> {
    let peer = address::parse(&ip, 0)?;
    let icmp = if peer.is_ipv4() { V4 } else { V6 };
    let socket = sockets.connect_datagrams(peer, icmp.protocol)?;
    let payload = rand::random();

    socket.writable().await?;
    let start = Instant::now();
    socket.send(&icmp.request(&payload)).await?;
    let mut echo = Echo::default();
    match timeout(limit, icmp.wait_for_reply(&socket, &payload)).await {
        Ok(Ok(())) => echo.rtt_ms = Some(start.elapsed().as_secs_f64() * 1000.0),
        // An error on receiving is a router's or a firewall's refusal.
        Ok(Err(_)) => {}
        Err(_) => echo.has_left = unsent_bytes(&socket).map(|bytes| bytes == 0),
    }
    Ok(echo)
}

#[cfg(any(target_os = "linux", target_os = "android"))]
fn unsent_bytes(socket: &UdpSocket) -> Option<u32> {
    use std::os::fd::AsRawFd;

    // The libc crate lacks it for Android.
    const SO_MEMINFO: libc::c_int = 55;

    let mut counters = [0u32; 3];
    let mut length = size_of_val(&counters) as libc::socklen_t;
    // SAFETY: the system writes at most `length` bytes, which is the size of `counters`.
    let status = unsafe {
        libc::getsockopt(
            socket.as_raw_fd(),
            libc::SOL_SOCKET,
            SO_MEMINFO,
            counters.as_mut_ptr().cast(),
            &mut length,
        )
    };
    let [_unread, _receive_limit, unsent] = counters;
    (status == 0).then_some(unsent)
}

#[cfg(not(any(target_os = "linux", target_os = "android")))]
fn unsent_bytes(_: &UdpSocket) -> Option<u32> {
    None
}

impl Icmp {
    fn request(&self, payload: &Payload) -> Vec<u8> {
        let [id_high, id_low] = rand::random();
        let mut packet = vec![self.request_type, 0, 0, 0, id_high, id_low, 0, 1];
        packet.extend(payload);
        // Only Apple's IPv4 needs this. Elsewhere the system writes its own over it.
        let checksum = internet_checksum::checksum(&packet);
        packet[2..4].copy_from_slice(&checksum);
        packet
    }

    async fn wait_for_reply(&self, socket: &UdpSocket, payload: &Payload) -> io::Result<()> {
        let mut packet = [0; 128];
        loop {
            let length = socket.recv(&mut packet).await?;
            if self.is_reply(&packet[..length], payload) {
                return Ok(());
            }
        }
    }

    fn is_reply(&self, packet: &[u8], payload: &Payload) -> bool {
        let message = without_ip_header(packet);
        message.first() == Some(&self.reply_type) && message.get(HEADER_LENGTH..) == Some(payload)
    }
}

/// Apple's systems leave the IPv4 header in front.
fn without_ip_header(packet: &[u8]) -> &[u8] {
    match packet.first() {
        Some(byte) if byte >> 4 == 4 => packet
            .get(usize::from(byte & 0x0f) * 4..)
            .unwrap_or_default(),
        _ => packet,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const PAYLOAD: Payload = [7; 16];
    const REDIRECT: u8 = 5;

    fn message(kind: u8, body: &[u8]) -> Vec<u8> {
        [&[kind, 0, 0, 0, 0, 0, 0, 0], body].concat()
    }

    fn in_ip_packet(message: &[u8]) -> Vec<u8> {
        [&[0x45][..], &[0; 19], message].concat()
    }

    #[test]
    fn a_request_has_a_valid_checksum() {
        assert_eq!(internet_checksum::checksum(&V4.request(&PAYLOAD)), [0, 0]);
    }

    #[test]
    fn a_reply_counts_with_or_without_its_ip_header() {
        let reply = message(V4.reply_type, &PAYLOAD);

        assert!(V4.is_reply(&reply, &PAYLOAD));
        assert!(V4.is_reply(&in_ip_packet(&reply), &PAYLOAD));
    }

    #[test]
    fn the_reply_to_another_echo_does_not_count() {
        assert!(!V4.is_reply(&message(V4.reply_type, &[8; 16]), &PAYLOAD));
    }

    #[test]
    fn a_redirect_that_quotes_the_echo_is_not_a_reply() {
        let redirect = message(REDIRECT, &in_ip_packet(&V4.request(&PAYLOAD)));

        assert!(!V4.is_reply(&redirect, &PAYLOAD));
    }
}
