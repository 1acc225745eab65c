import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Envelope } from '../../src/domain/sharing/protocol';
import { TransportError } from '../../src/domain/sharing/transportError';
import type { CloudStore } from '../../src/services/cloudStore/cloudStore';

export const CLOUD_CONDITIONS = ['normal', 'unreachable', 'signedOut', 'storageFull', 'keychainPending'] as const;

const MAX_RECORDS_PER_SAVE = 400;
const RECORDS_PER_PAGE = 200;

interface Zone {
  keyId: string;
  lastSequence: number;
  records: Record<string, Envelope & { sequence: number }>;
}

interface CloudAccount {
  condition: (typeof CLOUD_CONDITIONS)[number];
  zone: Zone | null;
  keychain: Record<string, string>;
}

/** One iCloud account. Several test devices sign in to it by receiving the same instance. */
export interface FakeCloudStore extends CloudStore {
  state: StoreApi<CloudAccount>;
}

export function createFakeCloudStore(): FakeCloudStore {
  const state = createStore<CloudAccount>(() => ({ condition: 'normal', zone: null, keychain: {} }));

  function getAccount(): CloudAccount {
    const account = state.getState();
    const { condition } = account;
    if (condition === 'unreachable' || condition === 'signedOut') throw new TransportError(condition);
    return account;
  }

  function getZone(): Zone {
    const { zone } = getAccount();
    if (!zone) throw new TransportError('zoneChanged');
    return zone;
  }

  return {
    state,
    isAvailable: true,
    fetchKeyId: async () => getAccount().zone?.keyId ?? null,
    async createZone(keyId) {
      const zone = getAccount().zone ?? { keyId, lastSequence: 0, records: {} };
      state.setState({ zone });
      return zone.keyId;
    },
    async deleteZone() {
      getAccount();
      state.setState({ zone: null });
    },
    async getKey(keyId) {
      const { condition, keychain } = state.getState();
      return condition === 'keychainPending' ? null : (keychain[keyId] ?? null);
    },
    saveKey: async (keyId, key) => state.setState(({ keychain }) => ({ keychain: { ...keychain, [keyId]: key } })),
    async fetchChanges(cursor) {
      const { records, lastSequence } = getZone();
      if (Number(cursor) > lastSequence) throw new TransportError('cursorExpired');
      const page = Object.values(records)
        .filter(({ sequence }) => sequence > Number(cursor))
        .sort((first, second) => first.sequence - second.sequence)
        .slice(0, RECORDS_PER_PAGE);
      const pageEnd = page.at(-1)?.sequence ?? lastSequence;
      const changes = page.map(({ sequence, ...envelope }) => envelope);
      return { changes, cursor: String(pageEnd), hasMore: pageEnd < lastSequence };
    },
    async saveChanges(changes) {
      const zone = getZone();
      if (changes.length > MAX_RECORDS_PER_SAVE) throw new TransportError('serverError');
      if (state.getState().condition === 'storageFull') throw new TransportError('storageFull');
      const records = { ...zone.records };
      changes.forEach(
        (change, index) => (records[change.key] = { ...change, sequence: zone.lastSequence + index + 1 }),
      );
      state.setState({ zone: { ...zone, records, lastSequence: zone.lastSequence + changes.length } });
    },
  };
}
