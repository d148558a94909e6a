use std::time::Duration;

use data_encoding::BASE64;
use tokio::io::{AsyncRead, AsyncReadExt, AsyncWrite, AsyncWriteExt};
use tokio::time::{Instant, timeout_at};

use super::sockets::Sockets;
use super::{address, tls};
use crate::error::{Error, ErrorKind, Result};
use crate::messages::{Banner, BannerRequest};

pub async fn read(sockets: &Sockets, request: BannerRequest) -> Result<Banner> {
    let peer = address::parse(&request.ip, request.port)?;
    let deadline = Instant::now() + request.timeout_ms.into();
    let stream = timeout_at(deadline, sockets.connect_tcp(peer)).await??;
    stream.set_nodelay(true).ok();

    let (bytes, certificate) = if request.tls == Some(true) {
        let handshake = tls::handshake(stream, request.server_name.as_deref(), peer.ip());
        // `TimedOut` would say that the port never accepted.
        let (stream, certificate) = timeout_at(deadline, handshake)
            .await
            .map_err(|_| Error::new(ErrorKind::TlsFailed, "The handshake took too long."))??;
        (exchange(stream, &request, deadline).await, certificate)
    } else {
        (exchange(stream, &request, deadline).await, None)
    };
    Ok(Banner {
        data: BASE64.encode(&bytes),
        certificate,
    })
}

/// However the exchange ends, what has arrived by then is the banner.
async fn exchange(
    mut stream: impl AsyncRead + AsyncWrite + Unpin,
    request: &BannerRequest,
    deadline: Instant,
) -> Vec<u8> {
    if let Some(text) = &request.send {
        let send = async {
            stream.write_all(text.as_bytes()).await?;
            stream.flush().await
        };
        timeout_at(deadline, send).await.ok();
    }

    let mut stream = stream.take(request.max_bytes.into());
    let mut bytes = Vec::new();
    let mut wait_until = deadline;
    while let Ok(Ok(1..)) = timeout_at(wait_until, stream.read_buf(&mut bytes)).await {
        if let Some(quiet) = request.quiet_ms {
            wait_until = deadline.min(Instant::now() + Duration::from(quiet));
        }
    }
    bytes
}
