import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { AppError } from '../../domain/AppError';

const server = setUpDevServer();

async function launchWithOutcome(outcome) {
  const device = await server.launchDevice();
  device.platform.billing.setOutcome(outcome);
  return device;
}

/** A new install on the store account of `device`. */
async function launchWithOrdersOf(device, login) {
  const platform = await server.createPlatform();
  platform.billing.setOrders(device.platform.billing.getOrders());
  return server.launchDevice({ platform, ...login });
}

describe('buy', () => {
  test('turns Pro on and finishes the purchase', async () => {
    const { purchases, entitlement, account, platform } =
      await server.launchDevice();

    expect(await purchases.buy('pro_annual')).toBe('purchased');

    expect(entitlement.isPro()).toBe(true);
    expect(account.getAccount().entitlement.productId).toBe('pro_annual');
    expect(await platform.billing.listUnfinishedPurchases()).toEqual([]);
  });

  test('charges no guest', async () => {
    const { purchases, platform } = await server.launchGuest();

    await expect(purchases.buy('pro_monthly')).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(platform.billing.getOrders()).toEqual([]);
  });

  test('leaves Pro off when cancelled', async () => {
    const { purchases, entitlement } = await launchWithOutcome('cancel');

    expect(await purchases.buy('pro_monthly')).toBe('cancelled');
    expect(entitlement.isPro()).toBe(false);
  });

  test('turns Pro on when a pending purchase is approved', async () => {
    const { purchases, entitlement, platform } =
      await launchWithOutcome('pend');
    expect(await purchases.buy('pro_monthly')).toBe('pending');
    expect(entitlement.isPro()).toBe(false);

    await platform.billing.approvePendingOrders();

    expect(entitlement.isPro()).toBe(true);
  });

  test('redeems a payment made during a server outage', async () => {
    const { purchases, entitlement } = await server.launchDevice();
    await server.stop();
    expect(await purchases.buy('pro_monthly')).toBe('unverified');
    expect(entitlement.isPro()).toBe(false);

    await server.start();

    await waitUntil(entitlement.isPro, { timeoutMs: 90_000 });
  });

  test('works again after a lapse', async () => {
    const { purchases, entitlement, account, platform } =
      await server.launchDevice();
    await purchases.buy('pro_monthly');
    platform.billing.setOrders([]);
    await server.setPro(account.getAccount().email, false);
    await waitUntil(() => !entitlement.isPro());

    expect(await purchases.buy('pro_monthly')).toBe('purchased');
  });
});

describe('restore', () => {
  test('finds nothing for a store account without a subscription', async () => {
    const { purchases } = await server.launchDevice();

    expect(await purchases.restore()).toBe('nothingToRestore');
  });

  test('binds a purchase that no account has claimed', async () => {
    const { purchases, entitlement, platform } = await server.launchDevice();
    await platform.billing.buy('pro_annual');

    expect(await purchases.restore()).toBe('restored');
    expect(entitlement.isPro()).toBe(true);
  });

  test('restores Pro bought from another store', async () => {
    const { purchases } = await server.launchDevice({ isPro: true });

    expect(await purchases.restore()).toBe('restored');
  });

  test('refuses the purchase of another account', async () => {
    const buyer = await server.launchDevice();
    await buyer.purchases.buy('pro_annual');
    const { purchases, entitlement } = await launchWithOrdersOf(buyer);

    await expect(purchases.restore()).rejects.toMatchObject({
      code: 'purchase_owned_by_another_account',
    });
    expect(entitlement.isPro()).toBe(false);
  });

  test('moves the purchase of a deleted account to a new one', async () => {
    const buyer = await server.launchDevice();
    await buyer.purchases.buy('pro_annual');
    await buyer.account.deleteAccount();
    const { purchases } = await launchWithOrdersOf(buyer);

    expect(await purchases.restore()).toBe('restored');
  });

  test('is not a failure when the store’s prompt is dismissed', async () => {
    const { purchases, platform } = await server.launchDevice();
    jest
      .spyOn(platform.billing, 'restore')
      .mockRejectedValue(new AppError('restore_cancelled', 'dismissed'));

    expect(await purchases.restore()).toBe('restoreCancelled');
  });
});

test('redeems an unfinished purchase at sign-in on a new install', async () => {
  const { account } = await server.logIn();
  const buyer = await server.launchGuest();
  await buyer.platform.billing.buy('pro_annual', { accountToken: account.id });

  const device = await launchWithOrdersOf(buyer, { email: account.email });

  await waitUntil(device.entitlement.isPro);
  expect(device.account.getAccount().entitlement.productId).toBe('pro_annual');
});
