import { MAX_CSV_BYTES, parseReminderCsvBytes, refuseCsv, type ParsedCsv } from '../../domain/csv';
import type { AppContext } from '../appContext';

/** Android's file providers label CSV files in all of these ways. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export type PickedCsv = ParsedCsv & { fileName: string };

/** Lets the user pick a file and parses it without storing anything. Returns `null` when they cancel. */
export async function pickCsv({ store, services }: AppContext): Promise<PickedCsv | null> {
  const pick = await services.filePicker.pickDocument(CSV_MIME_TYPES);
  if (pick.status !== 'picked') return null;
  const { name: fileName, sizeBytes, readBytes, discardFile } = pick.file;
  try {
    if (sizeBytes > MAX_CSV_BYTES) return { ...refuseCsv('tooLarge'), fileName };
    return { ...parseReminderCsvBytes(await readBytes(), { today: store.getState().today, fileName }), fileName };
  } finally {
    await discardFile();
  }
}
