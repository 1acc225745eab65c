import type { Network } from '../../src/services/network/network';

export type FakeNetwork = Network;

export function createFakeNetwork(): FakeNetwork {
  return {};
}
