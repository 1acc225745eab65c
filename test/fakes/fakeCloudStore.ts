import type { CloudStore } from '../../src/services/cloudStore/cloudStore';

export type FakeCloudStore = CloudStore;

export function createFakeCloudStore(): FakeCloudStore {
  return {};
}
