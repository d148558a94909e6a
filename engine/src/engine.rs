use std::io;
use std::panic::AssertUnwindSafe;

use futures_util::FutureExt;
use parking_lot::Mutex;
use serde::Serialize;
use serde_json::Value;
use tokio::runtime::{Builder, Runtime};

use crate::dispatch::{Context, dispatch};
use crate::error::{Error, Result};
use crate::messages::Request;
use crate::net::descriptors;
use crate::net::sockets::Sockets;

pub struct Engine {
    runtime: Runtime,
    context: Mutex<Context>,
}

impl Engine {
    pub fn new() -> io::Result<Self> {
        descriptors::make_room();
        let runtime = Builder::new_multi_thread()
            .worker_threads(2)
            .thread_name("lanterm-engine")
            .enable_all()
            .build()?;
        Ok(Self {
            runtime,
            context: Mutex::default(),
        })
    }

    /// Starts a request. `reply` is called once, from any thread, and failures are answers too.
    pub fn call(&self, request: &str, reply: impl FnOnce(String) + Send + 'static) {
        match parse(request) {
            Ok(request) => {
                let context = self.context_for(&request);
                self.runtime
                    .spawn(async move { reply(respond(run(request, context)).await) });
            }
            Err(error) => reply(encode(Err(error))),
        }
    }

    /// Tasks run in any order, so a request that affects later ones takes effect here.
    fn context_for(&self, request: &Request) -> Context {
        let mut context = self.context.lock();
        match request {
            Request::Reset => std::mem::take(&mut *context).reset.cancel(),
            Request::SetLocalNetwork { network } => context.sockets = Sockets::new(network.clone()),
            _ => {}
        }
        context.clone()
    }
}

fn parse(request: &str) -> Result<Request> {
    // The parser's own message quotes the input, which may hold a password.
    serde_json::from_str(request).map_err(|_| Error::invalid("The request is malformed."))
}

async fn run(request: Request, context: Context) -> Result<Value> {
    let work = dispatch(request, &context);
    context
        .reset
        .run_until_cancelled(work)
        .await
        .ok_or_else(Error::closed)?
}

async fn respond(work: impl Future<Output = Result<Value>>) -> String {
    let outcome = AssertUnwindSafe(work).catch_unwind().await;
    encode(outcome.unwrap_or_else(|_| Err(Error::panicked())))
}

pub(crate) fn encode(result: Result<Value>) -> String {
    #[derive(Serialize)]
    #[serde(rename_all = "camelCase")]
    enum Response {
        Ok(Value),
        Error(Error),
    }
    let response = result.map_or_else(Response::Error, Response::Ok);
    serde_json::to_string(&response).expect("a response holds only JSON values")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn a_panic_becomes_an_error_value() {
        let response = respond(async { panic!("hunter2") }).await;

        assert_eq!(
            response,
            r#"{"error":{"kind":"internal","message":"The engine failed."}}"#
        );
    }
}
