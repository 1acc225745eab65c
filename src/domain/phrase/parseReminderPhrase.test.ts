import fc from 'fast-check';

import { getPhraseFields, parsePhraseInAnyLanguage, parseReminderPhrase } from '.';
import { TODAY } from '../../../test/builders';
import { scheduleSchema } from '../schedule';
import type { Language } from '../settings';

function parsePhrase(language: Language, text: string, today = TODAY) {
  return parseReminderPhrase({ text, language, today });
}

describe('recurrence', () => {
  test.each<[Language, string, string, number]>([
    ['en', 'every 4 days', 'everyNDays', 4],
    ['en', 'every twenty-one days', 'everyNDays', 21],
    ['en', 'every other day', 'everyNDays', 2],
    ['en', 'every 3rd day', 'everyNDays', 3],
    ['en', 'once a week', 'everyNWeeks', 1],
    ['en', 'fortnightly', 'everyNWeeks', 2],
    ['en', 'each month', 'everyNMonths', 1],
    ['en', 'quarterly', 'everyNMonths', 3],
    ['en', 'twice a year', 'everyNMonths', 6],
    ['en', 'every year and a half', 'everyNMonths', 18],
    ['en', 'annually', 'yearly', 1],
    ['en', 'every two years', 'yearly', 2],
    ['de', 'täglich', 'everyNDays', 1],
    ['de', 'alle einundzwanzig Tage', 'everyNDays', 21],
    ['de', 'jeden zweiten Tag', 'everyNDays', 2],
    ['de', '14-tägig', 'everyNDays', 14],
    ['de', 'einmal pro Woche', 'everyNWeeks', 1],
    ['de', 'zweiwöchentlich', 'everyNWeeks', 2],
    ['de', 'vierteljährlich', 'everyNMonths', 3],
    ['de', 'halbjährlich', 'everyNMonths', 6],
    ['de', 'jedes halbe Jahr', 'everyNMonths', 6],
    ['de', 'alle zwei Jahre', 'yearly', 2],
  ])('%s "%s" is %s with interval %i', (language, words, scheduleType, interval) => {
    expect(parsePhrase(language, `Filter ${words}`)).toMatchObject({
      title: 'Filter',
      schedule: { scheduleType, interval },
      firstDue: TODAY,
    });
  });

  test.each<[Language, string, object, string]>([
    ['en', 'on Thursdays', { scheduleType: 'everyNWeeks', interval: 1 }, '2027-01-14'],
    ['en', 'every 3 weeks on Friday', { scheduleType: 'everyNWeeks', interval: 3 }, '2027-01-15'],
    ['en', 'every second Wed', { scheduleType: 'everyOtherWeekday', weekday: 3 }, '2027-01-13'],
    ['en', 'every second Wednesday of the month', { scheduleType: 'nthWeekdayOfMonth', nth: 2 }, '2027-01-13'],
    ['en', 'every 3 months on the first Monday', { interval: 3, nth: 1, weekday: 1 }, '2027-02-01'],
    ['en', 'every year on the second Sunday in May', { interval: 12, nth: 2, weekday: 7 }, '2027-05-09'],
    ['en', 'monthly on the 5th', { scheduleType: 'everyNMonths' }, '2027-02-05'],
    ['en', 'on the last day of every month', { isLastDayOfMonth: true }, '2027-01-31'],
    ['en', 'every 29 February', { scheduleType: 'yearly' }, '2028-02-29'],
    ['en', 'every October', { scheduleType: 'yearly' }, '2027-10-01'],
    ['de', 'donnerstags', { scheduleType: 'everyNWeeks', interval: 1 }, '2027-01-14'],
    ['de', 'alle drei Wochen dienstags', { scheduleType: 'everyNWeeks', interval: 3 }, '2027-01-12'],
    ['de', 'jeden 2. Mittwoch', { scheduleType: 'everyOtherWeekday', weekday: 3 }, '2027-01-13'],
    ['de', 'am letzten Samstag im Monat', { scheduleType: 'nthWeekdayOfMonth', nth: -1 }, '2027-01-30'],
    ['de', 'am 15. jedes Monats', { scheduleType: 'everyNMonths' }, '2027-01-15'],
    ['de', 'am letzten Tag des Monats', { isLastDayOfMonth: true }, '2027-01-31'],
    ['de', 'jedes Jahr am 14.2.', { scheduleType: 'yearly' }, '2027-02-14'],
  ])('%s "%s" keeps fixed dates on the named day', (language, words, schedule, firstDue) => {
    expect(parsePhrase(language, `Filter ${words}`)).toMatchObject({
      title: 'Filter',
      schedule: { ...schedule, anchorMode: 'fixed' },
      firstDue,
    });
  });

  test('an interval without a named day counts from the completion', () => {
    expect(parsePhrase('en', 'Filter every 6 weeks').schedule.anchorMode).toBe('completion');
  });

  test.each<[Language, string, object]>([
    ['en', 'every 6 months starting 3 March', { anchorDate: '2027-03-03' }],
    ['en', 'every 5 weeks starting next Monday', { anchorDate: '2027-01-18' }],
    ['en', 'every 6 months from today', { anchorDate: TODAY, interval: 6 }],
    ['en', 'daily until June', { endDate: '2027-06-30' }],
    ['en', 'daily for 10 days', { endDate: '2027-01-20' }],
    ['en', 'weekly from 1 December until 1 March', { anchorDate: '2027-12-01', endDate: '2028-03-01' }],
    ['en', 'every week from November to February', { activeMonths: [1, 2, 11, 12] }],
    ['de', 'alle 3 Monate ab dem 1.3. bis 31.12.2027', { anchorDate: '2027-03-01', endDate: '2027-12-31' }],
    ['de', 'jeden zweiten Dienstag ab nächster Woche', { anchorDate: '2027-01-19' }],
    ['de', 'jede Woche von Mai bis Juli', { activeMonths: [5, 6, 7] }],
  ])('%s "%s" limits the series', (language, words, schedule) => {
    expect(parsePhrase(language, `Filter ${words}`)).toMatchObject({ title: 'Filter', schedule });
  });
});

test.each<[Language, string, string]>([
  ['en', 'the day after tomorrow', '2027-01-13'],
  ['en', 'in three weeks', '2027-02-01'],
  ['en', 'in a fortnight', '2027-01-25'],
  ['en', 'on Monday', '2027-01-18'],
  ['en', 'this Monday', TODAY],
  ['en', 'Tuesday next week', '2027-01-19'],
  ['en', 'on the 5th', '2027-02-05'],
  ['en', 'on the 15th of next month', '2027-02-15'],
  ['en', 'on Jan 4', '2028-01-04'],
  ['en', 'on the twenty-first of March', '2027-03-21'],
  ['en', 'on March 3rd, 2029', '2029-03-03'],
  ['en', 'on 25/12', '2027-12-25'],
  ['en', 'by the end of the month', '2027-01-31'],
  ['de', 'morgen', '2027-01-12'],
  ['de', 'in einem halben Jahr', '2027-07-11'],
  ['de', 'nächsten Freitag', '2027-01-15'],
  ['de', 'am zweiten Mai', '2027-05-02'],
  ['de', 'am Montag, den 18. Januar', '2027-01-18'],
  ['de', 'am 2.5.28', '2028-05-02'],
  ['de', 'bis 31. Juli', '2027-07-31'],
])('%s "%s" is a one-off on %s', (language, words, firstDue) => {
  expect(parsePhrase(language, `Filter ${words}`)).toMatchObject({
    title: 'Filter',
    schedule: { scheduleType: 'once' },
    firstDue,
  });
});

test.each<[Language, string, string]>([
  ['en', 'at 7.30pm', '19:30'],
  ['en', 'at 12am', '00:00'],
  ['en', 'at noon', '12:00'],
  ['en', 'at 5', '17:00'],
  ['en', 'at 06:30', '06:30'],
  ['en', 'at eight thirty', '08:30'],
  ['en', 'at quarter to nine in the evening', '20:45'],
  ['en', 'morning', '08:00'],
  ['de', 'um 9.30 Uhr', '09:30'],
  ['de', 'um 14 Uhr 30', '14:30'],
  ['de', 'um halb acht', '07:30'],
  ['de', 'um halb eins', '12:30'],
  ['de', 'abends um halb acht', '19:30'],
  ['de', 'um Viertel nach drei', '15:15'],
  ['de', 'um 2 Uhr nachts', '02:00'],
  ['de', 'früh', '08:00'],
])('%s "%s" notifies at %s', (language, words, notifyTime) => {
  const day = language === 'en' ? 'tomorrow' : 'morgen';

  expect(parsePhrase(language, `Filter ${day} ${words}`)).toMatchObject({ title: 'Filter', notifyTime });
});

test.each<[Language, string, string]>([
  ['en', 'Every Monday at noon water the plants', 'Water the plants'],
  ['en', 'Remind me in 3 weeks to call Mum', 'Call Mum'],
  ['en', 'Can you remind me to call Bob tomorrow?', 'Call Bob'],
  ['en', 'Call Bob Friday morning', 'Call Bob'],
  ['en', 'Friday at 3 call Bob', 'Call Bob'],
  ['en', 'Remind me to buy stamps', 'Buy stamps'],
  ['en', 'Order 2 boxes (every 4 weeks)', 'Order 2 boxes'],
  ['en', 'Weekly review every Friday', 'Weekly review'],
  ['en', 'iPhone backup, every month.', 'iPhone backup'],
  ['de', 'Blumen alle drei Tage gießen', 'Blumen gießen'],
  ['de', 'Oma am Freitagabend anrufen', 'Oma anrufen'],
  ['de', 'Erinnere mich morgen an den Zahnarzt', 'Zahnarzt'],
  ['de', 'Erinnere mich jeden Montag daran, den Müll rauszustellen', 'Den Müll rausstellen'],
  ['de', 'Erinnere mich daran, Mama zu besuchen', 'Mama besuchen'],
])('%s "%s" has the title "%s"', (language, text, title) => {
  expect(parsePhrase(language, text).title).toBe(title);
});

test.each<[Language, string]>([
  ['en', 'Buy 3 lamps'],
  ['en', 'Call May'],
  ['en', 'Buy sun cream'],
  ['en', 'Sunday roast'],
  ['en', 'Buy a monthly ticket'],
  ['en', "Watch Monday's episode"],
  ['en', 'Meet at 10 Downing Street'],
  ['en', 'Fix the light on the 3rd floor'],
  ['en', 'Bake a cake for Sunday'],
  ['de', 'Sonntagsbraten'],
  ['de', 'August anrufen'],
  ['de', 'Guten Morgen sagen'],
  ['de', 'Eine Uhr kaufen'],
  ['de', 'Heizung um 2 Grad senken'],
  ['de', 'Alle Fenster putzen'],
  ['de', 'Wöchentliche Besprechung'],
])('%s "%s" is only a title', (language, text) => {
  expect(parsePhrase(language, text)).toEqual({ title: text, schedule: null, firstDue: null, notifyTime: null });
});

test.each<[Language, string]>([
  ['en', 'Gym every Monday and Thursday'],
  ['en', 'Gym every weekday at 7am'],
  ['en', 'Pills every day at 8am and 8pm'],
  ['en', 'Rent on the 1st and 15th of every month'],
  ['en', 'VAT on the last day of every quarter'],
  ['en', 'Review every 0 days'],
  ['en', 'Party on 30 February'],
  ['en', 'Party on 03/04/2027'],
  ['de', 'Sport montags und donnerstags'],
  ['de', 'Tabletten zweimal täglich'],
])('%s "%s" is not approximated', (language, text) => {
  expect(parsePhrase(language, text)).toMatchObject({ title: text, schedule: null });
});

test('a phrase in the other language is understood', () => {
  const phrase = parsePhraseInAnyLanguage({ text: 'Tonne jeden Dienstag um 19 Uhr', language: 'en', today: TODAY });

  expect(phrase).toMatchObject({ title: 'Tonne', firstDue: '2027-01-12', notifyTime: '19:00' });
});

test('the draft fields omit what the phrase does not state', () => {
  expect(getPhraseFields(parsePhrase('de', 'Katze abends füttern'))).toEqual({
    title: 'Katze füttern',
    notifyTime: '19:00',
  });
});

test('any sequence of schedule words gives a valid schedule or none', () => {
  const words = 'every other last 0 2 31 999 31st first day weeks year Monday Feb of the month on at pm in until from';
  const sentences = fc.array(fc.constantFrom(...words.split(' ')), { maxLength: 9 });

  fc.assert(
    fc.property(sentences, (sentence) => {
      const { schedule, firstDue } = parsePhrase('en', sentence.join(' '));
      return schedule === null || (scheduleSchema.safeParse(schedule).success && firstDue !== null);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
