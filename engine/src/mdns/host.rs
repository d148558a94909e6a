use std::collections::BTreeSet;
use std::net::IpAddr;

use hickory_proto::rr::RecordType;

use super::link::Link;
use super::packet;
use crate::error::Result;
use crate::net::sockets::Sockets;

/// Asks until the host answers. Nobody answers for a name that does not exist.
pub async fn addresses(sockets: &Sockets, name: &str) -> Result<Vec<String>> {
    let name = packet::parse_name(name)?;
    let questions = [RecordType::A, RecordType::AAAA].map(|kind| (name.clone(), kind));
    let mut link = Link::open(sockets)?;
    let mut found = BTreeSet::new();
    while found.is_empty() {
        link.ask(questions.to_vec()).await?;
        let records = link.hear().await?;
        let its_records = records.iter().filter(|record| record.name == name);
        found.extend(its_records.filter_map(|record| record.data.ip_addr()));
    }
    Ok(address_texts(
        &found,
        &sockets.local_network()?.interface_name,
    ))
}

/// IPv4 comes first, and a link-local address gets the zone without which it cannot be reached.
pub fn address_texts(addresses: &BTreeSet<IpAddr>, interface_name: &str) -> Vec<String> {
    let text = |ip: &IpAddr| match ip {
        IpAddr::V6(v6) if v6.is_unicast_link_local() => format!("{ip}%{interface_name}"),
        _ => ip.to_string(),
    };
    addresses.iter().map(text).collect()
}
