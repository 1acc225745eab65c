import { useState, type ReactElement } from 'react';

import type { DetailPartProps } from './detailProps';
import { EndDateSheet } from './EndDateSheet';
import { markContractRunning } from '../../../commands/contracts/cancelContract';
import { completeReminder } from '../../../commands/reminders/completeReminder';
import { FieldRow } from '../../../components/FieldRow';
import { getDueDate, type Reminder } from '../../../domain/reminder';
import { useToday } from '../../../hooks/useAppState';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { usePlusGate } from '../../../hooks/usePlusGate';
import { useTapGuard } from '../../../hooks/useTapGuard';

/** Records what the user decided: keep the contract, cancel it, or withdraw the cancellation. */
export function DecisionRows({ reminder, status }: DetailPartProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { runUndoable } = useCommand();
  const { runWithPlus } = usePlusGate('contracts');
  const runOnce = useTapGuard();
  const [isChoosingEndDate, setIsChoosingEndDate] = useState(false);
  const isCancelled = reminder.contract.cancelledEndDate !== null;
  const canKeep = status.phase === 'running' && status.closedDeadline?.reason !== 'kept';

  function describeKept(keptReminder: Reminder): string {
    const deadline = getDueDate(keptReminder, today);
    if (!deadline) return t('contracts.detail.keptUntilEnd');
    return t('contracts.detail.kept', { date: formatDate(deadline, 'dayMonth', today) });
  }

  function keepContract(): void {
    void runUndoable((context) => completeReminder(context, reminder.id), describeKept);
  }

  function withdrawCancellation(): void {
    void runUndoable(
      (context) => markContractRunning(context, reminder.id),
      () => t('contracts.detail.running'),
    );
  }

  return (
    <>
      {!isCancelled && status.phase !== 'ended' && (
        <FieldRow
          icon="close-circle-outline"
          label={t('contracts.detail.markCancelled')}
          hasChevron
          onPress={() => runWithPlus(() => setIsChoosingEndDate(true))}
        />
      )}
      {canKeep && (
        <FieldRow
          icon="checkmark-circle-outline"
          label={t('contracts.detail.keep')}
          hint={t('contracts.detail.keepHint')}
          onPress={() => runOnce(keepContract)}
        />
      )}
      {isCancelled && (
        <FieldRow
          icon="arrow-undo-outline"
          label={t('contracts.detail.markRunning')}
          onPress={() => runWithPlus(withdrawCancellation)}
        />
      )}
      {isChoosingEndDate && <EndDateSheet reminder={reminder} onClose={() => setIsChoosingEndDate(false)} />}
    </>
  );
}
