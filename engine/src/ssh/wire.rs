//! The socket under russh, which tells neither what it has heard nor offers a way to cut it off.

use std::io;
use std::net::Shutdown;
use std::pin::Pin;
use std::sync::Arc;
use std::task::{Context, Poll, ready};

use parking_lot::Mutex;
use socket2::{SockRef, Socket};
use tokio::io::{AsyncRead, AsyncWrite, ReadBuf};
use tokio::net::TcpStream;
use tokio::sync::Notify;
use tokio::sync::futures::Notified;

/// Enough for whatever a server says before its version, and for most whole logins.
const GREETING_BYTES: usize = 8 * 1024;

/// The end that russh reads and writes.
pub struct Wire {
    stream: TcpStream,
    heard: Arc<Heard>,
}

/// The end that we keep. Dropping it cuts the wire, which ends russh's task whatever it waits for.
pub struct Tap {
    socket: Socket,
    heard: Arc<Heard>,
}

#[derive(Default)]
struct Heard {
    greeting: Mutex<Vec<u8>>,
    arrival: Notify,
}

pub fn tap(stream: TcpStream) -> io::Result<(Wire, Tap)> {
    // This fails only on a connection that is already lost, which the first read reports better.
    stream.set_nodelay(true).ok();
    let heard = Arc::<Heard>::default();
    let tap = Tap {
        socket: SockRef::from(&stream).try_clone()?,
        heard: heard.clone(),
    };
    Ok((Wire { stream, heard }, tap))
}

impl Tap {
    /// The first things that the server said.
    pub fn greeting(&self) -> String {
        String::from_utf8_lossy(&self.heard.greeting.lock()).into_owned()
    }

    /// Ends when anything arrives after this call.
    pub fn next_arrival(&self) -> Notified<'_> {
        self.heard.arrival.notified()
    }
}

impl Drop for Tap {
    fn drop(&mut self) {
        self.socket.shutdown(Shutdown::Both).ok();
    }
}

impl Heard {
    fn note(&self, bytes: &[u8]) {
        let mut greeting = self.greeting.lock();
        let room = GREETING_BYTES - greeting.len();
        greeting.extend(bytes.iter().take(room));
        if !bytes.is_empty() {
            self.arrival.notify_waiters();
        }
    }
}

impl AsyncRead for Wire {
    fn poll_read(
        mut self: Pin<&mut Self>,
        context: &mut Context,
        buffer: &mut ReadBuf,
    ) -> Poll<io::Result<()>> {
        let start = buffer.filled().len();
        ready!(Pin::new(&mut self.stream).poll_read(context, buffer))?;
        self.heard.note(&buffer.filled()[start..]);
        // Until its shell opens, OpenSSH holds each packet back until the last is acknowledged.
        // A delayed acknowledgement would add 40 ms to the login.
        #[cfg(any(target_os = "android", target_os = "linux"))]
        if self.heard.greeting.lock().len() < GREETING_BYTES {
            SockRef::from(&self.stream).set_tcp_quickack(true).ok();
        }
        Poll::Ready(Ok(()))
    }
}

impl AsyncWrite for Wire {
    fn poll_write(
        mut self: Pin<&mut Self>,
        context: &mut Context,
        bytes: &[u8],
    ) -> Poll<io::Result<usize>> {
        Pin::new(&mut self.stream).poll_write(context, bytes)
    }

    fn poll_flush(mut self: Pin<&mut Self>, context: &mut Context) -> Poll<io::Result<()>> {
        Pin::new(&mut self.stream).poll_flush(context)
    }

    /// Never fails, since russh would then drop the server's parting message.
    fn poll_shutdown(mut self: Pin<&mut Self>, context: &mut Context) -> Poll<io::Result<()>> {
        Pin::new(&mut self.stream)
            .poll_shutdown(context)
            .map(|_| Ok(()))
    }
}
