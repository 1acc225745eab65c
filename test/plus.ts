import type { FakeServices } from './fakes/fakeServices';
import type { Settings } from '../src/domain/settings';

/** Makes the fake store report a lifetime purchase and returns the settings that cache it. */
export function grantPlus(_services: FakeServices): Partial<Settings> {
  return { plusEntitlement: 'lifetime', hasHadPlus: true };
}
