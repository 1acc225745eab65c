import type { Services } from '../../src/services/services';
import type { FakeServices } from '../../test/fakes/fakeServices';

export function createBrowserFileServices(_fakes: FakeServices): Partial<Services> {
  return {};
}
