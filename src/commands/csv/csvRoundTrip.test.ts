import fc from 'fast-check';

import { exportCsv } from './exportCsv';
import { importCsv } from './importCsv';
import { pickCsv } from './pickCsv';
import { buildReminder, TODAY } from '../../../test/builders';
import { listPortableReminders } from '../../../test/csvFiles';
import { startTestApp, stopTestApps } from '../../../test/testApp';
import { DEFAULT_LIST, DEFAULT_LIST_ID } from '../../domain/list';
import { addDays } from '../../domain/localDate';
import { ANCHOR_MODES, computeFirstDue, normalizeSchedule, NTH_VALUES, SCHEDULE_TYPES } from '../../domain/schedule';
import { runTransaction } from '../transaction';

const FRAGMENTS = ['=SUM(A1)', '+', '-', '@', "'", '"', ',', ';', '\t', ' ', 'ü', '🧺', 'title', '007', '1.3.2027'];

function createTextArbitrary(fragments: string[]) {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 6 }).map((text) => text.trim());
}

function createOptionalArbitrary<T>(arbitrary: fc.Arbitrary<T>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const names = createTextArbitrary(FRAGMENTS).filter((text) => text !== '');
const dates = fc.integer({ min: -400, max: 800 }).map((dayCount) => addDays(TODAY, dayCount));

const schedules = fc
  .record({
    scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
    interval: fc.integer({ min: 1, max: 999 }),
    anchorMode: fc.constantFrom(...ANCHOR_MODES),
    anchorDate: dates,
    weekday: fc.integer({ min: 1, max: 7 }),
    nth: fc.constantFrom(...NTH_VALUES),
    isLastDayOfMonth: fc.boolean(),
    activeMonths: createOptionalArbitrary(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 })),
    endDate: createOptionalArbitrary(dates),
  })
  .map(normalizeSchedule)
  .filter((schedule) => computeFirstDue(schedule)?.startsWith('20') ?? false);

const commonFields = {
  title: names,
  notes: createTextArbitrary([...FRAGMENTS, '\n']),
  listId: fc.constantFrom(DEFAULT_LIST_ID, 'list-custom'),
  categoryId: fc.constantFrom(null, 'category-garden'),
  state: fc.constantFrom('active', 'paused', 'archived'),
  notifyTime: fc.constantFrom('00:00', '09:00', '23:59'),
  leadDays: fc.integer({ min: 0, max: 60 }),
  urgent: fc.boolean(),
  nagMinutes: fc.constantFrom(null, 15, 240),
  snoozedUntil: fc.option(dates),
};

const tasks = fc.record({ ...commonFields, schedule: schedules, nextDue: dates, movedFrom: fc.option(dates) });

const birthdays = fc.record({
  ...commonFields,
  kind: fc.constant('birthday' as const),
  schedule: fc.constant({ scheduleType: 'yearly', anchorMode: 'fixed' } as const),
  person: fc.record({
    birthDate: fc.constantFrom('1904-02-29', '1990-05-05', '2000-12-31'),
    yearKnown: fc.boolean(),
    giftLeadDays: fc.integer({ min: 0, max: 60 }),
    giftDoneFor: fc.option(dates),
    calendarEventId: fc.constant(null),
  }),
});

const reminderLists = fc.array(fc.oneof(tasks, birthdays), { minLength: 1, maxLength: 30, size: 'max' });

test('an export imported on a fresh install gives identical reminders', async () => {
  const roundTrip = fc.asyncProperty(reminderLists, names, async (reminders, listName) => {
    const source = await startTestApp();
    const target = await startTestApp();
    await runTransaction(source.context, ({ saveRecord }) => {
      saveRecord('lists', { ...DEFAULT_LIST, id: 'list-custom', name: listName });
      for (const fields of reminders) saveRecord('reminders', buildReminder(fields));
    });

    await exportCsv(source.context);
    target.services.filePicker.nextPick = source.services.shareSheet.sharedFiles[0];
    await importCsv(target.context, await pickCsv(target.context));

    expect(listPortableReminders(target)).toEqual(listPortableReminders(source));
    await stopTestApps();
  });

  await fc.assert(roundTrip, { seed: 1, numRuns: 25 });
});
