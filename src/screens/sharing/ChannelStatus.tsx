import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { describeLastSync, describeSyncProblem, STATUS_STYLES } from './syncStatus';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StatusCard } from '../../components/StatusCard';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { getSyncStatus, type ChannelState } from '../../store/syncState';
import { dismissRejections, resyncChannel, syncChannel } from '../../sync/engine';
import { layout, useTheme } from '../../theme';

interface ChannelStatusProps {
  channel: ChannelState;
  /** The action that resolves the status. */
  children?: ReactNode;
}

/** The status of iCloud sync or of one shared list, with the report of skipped changes. */
export function ChannelStatus({ channel, children }: ChannelStatusProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { clock } = useServices();
  const { colors } = useTheme();
  const { runCommand } = useCommand();
  const [isSyncing, setIsSyncing] = useState(false);
  const status = getSyncStatus(channel);

  async function runSync(command: typeof syncChannel): Promise<void> {
    setIsSyncing(true);
    await runCommand((context) => command(context, channel.id));
    setIsSyncing(false);
  }

  const syncControl = isSyncing ? (
    <ActivityIndicator color={colors.text} aria-label={t('common.loading')} style={styles.spinner} />
  ) : (
    <IconButton icon="sync-outline" label={t('sharing.syncNow')} onPress={() => void runSync(syncChannel)} />
  );

  return (
    <>
      <StatusCard
        {...STATUS_STYLES[status]}
        title={t(`sharing.status.${status}`)}
        subtitle={describeLastSync(localizer, clock, channel)}
        message={describeSyncProblem(localizer, channel)}
        trailing={syncControl}
      >
        {children}
      </StatusCard>
      {channel.rejectedCount > 0 && (
        <StatusCard
          icon="warning-outline"
          tone="warning"
          title={t('sharing.rejected', { count: channel.rejectedCount })}
          message={t('sharing.rejectedMessage')}
          trailing={
            <IconButton
              icon="close"
              label={t('sharing.dismiss')}
              onPress={() => void runCommand((context) => dismissRejections(context, channel.id))}
            />
          }
        >
          <Button isCompact label={t('common.tryAgain')} onPress={() => void runSync(resyncChannel)} />
        </StatusCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: layout.touchTarget, height: layout.touchTarget },
});
