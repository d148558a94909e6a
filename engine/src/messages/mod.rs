//! The JSON that passes between the app and the engine. The client's types are generated from it.

mod network;
mod request;
mod ssh;
#[cfg(test)]
mod typescript;

pub use network::*;
pub use request::*;
pub use ssh::*;
