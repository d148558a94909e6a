use std::net::IpAddr;

use x509_parser::prelude::{AttributeTypeAndValue, GeneralName, X509Certificate};

use crate::messages::Certificate;

pub fn describe(der: &[u8]) -> Option<Certificate> {
    let (_, certificate) = x509_parser::parse_x509_certificate(der).ok()?;
    let mut names = alternative_names(&certificate);
    if names.is_empty() {
        names.extend(certificate.subject().iter_common_name().filter_map(text));
    }
    let issuer = certificate.issuer();
    let mut issuer_names = issuer.iter_common_name().chain(issuer.iter_organization());
    Some(Certificate {
        names,
        issuer: issuer_names
            .find_map(text)
            .unwrap_or_else(|| issuer.to_string()),
        expires_at_ms: certificate.validity().not_after.timestamp() as f64 * 1000.0,
    })
}

fn text(attribute: &AttributeTypeAndValue) -> Option<String> {
    attribute.as_str().ok().map(str::to_owned)
}

fn alternative_names(certificate: &X509Certificate) -> Vec<String> {
    let Ok(Some(extension)) = certificate.subject_alternative_name() else {
        return Vec::new();
    };
    let name_text = |name: &GeneralName| match *name {
        GeneralName::DNSName(name) => Some(name.to_owned()),
        GeneralName::IPAddress(bytes) => ip_address(bytes).map(|ip| ip.to_string()),
        _ => None,
    };
    extension
        .value
        .general_names
        .iter()
        .filter_map(name_text)
        .collect()
}

fn ip_address(bytes: &[u8]) -> Option<IpAddr> {
    let v4 = <[u8; 4]>::try_from(bytes).map(IpAddr::from);
    let v6 = <[u8; 16]>::try_from(bytes).map(IpAddr::from);
    v4.or(v6).ok()
}
