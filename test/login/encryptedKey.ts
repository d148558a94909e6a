import { utils } from 'ssh2';

/** A new ECDSA key in OpenSSH's format, as `private` and `public`. */
export function encryptedKey(passphrase) {
  return utils.generateKeyPairSync('ecdsa', {
    bits: 256,
    passphrase,
    cipher: 'aes256-ctr',
    rounds: 1,
  });
}
