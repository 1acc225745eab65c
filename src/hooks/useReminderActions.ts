import { useMemo } from 'react';

import { useAppContext, useToday } from './useAppState';
import { useCommand, type CommandOutcome } from './useCommand';
import { useLocalizer } from './useLocalizer';
import {
  archiveReminder,
  moveReminder,
  pauseReminder,
  resumeReminder,
  snoozeReminder,
  trashReminder,
} from '../commands/reminders/changeReminder';
import { completeReminder, skipReminder } from '../commands/reminders/completeReminder';
import { restoreReminder } from '../commands/reminders/restoreReminder';
import { saveAsTemplate } from '../commands/templates/saveAsTemplate';
import type { LocalDate } from '../domain/localDate';
import { getDueDate, type Reminder } from '../domain/reminder';

type Outcome = Promise<CommandOutcome<unknown>>;

export type ReminderActions = Record<
  'skip' | 'snooze' | 'pause' | 'resume' | 'archive' | 'trash' | 'restore' | 'saveTemplate',
  (reminderId: string) => Outcome
> & {
  complete: (reminderId: string, doneOn?: LocalDate) => Outcome;
  move: (reminderId: string, date: LocalDate) => Outcome;
};

/** Each action runs its command and confirms it with a bar that offers Undo. */
export function useReminderActions(): ReminderActions {
  const context = useAppContext();
  const { runUndoable } = useCommand();
  const { t, formatDate } = useLocalizer();
  const today = useToday();

  return useMemo(() => {
    function describeNextDate(key: 'doneNext' | 'skippedNext' | 'resumedNext' | 'moved', reminder: Reminder): string {
      if (reminder.state === 'archived')
        return t(key === 'doneNext' ? 'reminder.toasts.doneArchived' : 'reminder.toasts.ended');
      const dueDate = getDueDate(reminder, today);
      return dueDate
        ? t(`reminder.toasts.${key}`, { date: formatDate(dueDate, 'dayMonth', today) })
        : t('reminder.toasts.done');
    }

    function describeCompletion(reminder: Reminder, previous: Reminder | undefined): string {
      if (reminder.lastRecordedAt === previous?.lastRecordedAt) return t('reminder.toasts.historyOnly');
      if (reminder.person?.giftDoneFor !== previous?.person?.giftDoneFor) return t('birthdays.gift.done');
      return describeNextDate('doneNext', reminder);
    }

    return {
      complete(id, doneOn) {
        context.services.haptics.playSuccess();
        const previous = context.store.getState().reminders.get(id);
        return runUndoable(
          () => completeReminder(context, id, doneOn),
          (reminder) => describeCompletion(reminder, previous),
        );
      },
      skip: (id) =>
        runUndoable(
          () => skipReminder(context, id),
          (reminder) => describeNextDate('skippedNext', reminder),
        ),
      move: (id, date) =>
        runUndoable(
          () => moveReminder(context, id, date),
          (reminder) => describeNextDate('moved', reminder),
        ),
      resume: (id) =>
        runUndoable(
          () => resumeReminder(context, id),
          (reminder) => describeNextDate('resumedNext', reminder),
        ),
      snooze: (id) =>
        runUndoable(
          () => snoozeReminder(context, id),
          () => t('reminder.toasts.snoozed'),
        ),
      pause: (id) =>
        runUndoable(
          () => pauseReminder(context, id),
          () => t('reminder.toasts.paused'),
        ),
      archive: (id) =>
        runUndoable(
          () => archiveReminder(context, id),
          () => t('reminder.toasts.archived'),
        ),
      trash: (id) =>
        runUndoable(
          () => trashReminder(context, id),
          () => t('reminder.toasts.trashed'),
        ),
      restore: (id) =>
        runUndoable(
          () => restoreReminder(context, id),
          () => t('reminder.toasts.restored'),
        ),
      saveTemplate: (id) =>
        runUndoable(
          () => saveAsTemplate(context, id),
          () => t('reminder.toasts.templateSaved'),
        ),
    };
  }, [context, runUndoable, t, formatDate, today]);
}
