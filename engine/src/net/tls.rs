//! TLS for reading banners only: the server is not verified, so nothing secret may be sent.

use std::net::IpAddr;
use std::sync::Arc;

use tokio::net::TcpStream;
use tokio_rustls::TlsConnector;
use tokio_rustls::client::TlsStream;
use tokio_rustls::rustls::client::danger::{
    HandshakeSignatureValid, ServerCertVerified, ServerCertVerifier,
};
use tokio_rustls::rustls::crypto::{CryptoProvider, ring};
use tokio_rustls::rustls::pki_types::{CertificateDer, ServerName, UnixTime};
use tokio_rustls::rustls::{self, ClientConfig, DigitallySignedStruct, SignatureScheme};

use super::certificate;
use crate::error::{Error, ErrorKind, Result};
use crate::messages::Certificate;

pub async fn handshake(
    stream: TcpStream,
    name: Option<&str>,
    ip: IpAddr,
) -> Result<(TlsStream<TcpStream>, Option<Certificate>)> {
    let name = name.and_then(|name| ServerName::try_from(name.to_owned()).ok());
    let config = ClientConfig::builder_with_provider(Arc::new(provider()))
        .with_safe_default_protocol_versions()
        .expect("ring supports TLS 1.2 and 1.3")
        .dangerous()
        .with_custom_certificate_verifier(Arc::new(AcceptAnyServer))
        .with_no_client_auth();
    let stream = TlsConnector::from(Arc::new(config))
        .connect(name.unwrap_or(ip.into()), stream)
        .await
        .map_err(|error| Error::new(ErrorKind::TlsFailed, error))?;

    let chain = stream.get_ref().1.peer_certificates().unwrap_or_default();
    let certificate = chain.first().and_then(|der| certificate::describe(der));
    Ok((stream, certificate))
}

#[expect(
    deprecated,
    reason = "ring has no post-quantum algorithms, and a banner needs none"
)]
fn provider() -> CryptoProvider {
    ring::default_provider()
}

/// Devices have expired, self-signed and 1024-bit certificates, and those are to be shown too.
#[derive(Debug)]
struct AcceptAnyServer;

impl ServerCertVerifier for AcceptAnyServer {
    fn verify_server_cert(
        &self,
        _: &CertificateDer,
        _: &[CertificateDer],
        _: &ServerName,
        _: &[u8],
        _: UnixTime,
    ) -> Result<ServerCertVerified, rustls::Error> {
        Ok(ServerCertVerified::assertion())
    }

    fn verify_tls12_signature(
        &self,
        _: &[u8],
        _: &CertificateDer,
        _: &DigitallySignedStruct,
    ) -> Result<HandshakeSignatureValid, rustls::Error> {
        Ok(HandshakeSignatureValid::assertion())
    }

    fn verify_tls13_signature(
        &self,
        _: &[u8],
        _: &CertificateDer,
        _: &DigitallySignedStruct,
    ) -> Result<HandshakeSignatureValid, rustls::Error> {
        Ok(HandshakeSignatureValid::assertion())
    }

    fn supported_verify_schemes(&self) -> Vec<SignatureScheme> {
        let mut schemes = provider()
            .signature_verification_algorithms
            .supported_schemes();
        schemes.extend([
            SignatureScheme::ECDSA_NISTP521_SHA512,
            SignatureScheme::RSA_PKCS1_SHA1,
        ]);
        schemes
    }
}
