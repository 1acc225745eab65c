import { compareEntries, createEntry, getFirstAgendaDate, type AgendaEntry } from '../agenda';
import { addDays, getLaterDate, type LocalDate } from '../localDate';
import { getActiveSnooze, getDueDate, type Reminder } from '../reminder';
import type { DueCount, ItemStatus } from './snapshot';

/** More than the largest widget shows, so that rows move up after ticks. */
export const MAX_TASK_ENTRIES = 18;
/** Birthdays and contracts have their own limit, because they are hidden on most days. */
export const MAX_OCCASION_ENTRIES = 12;
const MAX_DUE_COUNTS = 120;

/** Offsets from a date at which its caption changes: the weekday, "Tomorrow", "Today" and late. */
const CAPTION_DAY_OFFSETS = [-6, -1, 0, 1];

export interface Outlook {
  /** The earliest entries in agenda order. */
  entries: AgendaEntry[];
  /** Covers every reminder, not only `entries`. */
  dueCounts: DueCount[];
}

type CountChanges = Map<LocalDate, number>;

/** Keeps `entries` sorted and at most `limit` long. Most calls end after one comparison. */
function insertEntry(entries: AgendaEntry[], entry: AgendaEntry, limit: number): void {
  const lastEntry = entries[limit - 1];
  if (lastEntry && compareEntries(entry, lastEntry) > 0) return;
  const index = entries.findIndex((other) => compareEntries(entry, other) < 0);
  entries.splice(index < 0 ? entries.length : index, 0, entry);
  entries.splice(limit);
}

function addCountChange(changes: CountChanges, date: LocalDate, change: number): void {
  changes.set(date, (changes.get(date) ?? 0) + change);
}

function isBeforeAgenda({ reminder, dueDate }: AgendaEntry, date: LocalDate): boolean {
  return date < (getFirstAgendaDate(reminder, dueDate) ?? date);
}

function addSingleDay(changes: CountChanges, date: LocalDate): void {
  addCountChange(changes, date, 1);
  addCountChange(changes, addDays(date, 1), -1);
}

/** A task stays due from its date on. A birthday, a contract deadline and a snoozed early notice are due for one day. */
function addCountChanges(changes: CountChanges, entry: AgendaEntry, today: LocalDate): void {
  const { reminder, dueDate, listedDate } = entry;
  if (listedDate < dueDate && !isBeforeAgenda(entry, listedDate)) addSingleDay(changes, listedDate);
  const startDate = getLaterDate(listedDate, dueDate);
  if (reminder.kind === 'task') addCountChange(changes, getLaterDate(startDate, today), 1);
  else if (startDate === dueDate) addSingleDay(changes, dueDate);
}

function accumulateCounts(changes: CountChanges): DueCount[] {
  let count = 0;
  return [...changes.keys()]
    .sort()
    .slice(0, MAX_DUE_COUNTS)
    .map((startDate) => ({ startDate, count: (count += changes.get(startDate) ?? 0) }));
}

/** Reads `reminders` once and does not sort them. */
export function computeOutlook(reminders: Iterable<Reminder>, today: LocalDate): Outlook {
  const tasks: AgendaEntry[] = [];
  const occasions: AgendaEntry[] = [];
  const changes: CountChanges = new Map([[today, 0]]);
  for (const reminder of reminders) {
    const dueDate = reminder.state === 'active' && getDueDate(reminder, today);
    if (!dueDate) continue;
    const entry = createEntry(reminder, dueDate, today);
    addCountChanges(changes, entry, today);
    if (reminder.kind === 'task') insertEntry(tasks, entry, MAX_TASK_ENTRIES);
    else insertEntry(occasions, entry, MAX_OCCASION_ENTRIES);
  }
  return { entries: [...tasks, ...occasions].sort(compareEntries), dueCounts: accumulateCounts(changes) };
}

export function getListedDate({ reminder, dueDate }: AgendaEntry, date: LocalDate): LocalDate {
  return getActiveSnooze(reminder, date) ?? dueDate;
}

/** Returns how `entry` appears on `date` if nothing changes until then. */
export function getItemStatus(entry: AgendaEntry, date: LocalDate): ItemStatus {
  const hasPassed = entry.reminder.kind !== 'task' && date > entry.dueDate;
  if (hasPassed || isBeforeAgenda(entry, date)) return 'hidden';
  const listedDate = getListedDate(entry, date);
  if (listedDate === date) return 'due';
  return listedDate < date ? 'late' : 'upcoming';
}

/** Lists `today` and the later dates on which the status or the caption of `entry` can change. */
export function listPhaseDates({ reminder, dueDate, listedDate }: AgendaEntry, today: LocalDate): LocalDate[] {
  const captionDates = [...new Set([listedDate, dueDate])].flatMap((date) =>
    CAPTION_DAY_OFFSETS.map((offset) => addDays(date, offset)),
  );
  const dates = new Set([today, getFirstAgendaDate(reminder, dueDate) ?? today, ...captionDates]);
  return [...dates].filter((date) => date >= today).sort();
}
