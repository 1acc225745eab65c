import { LAST_NTH } from '../schedule';
import type { Facts, Unit } from './facts';
import { createNumberSlot, createNumberSlots, createSequenceSlot, createWordSlot, type Slot } from './grammar';

const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const CARDINALS = [...ONES, ...TEENS, ...TENS.flatMap((ten) => [ten, ...ONES.map((one) => `${ten}[- ]${one}`)])];

const ORDINAL_ONES = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const ORDINALS = [
  ...ORDINAL_ONES,
  ...TEENS.map((teen) => (teen === 'twelve' ? 'twelfth' : `${teen}th`)),
  'twentieth',
  ...ORDINAL_ONES.map((one) => `twenty[- ]${one}`),
  'thirtieth',
  'thirty[- ]first',
];
const ORDINAL_DIGITS = '(3[01]|[12]\\d|0?[1-9])(st|nd|rd|th)';

const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const SHORT_WEEKDAYS = 'mon tues? weds? thu(rs?)? fri sat sun'.split(' ');
const MONTHS = [
  'jan(uary)?',
  'feb(ruary)?',
  'mar(ch)?',
  'apr(il)?',
  'may',
  'june?',
  'july?',
  'aug(ust)?',
  'sep(t|tember)?',
  'oct(ober)?',
  'nov(ember)?',
  'dec(ember)?',
];

function createUnitSlot(getFacts: (unit: Unit) => Facts): Slot {
  return createWordSlot({
    'days?': getFacts('day'),
    'weeks?|wks?': getFacts('week'),
    'fortnights?': getFacts('fortnight'),
    'months?|mos?|mths?': getFacts('month'),
    'quarters?': getFacts('quarter'),
    'half[- ](a )?year': getFacts('halfYear'),
    'years?|yrs?': getFacts('year'),
  });
}

export const ENGLISH_SLOTS: Record<string, Slot> = {
  ...createNumberSlots(CARDINALS),
  unit: createUnitSlot((unit) => ({ unit })),
  offsetUnit: createUnitSlot((offsetUnit) => ({ offsetUnit })),
  durationUnit: createUnitSlot((durationUnit) => ({ durationUnit })),
  ordinalInterval: createNumberSlot(ORDINAL_DIGITS, ORDINALS, (interval) => ({ interval })),
  day: createNumberSlot(ORDINAL_DIGITS, ORDINALS, (day) => ({ day })),
  // A day above 12 settles the order of a date with slashes.
  highDay: createNumberSlot('(1[3-9]|2\\d|3[01])', [], (day) => ({ day })),
  weekday: createSequenceSlot(WEEKDAYS, (weekday) => ({ weekday })),
  shortWeekday: createSequenceSlot(SHORT_WEEKDAYS, (weekday) => ({ weekday })),
  month: createSequenceSlot(MONTHS, (month) => ({ month })),
  seasonStart: createSequenceSlot(MONTHS, (seasonStart) => ({ seasonStart })),
  seasonEnd: createSequenceSlot(MONTHS, (seasonEnd) => ({ seasonEnd })),
  nth: createWordSlot({
    'first|1st': { nth: 1 },
    'second|2nd': { nth: 2 },
    'third|3rd': { nth: 3 },
    'fourth|4th': { nth: 4 },
    'last|final': { nth: LAST_NTH },
  }),
  frequency: createWordSlot({
    'daily|everyday': { unit: 'day' },
    nightly: { unit: 'day', dayPeriod: 'night' },
    weekly: { unit: 'week' },
    'fortnightly|bi-?weekly': { unit: 'fortnight' },
    monthly: { unit: 'month' },
    'bi-?monthly': { unit: 'month', interval: 2 },
    quarterly: { unit: 'quarter' },
    'half[- ]?yearly|(semi|bi)[- ]?annually|twice (a year|per year|yearly)': { unit: 'halfYear' },
    'yearly|annually': { unit: 'year' },
    biennially: { unit: 'year', interval: 2 },
  }),
  dayPeriod: createWordSlot({
    morning: { dayPeriod: 'morning' },
    'noon|midday|lunch ?time': { dayPeriod: 'noon' },
    afternoon: { dayPeriod: 'afternoon' },
    evening: { dayPeriod: 'evening' },
    'night|bedtime': { dayPeriod: 'night' },
  }),
  meridiem: createWordSlot({ 'am|a\\.m\\.?': { meridiem: 'am' }, 'pm|p\\.m\\.?': { meridiem: 'pm' } }),
  hourFraction: createWordSlot({
    'half( past)?': { minute: 30 },
    '(a )?quarter (past|after)': { minute: 15 },
    '(a )?quarter to': { minute: -15 },
  }),
};
