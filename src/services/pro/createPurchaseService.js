import { ignoreAppError, isRetryable } from '../../api/apiErrors';
import { AppError } from '../../domain/AppError';
import { getBackoffMs } from '../../domain/getBackoffMs';
import { subscribeToResume } from '../subscribeToResume';

/** Buys and restores Pro. Only the server's verification turns it on. */
export function createPurchaseService(services) {
  const { platform, changes, account, entitlement } = services;
  const { billing } = platform;
  let unsubscribers = [];
  let retryTimeout = null;
  let failureCount = 0;

  function scheduleRetry() {
    clearTimeout(retryTimeout);
    failureCount += 1;
    if (unsubscribers.length > 0) {
      retryTimeout = setTimeout(resumePurchases, getBackoffMs(failureCount));
    }
  }

  /** The store keeps an unfinished purchase, so a payment is never lost. */
  async function redeemPurchase(purchase) {
    try {
      await account.submitReceipt(purchase);
    } catch (error) {
      if (isRetryable(error)) {
        scheduleRetry();
      }
      throw error;
    }
    failureCount = 0;
    await billing.finishPurchase(purchase).catch(ignoreAppError);
  }

  /** Without a tap on Restore, another account's purchase is left alone. */
  async function redeemInBackground(purchase) {
    const accountId = account.getAccount()?.id;
    const ownerId = purchase.accountToken?.toLowerCase() ?? accountId;
    if (account.isSignedIn() && ownerId === accountId) {
      await redeemPurchase(purchase).catch(ignoreAppError);
    }
  }

  async function listUnredeemedPurchases() {
    const unfinished = await billing.listUnfinishedPurchases();
    if (unfinished.length > 0 || entitlement.isPro()) {
      return unfinished;
    }
    const activePurchase = await billing.getEntitlement();
    return activePurchase ? [activePurchase] : [];
  }

  async function resumePurchases() {
    if (account.isSignedIn()) {
      const purchases = await listUnredeemedPurchases().catch(ignoreAppError);
      for (const purchase of purchases ?? []) {
        await redeemInBackground(purchase);
      }
    }
  }

  function getSignedInAccount() {
    if (!account.isSignedIn()) {
      throw new AppError('unauthorized', 'A purchase needs a session');
    }
    return account.getAccount();
  }

  return {
    getProducts: () => billing.getProducts(),
    openManagePage: () => billing.openManagePage(),

    /**
     * Resolves with 'purchased', 'pending' (awaiting the store), 'cancelled',
     * or 'unverified' (paid; the server will be asked again).
     */
    async buy(productId) {
      const accountToken = getSignedInAccount().id;
      const { status, purchase } = await billing.buy(productId, {
        accountToken,
      });
      if (status !== 'purchased') {
        return status;
      }
      try {
        await redeemPurchase(purchase);
      } catch (error) {
        if (isRetryable(error) || error.code === 'unauthorized') {
          return 'unverified';
        }
        throw error;
      }
      return entitlement.isPro() ? 'purchased' : 'unverified';
    },

    /** Resolves with 'restored', 'nothingToRestore' or 'restoreCancelled'. */
    async restore() {
      getSignedInAccount();
      // The account may have bought Pro from the other platform's store.
      await account.refresh();
      try {
        for (const purchase of await billing.restore()) {
          await redeemPurchase(purchase);
        }
      } catch (error) {
        if (error.code === 'restore_cancelled') {
          return 'restoreCancelled';
        }
        if (!entitlement.isPro()) {
          throw error;
        }
      }
      return entitlement.isPro() ? 'restored' : 'nothingToRestore';
    },

    onLaunch() {
      let deviceId = account.getDeviceId();
      unsubscribers = [
        billing.subscribe(redeemInBackground),
        subscribeToResume(platform, resumePurchases),
        changes.subscribe(({ topic }) => {
          // The device ID changes with each sign-in.
          if (topic === 'account' && account.getDeviceId() !== deviceId) {
            deviceId = account.getDeviceId();
            resumePurchases();
          }
        }),
      ];
      resumePurchases();
    },

    onDispose() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
      clearTimeout(retryTimeout);
    },
  };
}
