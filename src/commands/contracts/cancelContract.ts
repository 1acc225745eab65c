import { isLocalDate, type LocalDate } from '../../domain/localDate';
import { AppError } from '../../domain/appError';
import type { AppContext } from '../appContext';
import { getContractReminder } from './getContractReminder';
import { requireFeature } from '../requireFeature';
import { runTransaction, type Commit } from '../transaction';

function saveCancelledEndDate(
  context: AppContext,
  reminderId: string,
  cancelledEndDate: LocalDate | null,
): Promise<Commit<void>> {
  return runTransaction(context, ({ state, saveRecord }) => {
    requireFeature(state, 'contracts');
    if (cancelledEndDate !== null && !isLocalDate(cancelledEndDate))
      throw new AppError('invalidInput', `endDate ${cancelledEndDate} is not a date`);
    const reminder = getContractReminder(state, reminderId);
    saveRecord('reminders', { ...reminder, snoozedUntil: null, contract: { ...reminder.contract, cancelledEndDate } });
  });
}

/** Stops the contract's reminders. It counts towards the totals until `endDate`, inclusive. */
export function markContractCancelled(
  context: AppContext,
  reminderId: string,
  endDate: LocalDate,
): Promise<Commit<void>> {
  return saveCancelledEndDate(context, reminderId, endDate);
}

export function markContractRunning(context: AppContext, reminderId: string): Promise<Commit<void>> {
  return saveCancelledEndDate(context, reminderId, null);
}
