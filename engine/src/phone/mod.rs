//! The two ways in from a phone's native module. Both lead to one engine, which lives as long as
//! the process.

pub mod c;
mod java;

use std::sync::LazyLock;

use crate::engine::{Engine, encode};
use crate::error::Result;

static ENGINE: LazyLock<Result<Engine>> = LazyLock::new(|| Ok(Engine::new()?));

fn call(request: &str, reply: impl FnOnce(String) + Send + 'static) {
    match &*ENGINE {
        Ok(engine) => engine.call(request, reply),
        Err(error) => reply(encode(Err(error.clone()))),
    }
}
