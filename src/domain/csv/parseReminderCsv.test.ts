import { BASE_COLUMNS, MAX_CSV_ROWS, parseReminderCsv, parseReminderCsvBytes } from '.';
import { TODAY } from '../../../test/builders';

const HEADER = BASE_COLUMNS.join(',');
const CELLS = {
  title: 'Descale',
  list: 'Flat',
  category: 'Kitchen',
  scheduleType: 'everyNWeeks',
  interval: '6',
  anchorMode: 'completion',
  nextDue: '2027-04-03',
  notifyTime: '08:00',
  notes: 'citric acid',
};
const ROW = Object.values(CELLS).join(',');
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

/** The first row decides the columns. */
function buildCsv(...rows: Record<string, string>[]) {
  const cells = rows.map((row) => ({ ...CELLS, ...row }));
  return [Object.keys(cells[0]), ...cells.map(Object.values)].map((line) => line.join(',')).join('\n');
}

function parseWithoutRowNumbers(text: string) {
  const { reminders, skippedRows } = parseReminderCsv(text);
  return { reminders: reminders.map(({ rowNumber, ...reminder }) => reminder), skippedRows };
}

test('a row gives a reminder whose series starts on nextDue', () => {
  expect(parseReminderCsv(CLEAN_FILE).reminders).toMatchObject([
    { ...CELLS, interval: 6, anchorDate: '2027-04-03', kind: 'task', state: 'active', rowNumber: 2 },
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line endings', `${HEADER}\r\n${ROW}\n`],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['reversed columns', [HEADER, ROW].map((line) => line.split(',').reverse().join(',')).join('\n')],
  ['other header spellings', CLEAN_FILE.replace('nextDue', ' NEXT_DUE ').replace('anchorMode', 'Anchor Mode')],
  ['German headers', CLEAN_FILE.replace('title', 'Titel').replace('nextDue', 'Fällig am')],
  ['an extra column', buildCsv({ owner: 'Sam' })],
  ['empty rows', `\n${HEADER}\n,,,\n\n${ROW}\n \n`],
  ['title rows with another delimiter', `Chores, 2027, all\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['a repeated header', `${CLEAN_FILE}${HEADER}`],
])('a file with %s reads like the clean file', (_variant, text) => {
  expect(parseWithoutRowNumbers(text)).toEqual(parseWithoutRowNumbers(CLEAN_FILE));
});

test.each([
  ['scheduleType', 'Every N Weeks'],
  ['anchorMode', 'COMPLETION'],
  ['interval', '6.0'],
  ['interval', '6.00E+00'],
  ['notifyTime', '8:00'],
  ['notifyTime', '08:00:00'],
  ['notifyTime', '8:00 AM'],
  ['nextDue', '3.4.2027'],
  ['nextDue', '03.04.27'],
  ['nextDue', '2027/04/03'],
  ['nextDue', '2027-04-03 00:00:00'],
  ['nextDue', '3 April 2027'],
  ['nextDue', '03-Apr-27'],
  ['nextDue', '46480'],
])('%s written as "%s" reads like the clean file', (column, value) => {
  expect(parseWithoutRowNumbers(buildCsv({ [column]: value }))).toEqual(parseWithoutRowNumbers(CLEAN_FILE));
});

test.each([
  ['12:15 AM', '00:15'],
  ['12:15 PM', '12:15'],
  ['7 pm', '19:00'],
])('the time %s is %s', (notifyTime, expected) => {
  expect(parseReminderCsv(buildCsv({ notifyTime })).reminders[0].notifyTime).toBe(expected);
});

test('a nine-column row takes its weekday and week from nextDue', () => {
  const text = buildCsv({ scheduleType: 'nthWeekdayOfMonth', interval: '1', nextDue: '2027-01-21' });

  expect(parseReminderCsv(text).reminders).toMatchObject([{ weekday: 4, nth: 3 }]);
});

test('a title and a date are enough for a one-off', () => {
  expect(parseReminderCsv('title,nextDue\nVote,2027-05-06').reminders).toMatchObject([
    { scheduleType: 'once', notifyTime: '09:00', list: '' },
  ]);
});

describe('the date 03/04/2027', () => {
  test.each([
    ['25/04/2027', '2027-04-03'],
    ['04/25/2027', '2027-03-04'],
  ])('beside %s is %s', (otherDate, expected) => {
    const text = buildCsv({ nextDue: '03/04/2027' }, { nextDue: otherDate });

    expect(parseReminderCsv(text).reminders.map(({ nextDue }) => nextDue)).toEqual([expected, '2027-04-25']);
  });

  test.each([
    ['no row settles the order', []],
    ['two rows contradict each other', ['25/04/2027', '04/25/2027']],
  ])('is skipped when %s', (_condition, otherDates) => {
    const text = buildCsv(...['03/04/2027', ...otherDates].map((nextDue) => ({ nextDue })));

    expect(parseReminderCsv(text).skippedRows).toMatchObject([{ cause: 'dateAmbiguous', value: '03/04/2027' }]);
  });
});

test.each<[Record<string, string>, object]>([
  [{ title: ' ' }, { cause: 'titleMissing' }],
  [{ title: 'x'.repeat(121) }, { cause: 'titleTooLong' }],
  [{ nextDue: '' }, { cause: 'dateMissing' }],
  [{ nextDue: '2027-02-29' }, { cause: 'invalidValue', column: 'nextDue', value: '2027-02-29' }],
  [{ interval: '1.5' }, { cause: 'invalidValue', column: 'interval' }],
  [{ interval: '' }, { cause: 'invalidValue', column: 'interval' }],
  [{ scheduleType: '' }, { cause: 'invalidValue', column: 'scheduleType' }],
  [{ notifyTime: '25:00' }, { cause: 'invalidValue', column: 'notifyTime' }],
  [{ kind: 'birthday' }, { cause: 'invalidValue', column: 'birthDate' }],
  [{ endDate: '2027-01-01' }, { cause: 'noDueDate' }],
  [{ notes: 'one, two' }, { cause: 'tooManyCells' }],
  [{ notes: '"open' }, { cause: 'unclosedQuote' }],
])('a row with %j is skipped as %j', (cells, expected) => {
  expect(parseReminderCsv(buildCsv(cells))).toMatchObject({ reminders: [], skippedRows: [expected] });
});

test('row numbers count as a spreadsheet does', () => {
  const text = `Chores\n\n${buildCsv({ notes: '"two\nlines"' }, { title: '' })}`;

  expect(parseReminderCsv(text).skippedRows).toMatchObject([{ rowNumber: 5 }]);
});

test.each(['', 'name,amount\nRent,900'])('the text %j is refused for its missing header', (text) => {
  expect(parseReminderCsv(text).refusal).toBe('headerMissing');
});

test('a file with too many rows is refused', () => {
  expect(parseReminderCsv(`title,nextDue\n${'x,\n'.repeat(MAX_CSV_ROWS + 1)}`).refusal).toBe('tooManyRows');
});

test.each(['latin1', 'utf16le'] as const)('a file in %s is refused', (encoding) => {
  const bytes = Buffer.from(buildCsv({ title: 'Müll' }), encoding);

  expect(parseReminderCsvBytes(bytes, { today: TODAY, fileName: '' }).refusal).toBe('notUtf8');
});
