//! Multicast DNS questions, on sockets that can be bound to Android's Wi-Fi network.
//!
//! Each browse and lookup starts with nothing known, so only a fresh answer counts.

pub mod browse;
mod catalogue;
#[cfg(test)]
mod catalogue_tests;
pub mod host;
mod link;
mod packet;
