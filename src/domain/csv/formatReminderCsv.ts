import { unparse } from 'papaparse';

import { LAST_NTH, normalizeSchedule } from '../schedule';
import { BASE_COLUMNS, COLUMN_DEFAULTS, CSV_COLUMNS, type CsvColumn, type CsvReminder } from './csvReminder';

/** Text that starts with apostrophes is escaped too, so that removing one apostrophe always restores the text. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Without it, Excel reads a UTF-8 file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

function formatCell(row: CsvReminder, column: CsvColumn): string {
  const value = row[column] ?? '';
  if (column === 'nth' && value === LAST_NTH) return 'last';
  return Array.isArray(value) ? value.join(' ') : String(value);
}

/** Lists the columns whose value an import would not infer from an empty cell. */
function listNeededColumns(row: CsvReminder): CsvColumn[] {
  const { weekday, nth } = normalizeSchedule({ ...row, weekday: undefined, nth: undefined });
  const inferred: Partial<CsvReminder> = { ...COLUMN_DEFAULTS, anchorDate: row.nextDue, weekday, nth };
  return CSV_COLUMNS.filter((column) => row[column] !== inferred[column]);
}

export function formatReminderCsv(rows: readonly CsvReminder[]): string {
  const neededColumns = rows.map((row) => new Set([...BASE_COLUMNS, ...listNeededColumns(row)]));
  const usedColumns = new Set([...BASE_COLUMNS, ...neededColumns.flatMap((columns) => [...columns])]);
  const fields = CSV_COLUMNS.filter((column) => usedColumns.has(column));
  const data = rows.map((row, index) =>
    fields.map((column) => (neededColumns[index]?.has(column) ? formatCell(row, column) : '')),
  );
  return `${BYTE_ORDER_MARK}${unparse([fields, ...data], { escapeFormulae: FORMULA_START })}\r\n`;
}
