import type { Billing } from '../../src/services/billing/billing';

export type FakeBilling = Billing;

export function createFakeBilling(): FakeBilling {
  return {};
}
