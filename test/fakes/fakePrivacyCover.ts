import type { PrivacyCover } from '../../src/services/privacyCover/privacyCover';

export type FakePrivacyCover = PrivacyCover;

export function createFakePrivacyCover(): FakePrivacyCover {
  return {};
}
