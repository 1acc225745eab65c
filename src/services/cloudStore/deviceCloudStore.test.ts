import { requireOptionalNativeModule } from 'expo';

import { createDeviceCloudStore } from './deviceCloudStore';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createCloudStore(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createDeviceCloudStore();
}

test('is unavailable without the native module', () => {
  expect(createCloudStore(null).isAvailable).toBe(false);
});

test('reads a missing native value as null', async () => {
  expect(await createCloudStore({ fetchKeyId: async () => undefined }).fetchKeyId()).toBeNull();
});

test.each([
  ['ERR_CLOUD_3', 'offline'],
  ['ERR_CLOUD_9', 'signedOut'],
  ['ERR_CLOUD_21', 'cursorExpired'],
  ['ERR_CLOUD_25', 'storageFull'],
  ['ERR_CLOUD_28', 'zoneChanged'],
  ['ERR_CLOUD_1', 'serverError'],
])('translates %s to %s', async (nativeCode, expectedCode) => {
  const cloudStore = createCloudStore({ saveChanges: () => Promise.reject({ code: nativeCode }) });

  await expect(cloudStore.saveChanges([])).rejects.toMatchObject({ code: expectedCode });
});
