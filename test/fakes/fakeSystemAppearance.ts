import type { SystemAppearance } from '../../src/services/systemAppearance/systemAppearance';

export type FakeSystemAppearance = SystemAppearance;

export function createFakeSystemAppearance(): FakeSystemAppearance {
  return {};
}
