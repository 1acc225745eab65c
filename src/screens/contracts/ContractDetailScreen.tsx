import type { ReactElement } from 'react';

import { ContractFooter } from './detail/ContractFooter';
import { DeadlineCard } from './detail/DeadlineCard';
import { DecisionRows } from './detail/DecisionRows';
import { TermRows } from './detail/TermRows';
import { Timeline } from './detail/Timeline';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { Button } from '../../components/Button';
import { NotesSection } from '../../components/reminder/DetailParts';
import { HistorySection } from '../../components/reminder/HistorySection';
import { MissingReminderScreen } from '../../components/reminder/MissingReminderScreen';
import { ReminderLabels } from '../../components/reminder/ReminderLabels';
import { ReminderMenu } from '../../components/reminder/ReminderMenu';
import { StackScreen } from '../../components/StackScreen';
import { getContractStatus, isContractReminder } from '../../domain/contract/contractStatus';
import { useAppState, useToday } from '../../hooks/useAppState';
import { useHistory } from '../../hooks/useHistory';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import type { ScreenProps } from '../../navigation/routes';
import { AttachmentSection } from '../attachments/AttachmentSection';

export function ContractDetailScreen({ route, navigation }: ScreenProps<'ContractDetail'>): ReactElement {
  const { reminderId } = route.params;
  const { t } = useLocalizer();
  const today = useToday();
  const { runWithPlus } = usePlusGate('contracts');
  const reminder = useAppState((state) => state.reminders.get(reminderId));
  const history = useHistory(reminderId);
  if (!reminder || !isContractReminder(reminder)) return <MissingReminderScreen />;

  const status = getContractStatus(reminder, today);
  const hasFooter = reminder.state !== 'active' || status.phase === 'running';
  const actions = reminder.state !== 'trashed' && (
    <>
      <Button
        variant="plain"
        label={t('common.edit')}
        onPress={() => runWithPlus(() => navigation.navigate('ContractEditor', { reminderId }))}
      />
      <ReminderMenu reminder={reminder} />
    </>
  );

  return (
    <StackScreen title={reminder.title} actions={actions} footer={hasFooter && <ContractFooter reminder={reminder} />}>
      <ReminderLabels reminder={reminder} />
      <ReadOnlyBanner />
      <DeadlineCard reminder={reminder} status={status} />
      {reminder.state === 'active' && <DecisionRows reminder={reminder} status={status} />}
      <Timeline reminder={reminder} status={status} />
      <TermRows reminder={reminder} status={status} />
      <NotesSection notes={reminder.notes} />
      <AttachmentSection reminderId={reminderId} />
      {(history.entries.length > 0 || history.status === 'failed') && <HistorySection history={history} />}
    </StackScreen>
  );
}
