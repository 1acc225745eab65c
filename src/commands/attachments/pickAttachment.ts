import { createSafeFileName, detectFileType, MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachment';
import type { PickedFile } from '../../services/filePicker/filePicker';
import type { AppContext } from '../appContext';
import { requireFeature } from '../requireFeature';

export type AttachmentSource = 'camera' | 'library' | 'document';
export type PickRefusal = 'tooLarge' | 'unsupportedType' | 'cameraDenied';

/** An attachment that is not stored yet. Its content exists only in memory. */
export interface NewAttachment extends Pick<Attachment, 'id' | 'kind' | 'fileName' | 'sizeBytes'> {
  bytes: Uint8Array;
}

export type AttachmentPick =
  | { status: 'picked'; attachment: NewAttachment }
  | { status: 'refused'; reason: PickRefusal }
  | { status: 'cancelled' };

/** Checks the size before it reads `file`. The caller discards `file`. */
export async function readAttachment({ services }: AppContext, file: PickedFile): Promise<AttachmentPick> {
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) return { status: 'refused', reason: 'tooLarge' };
  const bytes = await file.readBytes();
  const fileType = detectFileType(bytes);
  if (!fileType) return { status: 'refused', reason: 'unsupportedType' };
  const id = services.cipher.createId();
  const fileName = createSafeFileName(file.name, fileType);
  return { status: 'picked', attachment: { id, kind: fileType.kind, fileName, sizeBytes: bytes.length, bytes } };
}

/** `photoName` replaces the generated name of a camera photo. */
export async function pickAttachment(
  context: AppContext,
  source: AttachmentSource,
  photoName: string,
): Promise<AttachmentPick> {
  requireFeature(context.store.getState(), 'attachments');
  const { filePicker } = context.services;
  const pick = await (source === 'document'
    ? filePicker.pickDocument(['application/pdf'])
    : filePicker.pickPhoto(source));
  if (pick.status === 'cancelled') return pick;
  if (pick.status === 'denied') return { status: 'refused', reason: 'cameraDenied' };
  try {
    return await readAttachment(context, source === 'camera' ? { ...pick.file, name: photoName } : pick.file);
  } finally {
    await pick.file.discardFile();
  }
}
