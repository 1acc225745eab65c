import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Product } from '../../src/domain/plus';
import type { Billing, Entitlement } from '../../src/services/billing/billing';

export const PURCHASE_BEHAVIORS = ['success', 'cancel', 'pending', 'networkError'] as const;

interface FakeBillingState extends Entitlement {
  purchaseBehavior: (typeof PURCHASE_BEHAVIORS)[number];
  /** While `false`, every request rejects. */
  isReachable: boolean;
  isTrialEligible: boolean;
  pendingPlan: Product['id'] | null;
  /** A purchase of the account that the device learns of only through `restorePurchases`. */
  restorablePlan: Product['id'] | null;
  managementOpenCount: number;
}

export interface FakeBilling extends Billing {
  state: StoreApi<FakeBillingState>;
  approvePendingPurchase: () => void;
  /** Ends the plan, as an expiry or a refund does. */
  lapse: () => void;
}

const PRODUCTS: Product[] = [
  { id: 'yearly', displayPrice: '€14.99', priceMicros: 14_990_000, trialDays: 14 },
  { id: 'monthly', displayPrice: '€1.99', priceMicros: 1_990_000, trialDays: null },
  { id: 'lifetime', displayPrice: '€39.99', priceMicros: 39_990_000, trialDays: null },
];

export function createFakeBilling(): FakeBilling {
  const state = createStore<FakeBillingState>(() => ({
    plan: 'none',
    trialEndsAt: null,
    purchaseBehavior: 'success',
    isReachable: true,
    isTrialEligible: true,
    pendingPlan: null,
    restorablePlan: null,
    managementOpenCount: 0,
  }));

  function getReachableState(): FakeBillingState {
    if (!state.getState().isReachable) throw new Error('The store is unreachable');
    return state.getState();
  }

  function grantPlan(plan: Product['id'] | null): void {
    if (plan) state.setState({ plan, isTrialEligible: false, pendingPlan: null, restorablePlan: null });
  }

  return {
    state,
    storeId: 'appStore',
    async listProducts() {
      const { isTrialEligible } = getReachableState();
      return PRODUCTS.map((product) => (isTrialEligible ? product : { ...product, trialDays: null }));
    },
    async purchaseProduct(productId) {
      switch (getReachableState().purchaseBehavior) {
        case 'success':
          grantPlan(productId);
          return 'purchased';
        case 'cancel':
          return 'cancelled';
        case 'pending':
          state.setState({ pendingPlan: productId });
          return 'pending';
        case 'networkError':
          throw new Error(`The connection failed during the purchase of ${productId}`);
      }
    },
    async restorePurchases() {
      grantPlan(getReachableState().restorablePlan);
      return 'completed';
    },
    async getEntitlement() {
      const { plan, trialEndsAt } = getReachableState();
      return { plan, trialEndsAt };
    },
    subscribe: (listener) =>
      state.subscribe(({ plan }, previous) => {
        if (plan !== previous.plan) listener();
      }),
    async openSubscriptionManagement() {
      state.setState({ managementOpenCount: getReachableState().managementOpenCount + 1 });
    },
    approvePendingPurchase: () => grantPlan(state.getState().pendingPlan),
    lapse: () => state.setState({ plan: 'none', trialEndsAt: null }),
  };
}
