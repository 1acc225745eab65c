import type { FakeServices } from './fakes/fakeServices';
import type { Settings } from '../src/domain/settings';

/** Makes the fake store report a lifetime purchase and returns the settings that cache it. */
export function grantPlus(services: FakeServices): Partial<Settings> {
  services.billing.state.setState({ plan: 'lifetime' });
  return { plusEntitlement: 'lifetime', hasHadPlus: true };
}

/** Ends Plus in the fake store and resolves when the running app has applied the lapse. */
export async function lapsePlus(app: { services: FakeServices; refresh: () => Promise<void> }): Promise<void> {
  app.services.billing.lapse();
  await app.refresh();
  // The subscribers that react to the lapse belong to earlier stages of a refresh.
  await app.refresh();
}
