import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { ProgressListener } from './shareExport';
import { decodeSnapshot } from './snapshots';
import {
  checkHeader,
  decodeJson,
  EXPORT_FORMAT,
  FileFormatError,
  FIRST_ATTACHMENT_FRAME_INDEX,
  keyParametersSchema,
  locateNextFrame,
  normalizePassphrase,
  portableSettingsSchema,
  SETTINGS_FRAME_INDEX,
  SNAPSHOT_FRAME_INDEX,
  type ByteSource,
  type FrameLocation,
  type KeyParameters,
  type PortableSettings,
  type Snapshot,
} from '../../domain/backup';
import type { Cipher } from '../../services/cipher/cipher';
import { createFrameCipher } from '../storage/encryptedFiles';

/** Bounds what is read and hashed before anything is authenticated. */
const MAX_UNENCRYPTED_FRAME_BYTES = 1024;

export interface LockedExport {
  source: ByteSource;
  parameters: KeyParameters;
  checksumFrame: FrameLocation;
}

export interface UnlockedExport {
  snapshot: Snapshot;
  settings: PortableSettings;
  /** `readBytes` gives an empty array for a file that the exporting device did not have. */
  attachmentFiles: { id: string; readBytes: () => Promise<Uint8Array> }[];
}

function readUnencryptedFrame(source: ByteSource, { offset, byteCount }: FrameLocation): Promise<Uint8Array> {
  if (byteCount <= MAX_UNENCRYPTED_FRAME_BYTES) return source.readRange(offset, byteCount);
  throw new FileFormatError('damaged', `An unencrypted frame has ${byteCount} bytes`);
}

/** Checks what needs no passphrase. The checksum keeps damaged key parameters from reading as a wrong passphrase. */
export async function inspectExport(source: ByteSource): Promise<LockedExport> {
  await checkHeader(source, EXPORT_FORMAT);
  const parameterFrame = await locateNextFrame(source);
  const checksumFrame = await locateNextFrame(source, parameterFrame);
  const parameterBytes = await readUnencryptedFrame(source, parameterFrame);
  if (bytesToHex(sha256(parameterBytes)) !== bytesToHex(await readUnencryptedFrame(source, checksumFrame))) {
    throw new FileFormatError('damaged', 'The key parameters do not match their checksum');
  }
  return { source, checksumFrame, parameters: decodeJson(keyParametersSchema, parameterBytes) };
}

async function deriveCheckedKey(cipher: Cipher, parameters: KeyParameters, passphrase: string): Promise<Uint8Array> {
  const { salt, iterationCount, keyCheck } = parameters;
  const key = await cipher.deriveKey(normalizePassphrase(passphrase), hexToBytes(salt), iterationCount);
  await cipher.decryptBytes(key, hexToBytes(keyCheck)).catch(() => {
    throw new FileFormatError('wrongPassphrase', 'The derived key does not decrypt keyCheck');
  });
  return key;
}

/** Decrypts and validates the records, and checks that the file is complete. Writes nothing. */
export async function unlockExport(
  cipher: Cipher,
  { source, parameters, checksumFrame }: LockedExport,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<UnlockedExport> {
  onProgress?.({ step: 'key' });
  const key = await deriveCheckedKey(cipher, parameters, passphrase);
  const { decryptFrame } = createFrameCipher(cipher, EXPORT_FORMAT, key);

  onProgress?.({ step: 'records' });
  const settingsFrame = await locateNextFrame(source, checksumFrame);
  const snapshotFrame = await locateNextFrame(source, settingsFrame);
  const settings = decodeJson(portableSettingsSchema, await decryptFrame(SETTINGS_FRAME_INDEX, source, settingsFrame));
  const snapshot = await decodeSnapshot(await decryptFrame(SNAPSHOT_FRAME_INDEX, source, snapshotFrame));

  const attachmentFiles: UnlockedExport['attachmentFiles'] = [];
  let previousFrame = snapshotFrame;
  for (const [index, { id }] of snapshot.records.attachments.entries()) {
    const frame = await locateNextFrame(source, previousFrame);
    attachmentFiles.push({ id, readBytes: () => decryptFrame(FIRST_ATTACHMENT_FRAME_INDEX + index, source, frame) });
    previousFrame = frame;
  }
  return { snapshot, settings, attachmentFiles };
}
