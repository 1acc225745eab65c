import { AppError } from '../../domain/appError';
import type { Reminder } from '../../domain/reminder';
import type { AppState } from '../../store/appStore';

export function getReminder({ reminders }: AppState, reminderId: string): Reminder {
  const reminder = reminders.get(reminderId);
  if (!reminder) throw new AppError('reminderMissing', `Reminder ${reminderId} does not exist`);
  return reminder;
}

export function getActiveReminder(state: AppState, reminderId: string): Reminder {
  const reminder = getReminder(state, reminderId);
  if (reminder.state !== 'active')
    throw new AppError('reminderInactive', `Reminder ${reminderId} is ${reminder.state}`);
  return reminder;
}
