pub mod address;
mod android;
pub mod banner;
mod certificate;
pub mod descriptors;
pub mod ping;
pub mod probe;
pub mod sockets;
mod tls;
