import * as z from 'zod/mini';

import { settingsSchema } from '../settings';
import { createRangeSchema } from '../valueSchemas';

export const MIN_PASSPHRASE_LENGTH = 10;
export const SALT_LENGTH_BYTES = 16;

/** Frames 0 and 1 hold the key parameters and their checksum. One frame per attachment record follows the snapshot. */
export const SETTINGS_FRAME_INDEX = 2;
export const SNAPSHOT_FRAME_INDEX = 3;
export const FIRST_ATTACHMENT_FRAME_INDEX = 4;

/** OWASP's minimum for PBKDF2-HMAC-SHA256. */
export const ITERATION_COUNT = 600_000;

/** Bounds the work that an imported file can demand. */
export const MAX_ITERATION_COUNT = 5_000_000;

function createHexSchema(byteCount: number): z.ZodMiniString {
  return z.string().check(z.regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`)));
}

/** The unencrypted first frame of an export. */
export const keyParametersSchema = z.object({
  algorithm: z.literal('PBKDF2-HMAC-SHA256'),
  iterationCount: createRangeSchema(1, MAX_ITERATION_COUNT),
  salt: createHexSchema(SALT_LENGTH_BYTES),
  /** The salt, encrypted with the derived key. It tells a wrong passphrase from a damaged frame. */
  keyCheck: createHexSchema(12 + SALT_LENGTH_BYTES + 16),
});

export type KeyParameters = z.infer<typeof keyParametersSchema>;

/** Permissions, purchases and privacy choices belong to one device and do not travel. */
export const portableSettingsSchema = z.pick(settingsSchema, {
  language: true,
  themeMode: true,
  trueBlack: true,
  overdueSummary: true,
});

export type PortableSettings = z.infer<typeof portableSettingsSchema>;

/** Keyboards differ in how they encode an accent, and in adding a space after a suggested word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export function validateNewPassphrase(passphrase: string, repetition: string): 'tooShort' | 'mismatch' | null {
  const normalized = normalizePassphrase(passphrase);
  if ([...normalized].length < MIN_PASSPHRASE_LENGTH) return 'tooShort';
  return normalized === normalizePassphrase(repetition) ? null : 'mismatch';
}
