import { computeYearlySavingPercent, getFeatureAccess, PLUS_FEATURES, PRODUCT_IDS, type Product } from './plus';

function buildProducts(monthlyMicros: number, yearlyMicros: number): Product[] {
  return [
    { id: 'monthly', displayPrice: '', priceMicros: monthlyMicros, trialDays: null },
    { id: 'yearly', displayPrice: '', priceMicros: yearlyMicros, trialDays: null },
  ];
}

describe('getFeatureAccess', () => {
  it.each(PRODUCT_IDS)('makes every feature available on the %s plan', (plusEntitlement) => {
    const accesses = PLUS_FEATURES.map((feature) => getFeatureAccess(feature, { plusEntitlement, hasHadPlus: true }));

    expect(new Set(accesses)).toEqual(new Set(['available']));
  });

  it.each(PLUS_FEATURES)('locks %s for a user who never had Plus', (feature) => {
    expect(getFeatureAccess(feature, { plusEntitlement: 'none', hasHadPlus: false })).toBe('locked');
  });

  it.each([
    ['attachments', 'readOnly'],
    ['contracts', 'readOnly'],
    ['sharing', 'readOnly'],
    ['themes', 'readOnly'],
    ['nagging', 'locked'],
    ['cloudSync', 'locked'],
    ['voice', 'locked'],
  ] as const)('makes %s %s after a lapse', (feature, expected) => {
    expect(getFeatureAccess(feature, { plusEntitlement: 'none', hasHadPlus: true })).toBe(expected);
  });
});

describe('computeYearlySavingPercent', () => {
  it('rounds down, so that the saving is never overstated', () => {
    expect(computeYearlySavingPercent(buildProducts(1_000_000, 6_010_000))).toBe(49);
  });

  it('returns null when the yearly plan is not cheaper', () => {
    expect(computeYearlySavingPercent(buildProducts(1_000_000, 12_000_000))).toBeNull();
  });

  it('returns null without a monthly plan', () => {
    expect(computeYearlySavingPercent(buildProducts(1, 1).slice(1))).toBeNull();
  });
});
