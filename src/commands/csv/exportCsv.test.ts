import { exportCsv } from './exportCsv';
import { buildReminder } from '../../../test/builders';
import { startTestApp } from '../../../test/testApp';
import { runTransaction } from '../transaction';

const HEADER = 'title,list,category,scheduleType,interval,anchorMode,nextDue,notifyTime,notes';

async function exportLines(...reminders: Parameters<typeof buildReminder>[0][]) {
  const { context, services } = await startTestApp();
  await runTransaction(context, ({ saveRecord }) => {
    for (const fields of reminders) saveRecord('reminders', buildReminder(fields));
  });
  await exportCsv(context);
  return new TextDecoder().decode(services.shareSheet.sharedFiles[0].bytes).trimEnd().split('\r\n');
}

test('a plain reminder is written in exactly the nine columns', async () => {
  expect(await exportLines({ categoryId: 'category-home' })).toEqual([
    HEADER,
    'Filter,Private,Home,everyNMonths,1,completion,2027-01-11,09:00,',
  ]);
});

test('a weekday that follows from nextDue needs no column', async () => {
  const [header] = await exportLines({ schedule: { scheduleType: 'nthWeekdayOfMonth', weekday: 4, nth: 3 } });

  expect(header).toBe(HEADER);
});

test('a further column appears when one row needs it', async () => {
  const [header] = await exportLines({}, { urgent: true });

  expect(header).toBe(`${HEADER},urgent`);
});

test.each(['=1+1', '+49 30 1234', '-5', '@home'])('the formula-like title %s is escaped', async (title) => {
  const [, row] = await exportLines({ title });

  expect(row.split(',')[0]).toBe(`"'${title}"`);
});

test('the trash is not exported', async () => {
  expect(await exportLines({ state: 'trashed', trashedAt: 1 })).toEqual([HEADER]);
});

test('a contract is written as a one-off on its last cancellation day', async () => {
  const terms = { startDate: '2026-01-01', minTermMonths: 24, renewalMonths: 12, noticeDays: 0, noticeMonths: 3 };
  const parties = { provider: 'Gym', providerEmail: '', customerNumber: 'C-1', cancelledEndDate: null };
  const contract = { ...terms, ...parties, cost: '30', costPeriod: 'month', currency: 'EUR' } as const;

  expect(await exportLines({ title: 'Gym', kind: 'contract', contract })).toEqual([
    HEADER,
    'Gym,Private,,once,1,fixed,2027-09-30,09:00,',
  ]);
});
