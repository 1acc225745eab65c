import { pbkdf2Sync } from 'node:crypto';

import { requireNativeModule } from 'expo';
import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { Platform } from 'react-native';

import { createDeviceCipher } from './deviceCipher';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes) => ({ keyBytes: bytes }) },
  AESSealedData: { fromCombined: (bytes) => ({ combinedBytes: bytes }) },
  aesEncryptAsync: jest.fn(async () => ({ combined: async () => Uint8Array.of(9) })),
  aesDecryptAsync: jest.fn(),
}));

const [KEY, CONTENT, LABEL, SALT] = [1, 2, 3, 4].map((byte) => Uint8Array.of(byte));

function setPlatform(name: 'android', apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel as never);
}

afterEach(() => jest.restoreAllMocks());

test('encryption authenticates the additional data and returns the combined layout', async () => {
  expect(await createDeviceCipher().encryptBytes(KEY, CONTENT, LABEL)).toEqual(Uint8Array.of(9));
  expect(aesEncryptAsync).toHaveBeenCalledWith(CONTENT, { keyBytes: KEY }, { additionalData: LABEL });
});

test('decryption reads the combined layout with the additional data', async () => {
  await createDeviceCipher().decryptBytes(KEY, CONTENT, LABEL);

  expect(aesDecryptAsync).toHaveBeenCalledWith(
    { combinedBytes: CONTENT },
    { keyBytes: KEY },
    { additionalData: LABEL },
  );
});

test('the native module derives the key from Android 8 on', async () => {
  setPlatform('android', 26);
  const deriveKey = jest.fn().mockResolvedValue(KEY);
  jest.mocked(requireNativeModule).mockReturnValue({ deriveKey });

  expect(await createDeviceCipher().deriveKey('Küche', SALT, 10)).toBe(KEY);
  expect(deriveKey).toHaveBeenCalledWith('Küche', SALT, 10);
});

test('Android 7 derives the standard key in JavaScript', async () => {
  setPlatform('android', 25);

  const key = await createDeviceCipher().deriveKey('Küche', SALT, 10);

  expect([...key]).toEqual([...pbkdf2Sync('Küche', SALT, 10, 32, 'sha256')]);
});
