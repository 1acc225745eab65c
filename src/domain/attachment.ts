import * as z from 'zod/mini';

import { recordVersionSchema } from './recordVersion';

export const ATTACHMENT_KINDS = ['image', 'pdf'] as const;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

/** Attachment metadata. The encrypted file is named after `id` and exists only on the device that added it. */
export const attachmentSchema = z.extend(recordVersionSchema, {
  reminderId: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  fileName: z.string(),
  sizeBytes: z.int(),
  createdAt: z.int(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
