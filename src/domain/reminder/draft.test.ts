import { validateDraft } from './draft';
import { buildDraft, buildReminder } from '../../../test/builders';

test.each([
  [{ title: '   ' }, { title: 'titleMissing' }],
  [{ title: 'a'.repeat(121) }, { title: 'titleTooLong' }],
  [{ leadDays: 61 }, { leadDays: 'invalidValue' }],
  [{ nagMinutes: 14 }, { nagMinutes: 'invalidValue' }],
  [{ schedule: { interval: 0 } }, { schedule: 'invalidValue' }],
  [{ schedule: { endDate: '2027-01-10' } }, { schedule: 'endBeforeStart' }],
  [{ schedule: { scheduleType: 'yearly', anchorMode: 'fixed', activeMonths: [6] } }, { schedule: 'noDateInSeason' }],
])('validateDraft reports %j as %j', (fields, expected) => {
  expect(validateDraft(buildDraft(fields))).toEqual(expected);
});

test('a title of 120 emoji is valid', () => {
  expect(validateDraft(buildDraft({ title: '🌱'.repeat(120) }))).toEqual({});
});

test('a seasonal reminder that is created out of season is first due in season', () => {
  expect(buildReminder({ schedule: { activeMonths: [4, 5] } }).nextDue).toBe('2027-04-01');
});
