use std::net::IpAddr;

use hickory_proto::rr::rdata::{PTR, SRV, TXT};
use hickory_proto::rr::{Name, RData, Record, RecordType};

use super::catalogue::Catalogue;
use super::packet::parse_name;

fn browsing(types: &[&str]) -> Catalogue {
    let types: Vec<_> = types.iter().map(|text| text.to_string()).collect();
    Catalogue::new(&types, "wlan0".into()).unwrap()
}

fn catalogue() -> Catalogue {
    browsing(&["_http._tcp"])
}

fn name(text: &str) -> Name {
    parse_name(text).unwrap()
}

fn instance(label: &str) -> Name {
    name("_http._tcp.local")
        .prepend_label(label.as_bytes())
        .unwrap()
}

fn ptr(label: &str) -> Record {
    Record::from_rdata(
        name("_http._tcp.local"),
        120,
        RData::PTR(PTR(instance(label))),
    )
}

fn srv(label: &str) -> Record {
    let data = RData::SRV(SRV::new(0, 0, 80, name("pi.local")));
    Record::from_rdata(instance(label), 120, data)
}

fn txt(label: &str, entries: &[impl AsRef<[u8]>]) -> Record {
    let data = TXT::try_new(entries.iter().map(|entry| entry.as_ref())).unwrap();
    Record::from_rdata(instance(label), 120, RData::TXT(data))
}

fn address(ip: &str) -> Record {
    Record::from_rdata(name("pi.local"), 120, ip.parse::<IpAddr>().unwrap().into())
}

#[test]
fn a_service_is_put_together_from_separate_packets() {
    let mut catalogue = catalogue();
    catalogue.learn(vec![srv("Lab")]);

    let services = catalogue.learn(vec![address("192.168.1.20")]);

    assert_eq!(
        serde_json::json!(services),
        serde_json::json!([{
            "type": "_http._tcp",
            "name": "Lab",
            "hostname": "pi.local",
            "addresses": ["192.168.1.20"],
            "port": 80,
            "txt": {},
        }])
    );
}

#[test]
fn instance_names_keep_their_dots_and_letters() {
    for label in ["Lab.", "v1.2 Küche 打印机", r"a\b"] {
        let services = catalogue().learn(vec![srv(label), address("192.168.1.20")]);

        assert_eq!(services[0].name, label);
    }
}

#[test]
fn a_bare_pointer_is_no_service() {
    assert_eq!(catalogue().learn(vec![ptr("plug")]), []);
}

#[test]
fn a_bare_pointer_is_followed_up() {
    let mut catalogue = catalogue();

    catalogue.learn(vec![ptr("plug")]);

    assert!(
        catalogue
            .open_questions()
            .contains(&(instance("plug"), RecordType::SRV))
    );
}

#[test]
fn a_host_without_an_address_is_asked_for_it() {
    let mut catalogue = catalogue();

    catalogue.learn(vec![srv("Lab")]);

    assert!(
        catalogue
            .open_questions()
            .contains(&(name("pi.local"), RecordType::A))
    );
}

#[test]
fn device_info_is_asked_for_under_the_name_of_each_instance() {
    let mut catalogue = browsing(&["_http._tcp", "_device-info._tcp"]);

    catalogue.learn(vec![srv("Lab")]);

    let question = (name("Lab._device-info._tcp.local"), RecordType::TXT);
    assert!(catalogue.open_questions().contains(&question));
}

#[test]
fn a_service_may_have_nothing_but_txt() {
    let services = catalogue().learn(vec![txt("Mac", &["model=Mac14,3"])]);

    assert_eq!(services[0].txt["model"], "Mac14,3");
}

#[test]
fn txt_keys_are_lowered_and_the_first_of_each_counts() {
    let services = catalogue().learn(vec![txt("Lab", &["Path=/a=b", "PATH=/c", "flag", ""])]);

    assert_eq!(
        serde_json::json!(services[0].txt),
        serde_json::json!({ "path": "/a=b", "flag": "" })
    );
}

#[test]
fn of_very_many_txt_entries_only_the_first_are_kept() {
    let entries: Vec<_> = (0..1000).map(|n| n.to_string()).collect();

    let services = catalogue().learn(vec![txt("Lab", &entries)]);

    assert_eq!(services[0].txt.len(), 80);
}

#[test]
fn of_a_huge_txt_record_only_the_start_is_kept() {
    let entries: Vec<_> = (0..30).map(|n| format!("{n:0250}")).collect();

    let services = catalogue().learn(vec![txt("Lab", &entries)]);

    assert_eq!(services[0].txt.len(), 8);
}

#[test]
fn of_a_flood_of_instances_only_the_first_are_kept() {
    let flood = (0..5000).map(|n| txt(&n.to_string(), &["a=b"]));

    assert_eq!(catalogue().learn(flood.collect()).len(), 4096);
}

#[test]
fn of_a_flood_of_addresses_only_the_first_are_kept() {
    let flood = (0..100).map(|n| address(&format!("192.168.1.{n}")));

    let services = catalogue().learn(flood.chain([srv("Lab")]).collect());

    assert_eq!(services[0].addresses.len(), 32);
}

#[test]
fn a_repeated_answer_is_not_reported_again() {
    let mut catalogue = catalogue();
    catalogue.learn(vec![srv("Lab"), address("192.168.1.20")]);

    assert_eq!(
        catalogue.learn(vec![srv("Lab"), address("192.168.1.20")]),
        []
    );
}

#[test]
fn a_link_local_address_comes_last_and_with_its_zone() {
    let services = catalogue().learn(vec![
        srv("Lab"),
        address("fe80::1"),
        address("192.168.1.20"),
    ]);

    assert_eq!(services[0].addresses, ["192.168.1.20", "fe80::1%wlan0"]);
}

#[test]
fn a_type_that_is_not_browsed_is_ignored() {
    let services = browsing(&["_ipp._tcp"]).learn(vec![srv("Lab"), address("192.168.1.20")]);

    assert_eq!(services, []);
}
