import { unparse } from 'papaparse';

import { parseReminderCsv } from '.';

const TITLE_ROWS = '"Date: 2027-01-11+0000"\n"Version: 7.1"\n"Status: \n0 Normal\n1 Completed\n2 Archived"\n';

/** An all-day task on Friday 29 January in Berlin. */
const TASK = {
  'Folder Name': '',
  'List Name': 'Flat',
  Title: 'Read the meter',
  Content: 'In the cellar',
  'Due Date': '2027-01-28T23:00:00+0000',
  Repeat: '',
  Status: '0',
  Timezone: 'Europe/Berlin',
  'Is All Day': 'true',
};

function parseTask(cells: Partial<typeof TASK>) {
  return parseReminderCsv(TITLE_ROWS + unparse([{ ...TASK, ...cells }], { quotes: true }));
}

test('an all-day task is due on the date of its own time zone', () => {
  expect(parseTask({})).toMatchObject({
    format: 'tickTick',
    reminders: [{ list: 'Flat', notes: 'In the cellar', nextDue: '2027-01-29', notifyTime: '09:00' }],
  });
});

test('a timed task keeps its wall-clock time', () => {
  const cells = { 'Due Date': '2027-07-02T01:30:00+0000', Timezone: 'America/New_York', 'Is All Day': 'false' };

  expect(parseTask(cells).reminders).toMatchObject([{ nextDue: '2027-07-01', notifyTime: '21:30' }]);
});

test.each([
  ['FREQ=DAILY;INTERVAL=3', { scheduleType: 'everyNDays', interval: 3, anchorMode: 'fixed' }],
  ['RRULE:FREQ=WEEKLY;WKST=MO;INTERVAL=2;BYDAY=FR', { scheduleType: 'everyNWeeks', interval: 2 }],
  ['FREQ=WEEKLY;BYDAY=MO', { nextDue: '2027-01-29', anchorDate: '2027-02-01' }],
  ['FREQ=MONTHLY;BYMONTHDAY=29', { scheduleType: 'everyNMonths', anchorDate: '2027-01-29' }],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', { scheduleType: 'everyNMonths', isLastDayOfMonth: true }],
  ['FREQ=MONTHLY;BYDAY=-1FR', { scheduleType: 'nthWeekdayOfMonth', weekday: 5, nth: -1 }],
  ['FREQ=YEARLY;BYMONTH=1;BYDAY=FR;BYSETPOS=-1', { scheduleType: 'nthWeekdayOfMonth', interval: 12, nth: -1 }],
  ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=29', { scheduleType: 'yearly', interval: 1 }],
  ['FREQ=DAILY;UNTIL=20270301', { endDate: '2027-03-01' }],
  ['FREQ=WEEKLY;COUNT=3', { endDate: '2027-02-12' }],
])('the rule %s is converted', (rule, expected) => {
  expect(parseTask({ Repeat: rule }).reminders).toMatchObject([expected]);
});

test.each([
  'FREQ=HOURLY',
  'FREQ=WEEKLY;BYDAY=MO,TH',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO',
  'FREQ=MONTHLY;BYDAY=FR',
  'FREQ=MONTHLY;BYMONTHDAY=1,15',
  'FREQ=DAILY;TT_SKIP=WEEKEND',
  'FREQ=DAILY;INTERVAL=1000',
  'LUNAR:FREQ=YEARLY',
])('the rule %s is reported', (rule) => {
  expect(parseTask({ Repeat: rule }).skippedRows).toMatchObject([{ cause: 'unsupportedSchedule', value: rule }]);
});

test.each([
  [{ Status: '2' }, { cause: 'completed' }],
  [{ Status: 'open' }, { cause: 'invalidValue', column: 'Status' }],
  [{ 'Due Date': '' }, { cause: 'dateMissing' }],
  [{ Timezone: 'Europe/Atlantis' }, { cause: 'invalidValue', column: 'Timezone' }],
])('a task with %j is skipped as %j', (cells, expected) => {
  expect(parseTask(cells).skippedRows).toMatchObject([expected]);
});
