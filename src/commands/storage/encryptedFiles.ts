import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';

import {
  checkHeader,
  createMemorySource,
  encodeFrame,
  encodeFrameLabel,
  encodeHeader,
  FileFormatError,
  locateNextFrame,
  type ByteSource,
  type FileFormat,
  type FrameLocation,
} from '../../domain/backup';
import { KEY_LENGTH_BYTES, type Cipher } from '../../services/cipher/cipher';
import type { Services } from '../../services/services';

/** Separate from the database key, so that the backups outlive the loss of either the database or its key. */
export const FILE_KEY_NAME = 'fileKey';

const keyCreationMutex = new Mutex();
const fileMutexes = new WeakMap<Services, Mutex>();

/**
 * Serializes the work that adds or deletes backups and attachment files, so that no file is deleted between its write
 * and the commit that refers to it. Take it before a transaction, never inside one.
 */
export function runWithFileLock<T>(services: Services, work: () => Promise<T>): Promise<T> {
  const mutex = fileMutexes.get(services) ?? new Mutex();
  fileMutexes.set(services, mutex);
  return mutex.runExclusive(work);
}

function getOrCreateFileKey({ secretStore, cipher }: Services): Promise<Uint8Array> {
  return keyCreationMutex.runExclusive(async () => {
    const storedKey = await secretStore.getSecret(FILE_KEY_NAME);
    if (storedKey) return hexToBytes(storedKey);
    const key = await cipher.createRandomBytes(KEY_LENGTH_BYTES);
    await secretStore.setSecret(FILE_KEY_NAME, bytesToHex(key));
    return key;
  });
}

export interface FrameCipher {
  /** Returns the frame with its length prefix. */
  encryptFrame: (frameIndex: number, plaintext: Uint8Array) => Promise<Uint8Array>;
  decryptFrame: (frameIndex: number, source: ByteSource, location: FrameLocation) => Promise<Uint8Array>;
}

export function createFrameCipher(cipher: Cipher, format: FileFormat, key: Uint8Array): FrameCipher {
  return {
    encryptFrame: async (frameIndex, plaintext) =>
      encodeFrame(await cipher.encryptBytes(key, plaintext, encodeFrameLabel(format, frameIndex))),
    async decryptFrame(frameIndex, source, { offset, byteCount }) {
      const sealed = await source.readRange(offset, byteCount);
      return cipher.decryptBytes(key, sealed, encodeFrameLabel(format, frameIndex)).catch(() => {
        throw new FileFormatError('damaged', `Frame ${frameIndex} of ${format.signature} failed authentication`);
      });
    },
  };
}

export async function writeEncryptedFile(
  services: Services,
  path: string,
  format: FileFormat,
  frames: Uint8Array[],
): Promise<void> {
  const { encryptFrame } = createFrameCipher(services.cipher, format, await getOrCreateFileKey(services));
  const encryptedFrames = await Promise.all(frames.map((plaintext, frameIndex) => encryptFrame(frameIndex, plaintext)));
  await services.fileStore.writeFile(path, concatBytes(encodeHeader(format), ...encryptedFrames));
}

/** Returns a function that decrypts the next frame. Both reject with `FileFormatError` for an unusable file. */
export async function openEncryptedFile(
  { fileStore, secretStore, cipher }: Services,
  path: string,
  format: FileFormat,
): Promise<() => Promise<Uint8Array>> {
  const source = createMemorySource(await fileStore.readFile(path));
  await checkHeader(source, format);
  const keyHex = await secretStore.getSecret(FILE_KEY_NAME);
  if (!keyHex) throw new FileFormatError('damaged', `Secret ${FILE_KEY_NAME} is missing`);

  const { decryptFrame } = createFrameCipher(cipher, format, hexToBytes(keyHex));
  let location: FrameLocation | undefined;
  let frameIndex = -1;
  return async () => {
    location = await locateNextFrame(source, location);
    frameIndex += 1;
    return decryptFrame(frameIndex, source, location);
  };
}
