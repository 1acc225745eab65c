import { archiveReminder, trashReminder } from './changeReminder';
import { completeReminder } from './completeReminder';
import { restoreReminder } from './restoreReminder';
import { startTestApp, type TestApp } from '../../../test/testApp';

let app: TestApp;

async function restoreOn(date: string, reminderId: string) {
  app.services.clock.setLocalTime(date);
  return (await restoreReminder(app.context, reminderId)).result;
}

beforeEach(async () => {
  app = await startTestApp({ date: '2027-01-11' });
});

test('a reminder from the trash keeps its date', async () => {
  const reminderId = await app.addReminder();
  await trashReminder(app.context, reminderId);

  expect(await restoreOn('2027-01-20', reminderId)).toMatchObject({ state: 'active', nextDue: '2027-01-11' });
});

test('a finished one-off is due today', async () => {
  const reminderId = await app.addReminder({ schedule: { scheduleType: 'once' } });
  await completeReminder(app.context, reminderId);

  expect(await restoreOn('2027-03-05', reminderId)).toMatchObject({ state: 'active', nextDue: '2027-03-05' });
});

test('an archived schedule continues from today', async () => {
  const reminderId = await app.addReminder({ schedule: { anchorMode: 'fixed', endDate: '2027-12-31' } });
  await archiveReminder(app.context, reminderId);

  expect(await restoreOn('2027-03-20', reminderId)).toMatchObject({
    nextDue: '2027-04-11',
    schedule: { endDate: '2027-12-31' },
  });
});

test('an ended schedule loses its end and continues after the occurrence that was done', async () => {
  const reminderId = await app.addReminder({ schedule: { anchorMode: 'fixed', endDate: '2027-01-31' } });
  await completeReminder(app.context, reminderId);

  const { state, nextDue, schedule } = await restoreOn('2027-01-11', reminderId);

  expect([state, nextDue, schedule.endDate]).toEqual(['active', '2027-02-11', undefined]);
});

test('a reminder from the trash keeps a date that an earlier entry also had', async () => {
  const reminderId = await app.addReminder({ schedule: { scheduleType: 'everyNWeeks', anchorDate: '2027-01-18' } });
  await completeReminder(app.context, reminderId);
  await trashReminder(app.context, reminderId);

  expect(await restoreOn('2027-01-20', reminderId)).toMatchObject({ nextDue: '2027-01-18' });
});
