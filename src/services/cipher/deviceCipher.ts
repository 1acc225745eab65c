import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher } from './cipher';

export function createDeviceCipher(): Cipher {
  return {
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
