import type { Instant } from '../localDate';
import type { Member } from './member';

export const CLOUD_CHANNEL_ID = 'cloud';

/** After this many consecutive refusals the user is offered "Keep as private list". */
export const DENIAL_LIMIT = 3;

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** This device's membership of one shared list. */
export interface Share {
  listId: string;
  /** The list key in base64url. */
  key: string;
  token: string;
  memberId: string;
  memberName: string;
  isOwner: boolean;
  members: Member[];
}

/** One remote copy that this device keeps in step with: iCloud or a shared list. */
export interface Channel {
  /** `CLOUD_CHANNEL_ID` or the share identifier. */
  id: string;
  /** `null` for iCloud. */
  share: Share | null;
  /** The identifier of the iCloud key that this device has synced with. */
  cloudKeyId: string | null;
  cursor: string | null;
  lastSyncedAt: Instant | null;
  /** Changes that failed decryption or validation, or were too large to send. */
  rejectedCount: number;
  /** Consecutive 401 and 403 responses. */
  deniedCount: number;
}

export function createChannel(id: string, share: Share | null): Channel {
  return { id, share, cloudKeyId: null, cursor: null, lastSyncedAt: null, rejectedCount: 0, deniedCount: 0 };
}

export function isOwnerLapsed({ members }: Share): boolean {
  return members.some(({ isOwner, profile }) => isOwner && profile?.isLapsed);
}

/** Exponential backoff. `jitter` (0 to 1) adds up to a quarter, so that clients do not retry in step. */
export function computeRetryDelayMs(failureCount: number, retryAfterMs: number, jitter: number): number {
  const backoffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return Math.max(retryAfterMs, backoffMs) * (1 + jitter / 4);
}
