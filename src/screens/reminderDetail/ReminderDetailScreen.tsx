import type { ReactElement } from 'react';

import { DetailFooter } from './DetailFooter';
import { DetailMenu } from './DetailMenu';
import { DueCard } from './DueCard';
import { FactRows } from './FactRows';
import { Button } from '../../components/Button';
import { NotesSection } from '../../components/reminder/DetailParts';
import { HistorySection } from '../../components/reminder/HistorySection';
import { MissingReminderScreen } from '../../components/reminder/MissingReminderScreen';
import { ReminderLabels } from '../../components/reminder/ReminderLabels';
import { StackScreen } from '../../components/StackScreen';
import { useAppState } from '../../hooks/useAppState';
import { useHistory } from '../../hooks/useHistory';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { AttachmentSection } from '../attachments/AttachmentSection';

export function ReminderDetailScreen({ route, navigation }: ScreenProps<'ReminderDetail'>): ReactElement {
  const { reminderId } = route.params;
  const { t } = useLocalizer();
  const reminder = useAppState((state) => state.reminders.get(reminderId));
  const history = useHistory(reminderId);
  if (!reminder) return <MissingReminderScreen />;

  const actions = reminder.state !== 'trashed' && (
    <>
      <Button
        variant="plain"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId })}
      />
      <DetailMenu reminder={reminder} />
    </>
  );

  return (
    <StackScreen
      title={reminder.title}
      actions={actions}
      footer={<DetailFooter key={reminderId} reminder={reminder} />}
    >
      <ReminderLabels reminder={reminder} />
      <DueCard reminder={reminder} />
      <FactRows reminder={reminder} history={history.entries} />
      <NotesSection notes={reminder.notes} />
      <HistorySection history={history} />
      <AttachmentSection reminderId={reminderId} />
    </StackScreen>
  );
}
