import { setUpDevServer } from '../../../dev/testing/setUpDevServer';

const server = setUpDevServer();

test('signs in with a code, ignoring the address’s case and spaces', async () => {
  const { account } = await server.launchGuest();
  const address = server.createEmail();

  const email = await account.requestCode(`  ${address.toUpperCase()} `);
  await account.verifyCode({ email, code: await server.readCode(address) });

  expect(account.getAccount().email).toBe(address);
});

test('stays signed out after a wrong code', async () => {
  const { account } = await server.launchGuest();
  const email = await account.requestCode(server.createEmail());
  const isAllZeros = (await server.readCode(email)) === '000000';

  await expect(
    account.verifyCode({ email, code: isAllZeros ? '111111' : '000000' }),
  ).rejects.toMatchObject({ code: 'code_incorrect' });
  expect(account.getState()).toBe('signedOut');
});

describe.each(['apple', 'google'])('%s', provider => {
  async function launchAs(email) {
    const { platform, account } = await server.launchGuest();
    platform.identity.setProviderEmail(email);
    return account;
  }

  test('creates an account for a new address', async () => {
    const email = server.createEmail();
    const account = await launchAs(email);

    expect(await account.signInWithProvider(provider)).toEqual({
      status: 'signedIn',
    });
    expect(account.getAccount().email).toBe(email);
  });

  test('joins an existing account only with its email code', async () => {
    const { id, email } = (await server.logIn()).account;
    const account = await launchAs(email);

    const { status, linkToken } = await account.signInWithProvider(provider);
    expect([status, account.getState()]).toEqual(['needsCode', 'signedOut']);

    const code = await server.readCode(email);
    await account.verifyCode({ email, code, linkToken });
    const nextAccount = await launchAs(email);
    await nextAccount.signInWithProvider(provider);
    expect(nextAccount.getAccount().id).toBe(id);
  });

  test('reports a closed browser as cancelled', async () => {
    const account = await launchAs(null);

    expect(await account.signInWithProvider(provider)).toEqual({
      status: 'cancelled',
    });
  });
});
