import { waitUntil } from './waitUntil';

/** Two Pro devices of one new account, both synced. */
export async function launchDevicePair(server) {
  const first = await server.launchDevice({ isPro: true });
  const { email } = first.account.getAccount();
  const second = await server.launchDevice({ email });
  await syncDevices(first, second);
  return { first, second, email };
}

export function setOnline(isOnline, ...devices) {
  devices.forEach(device => device.platform.network.setOnline(isOnline));
}

/** Brings the devices online and syncs them, in order, until all agree. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices, ...devices]) {
    if (!device.platform.network.isOnline()) {
      setOnline(true, device);
    }
    await device.sync.syncNow();
  }
}

/**
 * Routes the device's requests whose URL contains `path` through
 * `handle(sendRequest, request)`. Returns the function that undoes this.
 */
export function interceptRequests({ platform: { network } }, path, handle) {
  const { fetch } = network;
  network.fetch = (input, options) =>
    (input.url ?? input).includes(path)
      ? handle(() => fetch(input, options), input)
      : fetch(input, options);
  return () => {
    network.fetch = fetch;
  };
}

/** An interceptor: the server handles the request, but its response is lost. */
export async function dropResponse(sendRequest) {
  const response = await sendRequest();
  await response.arrayBuffer();
  throw new TypeError('Network request failed');
}

export const createErrorResponder = (status, code) => async () =>
  Response.json({ code, message: code }, { status });

export const waitForState = (device, state) =>
  waitUntil(async () => (await device.sync.getStatus()).state === state);

export const waitForEntry = (device, id) =>
  waitUntil(() => device.journal.getEntry(id));
