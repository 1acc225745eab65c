import { createEmitter } from './emitter';
import type { CoverOptions, PrivacyCover } from '../../src/services/privacyCover/privacyCover';

export interface FakePrivacyCover extends PrivacyCover {
  options: CoverOptions | null;
  tapCover: () => void;
}

export function createFakePrivacyCover(): FakePrivacyCover {
  const taps = createEmitter();
  const cover: FakePrivacyCover = {
    options: null,
    tapCover: taps.emit,
    configureCover: async (options) => void (cover.options = options),
    subscribeToUnlockRequests: taps.subscribe,
  };
  return cover;
}
