import { AppError } from '../../domain/appError';
import { findNextDeadline } from '../../domain/contract';
import { isLocalDate, type LocalDate } from '../../domain/localDate';
import type { AppContext } from '../appContext';
import { getContractReminder } from './getContractReminder';
import { requireFeature } from '../requireFeature';
import { runTransaction, type Commit } from '../transaction';

/** Stops the contract's reminders. It counts towards the totals until `endDate`, inclusive. */
export function markContractCancelled(
  context: AppContext,
  reminderId: string,
  endDate: LocalDate,
): Promise<Commit<void>> {
  return runTransaction(context, ({ state, saveRecord }) => {
    requireFeature(state, 'contracts');
    if (!isLocalDate(endDate)) throw new AppError('invalidInput', `endDate ${endDate} is not a date`);
    const reminder = getContractReminder(state, reminderId);
    const contract = { ...reminder.contract, cancelledEndDate: endDate };
    saveRecord('reminders', { ...reminder, snoozedUntil: null, contract });
  });
}

/** Withdraws a cancellation. The deadlines restart from today, including one that was acknowledged before. */
export function markContractRunning(context: AppContext, reminderId: string): Promise<Commit<void>> {
  return runTransaction(context, ({ state, today, saveRecord }) => {
    requireFeature(state, 'contracts');
    const reminder = getContractReminder(state, reminderId);
    const contract = { ...reminder.contract, cancelledEndDate: null };
    const nextDue = findNextDeadline(contract, today)?.cancellationDay ?? today;
    saveRecord('reminders', { ...reminder, nextDue, contract });
  });
}
