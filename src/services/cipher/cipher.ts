export const KEY_LENGTH_BYTES = 32;

/** Randomness and AES-256-GCM. A sealed value is a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  createId: () => string;
  createRandomBytes: (byteCount: number) => Promise<Uint8Array>;
  encryptBytes: (key: Uint8Array, plaintext: Uint8Array, additionalData?: Uint8Array) => Promise<Uint8Array>;
  /** Rejects when `key` or `additionalData` is wrong or `sealed` was modified. */
  decryptBytes: (key: Uint8Array, sealed: Uint8Array, additionalData?: Uint8Array) => Promise<Uint8Array>;
  /** PBKDF2-HMAC-SHA256 of the UTF-8 `passphrase`, `KEY_LENGTH_BYTES` long. */
  deriveKey: (passphrase: string, salt: Uint8Array, iterationCount: number) => Promise<Uint8Array>;
}
