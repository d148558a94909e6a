use std::time::Duration;

use russh::client::{Config, GexParams};
use russh::keys::Algorithm;
use russh::{Preferred, cipher, kex, mac};

use crate::error::Result;
use crate::messages::ConnectRequest;

/// How much the server may send that nobody has read. All of it is still drawn after a Ctrl-C.
const WINDOW_BYTES: u32 = 128 * 1024;
const RSA_WITH_SHA1: Algorithm = Algorithm::Rsa { hash: None };

pub fn for_request(request: &ConnectRequest) -> Result<Config> {
    let mut config = Config::default();
    config.window_size = WINDOW_BYTES;
    config.keepalive_interval = request.keepalive_ms.map(Duration::from);
    // Many routers have no group above 2048 bits.
    config.gex = GexParams::new(2048, 3072, 8192)?;
    config.preferred = modern_algorithms();
    if request.allow_old_algorithms {
        add_old_algorithms(&mut config.preferred);
    }
    if let Some(trusted) = &request.trusted_key {
        let keys = config.preferred.key.to_mut();
        keys.sort_by_key(|algorithm| key_type(algorithm) != trusted.algorithm);
    }
    Ok(config)
}

fn modern_algorithms() -> Preferred {
    let mut preferred = Preferred::default();
    preferred.kex.to_mut().extend([
        kex::ECDH_SHA2_NISTP256,
        kex::ECDH_SHA2_NISTP384,
        kex::ECDH_SHA2_NISTP521,
        kex::DH_G16_SHA512,
    ]);
    preferred.key.to_mut().retain(|key| *key != RSA_WITH_SHA1);
    preferred.cipher.to_mut().push(cipher::AES_128_GCM);
    preferred
}

fn add_old_algorithms(preferred: &mut Preferred) {
    preferred
        .kex
        .to_mut()
        .extend([kex::DH_G14_SHA1, kex::DH_GEX_SHA1]);
    preferred.key.to_mut().push(RSA_WITH_SHA1);
    preferred.cipher.to_mut().extend([
        cipher::AES_256_CBC,
        cipher::AES_192_CBC,
        cipher::AES_128_CBC,
    ]);
    preferred
        .mac
        .to_mut()
        .extend([mac::HMAC_SHA1_ETM, mac::HMAC_SHA1]);
}

fn key_type(algorithm: &Algorithm) -> &str {
    match algorithm {
        Algorithm::Rsa { .. } => "ssh-rsa",
        other => other.as_str(),
    }
}
