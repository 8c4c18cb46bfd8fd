import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';

const server = setUpDevServer();

async function launchConnected() {
  const device = await server.launchGuest();
  const eventTypes = [];
  device.realtime.subscribe(({ type }) => eventTypes.push(type));
  const openSocket = jest.spyOn(device.platform.network, 'openSocket');
  const waitForEvent = async type => {
    await waitUntil(() => eventTypes.includes(type), { timeoutMs: 90_000 });
    eventTypes.length = 0;
  };
  await device.account.startSession(await server.logIn());
  await waitForEvent('ready');
  const countOpenSockets = () =>
    openSocket.mock.results.filter(
      ({ value: socket }) => socket.readyState <= socket.OPEN,
    ).length;
  return { ...device, openSocket, waitForEvent, countOpenSockets };
}

test('applies a change of entitlement that the server announces', async () => {
  const { account, entitlement, waitForEvent, openSocket } =
    await launchConnected();

  await server.setPro(account.getAccount().email, true);

  await waitForEvent('accountChanged');
  await waitUntil(entitlement.isPro);
  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('closes in the background and reopens in the foreground', async () => {
  const { platform, waitForEvent, countOpenSockets } = await launchConnected();

  await platform.appState.setState('background');
  expect(countOpenSockets()).toBe(0);

  await platform.appState.setState('active');
  await waitForEvent('ready');
  expect(countOpenSockets()).toBe(1);
});

test('reopens when the network returns', async () => {
  const { platform, waitForEvent, countOpenSockets } = await launchConnected();

  platform.network.setOnline(false);
  platform.network.setOnline(true);

  await waitForEvent('ready');
  expect(countOpenSockets()).toBe(1);
});

test('reconnects after a server restart', async () => {
  const { account, waitForEvent } = await launchConnected();

  await server.restart();

  await waitForEvent('ready');
  expect(account.getState()).toBe('signedIn');
});

test('replaces the socket when another account signs in', async () => {
  const { account, waitForEvent, countOpenSockets, openSocket } =
    await launchConnected();

  await account.startSession(await server.logIn());

  await waitForEvent('ready');
  expect(openSocket).toHaveBeenCalledTimes(2);
  expect(countOpenSockets()).toBe(1);
});

test('expires the session when the server revokes its token', async () => {
  const { account, countOpenSockets } = await launchConnected();

  await account.api.post('/auth/sign-out').catch(() => {});

  await waitUntil(() => !account.isSignedIn());
  expect(account.getState()).toBe('expired');
  expect(countOpenSockets()).toBe(0);
});
