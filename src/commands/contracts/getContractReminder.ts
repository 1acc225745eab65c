import { AppError } from '../../domain/appError';
import { isContractReminder, type ContractReminder } from '../../domain/contract/contractStatus';
import type { AppState } from '../../store/appStore';
import { getReminder } from '../reminders/getReminder';

export function getContractReminder(state: AppState, reminderId: string): ContractReminder {
  const reminder = getReminder(state, reminderId);
  if (!isContractReminder(reminder)) throw new AppError('reminderMissing', `Reminder ${reminderId} has no contract`);
  return reminder;
}
