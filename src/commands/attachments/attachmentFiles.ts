import { utf8ToBytes } from '@noble/hashes/utils.js';

import { createSafeFileName, detectFileType, type Attachment, type AttachmentKind } from '../../domain/attachment';
import { ATTACHMENT_FORMAT, FileFormatError } from '../../domain/backup';
import type { Services } from '../../services/services';
import { openEncryptedFile, writeEncryptedFile } from '../storage/encryptedFiles';

export const ATTACHMENT_DIRECTORY = 'attachments';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

const THUMBNAIL_PIXEL_SIZE = 256;

async function readContent(services: Services, path: string): Promise<Uint8Array | null> {
  if (!(await services.fileStore.hasFile(path))) return null;
  const readNextFrame = await openEncryptedFile(services, path, ATTACHMENT_FORMAT);
  return readNextFrame();
}

function ignoreUnusableFile(error: unknown): null {
  if (error instanceof FileFormatError) return null;
  throw error;
}

export function writeAttachmentFile(services: Services, attachmentId: string, bytes: Uint8Array): Promise<void> {
  return writeEncryptedFile(services, `${ATTACHMENT_DIRECTORY}/${attachmentId}`, ATTACHMENT_FORMAT, [bytes]);
}

/** Resolves to `null` when the file is on another device. */
export function readAttachmentFile(services: Services, attachmentId: string): Promise<Uint8Array | null> {
  return readContent(services, `${ATTACHMENT_DIRECTORY}/${attachmentId}`);
}

/** Like `readAttachmentFile`, and also resolves to `null` for a damaged file. */
export function readIntactAttachmentFile(services: Services, attachmentId: string): Promise<Uint8Array | null> {
  return readAttachmentFile(services, attachmentId).catch(ignoreUnusableFile);
}

/** The name is sanitized again, because a record from an import or from sync can hold any text. */
export async function shareAttachmentFile(
  { shareSheet }: Services,
  { fileName }: Attachment,
  bytes: Uint8Array,
): Promise<void> {
  const fileType = detectFileType(bytes);
  if (!fileType) throw new FileFormatError('unknownFormat', 'The attachment is neither an image nor a PDF');
  await shareSheet.shareFile({ name: createSafeFileName(fileName, fileType), mimeType: fileType.mimeType, bytes });
}

export function renderThumbnail(services: Services, kind: AttachmentKind, bytes: Uint8Array): Promise<string> {
  const { attachmentRenderer } = services;
  if (kind === 'pdf') return attachmentRenderer.renderPdfPage(bytes, 0, THUMBNAIL_PIXEL_SIZE);
  return attachmentRenderer.renderImage(bytes, THUMBNAIL_PIXEL_SIZE);
}

/** Returns a `data:` URI, which the first call renders and stores encrypted, or `null` when the file is absent. */
export async function loadThumbnail(
  services: Services,
  { id, kind }: Pick<Attachment, 'id' | 'kind'>,
): Promise<string | null> {
  const path = `${THUMBNAIL_DIRECTORY}/${id}`;
  const storedThumbnail = await readContent(services, path).catch(ignoreUnusableFile);
  if (storedThumbnail) return new TextDecoder().decode(storedThumbnail);
  const bytes = await readAttachmentFile(services, id);
  if (!bytes) return null;
  const uri = await renderThumbnail(services, kind, bytes);
  await writeEncryptedFile(services, path, ATTACHMENT_FORMAT, [utf8ToBytes(uri)]);
  return uri;
}
