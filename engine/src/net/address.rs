use std::ffi::CString;
use std::net::{IpAddr, SocketAddr, SocketAddrV6};

use crate::error::{Error, ErrorKind, Result};

/// Reads an address, which may have a zone: `fe80::1%en0`.
pub fn parse(ip: &str, port: u16) -> Result<SocketAddr> {
    let (address, zone) = match ip.split_once('%') {
        Some((address, zone)) => (address, Some(zone)),
        None => (ip, None),
    };
    match (address.parse(), zone) {
        (Ok(address), None) => Ok(SocketAddr::new(address, port)),
        (Ok(IpAddr::V6(address)), Some(zone)) => {
            Ok(SocketAddrV6::new(address, port, 0, zone_index(zone)?).into())
        }
        _ => Err(Error::invalid(format!("{ip} is not an IP address."))),
    }
}

/// Reads an address that may have a port: `10.0.0.2:5353`, `[fd00::1]:53`.
pub fn parse_with_port(text: &str, default_port: u16) -> Result<SocketAddr> {
    let (ip, port) = match text.rsplit_once(':') {
        Some((ip, port)) if ip.ends_with(']') || !ip.contains(':') => {
            let not_a_port = |_| Error::invalid(format!("{port} is not a port."));
            (ip, port.parse().map_err(not_a_port)?)
        }
        _ => (text, default_port),
    };
    parse(ip.trim_matches(['[', ']']), port)
}

fn zone_index(zone: &str) -> Result<u32> {
    if let Ok(index) = zone.parse() {
        return Ok(index);
    }
    let name = CString::new(zone).map_err(Error::invalid)?;
    // SAFETY: `name` is a C string that outlives the call.
    match unsafe { libc::if_nametoindex(name.as_ptr()) } {
        0 => Err(Error::new(
            ErrorKind::NetworkDown,
            format!("There is no interface named {zone}."),
        )),
        index => Ok(index),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn server(text: &str) -> String {
        parse_with_port(text, 53).unwrap().to_string()
    }

    #[test]
    fn an_address_without_a_port_gets_the_default() {
        assert_eq!(server("10.0.0.2"), "10.0.0.2:53");
        assert_eq!(server("fd00::1"), "[fd00::1]:53");
        assert_eq!(server("[fd00::1]"), "[fd00::1]:53");
    }

    #[test]
    fn an_address_keeps_its_own_port() {
        assert_eq!(server("10.0.0.2:5353"), "10.0.0.2:5353");
        assert_eq!(server("[fd00::1]:5353"), "[fd00::1]:5353");
    }

    #[test]
    fn a_zone_may_be_a_number() {
        assert_eq!(server("fe80::1%7"), "[fe80::1%7]:53");
    }

    #[test]
    fn an_unknown_zone_is_named() {
        let error = parse("fe80::1%nowhere0", 22).unwrap_err();

        assert_eq!(error.message, "There is no interface named nowhere0.");
    }

    #[test]
    fn a_name_is_not_an_address() {
        assert_eq!(
            parse("nas.test", 22).unwrap_err().kind,
            ErrorKind::InvalidRequest
        );
    }
}
