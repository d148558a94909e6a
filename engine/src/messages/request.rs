//! Requests carry passwords and keys, so none of them can be printed.

use std::time::Duration;

use serde::Deserialize;

use super::{BannerRequest, BrowseRequest, ConnectRequest, DnsRequest, LocalNetwork, SshAction};

#[derive(Clone, Copy, Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
pub struct Milliseconds(f64);

impl From<Milliseconds> for Duration {
    fn from(Milliseconds(count): Milliseconds) -> Self {
        const DAY_IN_SECONDS: f64 = 86_400.0;
        Self::from_secs_f64((count / 1000.0).clamp(0.0, DAY_IN_SECONDS))
    }
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(tag = "op", rename_all = "camelCase", rename_all_fields = "camelCase")]
pub enum Request {
    Reset,
    SetLocalNetwork {
        #[cfg_attr(test, ts(optional))]
        network: Option<LocalNetwork>,
    },
    TcpProbe {
        ip: String,
        port: u16,
        timeout_ms: Milliseconds,
    },
    IcmpPing {
        ip: String,
        timeout_ms: Milliseconds,
    },
    ReadBanner(BannerRequest),
    DnsLookup(DnsRequest),
    ResolveHost {
        name: String,
        timeout_ms: Milliseconds,
    },
    MdnsStart(BrowseRequest),
    MdnsNext {
        id: u32,
    },
    MdnsStop {
        id: u32,
    },
    SshConnect(ConnectRequest),
    Ssh {
        id: u32,
        action: SshAction,
    },
    SshClose {
        id: u32,
    },
    KeyGenerate,
    KeyImport {
        text: String,
        #[cfg_attr(test, ts(optional))]
        passphrase: Option<String>,
    },
}
