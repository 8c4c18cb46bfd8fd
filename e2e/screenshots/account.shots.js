import {
  answerDialog,
  clickButton,
  continueWithProvider,
  enterCode,
  getWrongCode,
  openAccount,
  openPaywall,
  requestCode,
  revokeSession,
  setBillingOutcome,
} from '../support/accountSteps';
import { expect, test } from '../support/server';

const now = '2027-01-10T09:41:00Z';
const IDLE_STATUS = {
  state: 'idle',
  pendingCount: 0,
  rejectedCount: 0,
  pendingPhotoCount: 0,
  missingPhotoCount: 0,
  progress: null,
  lastSyncedAt: Date.parse(now),
  errorCode: null,
};
const SYNC_STATUSES = {
  syncing: {
    state: 'syncing',
    progress: { completedCount: 500, totalCount: 1284 },
  },
  offline: { state: 'offline', pendingCount: 3, pendingPhotoCount: 1 },
  retrying: { state: 'retrying', pendingCount: 3 },
  incomplete: { rejectedCount: 2, errorCode: 'quota_exceeded' },
  declined: { state: 'declined' },
  synced: {},
};

/** Holds a status that the real engine would pass through in an instant. */
const showSyncStatus = (device, fields) =>
  device.run(
    ({ services }, status) => {
      services.sync.getStatus = async () => status;
      services.changes.publish('sync', { source: 'device' });
    },
    { ...IDLE_STATUS, ...fields },
  );

const waitForText = (page, text) => expect(page.getByText(text)).toBeVisible();

test('paywall', async ({ openSignedInApp, page, capture }) => {
  const device = await openSignedInApp({ now });
  await device.run(({ platform: { billing } }) => {
    const { getProducts } = billing;
    const release = new Promise(resolve => (window.releasePrices = resolve));
    billing.getProducts = () => release.then(getProducts);
  });
  await setBillingOutcome(device, 'unavailable');
  await openPaywall(device);
  await capture('paywall-loading');
  await page.evaluate(() => window.releasePrices());
  await waitForText(page, 'can’t reach the store');
  await capture('paywall-store-unavailable');

  await setBillingOutcome(device, 'cancel');
  await clickButton(page, 'Retry');
  await waitForText(page, 'Save 37%');
  await capture('paywall');
  await clickButton(page, 'Restore purchases');
  await waitForText(page, 'no active subscription');
  await capture('paywall-nothing-to-restore');

  await page.getByRole('radio', { name: /Monthly/ }).click();
  for (const [outcome, name, text] of [
    ['cancel', 'cancelled', 'Purchase cancelled'],
    ['fail', 'failed', 'didn’t go through'],
    ['pend', 'pending', 'waiting for approval'],
  ]) {
    await setBillingOutcome(device, outcome);
    await clickButton(page, /^Buy Pro/);
    await waitForText(page, text);
    await capture(`paywall-${name}`);
  }

  await device.run(({ platform }) => platform.billing.approvePendingOrders());
  await waitForText(page, 'You have Pro');
  await capture('paywall-subscribed');
  await clickButton(page, 'Done');
  await capture('account-settings-pro');
});

test('sign-in', async ({ openApp, server, page, capture }) => {
  const device = await openApp({ now, apiUrl: server.url });
  await device.openTab('Settings');
  await capture('account-settings-guest');
  await openAccount(device);
  await capture('sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example');
  await clickButton(page, 'Email me a code');
  await capture('sign-in-invalid-email');

  const email = server.createEmail();
  await requestCode(page, email);
  await enterCode(page, '4827');
  await capture('sign-in-code');
  await enterCode(page, getWrongCode(await server.readCode(email)));
  await waitForText(page, 'isn’t right');
  await capture('sign-in-wrong-code');

  await clickButton(page, 'Back');
  await Promise.all((await server.listLogins()).map(server.logIn));
  await continueWithProvider(page, 'Google');
  await waitForText(page, 'To connect Google');
  await capture('sign-in-link');
});

test('account', async ({ openSignedInApp, server, page, capture }) => {
  const device = await openSignedInApp({ now, displayName: 'Maya' });
  await showSyncStatus(device, { state: 'off' });
  await openAccount(device);
  await capture('account-free');
  await clickButton(page, /^Display name/);
  await capture('account-display-name');
  await page.getByRole('textbox').fill('Maximiliana Featherstonehaugh');
  await clickButton(page, 'Save');

  await server.setPro(device.email, true);
  await waitForText(page, 'Photo storage');
  for (const [name, fields] of Object.entries(SYNC_STATUSES)) {
    await showSyncStatus(device, fields);
    await capture(`account-${name}`);
  }

  await clickButton(page, 'Sign out');
  await capture('account-sign-out');
  await answerDialog(page, 'Cancel');
  await device.run(({ services: { sync } }) => {
    sync.syncNow = sync.getStatus;
    sync.downloadMissingPhotos = ({ onProgress }) =>
      new Promise(resolve => {
        onProgress({ completedCount: 9, totalCount: 12 });
        window.endDownload = () => resolve({ missingPhotoCount: 3 });
      });
  });
  await clickButton(page, 'Delete account');
  await capture('account-delete');
  await answerDialog(page, 'Delete account');
  await capture('account-downloading-photos');
  await page.evaluate(() => window.endDownload());
  await capture('account-missing-photos');
  await answerDialog(page, 'Cancel');

  await revokeSession(device, server);
  await waitForText(page, 'Later');
  await capture('account-expired-prompt');
  await answerDialog(page, 'Later');
  await capture('account-expired');
  await showSyncStatus(device, { state: 'needsConsent' });
  await capture('account-consent');
  await answerDialog(page, 'Keep sync off');
  await device.run(({ services }) => services.account.signOut());
  await capture('account-signed-out');
});
