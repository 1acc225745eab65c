import type { ShareApi } from '../../src/services/shareApi/shareApi';

export type FakeShareApi = ShareApi;

export function createFakeShareApi(): FakeShareApi {
  return {};
}
