import {
  addDays,
  createTime,
  getLaterDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  type LocalDate,
  type LocalDateTime,
  type TimeZone,
} from '../localDate';
import { getActiveSnooze, getDueDate, needsGift, type Reminder } from '../reminder';
import { findFixedDate, isFixedSchedule } from '../schedule';

export const MAX_NAG_REPEATS = 24;
const MAX_NAGS_PER_DAY = 12;
const LOOKAHEAD_OCCURRENCE_COUNT = 3;

/** In order of precedence: of two candidates for one reminder and instant, the earlier kind is kept. */
export const CANDIDATE_KINDS = ['due', 'gift', 'early', 'snooze', 'nag'] as const;

/** A notification that one reminder asks for, before past instants and the system limit are applied. */
export interface Candidate extends LocalDateTime {
  kind: (typeof CANDIDATE_KINDS)[number];
  reminder: Reminder;
  occurrenceDate: LocalDate;
  /** Further notifications follow this one only if the app runs again. */
  asksToOpenApp: boolean;
}

export interface PlanWindow {
  today: LocalDate;
  /** Inclusive. */
  lastDate: LocalDate;
  /** Caches `lastDate` plus the index in days. Starts empty. */
  lastOccurrenceDates: LocalDate[];
  timeZone: TimeZone;
  isNaggingEnabled: boolean;
}

function createCandidate(
  kind: Candidate['kind'],
  reminder: Reminder,
  occurrenceDate: LocalDate,
  date: LocalDate,
): Candidate {
  return { kind, reminder, occurrenceDate, date, time: reminder.notifyTime, asksToOpenApp: false };
}

function findFollowingOccurrence(reminder: Reminder, date: LocalDate, today: LocalDate): LocalDate | null {
  if (reminder.kind !== 'task') return getDueDate(reminder, addDays(date, 1));
  if (!isFixedSchedule(reminder.schedule)) return null;
  const settledDate = getLaterDate(date, reminder.movedFrom ?? date);
  return findFixedDate(reminder.schedule, settledDate < today ? today : addDays(settledDate, 1));
}

/** A contract that was saved after its notice date is announced at the first `notifyTime` after saving. */
function getEarlyNoticeDate(reminder: Reminder, occurrenceDate: LocalDate, timeZone: TimeZone): LocalDate {
  const noticeDate = addDays(occurrenceDate, -reminder.leadDays);
  if (reminder.kind !== 'contract') return noticeDate;
  const saved = timeZone.getLocalDateTime(reminder.updatedAt);
  const date = getLaterDate(noticeDate, saved.time < reminder.notifyTime ? saved.date : addDays(saved.date, 1));
  return date < occurrenceDate ? date : occurrenceDate;
}

function listAdvanceNotices(reminder: Reminder, occurrenceDate: LocalDate, timeZone: TimeZone): Candidate[] {
  const { leadDays, person } = reminder;
  const notices: Candidate[] = [];
  if (leadDays > 0) {
    notices.push(
      createCandidate('early', reminder, occurrenceDate, getEarlyNoticeDate(reminder, occurrenceDate, timeZone)),
    );
  }
  if (person && needsGift(reminder, occurrenceDate)) {
    notices.push(createCandidate('gift', reminder, occurrenceDate, addDays(occurrenceDate, -person.giftLeadDays)));
  }
  return notices;
}

/** Returns the last occurrence date of `reminder` that can have a notification inside `window`. */
function getLastOccurrenceDate(
  { leadDays, person }: Reminder,
  { lastDate, lastOccurrenceDates }: PlanWindow,
): LocalDate {
  const noticeDays = person && person.giftLeadDays > leadDays ? person.giftLeadDays : leadDays;
  return (lastOccurrenceDates[noticeDays] ??= addDays(lastDate, noticeDays));
}

function listOccurrenceCandidates(reminder: Reminder, dueDate: LocalDate, window: PlanWindow): Candidate[] {
  const { today, timeZone } = window;
  const lastOccurrenceDate = getLastOccurrenceDate(reminder, window);
  const candidates: Candidate[] = [];
  let date: LocalDate | null = dueDate;
  for (let index = 0; date && date <= lastOccurrenceDate && index <= LOOKAHEAD_OCCURRENCE_COUNT; index += 1) {
    const isLastPlanned = index === LOOKAHEAD_OCCURRENCE_COUNT;
    const needsFollowingDate: boolean = isLastPlanned || date < lastOccurrenceDate;
    const followingDate: LocalDate | null = needsFollowingDate ? findFollowingOccurrence(reminder, date, today) : null;
    if (date >= today) {
      const due = createCandidate('due', reminder, date, date);
      due.asksToOpenApp = isLastPlanned && followingDate !== null;
      candidates.push(due, ...listAdvanceNotices(reminder, date, timeZone));
    }
    date = followingDate;
  }
  return candidates;
}

/** Lists more than `MAX_NAG_REPEATS` future repeats, even when all of the first day's have passed. */
function listNagCandidates(firstNag: Candidate, nagMinutes: number, lastDate: LocalDate): Candidate[] {
  const firstMinute = getMinuteOfDay(firstNag.time);
  const countPerDay = Math.min(MAX_NAGS_PER_DAY, Math.ceil((MINUTES_PER_DAY - firstMinute) / nagMinutes));
  const maxCount = MAX_NAG_REPEATS + 2 * MAX_NAGS_PER_DAY;
  const candidates: Candidate[] = [];
  for (let date = firstNag.date; date <= lastDate && candidates.length < maxCount; date = addDays(date, 1)) {
    for (let index = 0; index < countPerDay; index += 1) {
      candidates.push({ ...firstNag, date, time: createTime(firstMinute + index * nagMinutes) });
    }
  }
  return candidates;
}

/** Repeats the occurrence that was open on the day of the snooze, even a birthday that has passed since. */
function createSnoozeCandidate(reminder: Reminder, snoozeDate: LocalDate, dueDate: LocalDate): Candidate {
  const occurrenceDate = getDueDate(reminder, addDays(snoozeDate, -1)) ?? dueDate;
  const isGift = snoozeDate < occurrenceDate && needsGift(reminder, occurrenceDate);
  return createCandidate(isGift ? 'gift' : 'snooze', reminder, occurrenceDate, snoozeDate);
}

/** A cheap test that excludes most reminders before `listCandidates`. */
export function canNotifyInWindow(reminder: Reminder, window: PlanWindow): boolean {
  return reminder.snoozedUntil !== null || reminder.nextDue <= getLastOccurrenceDate(reminder, window);
}

/** Lists the notifications of one active reminder inside `window`. A snooze suppresses all earlier ones. */
export function listCandidates(reminder: Reminder, window: PlanWindow): Candidate[] {
  const dueDate = getDueDate(reminder, window.today);
  if (!dueDate) return [];

  const candidates = listOccurrenceCandidates(reminder, dueDate, window);
  const snoozeDate = getActiveSnooze(reminder, window.today);
  if (snoozeDate) candidates.push(createSnoozeCandidate(reminder, snoozeDate, dueDate));

  const firstDate = snoozeDate ?? window.today;
  if (window.isNaggingEnabled && reminder.nagMinutes) {
    const firstNag = createCandidate('nag', reminder, dueDate, getLaterDate(dueDate, firstDate));
    // Only a task stays due after its day.
    const lastNagDate = reminder.kind === 'task' || window.lastDate < dueDate ? window.lastDate : dueDate;
    candidates.push(...listNagCandidates(firstNag, reminder.nagMinutes, lastNagDate));
  }
  return candidates.filter(({ date }) => date >= firstDate && date <= window.lastDate);
}
