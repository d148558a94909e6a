use std::collections::{BTreeMap, BTreeSet, HashMap};
use std::net::IpAddr;

use hickory_proto::rr::rdata::{SRV, TXT};
use hickory_proto::rr::{Name, RData, Record, RecordType};

use super::host::address_texts;
use super::packet::{Question, name_text, parse_name};
use crate::error::Result;
use crate::messages::MdnsService;

// These bound the memory that a flood of made-up answers can take.
const MAX_NAMES: usize = 4096;
const MAX_ADDRESSES_PER_HOST: usize = 32;
const MAX_TXT_ENTRIES: usize = 80;
const MAX_TXT_BYTES: usize = 2048;

/// Puts services together from records, which come in any order and any number of packets.
pub struct Catalogue {
    /// The browsed types, each with the text by which the app named it.
    types: BTreeMap<Name, String>,
    interface_name: String,
    instances: HashMap<Name, Instance>,
    hosts: HashMap<Name, BTreeSet<IpAddr>>,
}

#[derive(Default)]
struct Instance {
    srv: Option<SRV>,
    txt: Option<BTreeMap<String, String>>,
    /// Whether a record about it has come since it was last looked at.
    is_touched: bool,
    reported: Option<MdnsService>,
}

impl Catalogue {
    pub fn new(types: &[String], interface_name: String) -> Result<Self> {
        let named = |text: &String| Ok((parse_name(&format!("{text}.local"))?, text.clone()));
        Ok(Self {
            types: types.iter().map(named).collect::<Result<_>>()?,
            interface_name,
            instances: HashMap::new(),
            hosts: HashMap::new(),
        })
    }

    /// The browsed types, and whatever is still missing of the instances heard of so far.
    pub fn open_questions(&self) -> Vec<Question> {
        let mut questions: Vec<_> = self
            .types
            .keys()
            .map(|name| (name.clone(), RecordType::PTR))
            .collect();
        for (name, instance) in &self.instances {
            if instance.txt.is_none() {
                questions.push((name.clone(), RecordType::TXT));
            }
            match &instance.srv {
                None => questions.push((name.clone(), RecordType::SRV)),
                Some(srv) if self.has_ipv4(&srv.target) => {}
                Some(srv) => questions.push((srv.target.clone(), RecordType::A)),
            }
        }
        questions
    }

    /// Gives the services that these records complete or change.
    pub fn learn(&mut self, records: Vec<Record>) -> Vec<MdnsService> {
        for record in records {
            self.note(record);
        }
        let mut changed = Vec::new();
        for (name, instance) in &mut self.instances {
            if !std::mem::take(&mut instance.is_touched) {
                continue;
            }
            let ips = instance
                .srv
                .as_ref()
                .and_then(|srv| self.hosts.get(&srv.target));
            let addresses = ips.map(|ips| address_texts(ips, &self.interface_name));
            let service = instance.service(name, &self.types[&name.base_name()], addresses);
            if service.is_some() && service != instance.reported {
                instance.reported.clone_from(&service);
                changed.extend(service);
            }
        }
        changed
    }

    /// Gives nothing if the record is of no use.
    fn note(&mut self, Record { name, data, .. }: Record) -> Option<()> {
        match data {
            RData::PTR(instance) => _ = self.touch(instance.0)?,
            RData::SRV(srv) => {
                self.touch(name.clone())?.srv = Some(srv);
                // Apple's devices give their model under each instance's name, with no pointer.
                self.touch(device_info_name(&name)?);
            }
            RData::TXT(txt) => self.touch(name)?.txt = Some(txt_entries(&txt)),
            data => self.note_address(&name, data.ip_addr()?),
        }
        Some(())
    }

    fn note_address(&mut self, host: &Name, ip: IpAddr) {
        if let Some(ips) = bounded_entry(&mut self.hosts, host.clone())
            && ips.len() < MAX_ADDRESSES_PER_HOST
            && ips.insert(ip)
        {
            for instance in self.instances.values_mut() {
                instance.is_touched |= instance.srv.as_ref().is_some_and(|srv| srv.target == *host);
            }
        }
    }

    fn touch(&mut self, name: Name) -> Option<&mut Instance> {
        self.types.get(&name.base_name())?;
        let instance = bounded_entry(&mut self.instances, name)?;
        instance.is_touched = true;
        Some(instance)
    }

    fn has_ipv4(&self, host: &Name) -> bool {
        self.hosts
            .get(host)
            .is_some_and(|ips| ips.iter().any(IpAddr::is_ipv4))
    }
}

impl Instance {
    /// A service is worth reporting once it has an address, or if TXT is all that it has.
    fn service(
        &self,
        name: &Name,
        r#type: &str,
        addresses: Option<Vec<String>>,
    ) -> Option<MdnsService> {
        let txt = self.txt.clone().unwrap_or_default();
        if addresses.is_none() && (self.srv.is_some() || txt.is_empty()) {
            return None;
        }
        Some(MdnsService {
            r#type: r#type.to_owned(),
            name: String::from_utf8_lossy(name.iter().next()?).into_owned(),
            hostname: self.srv.as_ref().map(|srv| name_text(&srv.target)),
            addresses: addresses.unwrap_or_default(),
            port: self.srv.as_ref().map(|srv| srv.port),
            txt,
        })
    }
}

fn bounded_entry<T: Default>(map: &mut HashMap<Name, T>, name: Name) -> Option<&mut T> {
    (map.len() < MAX_NAMES || map.contains_key(&name)).then(|| map.entry(name).or_default())
}

fn device_info_name(instance: &Name) -> Option<Name> {
    Name::from_labels([instance.iter().next()?, b"_device-info", b"_tcp", b"local"]).ok()
}

fn txt_entries(txt: &TXT) -> BTreeMap<String, String> {
    let mut entries = BTreeMap::new();
    let mut length = 0;
    for bytes in txt.txt_data.iter().take(MAX_TXT_ENTRIES) {
        let entry = String::from_utf8_lossy(bytes);
        length += entry.len();
        if length > MAX_TXT_BYTES {
            break;
        }
        let (key, value) = entry.split_once('=').unwrap_or((&entry, ""));
        if !key.is_empty() {
            entries
                .entry(key.to_lowercase())
                .or_insert_with(|| value.to_owned());
        }
    }
    entries
}
