import { describeDay } from './describeDate';
import { describeRepeat } from './describeSchedule';
import type { Localizer } from './localizer';
import { computeNextBirthday } from '../domain/birthday';
import { countDaysBetween, type LocalDate } from '../domain/localDate';
import { getActiveSnooze, isOpen, type Reminder } from '../domain/reminder';

/** Says when `reminder` is due, as briefly as a row needs it. */
export function describeTiming(localizer: Localizer, reminder: Reminder, dueDate: LocalDate, today: LocalDate): string {
  const { t, formatTime } = localizer;
  if (reminder.state !== 'active') return t(`reminder.states.${reminder.state}`);
  if (!isOpen(reminder, today)) return t('reminder.noDeadline');
  const snoozeDate = getActiveSnooze(reminder, today);
  if (snoozeDate)
    return snoozeDate === today ? formatTime(reminder.notifyTime) : describeDay(localizer, snoozeDate, today);
  if (dueDate < today) return t('dates.daysLate', { count: countDaysBetween(dueDate, today) });
  if (dueDate === today && reminder.kind === 'task') return formatTime(reminder.notifyTime);
  return describeDay(localizer, dueDate, today);
}

/** Says what recurs: the schedule, the birthday or the contract deadline. */
export function describeOccasion(localizer: Localizer, reminder: Reminder, dueDate: LocalDate): string {
  const { t } = localizer;
  if (reminder.contract) return t(isOpen(reminder, dueDate) ? 'reminder.lastDayToCancel' : 'reminder.contract');
  if (!reminder.person) return describeRepeat(localizer, reminder.schedule);
  const { age } = computeNextBirthday({ ...reminder.person, today: dueDate });
  return age === null ? t('reminder.birthday') : t('reminder.turns', { age });
}
