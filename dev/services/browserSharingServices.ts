import type { Services } from '../../src/services/services';
import { createDeviceShareApi } from '../../src/services/shareApi/deviceShareApi';
import type { FakeServices } from '../../test/fakes/fakeServices';

/** Uses the real server when `EXPO_PUBLIC_SHARE_API_URL` names one, and the in-memory fake otherwise. */
export function createBrowserSharingServices(fakes: FakeServices): Partial<Services> {
  const shareApi = createDeviceShareApi();
  return { shareApi: shareApi.serverUrl === null ? fakes.shareApi : shareApi };
}
