import { addDays, type LocalDate } from './localDate';
import { getActiveSnooze, getDueDate, isOpen, type Reminder } from './reminder';

export const AGENDA_SECTIONS = ['overdue', 'today', 'next7Days', 'later', 'inactive'] as const;
export type AgendaSection = (typeof AGENDA_SECTIONS)[number];

/** Birthdays and contract deadlines join the agenda this many days ahead, or at their first notice if earlier. */
const NEAR_DAYS = { birthday: 7, contract: 30 };

export interface AgendaEntry {
  reminder: Reminder;
  dueDate: LocalDate;
  /** The date that the entry is listed under: the snooze date, else `dueDate`. */
  listedDate: LocalDate;
}

export type Agenda = Record<AgendaSection, AgendaEntry[]>;

/** Returns the date on which a birthday or contract deadline joins the agenda; `null` for a task, which is always on it. */
export function getFirstAgendaDate({ kind, leadDays, person }: Reminder, dueDate: LocalDate): LocalDate | null {
  if (kind === 'task') return null;
  return addDays(dueDate, -Math.max(NEAR_DAYS[kind], leadDays, person?.giftLeadDays ?? 0));
}

function isNear(reminder: Reminder, dueDate: LocalDate, today: LocalDate): boolean {
  return (getFirstAgendaDate(reminder, dueDate) ?? today) <= today;
}

export function compareEntries(first: AgendaEntry, second: AgendaEntry): number {
  if (first.listedDate !== second.listedDate) return first.listedDate < second.listedDate ? -1 : 1;
  const { notifyTime, createdAt, id } = first.reminder;
  if (notifyTime !== second.reminder.notifyTime) return notifyTime < second.reminder.notifyTime ? -1 : 1;
  return createdAt - second.reminder.createdAt || (id < second.reminder.id ? -1 : 1);
}

export function createEntry(reminder: Reminder, dueDate: LocalDate, today: LocalDate): AgendaEntry {
  return { reminder, dueDate, listedDate: getActiveSnooze(reminder, today) ?? dueDate };
}

function groupEntries(entries: AgendaEntry[], today: LocalDate): Agenda {
  const agenda: Agenda = { overdue: [], today: [], next7Days: [], later: [], inactive: [] };
  const weekEnd = addDays(today, 7);
  for (const entry of entries) {
    if (!isOpen(entry.reminder, today)) agenda.inactive.push(entry);
    else if (entry.listedDate < today) agenda.overdue.push(entry);
    else if (entry.listedDate === today) agenda.today.push(entry);
    else if (entry.listedDate <= weekEnd) agenda.next7Days.push(entry);
    else agenda.later.push(entry);
  }
  for (const section of AGENDA_SECTIONS) agenda[section].sort(compareEntries);
  return agenda;
}

/** Groups the active `reminders` by how soon they are due, each group in chronological order. */
export function buildAgenda(reminders: Iterable<Reminder>, today: LocalDate): Agenda {
  const entries: AgendaEntry[] = [];
  for (const reminder of reminders) {
    const dueDate = reminder.state === 'active' && getDueDate(reminder, today);
    if (dueDate && isNear(reminder, dueDate, today)) entries.push(createEntry(reminder, dueDate, today));
  }
  return groupEntries(entries, today);
}

/** Like `buildAgenda`, but keeps every match: inactive reminders and distant birthdays and contracts too. */
export function buildSearchAgenda(matches: readonly Reminder[], today: LocalDate): Agenda {
  return groupEntries(
    matches.map((match) => createEntry(match, getDueDate(match, today) ?? match.nextDue, today)),
    today,
  );
}

/** Counts the reminders that are listed as overdue or due today. */
export function countDueReminders(reminders: Iterable<Reminder>, today: LocalDate): number {
  let dueCount = 0;
  for (const reminder of reminders) {
    if (reminder.state !== 'active' || (reminder.nextDue > today && !reminder.snoozedUntil)) continue;
    const dueDate = getDueDate(reminder, today);
    const isDue = dueDate !== null && (getActiveSnooze(reminder, today) ?? dueDate) <= today;
    if (isDue && isNear(reminder, dueDate, today)) dueCount += 1;
  }
  return dueCount;
}
