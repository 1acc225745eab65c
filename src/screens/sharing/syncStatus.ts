import type { IconName } from '../../components/Icon';
import { describeDay } from '../../i18n/describeDate';
import type { Localizer } from '../../i18n/localizer';
import { getToday, type Clock } from '../../services/clock/clock';
import { getSyncStatus, type ChannelState, type SyncStatus } from '../../store/syncState';
import type { ToneName } from '../../theme';

export const STATUS_STYLES: Record<SyncStatus, { icon: IconName; tone: ToneName }> = {
  synced: { icon: 'cloud-done-outline', tone: 'brand' },
  waiting: { icon: 'time-outline', tone: 'later' },
  accessLost: { icon: 'person-remove-outline', tone: 'warning' },
  listFull: { icon: 'file-tray-full-outline', tone: 'warning' },
  signedOut: { icon: 'cloud-offline-outline', tone: 'warning' },
  storageFull: { icon: 'file-tray-full-outline', tone: 'warning' },
  keyMissing: { icon: 'key-outline', tone: 'warning' },
  zoneChanged: { icon: 'alert-circle-outline', tone: 'warning' },
};

export function describeLastSync(localizer: Localizer, clock: Clock, { lastSyncedAt }: ChannelState): string {
  if (lastSyncedAt === null) return localizer.t('sharing.neverSynced');
  const { date, time } = clock.getLocalDateTime(lastSyncedAt);
  const day = describeDay(localizer, date, getToday(clock));
  return localizer.t('sharing.lastSynced', { day, time: localizer.formatTime(time) });
}

/** Says why the channel is not synced and what is queued. Empty when there is nothing to explain. */
export function describeSyncProblem({ t }: Localizer, channel: ChannelState): string {
  if (getSyncStatus(channel) === 'accessLost') return t('sharing.accessLostMessage');
  const { failure, pendingCount } = channel;
  const cause = failure ? t(`sharing.failures.${failure.code}`) : '';
  return pendingCount > 0 ? `${cause} ${t('sharing.pending', { count: pendingCount })}`.trim() : cause;
}
