use bytes::BytesMut;
use data_encoding::BASE64;
use futures_util::FutureExt;
use russh::client::Msg;
use russh::{Channel, ChannelMsg, ChannelReadHalf, ChannelWriteHalf, Pty, Sig};
use tokio::sync::Mutex;
use tokio_util::sync::CancellationToken;

use super::failure::{connection_lost, refused};
use crate::error::{Error, ErrorKind, Result};
use crate::messages::{Exit, ShellEnd, ShellOptions, SshRead};

const TERMINAL: &str = "xterm-256color";
/// Makes Backspace erase a whole character, not its last byte.
const MODES: &[(Pty, u32)] = &[(Pty::IUTF8, 1)];
const READ_BYTES: usize = 32 * 1024;
/// Nothing holds a server back while we look through its output for its answer to a request.
const MAX_EARLY_BYTES: usize = 256 * 1024;

/// Input and output are apart, so that a long paste and a waiting read never block each other.
pub struct Shell {
    input: ChannelWriteHalf<Msg>,
    output: Mutex<Output>,
    ended: CancellationToken,
}

struct Output {
    channel: ChannelReadHalf,
    unread: BytesMut,
    exit: Option<Exit>,
}

impl Shell {
    pub async fn open(channel: Channel<Msg>, options: ShellOptions) -> Result<Self> {
        let ShellOptions { cols, rows } = options;
        let (channel, input) = channel.split();
        // Both requests leave before either is answered, which saves a round trip.
        input
            .request_pty(true, TERMINAL, cols, rows, 0, 0, MODES)
            .await?;
        input.request_shell(true).await?;
        let mut output = Output {
            channel,
            unread: BytesMut::new(),
            exit: None,
        };
        output.expect_granted("a terminal").await?;
        output.expect_granted("a shell").await?;
        Ok(Self {
            input,
            output: Mutex::new(output),
            ended: CancellationToken::new(),
        })
    }

    /// Gives nothing if the connection ended under the running shell.
    pub async fn read(&self) -> Option<SshRead> {
        let mut output = self.output.lock().await;
        if let Some(bytes) = output.next_batch().await {
            return Some(SshRead::Data {
                data: BASE64.encode(&bytes),
            });
        }
        self.ended.cancel();
        let reason = ShellEnd::Exited(output.exit.clone()?);
        Some(SshRead::End { reason })
    }

    pub async fn write(&self, base64: &str) -> Result<()> {
        let bytes = BASE64
            .decode(base64.as_bytes())
            .map_err(|_| Error::invalid("The data is not base64."))?;
        match self
            .ended
            .run_until_cancelled(self.input.data_bytes(bytes))
            .await
        {
            Some(sent) => Ok(sent?),
            None => Err(Error::new(ErrorKind::Closed, "The shell has ended.")),
        }
    }

    pub async fn resize(&self, cols: u32, rows: u32) -> Result<()> {
        Ok(self.input.window_change(cols, rows, 0, 0).await?)
    }
}

impl Output {
    async fn expect_granted(&mut self, what: &str) -> Result<()> {
        while self.unread.len() <= MAX_EARLY_BYTES {
            match self.channel.wait().await.ok_or_else(connection_lost)? {
                ChannelMsg::Success => return Ok(()),
                ChannelMsg::Failure | ChannelMsg::Close => return Err(refused(what)),
                message => self.note(message),
            }
        }
        let message = format!("The server does not answer the request for {what}.");
        Err(Error::new(ErrorKind::ProtocolError, message))
    }

    /// Waits for some output, and adds whatever else is ready. Gives nothing at the end.
    async fn next_batch(&mut self) -> Option<BytesMut> {
        while self.unread.is_empty() {
            let message = self.channel.wait().await?;
            self.note(message);
        }
        while self.unread.len() < READ_BYTES
            && let Some(Some(message)) = self.channel.wait().now_or_never()
        {
            self.note(message);
        }
        Some(self.unread.split_to(self.unread.len().min(READ_BYTES)))
    }

    fn note(&mut self, message: ChannelMsg) {
        match message {
            ChannelMsg::Data { data } | ChannelMsg::ExtendedData { data, .. } => {
                self.unread.extend_from_slice(&data)
            }
            ChannelMsg::ExitStatus { exit_status } => {
                self.exit.get_or_insert_default().status = Some(exit_status)
            }
            ChannelMsg::ExitSignal { signal_name, .. } => {
                self.exit.get_or_insert_default().signal = Some(signal_text(signal_name))
            }
            ChannelMsg::Close => _ = self.exit.get_or_insert_default(),
            _ => {}
        }
    }
}

fn signal_text(signal: Sig) -> String {
    match signal {
        Sig::Custom(name) => name,
        known => format!("{known:?}"),
    }
}
