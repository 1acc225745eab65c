import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChannelStatus } from './ChannelStatus';
import { useRequest } from './useRequest';
import { useConfirmation } from './useSharingActions';
import { PlusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { SwitchRow } from '../../components/FieldRow';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { StatusCard } from '../../components/StatusCard';
import { CLOUD_CHANNEL_ID } from '../../domain/sharing/channel';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useShowToast } from '../../hooks/useToast';
import { getSyncStatus, type ChannelState } from '../../store/syncState';
import { deleteCloudData, restartCloudSync, setCloudSync } from '../../sync/cloudSync';
import { spacing } from '../../theme';

function ActiveStatus({ channel }: { channel: ChannelState }): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const status = getSyncStatus(channel);
  const openSettings = (): void => void runCommand(({ services }) => services.links.openSystemSettings());
  return (
    <ChannelStatus channel={channel}>
      {status === 'zoneChanged' && (
        <Button isCompact label={t('sharing.cloud.restart')} onPress={() => void runCommand(restartCloudSync)} />
      )}
      {(status === 'signedOut' || status === 'storageFull' || status === 'keyMissing') && (
        <Button isCompact label={t('common.openSettings')} onPress={openSettings} />
      )}
    </ChannelStatus>
  );
}

function DeleteCloudDataButton(): ReactElement {
  const { t } = useLocalizer();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const { isBusy, runRequest } = useRequest();

  async function deleteData(): Promise<void> {
    const [title, message] = [t('sharing.cloud.deleteTitle'), t('sharing.cloud.deleteMessage')];
    if (!(await requestConfirmation(title, message, t('common.delete')))) return;
    if ((await runRequest(deleteCloudData)).isSuccess) showToast({ message: t('sharing.cloud.deleted') });
  }

  return (
    <Button
      variant="destructive"
      label={t('sharing.cloud.delete')}
      isBusy={isBusy}
      onPress={() => void deleteData()}
      style={styles.delete}
    />
  );
}

export function CloudSyncScreen(): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const { access, runWithPlus } = usePlusGate('cloudSync');
  const isEnabled = useAppState(({ settings }) => settings.cloudSync);
  const channel = useAppState(({ sync }) => sync.channels.get(CLOUD_CHANNEL_ID));
  const hasPlus = access === 'available';
  const changeSync = (isOn: boolean): void => void runCommand((context) => setCloudSync(context, isOn));

  function renderStatus(): ReactElement {
    if (isEnabled && hasPlus && channel) return <ActiveStatus channel={channel} />;
    if (isEnabled && !hasPlus) {
      return (
        <StatusCard
          icon="pause-outline"
          tone="warning"
          title={t('sharing.cloud.paused')}
          message={t('sharing.cloud.pausedMessage')}
        />
      );
    }
    return (
      <StatusCard
        icon="cloud-outline"
        tone="next7Days"
        title={t('sharing.cloud.offTitle')}
        subtitle={t('sharing.cloud.offMessage')}
      />
    );
  }

  return (
    <StackScreen title={t('sharing.cloud.title')}>
      {renderStatus()}
      <SwitchRow
        icon="cloud-outline"
        label={t('sharing.cloud.switchLabel')}
        badge={!hasPlus && <PlusBadge />}
        isOn={isEnabled}
        onChange={(isOn) => (isOn ? runWithPlus(() => changeSync(true)) : changeSync(false))}
      />
      <Section title={t('sharing.cloud.about')}>
        <FeatureRow
          icon="repeat-outline"
          tone="green"
          title={t('sharing.cloud.everything')}
          hint={t('sharing.cloud.everythingHint')}
        />
        <FeatureRow
          icon="lock-closed-outline"
          tone="blue"
          title={t('sharing.cloud.encrypted')}
          hint={t('sharing.cloud.encryptedHint')}
        />
        <FeatureRow
          icon="attach-outline"
          tone="violet"
          title={t('sharing.cloud.attachments')}
          hint={t('sharing.cloud.attachmentsHint')}
        />
      </Section>
      {channel && <DeleteCloudDataButton />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  delete: { marginTop: spacing.xxl },
});
