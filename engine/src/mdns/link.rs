use std::collections::HashSet;
use std::io;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::time::Duration;

use futures_util::FutureExt;
use hickory_proto::rr::Record;
use socket2::{Protocol, Socket, Type};
use tokio::net::UdpSocket;
use tokio::time::{Instant, sleep_until};

use super::packet::{self, Question};
use crate::error::{Error, ErrorKind, Result};
use crate::net::sockets::Sockets;

const GROUP_IP: Ipv4Addr = Ipv4Addr::new(224, 0, 0, 251);
const GROUP: SocketAddr = SocketAddr::new(IpAddr::V4(GROUP_IP), 5353);
const MAX_PACKET_LENGTH: usize = 9000;
const MAX_PACKETS_AT_ONCE: usize = 100;
/// Every device answers the first question at the same moment.
const RECEIVE_BUFFER_BYTES: usize = 1024 * 1024;
const FIRST_REPEAT: Duration = Duration::from_secs(1);
/// Answers lead to further questions, so without this a flood of them would make us flood too.
const MAX_QUESTIONS_PER_ROUND: usize = 4096;

/// Asks the local network, and hears its answers.
///
/// Each question leaves from two ports. From a port of our own it draws a direct answer at once,
/// which Wi-Fi loses less often than multicast. Some devices answer only the standard port.
pub struct Link {
    direct: UdpSocket,
    /// Absent if another app will not share the port.
    standard: Option<UdpSocket>,
    round: Round,
    repeat_at: Instant,
    repeat_after: Duration,
}

impl Link {
    pub fn open(sockets: &Sockets) -> Result<Self> {
        let address = sockets.local_network()?.address;
        let direct = open_direct(sockets, address).map_err(|error| match error.kind() {
            io::ErrorKind::AddrNotAvailable => Error::new(ErrorKind::NetworkDown, error),
            _ => error.into(),
        })?;
        let standard = match open_standard(sockets, address) {
            Err(error) if error.kind() == io::ErrorKind::AddrInUse => None,
            socket => Some(socket?),
        };
        Ok(Self {
            direct,
            standard,
            round: Round::default(),
            repeat_at: Instant::now() + FIRST_REPEAT,
            repeat_after: FIRST_REPEAT,
        })
    }

    /// Sends those of the questions that are new, or due to be repeated.
    pub async fn ask(&mut self, mut questions: Vec<Question>) -> Result<()> {
        questions.retain(|question| self.round.admit(question));
        for mut query in packet::queries(questions) {
            self.direct
                .send_to(&query.to_vec().map_err(Error::invalid)?, GROUP)
                .await?;
            if let Some(standard) = &self.standard {
                query.metadata.id = 0;
                standard
                    .send_to(&query.to_vec().map_err(Error::invalid)?, GROUP)
                    .await?;
            }
        }
        Ok(())
    }

    /// Waits for answers and gives all that are ready, or gives none when it is time to ask again.
    pub async fn hear(&mut self) -> Result<Vec<Record>> {
        let mut records = self.hear_one_packet().await?;
        for _ in 1..MAX_PACKETS_AT_ONCE {
            let Some(more) = self.hear_one_packet().now_or_never() else {
                break;
            };
            records.extend(more?);
        }
        Ok(records)
    }

    async fn hear_one_packet(&mut self) -> Result<Vec<Record>> {
        tokio::select! {
            records = receive(&self.direct) => records,
            Some(records) = async { Some(receive(self.standard.as_ref()?).await) } => records,
            () = sleep_until(self.repeat_at) => {
                self.round = Round::default();
                self.repeat_at = Instant::now() + self.repeat_after;
                self.repeat_after *= 2;
                Ok(Vec::new())
            }
        }
    }
}

/// The questions that have left since it was last time to repeat them.
#[derive(Default)]
struct Round(HashSet<Question>);

impl Round {
    fn admit(&mut self, question: &Question) -> bool {
        self.0.len() < MAX_QUESTIONS_PER_ROUND && self.0.insert(question.clone())
    }
}

async fn receive(socket: &UdpSocket) -> Result<Vec<Record>> {
    let mut bytes = Vec::with_capacity(MAX_PACKET_LENGTH);
    socket.recv_buf_from(&mut bytes).await?;
    Ok(packet::answers(&bytes).unwrap_or_default())
}

fn open_direct(sockets: &Sockets, address: Ipv4Addr) -> io::Result<UdpSocket> {
    let socket = open_sender(sockets, address)?;
    socket.bind(&SocketAddr::from((address, 0)).into())?;
    UdpSocket::from_std(socket.into())
}

fn open_standard(sockets: &Sockets, address: Ipv4Addr) -> io::Result<UdpSocket> {
    let socket = open_sender(sockets, address)?;
    socket.set_reuse_address(true)?;
    socket.set_reuse_port(true)?;
    // Linux would also deliver what other programs have subscribed to on other interfaces.
    #[cfg(target_os = "linux")]
    socket.set_multicast_all_v4(false)?;
    socket.bind(&SocketAddr::from((Ipv4Addr::UNSPECIFIED, GROUP.port())).into())?;
    socket.join_multicast_v4(&GROUP_IP, &address)?;
    UdpSocket::from_std(socket.into())
}

fn open_sender(sockets: &Sockets, address: Ipv4Addr) -> io::Result<Socket> {
    let socket = sockets.open(GROUP, Type::DGRAM, Protocol::UDP)?;
    socket.set_multicast_if_v4(&address)?;
    socket.set_multicast_ttl_v4(255)?;
    socket.set_recv_buffer_size(RECEIVE_BUFFER_BYTES)?;
    Ok(socket)
}

#[cfg(test)]
mod tests {
    use hickory_proto::rr::RecordType;

    use super::*;

    fn admitted(hosts: impl IntoIterator<Item = usize>) -> usize {
        let mut round = Round::default();
        let name = |n| packet::parse_name(&format!("host{n}.local")).unwrap();
        let is_admitted = |n: &usize| round.admit(&(name(*n), RecordType::A));
        hosts.into_iter().filter(is_admitted).count()
    }

    #[test]
    fn a_question_leaves_once_in_a_round() {
        assert_eq!(admitted([1, 2, 1]), 2);
    }

    #[test]
    fn of_a_flood_of_questions_only_the_first_leave() {
        assert_eq!(admitted(0..10_000), MAX_QUESTIONS_PER_ROUND);
    }
}
