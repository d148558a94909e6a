//! Shows what the named servers say, so there is no cache, hosts file or search domain.

use std::net::{IpAddr, SocketAddr};
use std::time::Duration;

use hickory_proto::op::{Message, Query, ResponseCode};
use hickory_proto::rr::Name;
use tokio::time::timeout;

use super::exchange::exchange;
use super::record;
use crate::error::ErrorKind::{
    ConnectionLost, HostUnreachable, NoAnswer, NoRecords, NoSuchName, Refused, ServerFailed,
};
use crate::error::{Error, Result};
use crate::messages::{DnsRecord, DnsRequest, RecordType};
use crate::net::address;
use crate::net::sockets::Sockets;

pub async fn look_up(sockets: &Sockets, request: DnsRequest) -> Result<Vec<DnsRecord>> {
    let query = Query::query(name_to_ask(&request)?, request.r#type.into());
    let mut failure = Error::new(NoAnswer, "There is no DNS server to ask.");
    for server in &request.servers {
        let server = address::parse_with_port(server, 53)?;
        let share = Duration::from(request.timeout_ms) / request.servers.len() as u32;
        match ask(sockets, server, query.clone(), share).await {
            Ok(answer) => return records(&answer, request.r#type),
            Err(error) => failure = error,
        }
    }
    Err(failure)
}

fn name_to_ask(DnsRequest { name, r#type, .. }: &DnsRequest) -> Result<Name> {
    let without_zone = name.split_once('%').map_or(name.as_str(), |(ip, _)| ip);
    match without_zone.parse::<IpAddr>() {
        Ok(ip) if *r#type == RecordType::Ptr => Ok(ip.into()),
        _ => Name::from_str_relaxed(name)
            .and_then(|name| name.append_domain(&Name::root()))
            .map_err(|_| Error::invalid(format!("{name} is not a DNS name."))),
    }
}

/// Fails where another server might do better.
async fn ask(
    sockets: &Sockets,
    server: SocketAddr,
    query: Query,
    limit: Duration,
) -> Result<Message> {
    let silence = || Error::new(NoAnswer, "The server did not answer.");
    let answer = timeout(limit, exchange(sockets, server, query))
        .await
        .map_err(|_| silence())?
        .map_err(|error| match error.kind {
            Refused | HostUnreachable | ConnectionLost => silence(),
            _ => error,
        })?;
    match answer.metadata.response_code {
        ResponseCode::NoError | ResponseCode::NXDomain => Ok(answer),
        code => Err(Error::new(ServerFailed, code)),
    }
}

fn records(answer: &Message, wanted: RecordType) -> Result<Vec<DnsRecord>> {
    if answer.metadata.response_code == ResponseCode::NXDomain {
        return Err(Error::new(NoSuchName, "There is no such name."));
    }
    let records: Vec<_> = answer.answers.iter().filter_map(record::describe).collect();
    if records.iter().any(|record| record.r#type == wanted) {
        Ok(records)
    } else {
        Err(Error::new(
            NoRecords,
            "The name has no record of that type.",
        ))
    }
}
