import { v4 as createUuid } from 'uuid';
import { AppError } from '../src/domain/AppError';
import { createListeners } from './standIns/createListeners';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIODS_MS = { pro_monthly: 30 * DAY_MS, pro_annual: 365 * DAY_MS };
const PRODUCTS = [
  { id: 'pro_monthly', displayPrice: '£3.99', price: 3.99 },
  { id: 'pro_annual', displayPrice: '£29.99', price: 29.99 },
].map(product => ({ ...product, currencyCode: 'GBP' }));
const MANAGE_URL = 'https://apps.apple.com/account/subscriptions';
const ORDERS_KEY = 'fakeBilling.orders';

export const BILLING_OUTCOMES = [
  'succeed',
  'pend',
  'cancel',
  'fail',
  'unavailable',
];

/** The receipt is in the form that the dev server's verifier reads. */
function toPurchase({ purchaseId, productId, expiresAt, accountToken }) {
  return {
    store: 'appStore',
    receipt: JSON.stringify({ purchaseId, productId, expiresAt, accountToken }),
    transactionId: purchaseId,
    productId,
    accountToken: accountToken ?? null,
  };
}

/**
 * A store with fixed prices. Its orders belong to the store account, not to
 * the app: `storeAccountStorage` may outlive an install and serve two devices.
 * The store runs on real time, whatever the device's clock says.
 */
export function createFakeBilling({
  network,
  system,
  storage,
  storeAccountStorage = storage,
}) {
  const listeners = createListeners();
  let outcome = 'succeed';

  const getOrders = () =>
    JSON.parse(storeAccountStorage.getString(ORDERS_KEY) ?? '[]');
  const setOrders = orders =>
    storeAccountStorage.setString(ORDERS_KEY, JSON.stringify(orders));
  const updateOrders = (isMatch, fields) =>
    setOrders(
      getOrders().map(order =>
        isMatch(order) ? { ...order, ...fields } : order,
      ),
    );
  const listActiveOrders = () =>
    getOrders().filter(
      order =>
        order.state !== 'pending' && Date.parse(order.expiresAt) > Date.now(),
    );
  const isPending = order => order.state === 'pending';

  function assertAvailable() {
    if (outcome === 'unavailable' || !network.isOnline()) {
      throw new AppError('store_unavailable', 'The fake store is unreachable');
    }
  }

  return {
    async getProducts() {
      assertAvailable();
      return PRODUCTS;
    },

    async buy(productId, { accountToken } = {}) {
      assertAvailable();
      if (listActiveOrders().length > 0) {
        throw new AppError('already_owned', 'A subscription is active');
      }
      if (outcome === 'fail') {
        throw new AppError(
          'purchase_failed',
          `Payment for ${productId} failed`,
        );
      }
      if (outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      const order = {
        purchaseId: createUuid(),
        productId,
        expiresAt: new Date(Date.now() + PERIODS_MS[productId]).toISOString(),
        accountToken,
        state: outcome === 'pend' ? 'pending' : 'paid',
      };
      setOrders([order]);
      return isPending(order)
        ? { status: 'pending' }
        : { status: 'purchased', purchase: toPurchase(order) };
    },

    async restore() {
      assertAvailable();
      return listActiveOrders().map(toPurchase);
    },

    getEntitlement: async () => listActiveOrders().map(toPurchase)[0] ?? null,

    listUnfinishedPurchases: async () =>
      listActiveOrders()
        .filter(order => order.state === 'paid')
        .map(toPurchase),

    async finishPurchase({ transactionId }) {
      updateOrders(order => order.purchaseId === transactionId, {
        state: 'finished',
      });
    },

    subscribe: listeners.subscribe,

    openManagePage: () => system.openUrl(MANAGE_URL),

    // For the dev panel and tests; the phone adapter has none of these.
    getOrders,
    setOrders,
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },

    approvePendingOrders() {
      const purchases = getOrders().filter(isPending).map(toPurchase);
      updateOrders(isPending, { state: 'paid' });
      return Promise.all(
        purchases.flatMap(purchase => listeners.notify(purchase)),
      );
    },
  };
}
