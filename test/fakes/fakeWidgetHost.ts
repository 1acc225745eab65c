import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createWebCryptoCipher } from './webCryptoCipher';
import type { WidgetSize, WidgetSnapshot } from '../../src/domain/widget';
import { KEY_LENGTH_BYTES } from '../../src/services/cipher/cipher';
import type { WidgetHost } from '../../src/services/widgetHost/widgetHost';

interface WidgetHostState {
  snapshotJson: string | null;
  canPinWidget: boolean;
  pinnedSizes: WidgetSize[];
  /** Stands in for the device's key store. */
  keyHex: string | null;
}

export interface FakeWidgetHost extends WidgetHost {
  state: StoreApi<WidgetHostState>;
  writeCount: number;
  getSnapshot: () => WidgetSnapshot | null;
  encryptSpokenText: (text: string) => Promise<string>;
}

export function createFakeWidgetHost(): FakeWidgetHost {
  const cipher = createWebCryptoCipher();
  const state = createStore<WidgetHostState>(() => ({
    snapshotJson: null,
    canPinWidget: false,
    pinnedSizes: [],
    keyHex: null,
  }));

  const host: FakeWidgetHost = {
    state,
    writeCount: 0,
    getSnapshot: () => JSON.parse(state.getState().snapshotJson ?? 'null') as WidgetSnapshot | null,
    readSnapshot: async () => state.getState().snapshotJson,
    async writeSnapshot(snapshotJson) {
      host.writeCount += 1;
      state.setState({ snapshotJson });
    },
    canPinWidget: () => state.getState().canPinWidget,
    requestPinWidget: async (size) => state.setState(({ pinnedSizes }) => ({ pinnedSizes: [...pinnedSizes, size] })),
    async encryptSpokenText(text) {
      const keyHex = state.getState().keyHex ?? bytesToHex(await cipher.createRandomBytes(KEY_LENGTH_BYTES));
      state.setState({ keyHex });
      return bytesToHex(await cipher.encryptBytes(hexToBytes(keyHex), utf8ToBytes(text)));
    },
    async decryptSpokenText(encryptedText) {
      try {
        const key = hexToBytes(state.getState().keyHex ?? '');
        return new TextDecoder().decode(await cipher.decryptBytes(key, hexToBytes(encryptedText)));
      } catch {
        return null;
      }
    },
  };
  return host;
}
