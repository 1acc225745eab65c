import { LAST_NTH } from '../schedule';
import type { Facts, Unit } from './facts';
import { createNumberSlot, createNumberSlots, createSequenceSlot, createWordSlot, type Slot } from './grammar';

const ONES = 'ein zwei drei vier fünf sechs sieben acht neun'.split(' ');
const TEENS = 'zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn'.split(' ');
const TENS = 'zwanzig drei(ß|ss)ig vierzig fünfzig sechzig siebzig achtzig neunzig'.split(' ');
const FROM_TWENTY = TENS.flatMap((ten) => [ten, ...ONES.map((one) => `${one}und${ten}`)]);
const CARDINALS = ['ein(s|e[mnr]?)?', ...ONES.slice(1), ...TEENS, ...FROM_TWENTY];

const ORDINALS = [
  ...'erst zweit dritt viert fünft sechst sieb(en)?t acht neunt'.split(' '),
  ...TEENS.map((teen) => `${teen}t`),
  ...FROM_TWENTY.slice(0, 12).map((cardinal) => `${cardinal}st`),
].map((stem) => `${stem}e[nrs]?`);
const ORDINAL_DIGITS = '(3[01]|[12]\\d|0?[1-9])(\\.|s?ten)';

const WEEKDAYS = 'montag dienstag mittwoch donnerstag freitag samstag|sonnabend sonntag'.split(' ');
const SHORT_WEEKDAYS = 'mo di mi do fr sa so'.split(' ');
const MONTHS = [
  'jan(uar)?|jänner',
  'feb(ruar)?',
  'märz?|maerz|mrz',
  'apr(il)?',
  'mai',
  'juni?',
  'juli?',
  'aug(ust)?',
  'sep(t|tember)?',
  'okt(ober)?',
  'nov(ember)?',
  'dez(ember)?',
];

function createUnitSlot(getFacts: (unit: Unit) => Facts): Slot {
  return createWordSlot({
    'tag(e[ns]?)?': getFacts('day'),
    'wochen?': getFacts('week'),
    'monat(e[ns]?|s)?': getFacts('month'),
    'quartal(en?|s)?|vierteljahre?': getFacts('quarter'),
    'halbjahre?|halben? jahre?': getFacts('halfYear'),
    'jahr(e[ns]?)?': getFacts('year'),
  });
}

export const GERMAN_SLOTS: Record<string, Slot> = {
  ...createNumberSlots(CARDINALS),
  unit: createUnitSlot((unit) => ({ unit })),
  offsetUnit: createUnitSlot((offsetUnit) => ({ offsetUnit })),
  durationUnit: createUnitSlot((durationUnit) => ({ durationUnit })),
  ordinalInterval: createNumberSlot(ORDINAL_DIGITS, ORDINALS, (interval) => ({ interval })),
  day: createNumberSlot(ORDINAL_DIGITS, ORDINALS, (day) => ({ day })),
  weekday: createSequenceSlot(WEEKDAYS, (weekday) => ({ weekday })),
  shortWeekday: createSequenceSlot(SHORT_WEEKDAYS, (weekday) => ({ weekday })),
  month: createSequenceSlot(MONTHS, (month) => ({ month })),
  seasonStart: createSequenceSlot(MONTHS, (seasonStart) => ({ seasonStart })),
  seasonEnd: createSequenceSlot(MONTHS, (seasonEnd) => ({ seasonEnd })),
  nth: createWordSlot({
    'erste[nr]?|1\\.': { nth: 1 },
    'zweite[nr]?|2\\.': { nth: 2 },
    'dritte[nr]?|3\\.': { nth: 3 },
    'vierte[nr]?|4\\.': { nth: 4 },
    'letzte[nr]?': { nth: LAST_NTH },
  }),
  frequency: createWordSlot({
    '(tag)?t(ä|ae)glich|tägig': { unit: 'day' },
    'w(ö|oe)chentlich|wöchig': { unit: 'week' },
    monatlich: { unit: 'month' },
    'viertelj(ä|ae)hrlich|quartalsweise': { unit: 'quarter' },
    'halbj(ä|ae)hrlich': { unit: 'halfYear' },
    '(all)?j(ä|ae)hrlich': { unit: 'year' },
  }),
  dayPeriod: createWordSlot({
    'morgen|früh': { dayPeriod: 'morning' },
    vormittag: { dayPeriod: 'lateMorning' },
    mittag: { dayPeriod: 'noon' },
    nachmittag: { dayPeriod: 'afternoon' },
    abend: { dayPeriod: 'evening' },
    nacht: { dayPeriod: 'night' },
  }),
  // "halb acht" is 07:30 and "viertel acht" is 07:15: both count towards the named hour.
  hourFraction: createWordSlot({
    halb: { minute: -30 },
    'viertel nach': { minute: 15 },
    'viertel vor|drei ?viertel': { minute: -15 },
    viertel: { minute: -45 },
    '(fünf|5) vor halb': { minute: -35 },
    '(fünf|5) nach halb': { minute: -25 },
  }),
};
