import { getChannelState, publishChannel, removeChannel } from './channels';
import { runWithChannelLock, syncChannel } from './engine';
import { attemptRequest, type RequestResult } from './requestResult';
import type { AppContext } from '../commands/appContext';
import { requireFeature } from '../commands/requireFeature';
import { updateSettings } from '../commands/settings';
import { channelRepository } from '../db/syncTables';
import { getFeatureAccess } from '../domain/plus';
import { CLOUD_CHANNEL_ID, createChannel } from '../domain/sharing/channel';

/** Turning sync off or a lapse pauses the channel and keeps its entries, so deletions since then still travel. */
export function isCloudSyncActive({ store, services }: AppContext): boolean {
  const { settings } = store.getState();
  return (
    settings.cloudSync && services.cloudStore.isAvailable && getFeatureAccess('cloudSync', settings) === 'available'
  );
}

/** Creates the iCloud channel when sync is active and the database has none. */
export async function ensureCloudChannel(context: AppContext): Promise<void> {
  if (!isCloudSyncActive(context) || getChannelState(context, CLOUD_CHANNEL_ID)) return;
  await context.database.runExclusive(async (session) => {
    const [channel] = await channelRepository.listBy(session, 'id', [CLOUD_CHANNEL_ID]);
    if (!channel) await channelRepository.saveAll(session, [createChannel(CLOUD_CHANNEL_ID, null)]);
  });
  await publishChannel(context, CLOUD_CHANNEL_ID);
}

export async function setCloudSync(context: AppContext, isEnabled: boolean): Promise<void> {
  if (isEnabled) requireFeature(context.store.getState(), 'cloudSync');
  await updateSettings(context, { cloudSync: isEnabled });
}

/** Forgets the previous zone and merges this device's data with the zone of the current account. */
export async function restartCloudSync(context: AppContext): Promise<void> {
  await runWithChannelLock(context, CLOUD_CHANNEL_ID, () => removeChannel(context, CLOUD_CHANNEL_ID));
  await ensureCloudChannel(context);
  await syncChannel(context, CLOUD_CHANNEL_ID);
}

/** Deletes the copy in iCloud and turns sync off. Local data stays. */
export function deleteCloudData(context: AppContext): Promise<RequestResult> {
  return attemptRequest(() =>
    runWithChannelLock(context, CLOUD_CHANNEL_ID, async () => {
      await context.services.cloudStore.deleteZone();
      await updateSettings(context, { cloudSync: false });
      await removeChannel(context, CLOUD_CHANNEL_ID);
    }),
  );
}
