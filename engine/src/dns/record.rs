use hickory_proto::rr::rdata::{SOA, SRV, TXT};
use hickory_proto::rr::{self, RData, Record};

use crate::messages::{DnsRecord, RecordType};

impl From<RecordType> for rr::RecordType {
    fn from(r#type: RecordType) -> Self {
        match r#type {
            RecordType::A => Self::A,
            RecordType::Aaaa => Self::AAAA,
            RecordType::Cname => Self::CNAME,
            RecordType::Mx => Self::MX,
            RecordType::Txt => Self::TXT,
            RecordType::Ns => Self::NS,
            RecordType::Soa => Self::SOA,
            RecordType::Srv => Self::SRV,
            RecordType::Ptr => Self::PTR,
        }
    }
}

/// Writes a record as in a zone file. Gives nothing for a type that the app does not show.
pub fn describe(record: &Record) -> Option<DnsRecord> {
    let (r#type, text) = match &record.data {
        RData::A(address) => (RecordType::A, address.to_string()),
        RData::AAAA(address) => (RecordType::Aaaa, address.to_string()),
        RData::CNAME(name) => (RecordType::Cname, name.to_ascii()),
        RData::MX(mx) => (
            RecordType::Mx,
            format!("{} {}", mx.preference, mx.exchange.to_ascii()),
        ),
        RData::TXT(txt) => (RecordType::Txt, txt_text(txt)),
        RData::NS(name) => (RecordType::Ns, name.to_ascii()),
        RData::SOA(soa) => (RecordType::Soa, soa_text(soa)),
        RData::SRV(srv) => (RecordType::Srv, srv_text(srv)),
        RData::PTR(name) => (RecordType::Ptr, name.to_ascii()),
        _ => return None,
    };
    Some(DnsRecord {
        name: record.name.to_ascii(),
        r#type,
        ttl: record.ttl,
        text,
    })
}

fn soa_text(soa: &SOA) -> String {
    let (server, mailbox) = (soa.mname.to_ascii(), soa.rname.to_ascii());
    let times = format!(
        "{} {} {} {}",
        soa.refresh, soa.retry, soa.expire, soa.minimum
    );
    format!("{server} {mailbox} {} {times}", soa.serial)
}

fn srv_text(srv: &SRV) -> String {
    let target = srv.target.to_ascii();
    format!("{} {} {} {target}", srv.priority, srv.weight, srv.port)
}

fn txt_text(txt: &TXT) -> String {
    let strings: Vec<_> = txt.txt_data.iter().map(|bytes| quoted(bytes)).collect();
    strings.join(" ")
}

fn quoted(bytes: &[u8]) -> String {
    let escaped = bytes.iter().map(|&byte| match byte {
        b'"' | b'\\' => format!("\\{}", char::from(byte)),
        b' '..=b'~' => char::from(byte).to_string(),
        _ => format!("\\{byte:03}"),
    });
    format!("\"{}\"", escaped.collect::<String>())
}
