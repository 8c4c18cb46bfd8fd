import { restartServices } from '../../../dev/testing/restartServices';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { ISLAND_THEME_SETTING } from '../../constants/island';

const server = setUpDevServer();

async function getTokenStatus(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${server.url}/account`, { headers })).status;
}

async function revokeToken({ account }) {
  const headers = { Authorization: `Bearer ${await account.getToken()}` };
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers });
}

const countEntries = ({ journal }) => journal.countEntries({});

describe('a guest', () => {
  test('makes no request on launch, foreground or reconnect', async () => {
    const { platform, account } = await server.launchGuest();

    await platform.appState.setState('background');
    await platform.appState.setState('active');
    platform.network.setOnline(false);
    platform.network.setOnline(true);

    await expect(account.refresh()).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(platform.network.requestedUrls).toEqual([]);
  });
});

describe('the session', () => {
  test('keeps its token in the keychain only', async () => {
    const { platform, account } = await server.launchDevice();
    const token = await account.getToken();
    const { storage, secureStorage } = platform;

    expect(await secureStorage.get('sessionToken')).toBe(token);
    expect(storage.listKeys().map(storage.getString).join()).not.toContain(
      token,
    );
  });

  test('survives a restart while offline, with Pro', async () => {
    const device = await server.launchDevice({ isPro: true });
    device.platform.network.setOnline(false);

    const { account, entitlement } = await restartServices(device);

    expect(account.getState()).toBe('signedIn');
    expect(entitlement.isPro()).toBe(true);
  });

  test('expires on a phone restored without its keychain', async () => {
    const device = await server.launchDevice();
    await device.platform.secureStorage.remove('sessionToken');

    const { account } = await restartServices(device);

    await waitUntil(() => !account.isSignedIn());
    expect(account.getState()).toBe('expired');
  });

  test('expires on a 401 and keeps the journal and Pro', async () => {
    const device = await server.launchDevice({ isPro: true });
    await device.journal.saveEntry({ title: 'Kept' });
    await device.platform.appState.setState('background');
    await revokeToken(device);

    await expect(device.account.refresh()).rejects.toThrow();

    expect(device.account.getState()).toBe('expired');
    expect(device.entitlement.isPro()).toBe(true);
    expect(await countEntries(device)).toBe(1);
  });

  test('does not carry Pro over to a free account', async () => {
    const { account, entitlement } = await server.launchDevice({ isPro: true });

    await account.startSession(await server.logIn());

    expect(entitlement.isPro()).toBe(false);
  });

  test('has Pro on a device whose clock is years ahead', async () => {
    const platform = await server.createPlatform();
    platform.clock.advance(20 * 365 * 24 * 60 * 60 * 1000);

    const device = await server.launchDevice({ platform, isPro: true });

    expect(device.entitlement.isPro()).toBe(true);
  });
});

describe('the profile', () => {
  test('shows a new display name on the other device', async () => {
    const first = await server.launchDevice({ displayName: 'Maya' });
    const { email } = first.account.getAccount();
    const second = await server.launchDevice({ email });

    await first.account.setDisplayName('  Zoë  ');

    await waitUntil(() => second.account.getAccount().displayName !== 'Maya');
    expect(second.account.getAccount().displayName).toBe('Zoë');
  });

  test('publishes a theme chosen offline after reconnecting', async () => {
    const { platform, settings, account } = await server.launchDevice();
    platform.network.setOnline(false);
    settings.set(ISLAND_THEME_SETTING, 'sunset');

    platform.network.setOnline(true);

    await waitUntil(() => account.getAccount().themeId !== 'lagoon');
    expect(account.getAccount().themeId).toBe('sunset');
  });

  test('publishes the default theme when Pro lapses', async () => {
    const { settings, account } = await server.launchDevice({ isPro: true });
    settings.set(ISLAND_THEME_SETTING, 'aurora');
    await waitUntil(() => account.getAccount().themeId === 'aurora');

    await server.setPro(account.getAccount().email, false);

    await waitUntil(() => account.getAccount().themeId !== 'aurora');
    expect(account.getAccount().themeId).toBe('lagoon');
  });
});

describe('signOut', () => {
  test('revokes the token, removes Pro and keeps the journal', async () => {
    const device = await server.launchDevice({ isPro: true });
    await device.journal.saveEntry({ title: 'Kept' });
    const token = await device.account.getToken();

    await device.account.signOut();

    expect(await getTokenStatus(token)).toBe(401);
    expect(device.account.getState()).toBe('signedOut');
    expect(device.entitlement.isPro()).toBe(false);
    expect(await countEntries(device)).toBe(1);
  });

  test('works offline and revokes the token on reconnecting', async () => {
    const { platform, account } = await server.launchDevice();
    const token = await account.getToken();
    platform.network.setOnline(false);

    await account.signOut();
    expect(account.getState()).toBe('signedOut');
    expect(await getTokenStatus(token)).toBe(200);

    platform.network.setOnline(true);
    await waitUntil(async () => (await getTokenStatus(token)) === 401);
  });
});

describe('deleteAccount', () => {
  test('signs out without passing through the expired state', async () => {
    const device = await server.launchDevice({ isPro: true });
    await device.journal.saveEntry({ title: 'Kept' });
    const states = new Set();
    device.changes.subscribe(() => states.add(device.account.getState()));

    await device.account.deleteAccount();

    expect(states).not.toContain('expired');
    expect(device.account.getState()).toBe('signedOut');
    expect(await countEntries(device)).toBe(1);
  });

  test('ends the session of the other device', async () => {
    const first = await server.launchDevice();
    const { email } = first.account.getAccount();
    const second = await server.launchDevice({ email });

    await first.account.deleteAccount();

    await waitUntil(() => !second.account.isSignedIn());
    expect(second.account.getState()).toBe('expired');
  });

  test('stays signed in when offline', async () => {
    const { platform, account } = await server.launchDevice();
    platform.network.setOnline(false);

    await expect(account.deleteAccount()).rejects.toMatchObject({
      code: 'offline',
    });
    expect(account.getState()).toBe('signedIn');
  });
});
