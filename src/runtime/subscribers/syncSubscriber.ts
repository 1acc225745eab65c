import type { AppContext } from '../../commands/appContext';
import { requestNavigation } from '../../commands/requestNavigation';
import { CLOUD_CHANNEL_ID, computeRetryDelayMs } from '../../domain/sharing/channel';
import { isJoinUrl } from '../../domain/sharing/invitation';
import type { Unsubscribe } from '../../services/unsubscribe';
import { getChannelState, loadChannels } from '../../sync/channels';
import { ensureCloudChannel, isCloudSyncActive } from '../../sync/cloudSync';
import { stageChannel, syncChannel } from '../../sync/engine';
import { createSubscriber, type Subscriber } from '../subscriber';

const POLL_INTERVAL_MS = 30_000;

function listActiveChannelIds(context: AppContext): string[] {
  const channelIds = [...context.store.getState().sync.channels.keys()];
  return channelIds.filter((id) => id !== CLOUD_CHANNEL_ID || isCloudSyncActive(context));
}

/** Syncs one channel on request, then again after the poll interval or the backoff delay. */
function createChannelWorker(context: AppContext, channelId: string): Subscriber {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    clearTimeout(timer);
    if (!listActiveChannelIds(context).includes(channelId)) return;
    try {
      await syncChannel(context, channelId);
    } finally {
      const failure = getChannelState(context, channelId)?.failure;
      const delayMs = failure
        ? computeRetryDelayMs(failure.count, failure.retryAfterMs, Math.random())
        : POLL_INTERVAL_MS;
      // Returning to the foreground refreshes every subscriber, which restarts the timer.
      timer = setTimeout(
        () => context.services.lifecycle.getState() !== 'background' && void worker.refresh(),
        delayMs,
      );
    }
  }

  const worker = createSubscriber(context, { name: 'syncChannel', run });
  return {
    refresh: worker.refresh,
    async stop() {
      await worker.stop();
      clearTimeout(timer);
    },
  };
}

/** Has no timer, no network listener and no work per write while nothing is synced. */
export function createSyncSubscriber(context: AppContext): Subscriber {
  const { links, network } = context.services;
  const workers = new Map<string, Subscriber>();
  let unsubscribeFromNetwork: Unsubscribe | undefined;

  function retryFailedChannels(isOnline: boolean): void {
    for (const [channelId, worker] of workers) {
      const code = getChannelState(context, channelId)?.failure?.code;
      if (isOnline && (code === 'offline' || code === 'unreachable')) void worker.refresh();
    }
  }

  /** Staging never waits for the network, so each edit is recorded with its own version. */
  async function stageChannels(): Promise<void> {
    await loadChannels(context);
    await ensureCloudChannel(context);
    const channelIds = listActiveChannelIds(context);
    for (const channelId of channelIds) {
      await stageChannel(context, channelId);
      const isNew = !workers.has(channelId);
      const worker = workers.get(channelId) ?? createChannelWorker(context, channelId);
      workers.set(channelId, worker);
      const { pendingCount = 0, failure } = getChannelState(context, channelId) ?? {};
      // After a failure the backoff timer decides; an attempt while offline only fills the queue.
      const mayAttempt = !failure || failure.code === 'offline';
      if (isNew || (pendingCount > 0 && mayAttempt)) void worker.refresh();
    }
    if (channelIds.length > 0) unsubscribeFromNetwork ??= network.subscribe(retryFailedChannels);
  }

  const stager = createSubscriber(context, {
    name: 'stageChannels',
    run: stageChannels,
    isAffected: ({ sync, lastChanges }, previous) =>
      sync.channels.size !== previous.sync.channels.size ||
      (lastChanges !== previous.lastChanges && listActiveChannelIds(context).length > 0),
    subscribe: () => [
      links.subscribeToUrls((invitationUrl) => {
        if (isJoinUrl(invitationUrl)) requestNavigation(context, { screen: 'JoinList', invitationUrl });
      }),
    ],
  });

  const subscriber = createSubscriber(context, {
    name: 'syncChannels',
    async run() {
      await stager.refresh();
      await Promise.all([...workers.values()].map((worker) => worker.refresh()));
    },
    isAffected: ({ settings }, previous) =>
      settings.cloudSync !== previous.settings.cloudSync ||
      settings.plusEntitlement !== previous.settings.plusEntitlement,
  });

  return {
    refresh: subscriber.refresh,
    async stop() {
      await Promise.all([subscriber.stop(), stager.stop()]);
      unsubscribeFromNetwork?.();
      await Promise.all([...workers.values()].map((worker) => worker.stop()));
    },
  };
}
