import {
  clickButton,
  clickSettingsRow,
  openPaywall,
  setBillingOutcome,
  signInWithCode,
  skipWelcome,
} from './support/accountSteps';
import { expect, test } from './support/server';

const DAY_MS = 24 * 60 * 60 * 1000;

const getManageRow = page =>
  page.getByRole('button', { name: /^Manage subscription./ });

test('a guest sees the prices without a request to the server', async ({
  openApp,
  page,
}) => {
  const device = await openApp();

  await openPaywall(device);

  await expect(page.getByRole('radio', { name: /£29.99/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /£3.99/ })).toBeVisible();
  expect(
    await device.run(({ platform }) => platform.network.requestedUrls),
  ).toEqual([]);
});

test('a guest signs in and comes back to the chosen plan’s purchase', async ({
  openApp,
  server,
  page,
}) => {
  const device = await openApp({ apiUrl: server.url });
  await openPaywall(device);
  await page.getByRole('radio', { name: /Monthly/ }).click();

  await clickButton(page, 'Buy Pro for £3.99 a month');
  await signInWithCode(device, server, server.createEmail());

  await expect(page.getByText('You have Pro')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(getManageRow(page)).toContainText('Monthly');
});

test('a pending purchase turns Pro on once it is approved', async ({
  openSignedInApp,
  page,
}) => {
  const device = await openSignedInApp();
  await setBillingOutcome(device, 'pend');
  await openPaywall(device);
  await clickButton(page, /^Buy Pro for/);
  await expect(page.getByText('waiting for approval')).toBeVisible();

  await device.run(({ platform }) => platform.billing.approvePendingOrders());

  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('the prices load when the connection returns', async ({
  openApp,
  page,
}) => {
  const device = await openApp();
  await device.setOnline(false);
  await openPaywall(device);
  await expect(page.getByText('can’t reach the store')).toBeVisible();

  await device.setOnline(true);

  await expect(page.getByRole('button', { name: /^Buy Pro/ })).toBeEnabled();
});

test('Pro works offline until it expires', async ({
  openSignedInApp,
  page,
}) => {
  const device = await openSignedInApp();
  await device.run(({ services }) => services.purchases.buy('pro_monthly'));
  await device.kill();
  await device.setOnline(false);
  await device.advanceClock(29 * DAY_MS);
  await device.launch();
  await device.openTab('Settings');
  await expect(getManageRow(page)).toContainText('Monthly');

  await device.setAppState('background');
  await device.advanceClock(2 * DAY_MS);
  await device.setAppState('active');

  await expect(getManageRow(page)).toContainText('Free');
});

test('a lapse reaches the open app', async ({
  openSignedInApp,
  server,
  page,
}) => {
  const device = await openSignedInApp({ isPro: true });
  await device.openTab('Settings');
  await expect(page.getByText('Everything is unlocked')).toBeVisible();

  await server.setPro(device.email, false);

  await expect(getManageRow(page)).toContainText('Free');
});

test('another account cannot restore the purchase after a reinstall', async ({
  openSignedInApp,
  server,
  page,
}) => {
  const device = await openSignedInApp();
  await device.run(({ services }) => services.purchases.buy('pro_annual'));
  await device.reinstall();
  await skipWelcome(device);

  await clickSettingsRow(device, 'Restore purchases');
  await signInWithCode(device, server, server.createEmail());

  await expect(page.getByRole('status')).toContainText(
    'belongs to another Tideleaf account',
  );
  await expect(getManageRow(page)).toContainText('Free');
});
