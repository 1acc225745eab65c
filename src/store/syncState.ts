import { DENIAL_LIMIT, type Channel } from '../domain/sharing/channel';
import type { TransportFailure } from '../domain/sharing/transportError';

export interface ChannelState extends Channel {
  /** Local changes that the remote copy has not acknowledged. */
  pendingCount: number;
  /** The outcome of the last attempt; `null` after a success and before the first attempt. */
  failure: { code: TransportFailure; count: number; retryAfterMs: number } | null;
}

export interface SyncState {
  /** `false` until the channels have been read from the database. */
  isLoaded: boolean;
  channels: ReadonlyMap<string, ChannelState>;
}

export const INITIAL_SYNC_STATE: SyncState = { isLoaded: false, channels: new Map() };

const BLOCKING_FAILURES = ['listFull', 'signedOut', 'storageFull', 'keyMissing', 'zoneChanged'] as const;

export type SyncStatus = 'synced' | 'waiting' | 'accessLost' | (typeof BLOCKING_FAILURES)[number];

export function getSyncStatus({ failure, pendingCount, lastSyncedAt, deniedCount }: ChannelState): SyncStatus {
  if (deniedCount >= DENIAL_LIMIT) return 'accessLost';
  if (failure) return BLOCKING_FAILURES.find((code) => code === failure.code) ?? 'waiting';
  return pendingCount > 0 || lastSyncedAt === null ? 'waiting' : 'synced';
}
