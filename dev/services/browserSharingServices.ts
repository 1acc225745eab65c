import type { Services } from '../../src/services/services';
import type { FakeServices } from '../../test/fakes/fakeServices';

export function createBrowserSharingServices(_fakes: FakeServices): Partial<Services> {
  return {};
}
