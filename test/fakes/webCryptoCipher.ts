import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { KEY_LENGTH_BYTES, type Cipher } from '../../src/services/cipher/cipher';

const NONCE_LENGTH_BYTES = 12;

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Real AES-GCM in the same layout as the device's, for Node and the browser. */
export function createWebCryptoCipher(): Cipher {
  return {
    createId: () => crypto.randomUUID(),
    createRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    async deriveKey(passphrase, salt, iterations) {
      const material = await crypto.subtle.importKey('raw', utf8ToBytes(passphrase), 'PBKDF2', false, ['deriveBits']);
      const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations };
      return new Uint8Array(await crypto.subtle.deriveBits(algorithm, material, KEY_LENGTH_BYTES * 8));
    },
    async encryptBytes(key, plaintext, additionalData = new Uint8Array()) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH_BYTES));
      const algorithm = { name: 'AES-GCM', iv, additionalData: new Uint8Array(additionalData) };
      return concatBytes(
        iv,
        new Uint8Array(await crypto.subtle.encrypt(algorithm, await importKey(key), new Uint8Array(plaintext))),
      );
    },
    async decryptBytes(key, sealed, additionalData = new Uint8Array()) {
      const algorithm = {
        name: 'AES-GCM',
        iv: sealed.slice(0, NONCE_LENGTH_BYTES),
        additionalData: new Uint8Array(additionalData),
      };
      return new Uint8Array(
        await crypto.subtle.decrypt(algorithm, await importKey(key), sealed.slice(NONCE_LENGTH_BYTES)),
      );
    },
  };
}
