use std::io::ErrorKind::{BrokenPipe, ConnectionRefused, ConnectionReset, TimedOut};
use std::time::{Duration, Instant};

use tokio::time::timeout;

use super::address;
use super::sockets::Sockets;
use crate::error::Result;
use crate::messages::{PortState, Probe};

pub async fn probe(sockets: &Sockets, ip: String, port: u16, limit: Duration) -> Result<Probe> {
    let peer = address::parse(&ip, port)?;
    let start = Instant::now();
    let state = match timeout(limit, sockets.connect_tcp(peer)).await {
        // On the phone's own address, a socket that is given the probed port connects to itself.
        Ok(Ok(stream)) if stream.local_addr().is_ok_and(|local| local == peer) => PortState::Closed,
        Ok(Ok(_)) => PortState::Open,
        Ok(Err(error)) => match error.kind() {
            ConnectionRefused => PortState::Closed,
            // The server accepted, and hung up before we looked.
            ConnectionReset | BrokenPipe => PortState::Open,
            TimedOut => PortState::Filtered,
            _ => return Err(error.into()),
        },
        Err(_) => PortState::Filtered,
    };
    let rtt_ms = start.elapsed().as_secs_f64() * 1000.0;
    Ok(Probe { state, rtt_ms })
}
