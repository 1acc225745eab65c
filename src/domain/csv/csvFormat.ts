import type { LocalDate } from '../localDate';
import { computeFirstDue, normalizeSchedule } from '../schedule';
import { COLUMN_DEFAULTS, csvReminderSchema, type CsvColumn, type CsvReminder } from './csvReminder';

export interface CsvOptions {
  /** Resolves Todoist's relative dates, such as "every Monday". */
  today: LocalDate;
  /** Names the list of a Todoist export, which holds one project. */
  fileName: string;
}

export interface CsvRecord {
  /** As a spreadsheet counts it: from 1, including title rows and the header. */
  rowNumber: number;
  /** Returns the trimmed cell under the header `name`, or an empty string. */
  getCell: (name: string) => string;
}

export type SkipCause =
  | 'titleMissing'
  | 'titleTooLong'
  | 'notesTooLong'
  | 'dateMissing'
  | 'dateAmbiguous'
  | 'invalidValue'
  | 'noDueDate'
  | 'unsupportedSchedule'
  | 'completed'
  | 'unclosedQuote'
  | 'tooManyCells'
  | 'listReadOnly';

export interface SkippedRow {
  rowNumber: number;
  title: string;
  cause: SkipCause;
  /** The cell that caused the skip, where one did. */
  column?: string;
  value?: string;
}

export type ParsedRow = CsvReminder & { rowNumber: number };
export type RowResult = ParsedRow | SkippedRow;

/** The layout of one app's export. */
export interface CsvFormat {
  name: 'rondo' | 'todoist' | 'tickTick';
  /** A row that has all of these is the header. */
  requiredHeaders: string[];
  titleHeader: string;
  /** Maps the key of another accepted header to the header that it stands for. */
  headerAliases?: Record<string, string>;
  readRecords: (records: CsvRecord[], options: CsvOptions) => RowResult[];
}

const NAMED_CAUSES = ['titleMissing', 'titleTooLong', 'notesTooLong'] as const;

export type RowValues = { title: string } & Partial<Record<Exclude<CsvColumn, 'title'>, unknown>>;

/** Validates `values` with the editor's rules. `getSourceText` returns the cell to quote for an invalid column. */
export function validateRow(
  rowNumber: number,
  values: RowValues,
  getSourceText: (column: CsvColumn) => string,
): RowResult {
  const title = values.title.replace(/\s*\n\s*/g, ' ');
  const result = csvReminderSchema.safeParse({ ...COLUMN_DEFAULTS, anchorDate: values.nextDue, ...values, title });
  if (!result.success) {
    const [issue] = result.error.issues;
    const namedCause = NAMED_CAUSES.find((cause) => cause === issue?.message);
    if (namedCause) return { rowNumber, title, cause: namedCause };
    if (values.nextDue === undefined) return { rowNumber, title, cause: 'dateMissing' };
    const column = issue?.path[0] as CsvColumn;
    return { rowNumber, title, cause: 'invalidValue', column, value: getSourceText(column) };
  }

  const schedule = normalizeSchedule(result.data);
  if (!computeFirstDue(schedule)) return { rowNumber, title, cause: 'noDueDate' };
  return { ...result.data, ...schedule, rowNumber };
}
