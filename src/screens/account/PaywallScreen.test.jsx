import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import {
  fillField,
  pressControl,
  pressSettingsRow,
} from '../../../dev/testing/userActions';

const server = setUpDevServer();

async function openPaywall(services, billingOutcome = 'succeed') {
  services.platform.billing.setOutcome(billingOutcome);
  await renderApp(services);
  await pressSettingsRow(/Tideleaf Pro/);
}

test('offers the annual plan first, with the store’s prices', async () => {
  await openPaywall(await server.launchGuest());

  expect(
    await screen.findByRole('radio', {
      name: 'Annual, £29.99, £2.50 a month, Save 37%',
    }),
  ).toBeChecked();
});

test('buys the chosen plan', async () => {
  const services = await server.launchDevice();
  await openPaywall(services);

  await pressControl(/Monthly/, 'radio');
  await pressControl('Buy Pro for £3.99 a month');

  expect(await screen.findByText(/You have Pro/)).toBeVisible();
  expect(services.account.getAccount().entitlement.productId).toBe(
    'pro_monthly',
  );
});

test.each([
  ['cancel', /Purchase cancelled/],
  ['fail', /didn’t go through/],
  ['pend', /waiting for approval/],
])('explains the outcome "%s"', async (billingOutcome, text) => {
  await openPaywall(await server.launchDevice(), billingOutcome);

  await pressControl(/Buy Pro for/);

  expect(await screen.findByText(text)).toBeVisible();
});

test('loads the prices on Retry after the store was unavailable', async () => {
  const services = await server.launchGuest();
  await openPaywall(services, 'unavailable');
  await screen.findByText(/can’t reach the store/);
  expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeDisabled();

  services.platform.billing.setOutcome('succeed');
  await pressControl('Retry');

  expect(await screen.findByText('£29.99')).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await openPaywall(await server.launchDevice());

  await pressControl('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeVisible();
});

test('buys nothing when a guest leaves the sign-in', async () => {
  const services = await server.launchGuest();
  await openPaywall(services);

  await pressControl(/Buy Pro for/);
  await pressControl('Back');

  expect(await screen.findByText(/Buy Pro for/)).toBeVisible();
  expect(services.platform.billing.getOrders()).toEqual([]);
});

test('charges nothing when the guest’s account already has Pro', async () => {
  const { email } = (await server.logIn({ isPro: true })).account;
  const services = await server.launchGuest();
  await openPaywall(services);

  await pressControl(/Buy Pro for/);
  await fillField('Email', email);
  await pressControl('Email me a code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', await server.readCode(email));

  expect(await screen.findByText(/You have Pro/)).toBeVisible();
  expect(services.platform.billing.getOrders()).toEqual([]);
});
