import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { requireNativeModule } from 'expo';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';
import { Platform } from 'react-native';

import { KEY_LENGTH_BYTES, type Cipher } from './cipher';

/** Android 7 has no PBKDF2 with SHA-256. */
const MIN_NATIVE_PBKDF2_API_LEVEL = 26;

/** Prefers the platform's implementation, because Hermes interprets JavaScript and is far slower at hashing. */
const deriveKey: Cipher['deriveKey'] = async (passphrase, salt, iterationCount) => {
  if (Platform.OS === 'android' && Platform.Version < MIN_NATIVE_PBKDF2_API_LEVEL) {
    return pbkdf2Async(sha256, passphrase, salt, { c: iterationCount, dkLen: KEY_LENGTH_BYTES });
  }
  return requireNativeModule<Pick<Cipher, 'deriveKey'>>('RondoKeyDerivation').deriveKey(
    passphrase,
    salt,
    iterationCount,
  );
};

export function createDeviceCipher(): Cipher {
  return {
    deriveKey,
    createId: randomUUID,
    createRandomBytes: getRandomBytesAsync,
    async encryptBytes(key, plaintext, additionalData) {
      const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), { additionalData });
      return sealed.combined();
    },
    async decryptBytes(key, sealed, additionalData) {
      return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key), {
        additionalData,
      });
    },
  };
}
