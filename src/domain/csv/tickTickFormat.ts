import {
  createDate,
  createTime,
  getMinuteOfDay,
  getUtcMidnight,
  isLocalDate,
  type Instant,
  type LocalDateTime,
} from '../localDate';
import { parseBoolean, parseInteger } from './cellValues';
import { validateRow, type CsvFormat, type CsvRecord, type RowResult } from './csvFormat';
import { parseRecurrenceRule } from './recurrenceRule';

const TIMESTAMP = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d):\d\d(?:\.\d+)?(?:Z|([+-])(\d\d):?(\d\d))$/;
const OPEN_STATUS = 0;

/** Creating a formatter costs far more than using one, and a file has few time zones. */
const formatters = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const dateOptions = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    const timeOptions = { hour: '2-digit', minute: '2-digit', hour12: false } as const;
    return new Intl.DateTimeFormat('en-US', { ...dateOptions, ...timeOptions, timeZone });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns `null` for an unknown `timeZone`. */
function getZonedDateTime(instant: Instant, timeZone: string): LocalDateTime | null {
  if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
  const numbers = formatters.get(timeZone)?.format(instant).match(/\d+/g);
  if (!numbers) return null;
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  // Some engines write midnight as 24:00.
  return { date: createDate(year, month, day), time: createTime((hour % 24) * 60 + minute) };
}

function parseTimestamp(text: string): Instant | null {
  const [, date = '', time = '', sign, offsetHours = '00', offsetMinutes = '00'] = text.match(TIMESTAMP) ?? [];
  if (!isLocalDate(date)) return null;
  const offset = getMinuteOfDay(`${offsetHours}:${offsetMinutes}`) * (sign === '-' ? -1 : 1);
  return getUtcMidnight(date) + (getMinuteOfDay(time) - offset) * 60_000;
}

function readRecord({ rowNumber, getCell }: CsvRecord): RowResult {
  const title = getCell('Title');
  const skipCell = (column: string): RowResult => ({
    rowNumber,
    title,
    cause: 'invalidValue',
    column,
    value: getCell(column),
  });
  const status = getCell('Status') ? parseInteger(getCell('Status')) : OPEN_STATUS;
  if (typeof status !== 'number') return skipCell('Status');
  if (status !== OPEN_STATUS) return { rowNumber, title, cause: 'completed' };

  const dateHeader = getCell('Due Date') ? 'Due Date' : 'Start Date';
  if (getCell(dateHeader) === '') return { rowNumber, title, cause: 'dateMissing' };
  const instant = parseTimestamp(getCell(dateHeader));
  if (instant === null) return skipCell(dateHeader);
  // TickTick writes UTC. An all-day task is midnight in its own zone, which is often the day before in UTC.
  const due = getZonedDateTime(instant, getCell('Timezone') || 'UTC');
  if (!due) return skipCell('Timezone');

  const rule = getCell('Repeat');
  const schedule = rule === '' ? {} : parseRecurrenceRule(rule, due.date);
  if (!schedule) return { rowNumber, title, cause: 'unsupportedSchedule', value: rule };

  const isAllDay = getCell('Is All Day') ? parseBoolean(getCell('Is All Day')) === true : due.time === '00:00';
  const list = getCell('List Name').toLowerCase() === 'inbox' ? '' : getCell('List Name');
  const values = { ...schedule, title, list, notes: getCell('Content'), nextDue: due.date };
  return validateRow(rowNumber, isAllDay ? values : { ...values, notifyTime: due.time }, () => getCell(dateHeader));
}

export const TICK_TICK_FORMAT: CsvFormat = {
  name: 'tickTick',
  requiredHeaders: ['List Name', 'Title', 'Due Date'],
  titleHeader: 'Title',
  readRecords: (records) => records.map(readRecord),
};
