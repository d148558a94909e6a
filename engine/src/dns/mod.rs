mod exchange;
pub mod lookup;
mod record;
pub mod resolve;
