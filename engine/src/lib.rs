//! Every socket of Lanterm, behind one call that takes JSON and answers with JSON.
//!
//! The engine does one thing per request. What to probe, in which order and whom to trust is for
//! the app to decide.

mod dispatch;
mod dns;
mod engine;
mod error;
mod mdns;
mod messages;
mod net;
mod phone;
mod ssh;
mod table;

pub use engine::Engine;
pub use phone::c::lanterm_call;
