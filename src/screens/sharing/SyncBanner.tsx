import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AvatarStack } from './AvatarStack';
import { describeLastSync, describeSyncProblem, STATUS_STYLES } from './syncStatus';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { getFeatureAccess } from '../../domain/plus';
import type { Share } from '../../domain/sharing/channel';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { getListName } from '../../i18n/recordNames';
import { getSyncStatus, type ChannelState } from '../../store/syncState';
import { createStyles, layout, radius, spacing, useTheme } from '../../theme';

function needsUserAction(channel: ChannelState): boolean {
  const status = getSyncStatus(channel);
  return (status !== 'synced' && status !== 'waiting') || channel.rejectedCount > 0;
}

/** An upload in progress, or being offline with nothing to send, needs no banner. */
function needsBanner(channel: ChannelState): boolean {
  return needsUserAction(channel) || (channel.failure !== null && channel.pendingCount > 0);
}

function ProblemBanner({ channel }: { channel: ChannelState }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const list = useAppState(({ lists }) => lists.get(channel.share?.listId ?? ''));
  const status = getSyncStatus(channel);
  const name = list ? getListName(localizer, list) : t('sharing.cloud.title');
  const action = {
    label: t('sharing.details'),
    onPress: () => (list ? navigation.navigate('ListSharing', { listId: list.id }) : navigation.navigate('CloudSync')),
  };

  if (status === 'synced' || (status === 'waiting' && !channel.failure)) {
    const title = `${name}: ${t('sharing.rejected', { count: channel.rejectedCount })}`;
    return <Banner icon="warning-outline" title={title} action={action} />;
  }
  const title = `${name}: ${t(`sharing.status.${status}`)}`;
  return (
    <Banner
      {...STATUS_STYLES[status]}
      title={title}
      message={status === 'waiting' ? undefined : describeSyncProblem(localizer, channel)}
      action={action}
    />
  );
}

/** The members and the status of the selected shared list. */
function SharedListSummary({ channel, share }: { channel: ChannelState; share: Share }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { clock } = useServices();
  const statusText = localizer.t(`sharing.status.${getSyncStatus(channel)}`);
  const lastSyncText = describeLastSync(localizer, clock, channel);
  return (
    <Pressable
      aria-label={`${localizer.t('sharing.list.subtitle')}, ${statusText}, ${lastSyncText}`}
      onPress={() => navigation.navigate('ListSharing', { listId: share.listId })}
      style={styles.summary}
    >
      <AvatarStack members={share.members} size={34} borderColor={colors.card} />
      <View style={styles.texts}>
        <Text variant="label">{statusText}</Text>
        <Text variant="caption" color="textSecondary">
          {lastSyncText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.outline} />
    </Pressable>
  );
}

/** `listId` is Home's list filter. */
export function SyncBanner({ listId }: { listId: string | null }): ReactElement | null {
  const channels = useAppState(({ sync }) => sync.channels);
  const isCloudActive = useAppState(
    ({ settings }) => settings.cloudSync && getFeatureAccess('cloudSync', settings) === 'available',
  );
  const selectedChannel = [...channels.values()].find(({ share }) => share?.listId === listId);
  if (selectedChannel?.share && !needsUserAction(selectedChannel)) {
    return <SharedListSummary channel={selectedChannel} share={selectedChannel.share} />;
  }

  const visibleChannels = [...channels.values()].filter(({ share }) => (share ? listId === null : isCloudActive));
  const problemChannel = selectedChannel ?? visibleChannels.find(needsBanner);
  return problemChannel ? <ProblemBanner channel={problemChannel} /> : null;
}

const useStyles = createStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    marginBottom: layout.cardGap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
}));
