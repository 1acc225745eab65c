import * as z from 'zod/mini';

import { recordVersionSchema } from './recordVersion';

export const ATTACHMENT_KINDS = ['image', 'pdf'] as const;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

const MAX_FILE_STEM_LENGTH = 60;

/** Attachment metadata. The encrypted file is named after `id` and exists only on the device that added it. */
export const attachmentSchema = z.extend(recordVersionSchema, {
  /** Restricted, because an identifier from an import or from sync becomes part of a path. */
  id: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  reminderId: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  fileName: z.string(),
  sizeBytes: z.int(),
  createdAt: z.int(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = Attachment['kind'];

export interface FileType {
  kind: AttachmentKind;
  mimeType: string;
  extension: string;
}

/** Readers accept a PDF header anywhere in the first kilobyte. */
const SIGNATURE_SEARCH_BYTES = 1024;

const FILE_SIGNATURES: [RegExp, FileType][] = [
  [/^\xff\xd8\xff/, { kind: 'image', mimeType: 'image/jpeg', extension: 'jpg' }],
  [/^\x89PNG/, { kind: 'image', mimeType: 'image/png', extension: 'png' }],
  [/^GIF8/, { kind: 'image', mimeType: 'image/gif', extension: 'gif' }],
  [/^RIFF[^]{4}WEBP/, { kind: 'image', mimeType: 'image/webp', extension: 'webp' }],
  [/^[^]{4}ftypavif/, { kind: 'image', mimeType: 'image/avif', extension: 'avif' }],
  [/^[^]{4}ftyp(hei[cx]|mif1)/, { kind: 'image', mimeType: 'image/heic', extension: 'heic' }],
  [/%PDF-/, { kind: 'pdf', mimeType: 'application/pdf', extension: 'pdf' }],
];

/** Reads the type from the content, because pickers report the type of the original and not of a converted copy. */
export function detectFileType(bytes: Uint8Array): FileType | null {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_SEARCH_BYTES));
  return FILE_SIGNATURES.find(([signature]) => signature.test(header))?.[1] ?? null;
}

/** Returns a name that is safe as one path segment and whose extension matches the content. */
export function createSafeFileName(fileName: string, { extension }: FileType): string {
  const stem = fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/[\u0000-\u001f/\\:*?"<>|%#]/g, '_')
    .replace(/^[.\s]+/, '');
  return `${[...stem].slice(0, MAX_FILE_STEM_LENGTH).join('') || 'attachment'}.${extension}`;
}

/** Oldest first. */
export function listReminderAttachments(attachments: Iterable<Attachment>, reminderId?: string): Attachment[] {
  return [...attachments]
    .filter((attachment) => attachment.reminderId === reminderId)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
}
