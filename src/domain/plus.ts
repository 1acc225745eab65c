import type { PlusEntitlement, Settings } from './settings';

export const PLUS_FEATURES = [
  'attachments',
  'sharing',
  'nagging',
  'contracts',
  'cloudSync',
  'voice',
  'themes',
] as const;

export type PlusFeature = (typeof PLUS_FEATURES)[number];
export type FeatureAccess = 'available' | 'locked' | 'readOnly';
export type PlusStatus = Pick<Settings, 'plusEntitlement' | 'hasHadPlus'>;

/** These features leave data or a choice behind, which stays accessible after a lapse. */
const READ_ONLY_AFTER_LAPSE: readonly PlusFeature[] = ['attachments', 'sharing', 'contracts', 'themes'];

/** The single decision on access to a Plus feature, for screens and commands alike. */
export function getFeatureAccess(feature: PlusFeature, { plusEntitlement, hasHadPlus }: PlusStatus): FeatureAccess {
  if (plusEntitlement !== 'none') return 'available';
  return hasHadPlus && READ_ONLY_AFTER_LAPSE.includes(feature) ? 'readOnly' : 'locked';
}

export type ProductId = Exclude<PlusEntitlement, 'none'>;

/** In the order of the paywall. */
export const PRODUCT_IDS: readonly ProductId[] = ['yearly', 'monthly', 'lifetime'];

export interface Product {
  id: ProductId;
  /** Formatted by the store for the account's country. */
  displayPrice: string;
  /** In millionths of the currency unit. */
  priceMicros: number;
  /** `null` unless the product has a free trial and the account is eligible for it. */
  trialDays: number | null;
}

/** How much cheaper the yearly plan is than twelve monthly payments, rounded down, or `null` if it is not. */
export function computeYearlySavingPercent(products: readonly Product[]): number | null {
  const yearly = products.find(({ id }) => id === 'yearly');
  const monthly = products.find(({ id }) => id === 'monthly');
  if (!yearly || !monthly) return null;
  const twelveMonthsMicros = 12 * monthly.priceMicros;
  const percent = Math.floor((100 * (twelveMonthsMicros - yearly.priceMicros)) / twelveMonthsMicros);
  return percent > 0 ? percent : null;
}
