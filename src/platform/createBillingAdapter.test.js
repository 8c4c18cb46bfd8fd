import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import { createBillingAdapter } from './createBillingAdapter';

const MONTHLY = { id: 'pro_monthly', displayPrice: '$3.99' };
const ANNUAL = { id: 'pro_annual', displayPrice: '$29.99' };
const PURCHASE = { receipt: 'signed', transactionId: '7' };

const billing = createBillingAdapter();
const store = {
  getProducts: jest.fn(),
  buy: jest.fn(),
  restore: jest.fn(),
  listActivePurchases: jest.fn(),
  listUnfinishedPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.Billing = store;

test('lists the monthly product first', async () => {
  store.getProducts.mockResolvedValue([ANNUAL, MONTHLY]);

  expect(await billing.getProducts()).toEqual([MONTHLY, ANNUAL]);
});

test('reports a missing product as an unavailable store', async () => {
  store.getProducts.mockResolvedValue([MONTHLY]);

  await expect(billing.getProducts()).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test('tags a purchase with the account token', async () => {
  await billing.buy('pro_annual', { accountToken: 'account-id' });

  expect(store.buy).toHaveBeenLastCalledWith('pro_annual', 'account-id');
});

test.each([
  ['already_owned', 'already_owned'],
  ['purchase_failed', 'purchase_failed'],
  ['EUNSPECIFIED', 'store_unavailable'],
])('maps the native error %s to %s', async (nativeCode, expectedCode) => {
  store.buy.mockRejectedValueOnce({ code: nativeCode, message: 'failed' });

  await expect(billing.buy('pro_annual')).rejects.toMatchObject({
    name: 'AppError',
    code: expectedCode,
  });
});

test.each(['restore', 'listUnfinishedPurchases'])(
  "%s returns the store's purchases",
  async methodName => {
    store[methodName].mockResolvedValue([PURCHASE]);

    expect(await billing[methodName]()).toEqual([PURCHASE]);
  },
);

test.each([
  [[PURCHASE], PURCHASE],
  [[], null],
])('derives the entitlement from %j', async (purchases, expected) => {
  store.listActivePurchases.mockResolvedValue(purchases);

  expect(await billing.getEntitlement()).toBe(expected);
});

test('finishes a purchase by its transaction ID', async () => {
  await billing.finishPurchase(PURCHASE);

  expect(store.finishPurchase).toHaveBeenCalledWith('7');
});

test('reports purchase updates until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  DeviceEventEmitter.emit('billingPurchaseUpdated', PURCHASE);
  unsubscribe();
  DeviceEventEmitter.emit('billingPurchaseUpdated', PURCHASE);

  expect(listener.mock.calls).toEqual([[PURCHASE]]);
});

test("opens the platform's subscription page", async () => {
  await billing.openManagePage();

  expect(new URL(Linking.openURL.mock.lastCall[0]).host).toBe(
    Platform.select({ android: 'play.google.com', ios: 'apps.apple.com' }),
  );
});
