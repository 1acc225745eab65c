import { addDays, createDate, createTime, type LocalDate, type LocalTime } from '../localDate';
import { parsePhraseInAnyLanguage } from '../phrase';

// Each parser returns its input unchanged when it cannot read it; validation then reports the cell.

export type DateOrder = 'dayFirst' | 'monthFirst';

const MIDNIGHT_SUFFIX = /[ T]+(0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)$|^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED_DATE = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const UNORDERED_DATE = /^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)$/;
/** A spreadsheet's day number, limited to the years 2009 to 2091 so that no other number is mistaken for one. */
const SERIAL_DATE = /^[4-6]\d{4}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const TIME = /^(\d\d?)(?:[:.](\d\d)(?::\d\d(?:\.\d+)?)?)?\s*(?:([ap])\.?m\.?|uhr|h)?$/i;

const TRUE_WORDS = ['true', 'yes', 'y', '1', 'x', 'wahr', 'ja'];
const FALSE_WORDS = ['false', 'no', 'n', '0', 'falsch', 'nein'];

/** Reduces a header or a keyword to its letters and digits: "Next Due" and "next_due" both give "nextdue". */
export function getKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9äöüß]/g, '');
}

function matchNumbers(text: string, pattern: RegExp): [number, number, number] | null {
  const groups = text.replace(MIDNIGHT_SUFFIX, '').match(pattern)?.slice(1).filter(Boolean);
  return groups ? [Number(groups[0]), Number(groups[1]), Number(groups[2])] : null;
}

function createFullDate(day: number, month: number, year: number): LocalDate {
  return createDate(year < 100 ? 2000 + year : year, month, day);
}

/** Returns the only order in which `text` is a date, such as `dayFirst` for 25/03/2027. */
function getDateOrder(text: string): DateOrder | null {
  const [first = 0, second = 0] = matchNumbers(text, UNORDERED_DATE) ?? [];
  if (first > 12 === second > 12) return null;
  return first > 12 ? 'dayFirst' : 'monthFirst';
}

/** Returns the order that the cells settle, or `null` when none does or when they contradict each other. */
export function findDateOrder(cells: string[]): DateOrder | null {
  const orders = [...new Set(cells.map(getDateOrder))].filter((order) => order !== null);
  return orders.length === 1 ? (orders[0] ?? null) : null;
}

export function isAmbiguousDate(text: string): boolean {
  const [first = 0, second = 0] = matchNumbers(text, UNORDERED_DATE) ?? [];
  return first !== second && first <= 12 && second <= 12;
}

/** Reads "1 March 2027", "Mar 1, 2027" and "01-Mar-27". The year is required, so `today` has no effect. */
function parseDateWithMonthName(text: string): LocalDate | null {
  const words = text.replace(/^(\d\d?)-([a-zä]+)-(?:20)?(\d\d)$/i, '$1 $2 20$3');
  if (!/[a-z].*\b20\d\d$/i.test(words)) return null;
  const phrase = parsePhraseInAnyLanguage({ text: words, language: 'en', today: '2000-01-01' });
  return phrase.title === '' && phrase.schedule?.scheduleType === 'once' ? phrase.firstDue : null;
}

export function parseDate(text: string, fileOrder: DateOrder | null): string {
  if (SERIAL_DATE.test(text)) return addDays(SERIAL_DATE_EPOCH, Number(text));
  const yearFirst = matchNumbers(text, YEAR_FIRST_DATE);
  if (yearFirst) return createDate(...yearFirst);
  const dotted = matchNumbers(text, DOTTED_DATE);
  if (dotted) return createFullDate(...dotted);
  const unordered = matchNumbers(text, UNORDERED_DATE);
  if (!unordered) return parseDateWithMonthName(text) ?? text;

  if (!fileOrder && isAmbiguousDate(text)) return text;
  const [first, second, year] = unordered;
  const isMonthFirst = (getDateOrder(text) ?? fileOrder) === 'monthFirst';
  return isMonthFirst ? createFullDate(second, first, year) : createFullDate(first, second, year);
}

export function parseTime(text: string): LocalTime {
  const match = text.match(TIME);
  if (!match) return text;
  const [hour, minute, meridiem] = [Number(match[1]), Number(match[2] ?? 0), match[3]?.toLowerCase()];
  if (minute > 59 || (meridiem && hour > 12)) return text;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return createTime(hourOfDay * 60 + minute);
}

/** Accepts a spreadsheet's number formats (3.00, 3.0E+00), but not "1.000", which may be a thousand. */
export function parseInteger(text: string): number | string {
  const digits = text.normalize('NFKC').replace(',', '.');
  return /^[+-]?\d+(\.00?|(\.\d+)?e[+-]?\d+)?$/i.test(digits) ? Number(digits) : text;
}

export function parseBoolean(text: string): boolean | string {
  if (TRUE_WORDS.includes(text.toLowerCase())) return true;
  return FALSE_WORDS.includes(text.toLowerCase()) ? false : text;
}

export function createKeywordParser(keywords: readonly string[]): (text: string) => string {
  const keywordsByKey = new Map(keywords.map((keyword) => [getKey(keyword), keyword]));
  return (text) => keywordsByKey.get(getKey(text)) ?? text;
}
