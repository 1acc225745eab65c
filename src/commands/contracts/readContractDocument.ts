import { extractContractFields, type ExtractedFields } from '../../domain/contract/extraction/extractContractFields';
import type { PickedFile, PickResult } from '../../services/filePicker/filePicker';
import type { Services } from '../../services/services';
import type { AppContext } from '../appContext';
import { requireFeature } from '../requireFeature';

export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;

export type DocumentSource = 'file' | 'library' | 'camera';
export type DocumentFailure =
  'cameraDenied' | 'tooLarge' | 'unsupportedType' | 'passwordProtected' | 'unreadable' | 'noText' | 'noFields';

export type DocumentResult =
  | { status: 'extracted'; fields: ExtractedFields }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: DocumentFailure };

const PDF_TYPE = 'application/pdf';

function createFailure(failure: DocumentFailure): DocumentResult {
  return { status: 'failed', failure };
}

function pickFile({ filePicker }: Services, source: DocumentSource): Promise<PickResult> {
  return source === 'file' ? filePicker.pickDocument([PDF_TYPE, 'image/*']) : filePicker.pickPhoto(source);
}

async function readFields(
  { documentReader }: Services,
  { uri, mimeType, sizeBytes }: PickedFile,
): Promise<DocumentResult> {
  if (sizeBytes > MAX_DOCUMENT_BYTES) return createFailure('tooLarge');
  if (mimeType !== PDF_TYPE && !mimeType.startsWith('image/')) return createFailure('unsupportedType');
  const result = await documentReader.readText({ uri, kind: mimeType === PDF_TYPE ? 'pdf' : 'image' });
  if (result.status === 'passwordProtected') return createFailure('passwordProtected');
  if (result.text.trim() === '') return createFailure('noText');
  const fields = extractContractFields(result.text);
  return Object.values(fields).some(Boolean) ? { status: 'extracted', fields } : createFailure('noFields');
}

/** Lets the user pick a document and extracts its contract fields. Neither the file nor its text is kept. */
export async function readContractDocument(
  { services, store }: AppContext,
  source: DocumentSource,
): Promise<DocumentResult> {
  requireFeature(store.getState(), 'contracts');
  const pick = await pickFile(services, source);
  if (pick.status === 'cancelled') return { status: 'cancelled' };
  if (pick.status === 'denied') return createFailure('cameraDenied');
  try {
    return await readFields(services, pick.file);
  } catch (error) {
    services.logger.logError('readContractDocument', error);
    return createFailure('unreadable');
  } finally {
    await pick.file.discardFile();
  }
}
