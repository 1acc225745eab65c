import type { Settings } from './settings';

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
