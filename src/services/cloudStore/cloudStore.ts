import type { Envelope } from '../../domain/sharing/protocol';

export interface EnvelopePage {
  changes: Envelope[];
  cursor: string;
  hasMore: boolean;
}

/** One zone in the user's private iCloud database, and iCloud Keychain. Every method rejects with a `TransportError`. */
export interface CloudStore {
  /** `false` on Android. */
  isAvailable: boolean;
  /** Returns the identifier of the key that encrypts the zone, or `null` when there is no zone. */
  fetchKeyId: () => Promise<string | null>;
  /** Creates the zone. Returns `keyId`, or the identifier that another device stored first. */
  createZone: (keyId: string) => Promise<string>;
  deleteZone: () => Promise<void>;
  /** Returns `null` while iCloud Keychain has not delivered the key. */
  getKey: (keyId: string) => Promise<string | null>;
  saveKey: (keyId: string, key: string) => Promise<void>;
  fetchChanges: (cursor: string | null) => Promise<EnvelopePage>;
  /** Replaces the stored envelope of each key, whatever its version. Takes at most 400 envelopes. */
  saveChanges: (changes: readonly Envelope[]) => Promise<void>;
}
