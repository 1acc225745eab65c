import type { Facts } from './facts';

/** The words that can fill a `{name}` placeholder in a rule's pattern. */
export interface Slot {
  pattern: string;
  readFacts: (text: string) => Facts;
}

/**
 * Restricts a rule whose words also occur in ordinary titles. Each value accepts a match that directly follows
 * another clause; `end` also accepts one that ends the title, and `edge` one that begins or ends it.
 */
export type Position = 'afterClause' | 'end' | 'edge';

export interface Rule {
  /** A case-insensitive regular expression with `{slot}` placeholders. Its parentheses do not capture. */
  pattern: string;
  facts?: Facts;
  position?: Position;
}

export interface Grammar {
  slots: Record<string, Slot>;
  /** Rules that describe a date. Each also applies after `startMarker` and `endMarker`. */
  dateRules: Rule[];
  /** Date patterns that are unambiguous only after a marker, such as a month name alone. */
  markedDatePatterns: string[];
  startMarker: string;
  endMarker: string;
  rules: Rule[];
  /** Recurrences that a schedule cannot express. A phrase that contains one has no schedule. */
  unsupportedPatterns: string[];
  /** Matches the text before a date that belongs to the title, as in "Cake for Sunday". */
  titleContext: RegExp;
  /** Matches an opening such as "Remind me". */
  request: RegExp;
  /** Removes the words that joined the title to `request` or to a leading clause. */
  removeRequestWords: (title: string) => string;
}

export function joinAlternatives(patterns: string[]): string {
  // The longest comes first, so that "twenty one" is preferred to "twenty".
  return `(${[...patterns].sort((first, second) => second.length - first.length).join('|')})`;
}

/** `entries` maps a pattern to the facts that it states. */
export function createWordSlot(entries: Record<string, Facts>): Slot {
  const patterns = Object.keys(entries);
  return {
    pattern: joinAlternatives(patterns),
    readFacts: (text) => entries[patterns.find((pattern) => new RegExp(`^(${pattern})$`).test(text)) ?? ''] ?? {},
  };
}

/** The pattern at index 0 of `patterns` has the value 1. */
export function createSequenceSlot(patterns: string[], getFacts: (value: number) => Facts): Slot {
  return createWordSlot(Object.fromEntries(patterns.map((pattern, index) => [pattern, getFacts(index + 1)])));
}

/** Accepts digits that match `digitPattern`, or one of `words`, whose index 0 has the value 1. */
export function createNumberSlot(digitPattern: string, words: string[], getFacts: (value: number) => Facts): Slot {
  const wordSlot = createSequenceSlot(words, getFacts);
  return {
    pattern: words.length > 0 ? `(${digitPattern}|${wordSlot.pattern})` : digitPattern,
    readFacts: (text) => (/^\d/.test(text) ? getFacts(parseInt(text, 10)) : wordSlot.readFacts(text)),
  };
}

const LAST_SPOKEN_AFTERNOON_HOUR = 6;
const LAST_DIGITAL_AFTERNOON_HOUR = 4;

/** The slots that differ between languages only in `cardinals`, the words for 1, 2, 3 and so on. */
export function createNumberSlots(cardinals: string[]): Record<string, Slot> {
  return {
    interval: createNumberSlot('\\d{1,4}', cardinals, (interval) => ({ interval })),
    offset: createNumberSlot('\\d{1,3}', cardinals, (offset) => ({ offset })),
    duration: createNumberSlot('[1-9]\\d{0,2}', cardinals, (duration) => ({ duration })),
    dayNumber: createNumberSlot('(3[01]|[12]\\d|0?[1-9])', [], (day) => ({ day })),
    monthNumber: createNumberSlot('(1[0-2]|0?[1-9])', [], (month) => ({ month })),
    year: createNumberSlot('20\\d\\d', [], (year) => ({ year })),
    shortYear: createNumberSlot('\\d\\d', [], (year) => ({ year: 2000 + year })),
    minute: createNumberSlot('[0-5]\\d', [], (minute) => ({ minute })),
    spokenMinute: createNumberSlot('[0-5]?\\d', cardinals.slice(0, 59), (minute) => ({ minute })),
    minutesBefore: createNumberSlot('[12]?\\d', cardinals.slice(0, 29), (minute) => ({ minute: -minute })),
    spokenHour: createNumberSlot('(2[0-3]|1\\d|[1-9])', cardinals.slice(0, 23), (hour) => ({
      hour,
      impliesAfternoon: hour <= LAST_SPOKEN_AFTERNOON_HOUR,
    })),
    hour: {
      pattern: '(2[0-3]|[01]?\\d)',
      readFacts: (text) => ({
        hour: Number(text),
        impliesAfternoon: !text.startsWith('0') && Number(text) <= LAST_DIGITAL_AFTERNOON_HOUR,
      }),
    },
  };
}

export const ISO_DATE_PATTERN = '{year}-{monthNumber}-{dayNumber}';
