import { listMatches } from './candidates';
import type { NoticeUnit } from '../noticePeriod';

export interface Duration {
  count: number;
  /** Years are converted to months. */
  unit: NoticeUnit;
  before: string;
  after: string;
}

const GERMAN_NUMBERS =
  `ein zwei drei vier funf sechs sieben acht neun zehn elf zwolf dreizehn vierzehn funfzehn sechzehn
  siebzehn achtzehn neunzehn`.split(/\s+/);
const ENGLISH_NUMBERS =
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const GERMAN_TENS = 'zwanzig dreissig vierzig funfzig sechzig siebzig achtzig neunzig'.split(' ');
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function buildNumberWords(): Map<string, number> {
  const words = new Map(['eine', 'einem', 'einen', 'eines', 'einer', 'a', 'another'].map((word) => [word, 1]));
  for (const numbers of [GERMAN_NUMBERS, ENGLISH_NUMBERS]) numbers.forEach((word, index) => words.set(word, index + 1));
  GERMAN_TENS.forEach((germanTen, tenIndex) => {
    const [ten, englishTen = ''] = [20 + tenIndex * 10, ENGLISH_TENS[tenIndex]];
    words.set(germanTen, ten).set(englishTen, ten);
    for (let digit = 1; digit <= 9; digit += 1) {
      words.set(`${GERMAN_NUMBERS[digit - 1]}und${germanTen}`, ten + digit);
      words.set(`${englishTen}-${ENGLISH_NUMBERS[digit - 1]}`, ten + digit);
      words.set(`${englishTen} ${ENGLISH_NUMBERS[digit - 1]}`, ten + digit);
    }
  });
  return words;
}

const NUMBER_WORDS = buildNumberWords();

/** Matches `24 Monate`, `twelve (12) months`, `30-day`, `dreimonatigen` and `ein weiteres Jahr`. */
const DURATION = new RegExp(
  String.raw`\b(\d+(?:[.,]\d+)?|${[...NUMBER_WORDS.keys()].join('|')})(?: ?\([\w -]+\))?[ -]?` +
    String.raw`(?:(?:weitere[ns]?|volle[ns]?|further|additional|full|calendar|more) |kalender|vertrags|versicherungs)?` +
    String.raw`(?:(tag(?:e[ns]?|ige[nr]?)?|days?)|(woch(?:en?|ige[nr]?)|weeks?)|(monat(?:e[ns]?|s|ige[nr]?)?|months?)|jahr(?:e[ns]?|ige[nr]?)?|years?)\b`,
  'g',
);

/** The count is part of a longer number or a range, or follows an amount as in "£30 a month". */
const PRECEDING_NUMBER = /(?:^|\D)\d{1,3}(?: | ?- ?| ?\/ ?| (?:or|oder|bis|to) )$|hundred (?:and )?$/;

/** The duration is one of two alternatives, or half of a sum. */
const FOLLOWING_DURATION = /^ ?(?:und|and|plus|oder|or|bzw\.|\/) ?$/;

/** Lists the whole-numbered durations in normalised `text`. */
export function listDurations(text: string): Duration[] {
  return listMatches(text, DURATION).flatMap(({ match, before, after }): Duration[] => {
    const [, number = '', days, weeks, months] = match;
    const count = NUMBER_WORDS.get(number) ?? Number(number);

    if (!Number.isInteger(count) || PRECEDING_NUMBER.test(before) || FOLLOWING_DURATION.test(after)) return [];
    if (days) return [{ count, unit: 'days', before, after }];
    if (weeks) return [{ count, unit: 'weeks', before, after }];
    return [{ count: months ? count : count * 12, unit: 'months', before, after }];
  });
}
