//! One question to one server: over UDP, and again over TCP if the answer does not fit.

use std::net::SocketAddr;
use std::time::Duration;

use hickory_proto::op::{Edns, Header, Message, MessageType, Query};
use hickory_proto::serialize::binary::BinDecodable;
use socket2::Protocol;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::time::interval;

use crate::error::{Error, ErrorKind, Result};
use crate::net::sockets::Sockets;

/// The largest answer that crosses any network in one piece.
const UDP_PAYLOAD: u16 = 1232;
const RESEND_INTERVAL: Duration = Duration::from_secs(1);

pub async fn exchange(sockets: &Sockets, server: SocketAddr, query: Query) -> Result<Message> {
    let mut edns = Edns::new();
    edns.set_max_payload(UDP_PAYLOAD);
    let mut message = Message::query();
    message.metadata.recursion_desired = true;
    message.add_query(query).set_edns(edns);
    let question = message.to_vec().map_err(Error::invalid)?;

    let answer = match over_udp(sockets, server, &question, message.metadata.id).await? {
        Some(answer) => answer,
        None => over_tcp(sockets, server, &question).await?,
    };
    Message::from_vec(&answer)
        .map_err(|_| Error::new(ErrorKind::ServerFailed, "The server's answer is malformed."))
}

/// Gives nothing if the answer was cut short.
async fn over_udp(
    sockets: &Sockets,
    server: SocketAddr,
    question: &[u8],
    id: u16,
) -> Result<Option<Vec<u8>>> {
    let socket = sockets.connect_datagrams(server, Protocol::UDP)?;
    let mut sends = interval(RESEND_INTERVAL);
    let mut buffer = vec![0; 4096];
    loop {
        tokio::select! {
            _ = sends.tick() => {
                socket.send(question).await?;
            }
            length = socket.recv(&mut buffer) => {
                let answer = &buffer[..length?];
                if let Ok(Header { metadata, .. }) = Header::from_bytes(answer)
                    && metadata.id == id
                    && metadata.message_type == MessageType::Response
                {
                    return Ok((!metadata.truncation).then(|| answer.to_vec()));
                }
            }
        }
    }
}

async fn over_tcp(sockets: &Sockets, server: SocketAddr, question: &[u8]) -> Result<Vec<u8>> {
    let mut stream = sockets.connect_tcp(server).await?;
    let length = (question.len() as u16).to_be_bytes();
    stream.write_all(&[&length, question].concat()).await?;
    let mut answer = vec![0; stream.read_u16().await?.into()];
    stream.read_exact(&mut answer).await?;
    Ok(answer)
}
