import { Linking, Platform } from 'react-native';

import { createDeviceBilling } from './deviceBilling';

const mockNative = {
  listProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  listPurchases: jest.fn(),
  syncPurchases: jest.fn(),
  showManageSubscriptions: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));

const isIos = Platform.OS === 'ios';
const YEARLY = { storeProductId: 'rondo.plus.yearly', displayPrice: '14,99 €', priceMicros: 14_990_000 };

beforeEach(() => jest.clearAllMocks());

it('lists the products that the store returns, in the order of the paywall', async () => {
  mockNative.listProducts.mockResolvedValue([{ ...YEARLY, storeProductId: 'rondo.plus.lifetime' }, YEARLY]);

  expect(await createDeviceBilling().listProducts()).toMatchObject([
    { id: 'yearly', displayPrice: '14,99 €', priceMicros: 14_990_000 },
    { id: 'lifetime' },
  ]);
});

it.each([
  ['P2W', 14],
  ['P14D', 14],
  ['P1W3D', 10],
  ['P1M', null],
  [null, null],
])('reads the trial period %s as %s days', async (trialPeriod, trialDays) => {
  mockNative.listProducts.mockResolvedValue([{ ...YEARLY, trialPeriod }]);

  expect(await createDeviceBilling().listProducts()).toMatchObject([{ trialDays }]);
});

it.each([
  ['monthly', true],
  ['lifetime', false],
] as const)('purchases %s with isSubscription %s', async (productId, isSubscription) => {
  await createDeviceBilling().purchaseProduct(productId);

  expect(mockNative.purchaseProduct).toHaveBeenCalledWith(`rondo.plus.${productId}`, isSubscription);
});

it('reports the trial end of a subscription', async () => {
  mockNative.listPurchases.mockResolvedValue([{ storeProductId: 'rondo.plus.yearly', trialEndsAt: 1000 }]);

  expect(await createDeviceBilling().getEntitlement()).toEqual({ plan: 'yearly', trialEndsAt: 1000 });
});

it('prefers a lifetime purchase to a subscription', async () => {
  mockNative.listPurchases.mockResolvedValue([YEARLY, { storeProductId: 'rondo.plus.lifetime' }]);

  expect(await createDeviceBilling().getEntitlement()).toEqual({ plan: 'lifetime', trialEndsAt: null });
});

it('grants nothing for an unknown product', async () => {
  mockNative.listPurchases.mockResolvedValue([{ storeProductId: 'other' }]);

  expect(await createDeviceBilling().getEntitlement()).toMatchObject({ plan: 'none' });
});

it('rejects, rather than reporting no plan, when the store fails', async () => {
  mockNative.listPurchases.mockRejectedValue(new Error('response code 2'));

  await expect(createDeviceBilling().getEntitlement()).rejects.toThrow('response code 2');
});

it('asks for a sign-in on restore only on iOS', async () => {
  mockNative.syncPurchases.mockResolvedValue(false);

  expect(await createDeviceBilling().restorePurchases()).toBe(isIos ? 'cancelled' : 'completed');
});

it('opens the subscription page of the platform', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createDeviceBilling().openSubscriptionManagement();

  expect(isIos ? mockNative.showManageSubscriptions : openUrl).toHaveBeenCalledTimes(1);
});

it('removes its native listener on unsubscribe', () => {
  const remove = jest.fn();
  mockNative.addListener.mockReturnValue({ remove });

  createDeviceBilling().subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
