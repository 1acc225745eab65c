import type { ReactElement } from 'react';

import { DeliveryCard } from './DeliveryCard';
import { PermissionSection } from './PermissionSection';
import { UpcomingSection } from './UpcomingSection';
import { sendTestNotification } from '../../commands/notifications/sendTestNotification';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/FieldRow';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSettings } from '../../hooks/useSettings';
import { useShowToast } from '../../hooks/useToast';
import { getDeliveryHealth } from '../../store/notificationState';

function TestButton(): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const showToast = useShowToast();

  async function sendTest(): Promise<void> {
    const { isSuccess } = await runCommand(sendTestNotification);
    if (isSuccess) showToast({ message: t('notifications.test.sent') });
  }

  return (
    <Button
      variant="secondary"
      icon="paper-plane-outline"
      label={t('notifications.test.action')}
      onPress={() => void sendTest()}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const [settings, changeSettings] = useSettings();
  const status = useAppState((state) => state.notifications.status);
  const health = useAppState((state) => getDeliveryHealth(state.notifications));
  const title = t('settings.notifications');

  if (!status || !health) {
    return (
      <StackScreen title={title}>
        <LoadingState />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title} footer={health !== 'off' && <TestButton />}>
      <DeliveryCard health={health} />
      <PermissionSection status={status} />
      {health !== 'off' && <UpcomingSection />}
      <Section title={t('notifications.summary.title')}>
        <SwitchRow
          icon="list-outline"
          label={t('notifications.summary.label')}
          hint={t('notifications.summary.hint')}
          isOn={settings.overdueSummary}
          onChange={(overdueSummary) => changeSettings({ overdueSummary })}
        />
      </Section>
    </StackScreen>
  );
}
