use std::time::Duration;

use russh::client::{Handle, Msg};
use russh::{Channel, Disconnect};
use serde_json::{Value, json};
use tokio::sync::{OnceCell, RwLock};
use tokio::time::timeout;
use tokio_util::sync::CancellationToken;

use super::events::{Events, Listener};
use super::shell::Shell;
use super::wire::Tap;
use super::{auth, exec};
use crate::error::{Error, ErrorKind, Result};
use crate::messages::{
    AuthResult, AuthStep, ExecRequest, ExecResult, ShellEnd, ShellOptions, SshAction, SshRead,
};

const GOODBYE_LIMIT: Duration = Duration::from_millis(100);

pub struct Connection {
    handle: RwLock<Handle<Listener>>,
    events: Events,
    tap: Tap,
    allows_sha1: bool,
    login_over: CancellationToken,
    shell: OnceCell<Shell>,
}

impl Connection {
    pub fn new(handle: Handle<Listener>, events: Events, tap: Tap, allows_sha1: bool) -> Self {
        Self {
            handle: RwLock::new(handle),
            events,
            tap,
            allows_sha1,
            login_over: CancellationToken::new(),
            shell: OnceCell::new(),
        }
    }

    pub async fn act(&self, action: SshAction) -> Result<Value> {
        match self.perform(action).await {
            Err(error) => Err(self.events.explain(error).await),
            answer => answer,
        }
    }

    /// Spares the server's log a broken connection, where the link still works.
    pub async fn say_goodbye(&self) {
        let goodbye = async {
            let handle = self.handle.read().await;
            handle
                .disconnect(Disconnect::ByApplication, "", "")
                .await
                .ok();
            self.events.ending().await
        };
        timeout(GOODBYE_LIMIT, goodbye).await.ok();
    }

    async fn perform(&self, action: SshAction) -> Result<Value> {
        Ok(match action {
            SshAction::Auth { step } => json!(self.authenticate(step).await?),
            SshAction::NextBanner => json!(self.next_banner().await),
            SshAction::OpenShell(options) => json!(self.open_shell(options).await?),
            SshAction::Exec(request) => json!(self.exec(request).await?),
            SshAction::Read => json!(self.read().await?),
            SshAction::Write { data } => json!(self.write(&data).await?),
            SshAction::Resize { cols, rows } => json!(self.shell()?.resize(cols, rows).await?),
            SshAction::CheckAlive { timeout_ms } => json!(self.is_alive(timeout_ms.into()).await),
        })
    }

    async fn authenticate(&self, step: AuthStep) -> Result<AuthResult> {
        let mut handle = self.handle.write().await;
        if self.login_over.is_cancelled() {
            return Err(Error::invalid("The login is over."));
        }
        let result = auth::take_step(&mut handle, step, self.allows_sha1).await?;
        match &result {
            AuthResult::Success => self.login_over.cancel(),
            // russh reports a lost connection as a failure with no methods left. It is a real
            // failure only if the connection ended because the server refused every method.
            AuthResult::Failure {
                remaining_methods, ..
            } if remaining_methods.is_empty() && handle.is_closed() => {
                let ending = self.events.ending().await;
                if ending.kind != ErrorKind::RequestRefused {
                    return Err(ending);
                }
            }
            _ => {}
        }
        Ok(result)
    }

    async fn next_banner(&self) -> Option<String> {
        tokio::select! {
            biased;
            banner = self.events.next_banner() => banner,
            () = self.login_over.cancelled() => None,
        }
    }

    async fn open_channel(&self) -> Result<Channel<Msg>> {
        if !self.login_over.is_cancelled() {
            return Err(Error::invalid("Nobody has logged in."));
        }
        Ok(self.handle.read().await.channel_open_session().await?)
    }

    async fn open_shell(&self, options: ShellOptions) -> Result<()> {
        let open = || async { Shell::open(self.open_channel().await?, options).await };
        self.shell.get_or_try_init(open).await?;
        Ok(())
    }

    async fn exec(&self, request: ExecRequest) -> Result<ExecResult> {
        exec::run(self.open_channel(), request).await
    }

    fn shell(&self) -> Result<&Shell> {
        self.shell
            .get()
            .ok_or_else(|| Error::invalid("No shell is open."))
    }

    async fn read(&self) -> Result<SshRead> {
        if let Some(read) = self.shell()?.read().await {
            return Ok(read);
        }
        let Error { kind, message, .. } = self.events.ending().await;
        let reason = match kind {
            ErrorKind::Disconnected => ShellEnd::Disconnected { message },
            _ => ShellEnd::ConnectionLost,
        };
        Ok(SshRead::End { reason })
    }

    async fn write(&self, base64: &str) -> Result<()> {
        // russh would wait for ever for room in the window of a lost connection.
        tokio::select! {
            result = self.shell()?.write(base64) => result,
            error = self.events.ending() => Err(error),
        }
    }

    /// Any bytes count, since some servers answer a keepalive only with "not implemented".
    async fn is_alive(&self, limit: Duration) -> bool {
        let answer = async {
            let arrival = self.tap.next_arrival();
            self.handle.read().await.send_keepalive(true).await.ok();
            arrival.await;
        };
        tokio::select! {
            answered = timeout(limit, answer) => answered.is_ok(),
            _ = self.events.ending() => false,
        }
    }
}
