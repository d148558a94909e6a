//! One question to one server: over UDP, and again over TCP if the answer does not fit.

use std::net::SocketAddr;
use std::time::Duration;

use hickory_proto::op::{Edns, Header, Message, MessageType, Query};
use hickory_proto::serialize::binary::{BinDecodable, BinDecoder};
use socket2::Protocol;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::time::interval;

use crate::error::{Error, ErrorKind, Result};
use crate::net::sockets::Sockets;

/// The largest answer that crosses any network in one piece.
const UDP_PAYLOAD: u16 = 1232;
const RESEND_INTERVAL: Duration = Duration::from_secs(1);

pub async fn exchange(sockets: &Sockets, server: SocketAddr, query: Query) -> Result<Message> {
    let question = Question::new(query)?;
    let answer = match over_udp(sockets, server, &question).await? {
        Some(answer) => answer,
        None => over_tcp(sockets, server, &question).await?,
    };
    Message::from_vec(&answer).map_err(|_| malformed())
}

struct Question {
    id: u16,
    query: Query,
    packet: Vec<u8>,
}

impl Question {
    fn new(query: Query) -> Result<Self> {
        let mut edns = Edns::new();
        edns.set_max_payload(UDP_PAYLOAD);
        let mut message = Message::query();
        message.metadata.recursion_desired = true;
        message.add_query(query.clone()).set_edns(edns);
        Ok(Self {
            id: message.metadata.id,
            query,
            packet: message.to_vec().map_err(Error::invalid)?,
        })
    }

    /// Gives nothing unless the packet answers this question.
    fn header_of_answer(&self, packet: &[u8]) -> Option<Header> {
        let mut decoder = BinDecoder::new(packet);
        let header = Header::read(&mut decoder).ok()?;
        let is_reply =
            header.metadata.id == self.id && header.metadata.message_type == MessageType::Response;
        let is_on_topic = match header.counts.queries {
            // Some servers leave the question out when they have no answer to it.
            0 => header.counts.answers == 0,
            _ => Query::read(&mut decoder).ok()? == self.query,
        };
        (is_reply && is_on_topic).then_some(header)
    }
}

/// Gives nothing if the answer was cut short.
async fn over_udp(
    sockets: &Sockets,
    server: SocketAddr,
    question: &Question,
) -> Result<Option<Vec<u8>>> {
    let socket = sockets.connect_datagrams(server, Protocol::UDP)?;
    let mut sends = interval(RESEND_INTERVAL);
    let mut buffer = vec![0; 4096];
    loop {
        tokio::select! {
            _ = sends.tick() => {
                socket.send(&question.packet).await?;
            }
            length = socket.recv(&mut buffer) => {
                let answer = &buffer[..length?];
                if let Some(header) = question.header_of_answer(answer) {
                    return Ok((!header.metadata.truncation).then(|| answer.to_vec()));
                }
            }
        }
    }
}

async fn over_tcp(sockets: &Sockets, server: SocketAddr, question: &Question) -> Result<Vec<u8>> {
    let mut stream = sockets.connect_tcp(server).await?;
    let length = (question.packet.len() as u16).to_be_bytes();
    stream
        .write_all(&[&length[..], &question.packet].concat())
        .await?;
    let mut answer = vec![0; stream.read_u16().await?.into()];
    stream.read_exact(&mut answer).await?;
    question.header_of_answer(&answer).ok_or_else(malformed)?;
    Ok(answer)
}

fn malformed() -> Error {
    Error::new(ErrorKind::ServerFailed, "The server's answer is malformed.")
}
