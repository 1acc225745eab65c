import type { Instant } from '../../domain/localDate';
import type { Product, ProductId } from '../../domain/plus';
import type { PlusEntitlement } from '../../domain/settings';
import type { Unsubscribe } from '../unsubscribe';

export interface Entitlement {
  plan: PlusEntitlement;
  /** `null` outside a trial, and always on Google Play, which reports no expiry date to clients. */
  trialEndsAt: Instant | null;
}

/** A `pending` purchase awaits approval or payment and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** The app store's own billing. Every asynchronous method rejects when the store fails or cannot be reached. */
export interface Billing {
  storeId: 'appStore' | 'googlePlay';
  listProducts: () => Promise<Product[]>;
  purchaseProduct: (productId: ProductId) => Promise<PurchaseOutcome>;
  /** Makes the store reload the account's purchases. It may ask the user to sign in, which can be cancelled. */
  restorePurchases: () => Promise<'completed' | 'cancelled'>;
  getEntitlement: () => Promise<Entitlement>;
  /** Calls `listener` after a change outside `purchaseProduct`, such as an approval, a renewal or a refund. */
  subscribe: (listener: () => void) => Unsubscribe;
  openSubscriptionManagement: () => Promise<void>;
}
