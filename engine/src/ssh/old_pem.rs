//! OpenSSL's traditional encryption of PEM keys, of which russh reads only RSA under AES-128.

use aes::{Aes128, Aes192, Aes256};
use cbc::Decryptor;
use cbc::cipher::block_padding::Pkcs7;
use cbc::cipher::{BlockModeDecrypt, KeyIvInit};
use data_encoding::{BASE64, HEXUPPER_PERMISSIVE};
use des::TdesEde3;

type Decrypt = fn(passphrase: &str, iv: &[u8], body: &[u8]) -> Option<Vec<u8>>;

pub struct OldPem<'a> {
    begin: &'a str,
    decrypt: Decrypt,
    iv: Vec<u8>,
    body: Vec<u8>,
}

impl<'a> OldPem<'a> {
    pub const MARK: &'static str = "DEK-Info: ";

    pub fn parse(text: &'a str) -> Option<Self> {
        let (head, rest) = text.split_once(Self::MARK)?;
        let (rest, _) = rest.split_once("-----END ")?;
        let mut words = rest.split_whitespace();
        let (cipher, iv) = words.next()?.split_once(',')?;
        Some(Self {
            begin: head.lines().rfind(|line| line.starts_with("-----BEGIN "))?,
            decrypt: match cipher {
                "AES-128-CBC" => decrypt::<Decryptor<Aes128>>,
                "AES-192-CBC" => decrypt::<Decryptor<Aes192>>,
                "AES-256-CBC" => decrypt::<Decryptor<Aes256>>,
                "DES-EDE3-CBC" => decrypt::<Decryptor<TdesEde3>>,
                _ => return None,
            },
            iv: HEXUPPER_PERMISSIVE.decode(iv.as_bytes()).ok()?,
            body: BASE64.decode(words.collect::<String>().as_bytes()).ok()?,
        })
    }

    /// Gives the same key as PEM without encryption.
    pub fn decrypt(&self, passphrase: &str) -> Option<String> {
        let body = BASE64.encode(&(self.decrypt)(passphrase, &self.iv, &self.body)?);
        let end = self.begin.replace("BEGIN", "END");
        Some(format!("{}\n{body}\n{end}\n", self.begin))
    }
}

fn decrypt<Mode: KeyIvInit + BlockModeDecrypt>(
    passphrase: &str,
    iv: &[u8],
    body: &[u8],
) -> Option<Vec<u8>> {
    let key = derive_key(passphrase.as_bytes(), iv.get(..8)?);
    let mode = Mode::new_from_slices(&key[..Mode::key_size()], iv).ok()?;
    mode.decrypt_padded_vec::<Pkcs7>(body).ok()
}

/// The first 32 bytes of OpenSSL's `EVP_BytesToKey`.
fn derive_key(passphrase: &[u8], salt: &[u8]) -> Vec<u8> {
    let first = md5::compute([passphrase, salt].concat()).0;
    let second = md5::compute([&first, passphrase, salt].concat()).0;
    [first, second].concat()
}
