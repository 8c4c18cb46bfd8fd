import {
  answerDialog,
  clickButton,
  continueWithProvider,
  enterCode,
  getWrongCode,
  openAccount,
  requestCode,
  revokeSession,
  signInWithCode,
} from './support/accountSteps';
import { expect, test } from './support/server';

const getAccountRow = page => page.getByRole('button', { name: /^Account/ });

test('signs in after a wrong code and stays signed in', async ({
  openApp,
  server,
  page,
}) => {
  const device = await openApp({ apiUrl: server.url });
  const email = server.createEmail();
  await openAccount(device);
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await server.readCode(email);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('isn’t right');
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getAccountRow(page)).toContainText('Islander');

  await device.restart();
  await openAccount(device);
  await expect(page.getByText(email)).toBeVisible();
});

test('joins Apple to an existing account with its email code', async ({
  openApp,
  server,
  page,
}) => {
  const logins = await server.listLogins();
  await Promise.all(logins.map(server.logIn));
  const device = await openApp({ apiUrl: server.url });
  await openAccount(device);

  const email = await continueWithProvider(page, 'Apple');
  await expect(page.getByText('To connect Apple')).toBeVisible();
  await enterCode(page, await server.readCode(email));

  await expect(getAccountRow(page)).toContainText(
    logins.find(login => login.email === email).displayName,
  );
});

test('changes the display name', async ({ openSignedInApp, page }) => {
  await openAccount(await openSignedInApp());

  await clickButton(page, /^Display name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zoë');
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Zoë' })).toBeVisible();
});

test('asks to sign in again after a 401, losing nothing', async ({
  openSignedInApp,
  server,
  page,
}) => {
  const device = await openSignedInApp({ isPro: true });
  await device.run(({ services }) =>
    services.journal.saveEntry({ title: 'Low tide' }),
  );
  await device.openTab('Journal');

  await revokeSession(device, server);
  await answerDialog(page, 'Sign in again');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(
    device.email,
  );
  await signInWithCode(device, server, device.email);

  await expect(page.getByRole('button', { name: /^Low tide/ })).toBeVisible();
});
