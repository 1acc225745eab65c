import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import type { Billing, PurchaseOutcome } from './billing';
import { PRODUCT_IDS, type ProductId } from '../../domain/plus';

interface NativeProduct {
  storeProductId: string;
  displayPrice: string;
  priceMicros: number;
  /** An ISO 8601 period, present only when the account is eligible for a free trial. */
  trialPeriod?: string | null;
}

interface NativePurchase {
  storeProductId: string;
  trialEndsAt?: number | null;
}

/** Implemented in modules/rondo-billing. */
interface NativeBilling {
  listProducts: (subscriptionIds: string[], oneTimeIds: string[]) => Promise<NativeProduct[]>;
  purchaseProduct: (storeProductId: string, isSubscription: boolean) => Promise<PurchaseOutcome>;
  listPurchases: () => Promise<NativePurchase[]>;
  /** iOS only. Resolves to `false` when the user cancels the sign-in. */
  syncPurchases: () => Promise<boolean>;
  /** iOS only. */
  showManageSubscriptions: () => Promise<void>;
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
}

/** The same identifiers in App Store Connect and the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: 'rondo.plus.monthly',
  yearly: 'rondo.plus.yearly',
  lifetime: 'rondo.plus.lifetime',
};

const PLAN_PRECEDENCE: readonly ProductId[] = ['lifetime', 'yearly', 'monthly'];
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Returns `null` for a period in months or years, whose length in days depends on the date. */
function parseTrialDays(period: string): number | null {
  const [, weekCount = 0, dayCount = 0] = /^P(?:(\d+)W)?(?:(\d+)D)?$/.exec(period) ?? [];
  return Number(weekCount) * 7 + Number(dayCount) || null;
}

export function createDeviceBilling(): Billing {
  const native = requireNativeModule<NativeBilling>('RondoBilling');
  const isIos = Platform.OS === 'ios';

  return {
    storeId: isIos ? 'appStore' : 'googlePlay',
    async listProducts() {
      const { monthly, yearly, lifetime } = STORE_PRODUCT_IDS;
      const nativeProducts = await native.listProducts([monthly, yearly], [lifetime]);
      return PRODUCT_IDS.flatMap((id) => {
        const product = nativeProducts.find(({ storeProductId }) => storeProductId === STORE_PRODUCT_IDS[id]);
        if (!product) return [];
        const { displayPrice, priceMicros, trialPeriod } = product;
        return { id, displayPrice, priceMicros, trialDays: trialPeriod ? parseTrialDays(trialPeriod) : null };
      });
    },
    purchaseProduct: (productId) => native.purchaseProduct(STORE_PRODUCT_IDS[productId], productId !== 'lifetime'),
    async restorePurchases() {
      // Google Play has no separate step: every query returns the account's purchases.
      return !isIos || (await native.syncPurchases()) ? 'completed' : 'cancelled';
    },
    async getEntitlement() {
      const purchases = await native.listPurchases();
      for (const plan of PLAN_PRECEDENCE) {
        const purchase = purchases.find(({ storeProductId }) => storeProductId === STORE_PRODUCT_IDS[plan]);
        if (purchase) return { plan, trialEndsAt: purchase.trialEndsAt ?? null };
      }
      return { plan: 'none', trialEndsAt: null };
    },
    subscribe(listener) {
      const subscription = native.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      isIos ? native.showManageSubscriptions() : Linking.openURL(PLAY_SUBSCRIPTIONS_URL),
  };
}
