import fc from 'fast-check';

import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { buildReminder, TODAY } from '../../../test/builders';
import { buildAgenda } from '../../domain/agenda';
import { addDays } from '../../domain/localDate';
import type { Reminder } from '../../domain/reminder';
import { COLOR_THEMES, DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { getWidgetContent } from '../../domain/widget';
import { indexById } from '../../store/recordMaps';
import { getColors } from '../../theme/palettes';

const deviceLocale = {
  languageCodes: ['en'],
  regionCode: 'GB',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

function buildSnapshot(reminders: Reminder[], settings: Partial<Settings> = {}) {
  return buildWidgetSnapshot({
    reminders: indexById(reminders),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    deviceLocale,
    today: TODAY,
  });
}

function buildBirthday(birthDate: string) {
  const person = { birthDate, yearKnown: true, giftLeadDays: 0, giftDoneFor: null, calendarEventId: null };
  return buildReminder({ title: 'Mara', kind: 'birthday', person });
}

test.each([
  [TODAY, 'upcoming', '20 January'],
  ['2027-01-14', 'upcoming', 'Wednesday'],
  ['2027-01-19', 'upcoming', 'Tomorrow'],
  ['2027-01-20', 'due', 'Today · 09:00'],
  ['2027-01-21', 'late', 'Due since 20 Jan'],
  ['2027-09-01', 'late', 'Due since 20 Jan'],
])('on %s an unchanged snapshot shows a reminder due on 20 January as %s', (date, status, caption) => {
  const snapshot = buildSnapshot([buildReminder({ nextDue: '2027-01-20' })]);

  expect(getWidgetContent(snapshot, date).rows[0].phase).toMatchObject({ status, caption });
});

test('after travel to the previous day the first phase applies', () => {
  const content = getWidgetContent(buildSnapshot([buildReminder()]), addDays(TODAY, -1));

  expect(content.rows).toHaveLength(1);
});

test.each([
  ['2027-01-24', []],
  ['2027-01-31', ['Tomorrow · Turns 37']],
  ['2027-02-02', []],
])('on %s a birthday on 1 February shows as %j', (date, expectedCaptions) => {
  const { rows } = getWidgetContent(buildSnapshot([buildBirthday('1990-02-01')]), date);

  expect(rows.map(({ phase }) => phase.caption)).toEqual(expectedCaptions);
});

test('hidden birthdays do not displace a later task', () => {
  const birthdays = Array.from({ length: 40 }, () => buildBirthday('1990-03-01'));
  const snapshot = buildSnapshot([...birthdays, buildReminder({ title: 'Tyres', nextDue: '2027-04-01' })]);

  expect(getWidgetContent(snapshot, TODAY).rows.map(({ item }) => item.title)).toEqual(['Tyres']);
});

describe('compared with Home', () => {
  const dayOffset = fc.integer({ min: -10, max: 40 });
  const reminder = fc
    .record({
      dueOffset: dayOffset,
      snoozeOffset: fc.option(fc.integer({ min: -1, max: 1 }), { freq: 2 }),
      state: fc.constantFrom('active', 'active', 'paused', 'archived', 'trashed'),
      isBirthday: fc.boolean(),
    })
    .map(({ dueOffset, snoozeOffset, state, isBirthday }) => {
      const date = addDays(TODAY, dueOffset);
      const snoozedUntil = snoozeOffset === null ? null : addDays(TODAY, snoozeOffset);
      const base = isBirthday ? buildBirthday(`1990${date.slice(4)}`) : buildReminder({ nextDue: date });
      return { ...base, state, snoozedUntil };
    });
  const reminders = fc.array(reminder, { maxLength: 50, size: 'max' });

  test('the first six rows are the same', () => {
    fc.assert(
      fc.property(reminders, (list) => {
        const expectedIds = Object.values(buildAgenda(list, TODAY)).flatMap((entries) =>
          entries.map((entry) => entry.reminder.id),
        );
        const rowIds = getWidgetContent(buildSnapshot(list), TODAY).rows.map(({ item }) => item.reminderId);
        expect(rowIds.slice(0, 6)).toEqual(expectedIds.slice(0, 6));
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  test('the due count is the same on later days', () => {
    fc.assert(
      fc.property(reminders, fc.nat(45), (list, elapsedDays) => {
        const date = addDays(TODAY, elapsedDays);
        const { overdue, today } = buildAgenda(list, date);
        expect(getWidgetContent(buildSnapshot(list), date).dueCount).toBe(overdue.length + today.length);
      }),
      { seed: 7, numRuns: 80 },
    );
  });
});

test('without reminders the widget is empty', () => {
  expect(getWidgetContent(buildSnapshot([]), TODAY)).toEqual({
    heading: 'Today',
    dueCount: 0,
    rows: [],
    message: 'Nothing to remember yet',
  });
});

test('with nothing due the widget says "All done" and lists what is next', () => {
  const content = getWidgetContent(buildSnapshot([buildReminder({ nextDue: '2027-02-01' })]), TODAY);

  expect(content).toMatchObject({ heading: 'All done', rows: [{ item: { title: 'Filter' } }] });
});

test('with app lock on the snapshot holds the count and no title', () => {
  const snapshot = buildSnapshot([buildReminder({ title: 'Therapy' })], { appLock: true });

  expect(JSON.stringify(snapshot)).not.toContain('Therapy');
  expect(getWidgetContent(snapshot, TODAY)).toMatchObject({
    dueCount: 1,
    message: 'Unlock Rondo to see your reminders',
  });
});

test('the snapshot never holds notes', () => {
  expect(JSON.stringify(buildSnapshot([buildReminder({ notes: 'Door code 4711' })]))).not.toContain('4711');
});

test('the texts follow the app language', () => {
  const content = getWidgetContent(buildSnapshot([buildReminder()], { language: 'de' }), TODAY);

  expect(content).toMatchObject({ heading: 'Heute', rows: [{ phase: { caption: 'Heute · 09:00' } }] });
});

test('both palettes follow the colour theme', () => {
  const theme = { colorTheme: 'rose', trueBlack: false } as const;

  expect(buildSnapshot([], theme)).toMatchObject({
    lightPalette: { header: getColors(theme, 'light').tones.brand.background },
    darkPalette: { header: getColors(theme, 'dark').tones.brand.background },
  });
});

test.each(COLOR_THEMES)('every colour of %s is #RRGGBB, the only format that native code parses', (colorTheme) => {
  const { lightPalette, darkPalette } = buildSnapshot([], { colorTheme, trueBlack: true });

  for (const color of [...Object.values(lightPalette), ...Object.values(darkPalette)]) {
    expect(color).toMatch(/^#[0-9a-f]{6}$/i);
  }
});

test('the snapshot of 10,000 reminders stays under 20 kB', () => {
  const reminders = Array.from({ length: 10_000 }, (_, index) =>
    buildReminder({ nextDue: addDays(TODAY, index % 700) }),
  );

  expect(JSON.stringify(buildSnapshot(reminders)).length).toBeLessThan(20_000);
});
