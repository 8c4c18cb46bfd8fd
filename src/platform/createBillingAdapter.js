import {
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { AppError } from '../domain/AppError';

const PRODUCT_IDS = ['pro_monthly', 'pro_annual'];
const PURCHASE_EVENT = 'billingPurchaseUpdated';
const ERROR_CODES = [
  'already_owned',
  'purchase_failed',
  'restore_cancelled',
  'store_unavailable',
];
const MANAGE_URLS = {
  android:
    'https://play.google.com/store/account/subscriptions?package=com.tideleaf',
  ios: 'https://apps.apple.com/account/subscriptions',
};

async function callStore(methodName, ...parameters) {
  try {
    return await NativeModules.Billing[methodName](...parameters);
  } catch (cause) {
    const code = ERROR_CODES.includes(cause.code)
      ? cause.code
      : 'store_unavailable';
    throw new AppError(code, `Billing.${methodName}: ${cause.message}`, {
      cause,
    });
  }
}

/**
 * StoreKit 2 or Play Billing, through our `Billing` native modules. A purchase
 * is `{ store, receipt, transactionId, productId, accountToken }`.
 */
export function createBillingAdapter() {
  return {
    async getProducts() {
      const products = await callStore('getProducts', PRODUCT_IDS);
      return PRODUCT_IDS.map(id => {
        const product = products.find(candidate => candidate.id === id);
        if (!product) {
          throw new AppError('store_unavailable', `Store has no product ${id}`);
        }
        return product;
      });
    },

    /** Resolves `{ status: 'purchased' | 'pending' | 'cancelled', purchase }`. */
    buy: (productId, { accountToken } = {}) =>
      callStore('buy', productId, accountToken ?? null),

    /** May show the store's sign-in prompt. */
    restore: () => callStore('restore'),

    getEntitlement: async () =>
      (await callStore('listActivePurchases'))[0] ?? null,

    listUnfinishedPurchases: () => callStore('listUnfinishedPurchases'),

    /** Call only after the server has accepted `purchase.receipt`. */
    finishPurchase: purchase =>
      callStore('finishPurchase', purchase.transactionId),

    /** Reports purchases that complete outside `buy`. */
    subscribe(listener) {
      const emitter = new NativeEventEmitter(NativeModules.Billing);
      const subscription = emitter.addListener(PURCHASE_EVENT, listener);
      return () => subscription.remove();
    },

    openManagePage: () => Linking.openURL(MANAGE_URLS[Platform.OS]),
  };
}
