import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { takeSnapshot } from './snapshots';
import {
  encodeFrame,
  encodeHeader,
  encodeJson,
  EXPORT_FORMAT,
  FIRST_ATTACHMENT_FRAME_INDEX,
  ITERATION_COUNT,
  normalizePassphrase,
  portableSettingsSchema,
  SALT_LENGTH_BYTES,
  SETTINGS_FRAME_INDEX,
  SNAPSHOT_FRAME_INDEX,
  type KeyParameters,
} from '../../domain/backup';
import type { Cipher } from '../../services/cipher/cipher';
import { getToday } from '../../services/clock/clock';
import type { AppContext } from '../appContext';
import { readIntactAttachmentFile } from '../attachments/attachmentFiles';
import { createFrameCipher } from '../storage/encryptedFiles';

export type TransferProgress =
  { step: 'key' | 'records' } | { step: 'attachments'; completedCount: number; totalCount: number };

export type ProgressListener = (progress: TransferProgress) => void;

export interface ExportResult {
  /** Attachments whose file is on another device or damaged. */
  omittedFileCount: number;
}

async function createKey(cipher: Cipher, passphrase: string): Promise<{ key: Uint8Array; parameters: KeyParameters }> {
  const salt = await cipher.createRandomBytes(SALT_LENGTH_BYTES);
  const key = await cipher.deriveKey(normalizePassphrase(passphrase), salt, ITERATION_COUNT);
  const keyCheck = bytesToHex(await cipher.encryptBytes(key, salt));
  return {
    key,
    parameters: { algorithm: 'PBKDF2-HMAC-SHA256', iterationCount: ITERATION_COUNT, salt: bytesToHex(salt), keyCheck },
  };
}

/** Encrypts everything with `passphrase` and opens the share sheet. One attachment at a time is in memory. */
export async function shareExport(
  context: AppContext,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<ExportResult> {
  const { services, store } = context;
  onProgress?.({ step: 'key' });
  const { key, parameters } = await createKey(services.cipher, passphrase);
  const { encryptFrame } = createFrameCipher(services.cipher, EXPORT_FORMAT, key);

  onProgress?.({ step: 'records' });
  const snapshot = await takeSnapshot(context);
  const attachmentIds = snapshot.records.attachments.map(({ id }) => id);
  const settings = portableSettingsSchema.parse(store.getState().settings);
  let omittedFileCount = 0;

  await services.shareSheet.shareStreamedFile({
    name: `Rondo-${getToday(services.clock)}.rondo`,
    mimeType: 'application/octet-stream',
    async writeContent(appendBytes) {
      const parameterBytes = encodeJson(parameters);
      appendBytes(encodeHeader(EXPORT_FORMAT));
      appendBytes(encodeFrame(parameterBytes));
      appendBytes(encodeFrame(sha256(parameterBytes)));
      appendBytes(await encryptFrame(SETTINGS_FRAME_INDEX, encodeJson(settings)));
      appendBytes(await encryptFrame(SNAPSHOT_FRAME_INDEX, encodeJson(snapshot)));
      for (const [index, id] of attachmentIds.entries()) {
        onProgress?.({ step: 'attachments', completedCount: index, totalCount: attachmentIds.length });
        const bytes = await readIntactAttachmentFile(services, id);
        if (!bytes) omittedFileCount += 1;
        appendBytes(await encryptFrame(FIRST_ATTACHMENT_FRAME_INDEX + index, bytes ?? new Uint8Array()));
      }
    },
  });
  return { omittedFileCount };
}
