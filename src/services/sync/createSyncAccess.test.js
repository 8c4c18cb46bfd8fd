import { listTitles } from '../../../dev/testing/journalFixtures';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import {
  createErrorResponder,
  interceptRequests,
  launchDevicePair,
  syncDevices,
  waitForEntry,
  waitForState,
} from '../../../dev/testing/syncFixtures';

const server = setUpDevServer();

test('a guest’s changes make no request', async () => {
  const { journal, sync, platform } = await server.launchGuest();
  await journal.saveEntry({ title: 'Private' });

  expect(await sync.syncNow()).toMatchObject({ state: 'off' });
  expect(platform.network.requestedUrls).toEqual([]);
});

test('losing Pro stops sync and keeps the journal; renewing resumes it', async () => {
  const { first, second, email } = await launchDevicePair(server);
  await server.setPro(email, false);
  const { id } = await first.journal.saveEntry({ title: 'Kept' });

  expect(await first.sync.syncNow()).toMatchObject({
    state: 'proRequired',
    pendingCount: 1,
  });

  await server.setPro(email, true);
  expect(await waitForEntry(second, id)).toMatchObject({ title: 'Kept' });
});

test('after a 401, signing in again uploads what was waiting', async () => {
  const { first, second, email } = await launchDevicePair(server);
  const restoreNetwork = interceptRequests(
    first,
    '/sync',
    createErrorResponder(401, 'unauthorized'),
  );
  const { id } = await first.journal.saveEntry({ title: 'Waiting' });
  await waitForState(first, 'unauthorized');

  restoreNetwork();
  await first.account.startSession(await server.logIn({ email }));

  expect(await waitForEntry(second, id)).toMatchObject({ title: 'Waiting' });
});

describe('signing in to another account', () => {
  async function switchAccount() {
    const device = await server.launchDevice({ isPro: true });
    await device.journal.saveEntry({ title: 'Mine' });
    await device.sync.syncNow();
    await device.account.signOut();
    const other = await server.launchDevice({ isPro: true });
    await other.journal.saveEntry({ title: 'Theirs' });
    await device.account.startSession(
      await server.logIn(other.account.getAccount()),
    );
    await syncDevices(device, other);
    return { device, other };
  }

  test('uploads nothing before consent, or after declining', async () => {
    const { device, other } = await switchAccount();
    expect(await device.sync.getStatus()).toMatchObject({
      state: 'needsConsent',
    });

    await device.sync.declineAccountSwitch();
    await syncDevices(device, other);

    expect(await device.sync.getStatus()).toMatchObject({ state: 'declined' });
    expect(await listTitles(other.journal)).toEqual(['Theirs']);
  });

  test('merges both journals after consent', async () => {
    const { device, other } = await switchAccount();

    await device.sync.acceptAccountSwitch();
    await syncDevices(device, other);

    expect(await listTitles(other.journal)).toEqual(['Theirs', 'Mine']);
    expect(await listTitles(device.journal)).toEqual(['Theirs', 'Mine']);
  });
});
