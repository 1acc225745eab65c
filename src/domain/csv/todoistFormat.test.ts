import { parseReminderCsv } from '.';
import { TODAY } from '../../../test/builders';

function parseTodoistRows(...rows: string[]) {
  const text = ['TYPE,CONTENT,DESCRIPTION,PRIORITY,DATE,DATE_LANG', ...rows].join('\n');
  return parseReminderCsv(text, { today: TODAY, fileName: 'Garden [2203306141].csv' });
}

test.each([
  ['every 3 months', 'en', { scheduleType: 'everyNMonths', interval: 3, anchorMode: 'fixed', nextDue: TODAY }],
  ['every! 3 months', 'en', { scheduleType: 'everyNMonths', anchorMode: 'completion' }],
  ['every! day', 'en', { scheduleType: 'everyNDays', anchorMode: 'completion' }],
  ['ev fri at 9am', 'en', { scheduleType: 'everyNWeeks', nextDue: '2027-01-15', notifyTime: '09:00' }],
  ['every 2nd monday', 'en', { scheduleType: 'nthWeekdayOfMonth', nth: 2, weekday: 1 }],
  ['every last day', 'en', { isLastDayOfMonth: true }],
  ['every 2 weeks starting 2026-12-03', 'en', { anchorDate: '2026-12-03', nextDue: '2027-01-14' }],
  ['Oct 5 2026', 'en', { scheduleType: 'once', nextDue: '2026-10-05' }],
  ['2027-05-20 18:00', 'en', { nextDue: '2027-05-20', notifyTime: '18:00' }],
  ['alle! 2 Wochen', 'de', { scheduleType: 'everyNWeeks', interval: 2, anchorMode: 'completion' }],
])('the date "%s" keeps its meaning', (date, language, expected) => {
  expect(parseTodoistRows(`task,Mow,,4,${date},${language}`).reminders).toMatchObject([expected]);
});

test.each(['every mon, thu', 'every workday', 'every 3 hours', 'every day unless it rains', 'cada lunes'])(
  'the date "%s" is reported',
  (date) => {
    expect(parseTodoistRows(`task,Mow,,4,"${date}",en`).skippedRows).toEqual([
      { rowNumber: 2, title: 'Mow', cause: 'unsupportedSchedule', value: date },
    ]);
  },
);

test('a task without a date is reported', () => {
  expect(parseTodoistRows('task,Mow,,4,,en').skippedRows).toMatchObject([{ cause: 'dateMissing' }]);
});

test('sections and settings are neither imported nor reported', () => {
  expect(parseTodoistRows('meta,view_style=list,,,,', 'section,Lawn,,,,')).toEqual({
    format: 'todoist',
    reminders: [],
    skippedRows: [],
  });
});

test('comments follow the description in the notes', () => {
  const { reminders } = parseTodoistRows('task,Mow,Height 4,4,today,en', 'note,Sharpen first,,,,');

  expect(reminders[0].notes).toBe('Height 4\n\nSharpen first');
});

test('the list is named after the project', () => {
  expect(parseTodoistRows('task,Mow,,4,today,en').reminders[0].list).toBe('Garden');
});
