import { channelRepository } from '../../db/syncTables';
import type { Instant } from '../../domain/localDate';
import { getFeatureAccess } from '../../domain/plus';
import type { Transaction } from '../transaction';

/**
 * Returns a lookup of the instant up to which this device knows other devices' changes to a list; `now` for a list
 * that does not sync. An automatic deletion must use it as the time, because it would beat a restore that it missed.
 */
export async function loadSyncedTimes({ session, state, now }: Transaction): Promise<(listId: string) => Instant> {
  const { settings } = state;
  const isCloudActive = settings.cloudSync && getFeatureAccess('cloudSync', settings) === 'available';
  const channels = await channelRepository.listAll(session);
  return (listId) => {
    const listChannels = channels.filter(({ share }) => (share ? share.listId === listId : isCloudActive));
    return Math.min(now, ...listChannels.map(({ lastSyncedAt }) => lastSyncedAt ?? 0));
  };
}
