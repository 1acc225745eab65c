import type { Unsubscribe } from '../unsubscribe';

export interface CoverOptions {
  isEnabled: boolean;
  isLocked: boolean;
  /** The title of the cover's button. */
  unlockLabel: string;
}

/** Hides what the lock screen cannot: the app switcher's snapshot and, on iOS, system sheets above the app's views. */
export interface PrivacyCover {
  configureCover: (options: CoverOptions) => Promise<void>;
  /** Calls `listener` when the user taps a cover that hides a system sheet. */
  subscribeToUnlockRequests: (listener: () => void) => Unsubscribe;
}
