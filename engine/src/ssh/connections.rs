use std::sync::atomic::{AtomicU32, Ordering};

use serde_json::{Value, json};

use super::connect::{Outcome, connect};
use super::connection::Connection;
use crate::error::{Error, Result};
use crate::messages::{ConnectRequest, ConnectResult, ShellEnd, SshAction, SshRead};
use crate::net::sockets::Sockets;
use crate::table::Table;

/// Outlives a reset, so that a late keystroke for an old connection never reaches a new one.
static NEXT_ID: AtomicU32 = AtomicU32::new(1);

#[derive(Default)]
pub struct Connections(Table<Connection>);

impl Connections {
    pub async fn connect(
        &self,
        sockets: &Sockets,
        request: ConnectRequest,
    ) -> Result<ConnectResult> {
        Ok(match connect(sockets, &request).await? {
            Outcome::Connected(connection) => {
                let id = NEXT_ID.fetch_add(1, Ordering::Relaxed);
                self.0.insert(id, *connection);
                ConnectResult::Connected { id }
            }
            Outcome::Untrusted(host_key) => match request.trusted_key {
                Some(_) => ConnectResult::HostKeyChanged { host_key },
                None => ConnectResult::HostKeyUnknown { host_key },
            },
        })
    }

    pub async fn act(&self, id: u32, action: SshAction) -> Result<Value> {
        let once_closed = answer_once_closed(&action);
        let answer = self
            .0
            .with(id, |connection| async move { connection.act(action).await });
        answer.await.unwrap_or(once_closed)
    }

    pub async fn close(&self, id: u32) {
        if let Some(connection) = self.0.remove(id) {
            connection.say_goodbye().await;
        }
    }
}

fn answer_once_closed(action: &SshAction) -> Result<Value> {
    match action {
        SshAction::Read => Ok(json!(SshRead::End {
            reason: ShellEnd::Closed
        })),
        SshAction::NextBanner => Ok(Value::Null),
        SshAction::CheckAlive { .. } => Ok(Value::Bool(false)),
        _ => Err(Error::closed()),
    }
}
