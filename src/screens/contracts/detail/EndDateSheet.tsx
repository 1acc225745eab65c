import { useState, type ReactElement } from 'react';

import { markContractCancelled } from '../../../commands/contracts/cancelContract';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { DatePickerSheet } from '../../../components/datePicker/DatePickerSheet';
import { listEndDateOptions, type ContractReminder } from '../../../domain/contract/contractStatus';
import type { LocalDate } from '../../../domain/localDate';
import { useToday } from '../../../hooks/useAppState';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalizer } from '../../../hooks/useLocalizer';

/** Marks the contract as cancelled with the end date that the user chooses. */
export function EndDateSheet({ reminder, onClose }: { reminder: ContractReminder; onClose: () => void }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { runUndoable } = useCommand();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const title = t('contracts.detail.endTitle');

  function markCancelled(endDate: LocalDate): void {
    void runUndoable(
      (context) => markContractCancelled(context, reminder.id, endDate),
      () => t('contracts.detail.cancelled', { date: formatDate(endDate, 'dayMonth', today) }),
    );
  }

  if (isPickingDate) return <DatePickerSheet title={title} value={null} onSelect={markCancelled} onClose={onClose} />;

  const actions = listEndDateOptions(reminder.contract, today).map((endDate, index): SheetAction => ({
    icon: 'flag-outline',
    label: formatDate(endDate, 'dayMonthYear'),
    hint: t(index === 0 ? 'contracts.detail.endOfCurrentTerm' : 'contracts.detail.endOfLaterTerm'),
    onPress: () => markCancelled(endDate),
  }));
  const otherDateAction: SheetAction = {
    icon: 'calendar-outline',
    label: t('contracts.detail.otherDate'),
    hint: t('contracts.detail.otherDateHint'),
    keepsSheetOpen: true,
    onPress: () => setIsPickingDate(true),
  };
  return <ActionSheet title={title} actions={[...actions, otherDateAction]} onClose={onClose} />;
}
