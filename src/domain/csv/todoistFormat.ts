import { isLocalDate, type LocalDate } from '../localDate';
import { parsePhraseInAnyLanguage } from '../phrase';
import { findFixedDate, type Schedule } from '../schedule';
import { getKey, parseDate } from './cellValues';
import { validateRow, type CsvFormat, type CsvRecord, type RowResult, type RowValues } from './csvFormat';

/** In Todoist, "every 2nd Monday" is monthly. The phrase parser would read it as every other Monday. */
function expandTodoistPhrase(phrase: string): string {
  return phrase
    .replace(/^ev\b/i, 'every')
    .replace(/^(every!? 2nd (?!month)(mon|tue|wed|thu|fri|sat|sun)[a-z]*)\b(?! of)/i, '$1 of the month')
    .replace(/^(jeden!? 2\. ([a-z]{3,}tag|mittwoch))\b(?! im| des)/i, '$1 im Monat');
}

/** "every" keeps fixed dates and "every!" counts from the completion, unless the phrase names a day. */
function applyAnchorMode(schedule: Schedule, phrase: string): Schedule {
  if (!phrase.includes('!')) return { ...schedule, anchorMode: 'fixed' };
  return schedule.scheduleType === 'everyNDays' ? { ...schedule, anchorMode: 'completion' } : schedule;
}

/** Returns `null` unless every word of the DATE cell is understood. */
function readTiming({ getCell }: CsvRecord, today: LocalDate): Omit<RowValues, 'title'> | null {
  const text = expandTodoistPhrase(getCell('DATE'));
  if (text === '') return {};
  const date = parseDate(text, null);
  if (isLocalDate(date)) return { nextDue: date };
  const language = getCell('DATE_LANG').toLowerCase() === 'de' ? 'de' : 'en';
  const phrase = parsePhraseInAnyLanguage({ text, language, today });
  if (!phrase.schedule || phrase.title !== '') return null;

  const schedule = applyAnchorMode(phrase.schedule, text);
  // The export omits the next date of a series, so a series that started in the past continues from today.
  const nextDue = (schedule.scheduleType !== 'once' && findFixedDate(schedule, today)) || phrase.firstDue;
  return { ...schedule, nextDue, ...(phrase.notifyTime && { notifyTime: phrase.notifyTime }) };
}

/** Turns "Garden [2203306141].csv" into "Garden". The inbox is the default list. */
function getProjectName(fileName: string): string {
  const name = fileName.replace(/( ?\[\w+\])?( \(\d+\))?\.\w+$/, '').trim();
  return /^(inbox|eingang)$/i.test(name) ? '' : name;
}

/** Comments are `note` rows under their task. Sections and view settings hold no reminder. */
function groupTasks(records: CsvRecord[]): { task: CsvRecord; comments: string[] }[] {
  const groups: { task: CsvRecord; comments: string[] }[] = [];
  for (const record of records) {
    const type = getKey(record.getCell('TYPE'));
    if (type === 'note') groups.at(-1)?.comments.push(record.getCell('CONTENT'));
    else if (type !== 'section' && type !== 'meta') groups.push({ task: record, comments: [] });
  }
  return groups;
}

export const TODOIST_FORMAT: CsvFormat = {
  name: 'todoist',
  requiredHeaders: ['TYPE', 'CONTENT', 'DATE'],
  titleHeader: 'CONTENT',
  readRecords(records, { today, fileName }) {
    const list = getProjectName(fileName);
    return groupTasks(records).map(({ task, comments }): RowResult => {
      const { rowNumber, getCell } = task;
      const title = getCell('CONTENT');
      if (getKey(getCell('TYPE')) !== 'task') {
        return { rowNumber, title, cause: 'invalidValue', column: 'TYPE', value: getCell('TYPE') };
      }
      const timing = readTiming(task, today);
      if (!timing) return { rowNumber, title, cause: 'unsupportedSchedule', value: getCell('DATE') };
      const notes = [getCell('DESCRIPTION'), ...comments].filter(Boolean).join('\n\n');
      return validateRow(rowNumber, { ...timing, title, list, notes }, () => getCell('DATE'));
    });
  },
};
