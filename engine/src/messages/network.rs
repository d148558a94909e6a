use std::collections::BTreeMap;
use std::net::Ipv4Addr;

use serde::{Deserialize, Serialize};

use super::Milliseconds;

/// The network that the app has chosen to scan.
#[derive(Clone, Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
#[serde(rename_all = "camelCase")]
pub struct LocalNetwork {
    pub interface_name: String,
    pub address: Ipv4Addr,
    pub prefix_length: u8,
    /// Android's handle of the network, in decimal.
    pub handle: Option<String>,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub enum PortState {
    Open,
    Closed,
    Filtered,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct Probe {
    pub state: PortState,
    pub rtt_ms: f64,
}

#[derive(Default, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
#[serde(rename_all = "camelCase")]
pub struct Echo {
    /// Absent if no reply came in time.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub rtt_ms: Option<f64>,
    /// After a time-out, false if the request was still waiting for ARP. iOS does not tell.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub has_left: Option<bool>,
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
#[serde(rename_all = "camelCase")]
pub struct BannerRequest {
    pub ip: String,
    pub port: u16,
    /// Covers the connection, the handshake and the read.
    pub timeout_ms: Milliseconds,
    pub max_bytes: u32,
    /// Once something has arrived, a silence of this length ends the read.
    pub quiet_ms: Option<Milliseconds>,
    /// Text to send before reading.
    pub send: Option<String>,
    pub tls: Option<bool>,
    /// The name to ask for in the TLS handshake.
    pub server_name: Option<String>,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
pub struct Banner {
    /// Base64, and empty if the server said nothing.
    pub data: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub certificate: Option<Certificate>,
}

#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct Certificate {
    /// The alternative names, or else the common name.
    pub names: Vec<String>,
    pub issuer: String,
    pub expires_at_ms: f64,
}

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "UPPERCASE")]
pub enum RecordType {
    A,
    Aaaa,
    Cname,
    Mx,
    Txt,
    Ns,
    Soa,
    Srv,
    Ptr,
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
#[serde(rename_all = "camelCase")]
pub struct DnsRequest {
    pub name: String,
    pub r#type: RecordType,
    /// Asked in turn. Each may have a port: `192.168.1.1`, `10.0.0.2:5353`, `[fd00::1]:53`.
    pub servers: Vec<String>,
    /// For all servers together.
    pub timeout_ms: Milliseconds,
}

/// `name` and `text` are as `dig` prints them: names end in a dot, TXT strings are quoted.
#[derive(Serialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
pub struct DnsRecord {
    pub name: String,
    pub r#type: RecordType,
    pub ttl: u32,
    pub text: String,
}

#[derive(Deserialize)]
#[cfg_attr(test, derive(ts_rs::TS))]
pub struct BrowseRequest {
    pub id: u32,
    pub types: Vec<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize)]
#[cfg_attr(test, derive(ts_rs::TS), ts(optional_fields))]
pub struct MdnsService {
    /// Such as `_ipp._tcp`.
    pub r#type: String,
    /// The instance name, unchanged.
    pub name: String,
    /// Such as `printer.local`. Absent, like the port, from a service that has only TXT.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub hostname: Option<String>,
    pub addresses: Vec<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub port: Option<u16>,
    /// Keys are in lower case. A key without a value has an empty one.
    #[cfg_attr(test, ts(type = "Record<string, string>"))]
    pub txt: BTreeMap<String, String>,
}
