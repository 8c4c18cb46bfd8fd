import { expect } from './fixtures';

export const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

export async function clickSettingsRow(device, name) {
  await device.openTab('Settings');
  await clickButton(device.page, name);
}

export const openPaywall = device => clickSettingsRow(device, /^Tideleaf Pro/);
export const openAccount = device => clickSettingsRow(device, /^Account/);

export const answerDialog = (page, name) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

export const setBillingOutcome = (device, outcome) =>
  device.run(
    ({ platform }, next) => platform.billing.setOutcome(next),
    outcome,
  );

export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

export const enterCode = (page, code) =>
  page.getByRole('textbox', { name: '6-digit code' }).fill(code);

export const getWrongCode = code => (code === '000000' ? '111111' : '000000');

/** Completes the SignIn screen, which must be showing. */
export async function signInWithCode({ page }, server, email) {
  await requestCode(page, email);
  await enterCode(page, await server.readCode(email));
  await expect(page.getByText('Check your email')).toBeHidden();
}

/** Picks the local provider's first test login, and resolves with its address. */
export async function continueWithProvider(page, providerName) {
  const popupPromise = page.waitForEvent('popup');
  await clickButton(page, `Continue with ${providerName}`);
  const login = (await popupPromise).getByRole('button').first();
  const email = await login.getAttribute('value');
  await login.click({ noWaitAfter: true });
  return email;
}

/** Revokes the token behind the app's back, as its expiry would. */
export async function revokeSession(device, server) {
  const token = await device.run(({ services }) => services.account.getToken());
  await fetch(`${server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** A reinstall opens on the Welcome screen. */
export async function skipWelcome(device) {
  await device.run(async ({ loadServices }) => {
    (await loadServices()).settings.set({ key: 'hasSeenWelcome' }, true);
  });
  await device.restart();
}
