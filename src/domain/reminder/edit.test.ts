import { applyDraft, getEditDraft } from './edit';
import { buildReminder } from '../../../test/builders';

const monthEndRent = buildReminder({
  schedule: { anchorMode: 'fixed', anchorDate: '2027-01-31' },
  nextDue: '2027-02-28',
  snoozedUntil: '2027-03-01',
});

function editReminder(reminder, { schedule = {}, ...fields }) {
  const draft = getEditDraft(reminder);
  return applyDraft(reminder, { ...draft, ...fields, schedule: { ...draft.schedule, ...schedule } });
}

test('a rename changes nothing but the title', () => {
  expect(editReminder(monthEndRent, { title: 'Rent' })).toEqual({ ...monthEndRent, title: 'Rent' });
});

test('a rename keeps a moved occurrence', () => {
  const moved = { ...monthEndRent, nextDue: '2027-02-26', movedFrom: '2027-02-28' };

  expect(editReminder(moved, { title: 'Rent' })).toMatchObject({ nextDue: '2027-02-26', movedFrom: '2027-02-28' });
});

test('a rename keeps a date that was moved out of the season', () => {
  const moved = buildReminder({ schedule: { activeMonths: [1, 6] }, nextDue: '2027-02-02' });

  expect(editReminder(moved, { title: 'Lawn' }).nextDue).toBe('2027-02-02');
});

test.each([{ interval: 2 }, { anchorMode: 'completion' }])('editing only %j keeps a moved occurrence', (schedule) => {
  const moved = { ...monthEndRent, nextDue: '2027-02-26', movedFrom: '2027-02-28' };

  expect(editReminder(moved, { schedule }).nextDue).toBe('2027-02-26');
});

test('an end date keeps the anchor date', () => {
  expect(editReminder(monthEndRent, { schedule: { endDate: '2028-01-01' } }).schedule.anchorDate).toBe('2027-01-31');
});

test('a new first date resets the anchor date', () => {
  expect(editReminder(monthEndRent, { schedule: { anchorDate: '2027-03-05' } })).toMatchObject({
    nextDue: '2027-03-05',
    schedule: { anchorDate: '2027-03-05' },
  });
});

test('a season that excludes the pending date moves it to the next schedule date in season', () => {
  expect(editReminder(monthEndRent, { schedule: { activeMonths: [5] } }).nextDue).toBe('2027-05-31');
});

test.each([{ notifyTime: '18:00' }, { schedule: { anchorDate: '2027-03-05' } }])(
  'editing %j clears the snooze',
  (fields) => {
    expect(editReminder(monthEndRent, fields).snoozedUntil).toBeNull();
  },
);
