import { listTitles } from '../../../dev/testing/journalFixtures';
import {
  createErrorResponder,
  interceptRequests,
  launchDevicePair,
  setOnline,
  syncDevices,
  waitForEntry,
  waitForState,
} from '../../../dev/testing/syncFixtures';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { POMODORO_SETTING } from '../../constants/focus';

const server = setUpDevServer();

const createEntries = count =>
  Array.from({ length: count }, (_, index) => ({ title: `Entry ${index}` }));

test('a change reaches the other device by itself', async () => {
  const { first, second } = await launchDevicePair(server);

  const { id } = await first.journal.saveEntry({ title: 'Live' });

  expect(await waitForEntry(second, id)).toMatchObject({ title: 'Live' });
});

test('an offline edit is pending, then synced after reconnecting', async () => {
  const { first } = await launchDevicePair(server);
  setOnline(false, first);
  const { id } = await first.journal.saveEntry({ title: 'Offline' });
  expect(await first.sync.syncNow()).toMatchObject({
    state: 'offline',
    pendingCount: 1,
  });

  setOnline(true, first);

  await waitUntil(
    async () => (await first.journal.getEntry(id)).syncState === 'synced',
  );
});

test('a new device receives every kind of record', async () => {
  const first = await server.launchDevice({ isPro: true });
  const tag = await first.journal.createTag('Sea');
  const { id } = await first.journal.saveEntry({
    title: 'Harbour',
    body: '<p>Pink</p>',
    mood: 5,
    tagIds: [tag.id],
    createdAt: '2025-11-03T00:00+01:00',
  });
  const collection = await first.favorites.createCollection('By the sea');
  await first.favorites.addToCollection(collection.id, { entryIds: [id] });
  await first.favorites.setNote(id, 'It matters');
  const session = await first.focus.saveSession({
    startedAt: Date.UTC(2026, 0, 5),
    focusedSec: 1800,
  });
  await first.garden.plantSeed({ speciesId: 'agave' });
  const pomodoro = { workMin: 50, shortMin: 10, longMin: 20, rounds: 2 };
  first.settings.set(POMODORO_SETTING, pomodoro);
  await first.sync.syncNow();

  const second = await server.launchDevice(first.account.getAccount());
  await second.sync.syncNow();

  expect(await second.journal.getEntry(id)).toEqual(
    await first.journal.getEntry(id),
  );
  expect(
    await listTitles(second.journal, {
      query: 'pink sea matters',
      collectionId: collection.id,
    }),
  ).toEqual(['Harbour']);
  expect(await second.focus.getSession(session.id)).toEqual(session);
  expect(await second.garden.getGarden()).toEqual(
    await first.garden.getGarden(),
  );
  expect(second.settings.get(POMODORO_SETTING)).toEqual(pomodoro);
});

test('a device setting stays on the device', async () => {
  const { first, second } = await launchDevicePair(server);
  const setting = { key: 'lockEnabled', defaultValue: false };

  first.settings.set(setting, true);
  await syncDevices(first, second);

  expect(second.settings.get(setting)).toBe(false);
});

test('a server error is retried without another trigger', async () => {
  const { first, second } = await launchDevicePair(server);
  const restoreNetwork = interceptRequests(
    first,
    '/sync',
    createErrorResponder(503, 'unavailable'),
  );
  const { id } = await first.journal.saveEntry({ title: 'Retried' });
  expect(await first.sync.syncNow()).toMatchObject({
    pendingCount: 1,
    errorCode: 'unavailable',
  });

  restoreNetwork();

  expect(await waitForEntry(second, id)).toMatchObject({ title: 'Retried' });
});

test('one rejected record does not block the others', async () => {
  const { first, second } = await launchDevicePair(server);
  await first.journal.importEntries([
    { id: 'x'.repeat(200) },
    { title: 'Fine' },
  ]);

  await syncDevices(first, second);

  expect(await listTitles(second.journal)).toEqual(['Fine']);
  expect(await first.sync.syncNow()).toMatchObject({
    pendingCount: 0,
    rejectedCount: 1,
    errorCode: 'invalid_record',
  });
});

test('an invalid received record is skipped, and received HTML is sanitized', async () => {
  const { first, second } = await launchDevicePair(server);
  const createRecord = (type, id, payload) => ({
    type,
    id,
    updatedAt: 1,
    payload,
  });
  const records = [
    ...[
      'entry',
      'tag',
      'favorite',
      'collection',
      'collectionItem',
      'plant',
      'focusSession',
    ].map(type => createRecord(type, 'empty', {})),
    createRecord('entry', 'valid', {
      body: '<p onclick="x">Text</p>',
      createdAt: '2026-03-01T10:00Z',
      photos: [{ id: '../outside' }],
    }),
  ];
  await first.account.api.post('/sync', {
    body: { deviceId: 'other', records },
  });

  await second.sync.syncNow();

  expect((await second.journal.listFullEntries()).entries).toMatchObject([
    { id: 'valid', body: '<p>Text</p>', photos: [] },
  ]);
});

test('entries larger together than one request all upload', async () => {
  const { first, second } = await launchDevicePair(server);
  const body = `${'длинный'.repeat(100)} `.repeat(140);
  await first.journal.importEntries(
    Array.from({ length: 45 }, () => ({ body })),
  );

  await syncDevices(first, second);

  expect(await second.journal.countEntries()).toBe(45);
});

test('a first sync shows progress and resumes after a restart', async () => {
  const first = await server.launchDevice({ isPro: true });
  await first.journal.importEntries(createEntries(1100));
  await first.sync.syncNow();
  const second = await server.launchGuest();
  const progressValues = [];
  const restoreNetwork = interceptRequests(
    second,
    '/sync',
    async sendRequest => {
      const { progress } = await second.sync.getStatus();
      progressValues.push(progress);
      setOnline(progress === null, second);
      return sendRequest();
    },
  );
  await second.account.startSession(
    await server.logIn(first.account.getAccount()),
  );
  await waitForState(second, 'offline');
  await second.dispose();
  restoreNetwork();

  const relaunched = await server.launchGuest(second.platform);
  const pageSizes = [];
  interceptRequests(relaunched, '/sync', async sendRequest => {
    const response = await sendRequest();
    pageSizes.push((await response.clone().json()).changes.length);
    return response;
  });
  await syncDevices(relaunched);

  expect(progressValues).toEqual([
    null,
    { completedCount: 500, totalCount: 1100 },
  ]);
  expect(pageSizes.filter(Boolean)).toEqual([500, 100]);
  expect(await relaunched.journal.countEntries()).toBe(1100);
});

test('an invalid cursor makes the device push and pull everything', async () => {
  const { first, second } = await launchDevicePair(server);
  await first.journal.saveEntry({ title: 'Before' });
  await syncDevices(first, second);
  await second.dispose();
  await first.journal.saveEntry({ title: 'After' });
  await first.sync.syncNow();
  const connection = await second.platform.database.open();
  await connection.executeBatch([
    ["UPDATE sync_checkpoint SET cursor = 'stale'"],
  ]);

  const relaunched = await server.launchGuest(second.platform);

  expect(await relaunched.sync.syncNow()).toMatchObject({
    pendingCount: 0,
    errorCode: null,
  });
  expect(await listTitles(relaunched.journal)).toEqual(['After', 'Before']);
});
