import { REMINDER_KINDS, REMINDER_STATES } from '../reminder';
import { ANCHOR_MODES, LAST_NTH, SCHEDULE_TYPES } from '../schedule';
import {
  createKeywordParser,
  findDateOrder,
  isAmbiguousDate,
  parseBoolean,
  parseDate,
  parseInteger,
  parseTime,
  type DateOrder,
} from './cellValues';
import { validateRow, type CsvFormat, type CsvRecord, type RowResult, type RowValues } from './csvFormat';
import { CSV_COLUMNS, type CsvColumn } from './csvReminder';
import { unescapeFormula } from './formatReminderCsv';

const CELL_PARSERS: Record<CsvColumn, (text: string, dateOrder: DateOrder | null) => unknown> = {
  title: unescapeFormula,
  list: unescapeFormula,
  category: unescapeFormula,
  scheduleType: createKeywordParser(SCHEDULE_TYPES),
  interval: parseInteger,
  anchorMode: createKeywordParser(ANCHOR_MODES),
  nextDue: parseDate,
  notifyTime: parseTime,
  notes: unescapeFormula,
  anchorDate: parseDate,
  weekday: parseInteger,
  nth: (text) => (text.toLowerCase() === 'last' ? LAST_NTH : parseInteger(text)),
  isLastDayOfMonth: parseBoolean,
  activeMonths: (text) => text.split(/[\s,;]+/).map(parseInteger),
  endDate: parseDate,
  kind: createKeywordParser(REMINDER_KINDS),
  state: createKeywordParser(REMINDER_STATES),
  leadDays: parseInteger,
  urgent: parseBoolean,
  nagMinutes: parseInteger,
  movedFrom: parseDate,
  snoozedUntil: parseDate,
  birthDate: parseDate,
  yearKnown: parseBoolean,
  giftLeadDays: parseInteger,
  giftDoneFor: parseDate,
};

const COUNTED_TYPES: unknown[] = ['everyNDays', 'everyNWeeks', 'everyNMonths'];
const DATE_COLUMNS = CSV_COLUMNS.filter((column) => CELL_PARSERS[column] === parseDate);

function readRecord({ rowNumber, getCell }: CsvRecord, dateOrder: DateOrder | null): RowResult {
  const values: RowValues = { title: '' };
  for (const column of CSV_COLUMNS) {
    const cell = getCell(column);
    if (cell !== '') Object.assign(values, { [column]: CELL_PARSERS[column](cell, dateOrder) });
  }
  // A one-off has no interval, so a 0 there is no error.
  if (values.scheduleType === 'once') values.interval = 1;
  if (values.kind === 'birthday') Object.assign(values, { scheduleType: 'yearly', interval: 1, anchorMode: 'fixed' });
  // An empty cell has no default where a neighbouring cell depends on it.
  if (values.interval !== undefined) values.scheduleType ??= '';
  if (COUNTED_TYPES.includes(values.scheduleType)) values.interval ??= '';
  if (values.kind === 'birthday') values.birthDate ??= '';

  const result = validateRow(rowNumber, values, getCell);
  const isAmbiguous = 'cause' in result && !dateOrder && isAmbiguousDate(result.value ?? '');
  return isAmbiguous ? { ...result, cause: 'dateAmbiguous' } : result;
}

export const RONDO_FORMAT: CsvFormat = {
  name: 'rondo',
  requiredHeaders: ['title', 'nextDue'],
  titleHeader: 'title',
  headerAliases: {
    titel: 'title',
    liste: 'list',
    kategorie: 'category',
    intervall: 'interval',
    due: 'nextDue',
    duedate: 'nextDue',
    nextduedate: 'nextDue',
    fällig: 'nextDue',
    fälligam: 'nextDue',
    time: 'notifyTime',
    uhrzeit: 'notifyTime',
    note: 'notes',
    notizen: 'notes',
  },
  readRecords(records) {
    const dateOrder = findDateOrder(records.flatMap(({ getCell }) => DATE_COLUMNS.map(getCell).filter(Boolean)));
    return records.map((record) => readRecord(record, dateOrder));
  },
};
