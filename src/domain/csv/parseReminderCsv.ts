import { parse } from 'papaparse';

import { getKey } from './cellValues';
import type { CsvFormat, CsvOptions, CsvRecord, ParsedRow, SkippedRow } from './csvFormat';
import { RONDO_FORMAT } from './rondoFormat';
import { TICK_TICK_FORMAT } from './tickTickFormat';
import { TODOIST_FORMAT } from './todoistFormat';

export const MAX_CSV_BYTES = 10 * 1024 * 1024;
export const MAX_CSV_ROWS = 50_000;

/** Why a whole file is refused. */
export type CsvRefusal = 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'headerMissing';

export interface ParsedCsv {
  format: CsvFormat['name'];
  reminders: ParsedRow[];
  skippedRows: SkippedRow[];
  /** When set, both lists are empty. */
  refusal?: CsvRefusal;
}

interface Header {
  format: CsvFormat;
  delimiter: string;
  rowIndex: number;
  keys: string[];
}

/** A TickTick header also has the headers that Rondo requires, so Rondo comes last. */
const FORMATS = [TICK_TICK_FORMAT, TODOIST_FORMAT, RONDO_FORMAT];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 100;

/** Only a Todoist export depends on the options. */
const DEFAULT_OPTIONS: CsvOptions = { today: '2000-01-01', fileName: '' };

function getHeaderKeys(cells: string[], { headerAliases = {} }: CsvFormat): string[] {
  const keys = cells.map(getKey);
  const aliases = new Map(Object.entries(headerAliases));
  // An alias yields to the header that it stands for.
  return keys.map((key) => {
    const aliasedKey = getKey(aliases.get(key) ?? key);
    return keys.includes(aliasedKey) ? key : aliasedKey;
  });
}

/** Title rows mislead papaparse's own delimiter guess, so the delimiter is the one that reveals a header. */
function findHeader(text: string): Header | null {
  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS });
    for (const [rowIndex, cells] of data.entries()) {
      for (const format of FORMATS) {
        const keys = getHeaderKeys(cells, format);
        const isHeader = format.requiredHeaders.every((name) => keys.includes(getKey(name)));
        if (isHeader) return { format, delimiter, rowIndex, keys };
      }
    }
  }
  return null;
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Returns the rows under the header, without the empty ones, and separates those whose structure is broken. */
function splitRecords(text: string, header: Header): { records: CsvRecord[]; brokenRows: SkippedRow[] } {
  const { data, errors } = parse<string[]>(text, { delimiter: header.delimiter, newline: '\n' });
  const quoteErrorIndices = new Set(errors.map(({ row }) => row));
  const columnIndices = new Map<string, number>();
  function getColumnIndex(name: string): number {
    const index = columnIndices.get(name) ?? header.keys.indexOf(getKey(name));
    columnIndices.set(name, index);
    return index;
  }

  const headerLine = data[header.rowIndex]?.join();
  const records: CsvRecord[] = [];
  const brokenRows: SkippedRow[] = [];
  data.forEach((cells, index) => {
    if (index <= header.rowIndex || !hasContent(cells) || cells.join() === headerLine) return;
    const rowNumber = index + 1;
    const getCell = (name: string): string => cells[getColumnIndex(name)]?.trim() ?? '';
    const title = getCell(header.format.titleHeader);
    if (quoteErrorIndices.has(index)) brokenRows.push({ rowNumber, title, cause: 'unclosedQuote' });
    else if (hasContent(cells.slice(header.keys.length))) brokenRows.push({ rowNumber, title, cause: 'tooManyCells' });
    else records.push({ rowNumber, getCell });
  });
  return { records, brokenRows };
}

export function refuseCsv(refusal: CsvRefusal): ParsedCsv {
  return { format: 'rondo', reminders: [], skippedRows: [], refusal };
}

export function sortByRowNumber(rows: SkippedRow[]): SkippedRow[] {
  return [...rows].sort((first, second) => first.rowNumber - second.rowNumber);
}

/** Reads a Rondo, Todoist or TickTick export. Each row that describes a task is in exactly one of the two lists. */
export function parseReminderCsv(text: string, options: CsvOptions = DEFAULT_OPTIONS): ParsedCsv {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);
  if (!header) return refuseCsv('headerMissing');
  const { records, brokenRows } = splitRecords(normalizedText, header);
  if (records.length + brokenRows.length > MAX_CSV_ROWS) return refuseCsv('tooManyRows');

  const results = header.format.readRecords(records, options);
  return {
    format: header.format.name,
    reminders: results.filter((result): result is ParsedRow => !('cause' in result)),
    skippedRows: sortByRowNumber([...brokenRows, ...results.filter((result) => 'cause' in result)]),
  };
}

export function parseReminderCsvBytes(bytes: Uint8Array, options: CsvOptions): ParsedCsv {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseCsv('notUtf8');
  }
  return parseReminderCsv(text, options);
}
