import {
  importTestPhoto,
  listTitles,
} from '../../../dev/testing/journalFixtures';
import {
  dropResponse,
  interceptRequests,
  launchDevicePair,
  setOnline,
  syncDevices,
} from '../../../dev/testing/syncFixtures';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const server = setUpDevServer();

/** Both devices hold the entry 'one', and are then offline. */
async function launchOfflinePair() {
  const { first, second } = await launchDevicePair(server);
  const entry = await first.journal.saveEntry({ body: 'one' });
  await syncDevices(first, second);
  setOnline(false, first, second);
  return { first, second, id: entry.id, selection: { entryIds: [entry.id] } };
}

/** Makes the device's next change later than any so far. */
const advanceClock = device => device.platform.clock.advance(1000);

async function getBodies(device, id) {
  const entry = await device.journal.getEntry(id, { includeDeleted: true });
  const conflicts = await device.sync.listConflicts(id);
  return { body: entry?.body, conflicts: conflicts.map(({ body }) => body) };
}

test('text typed during an upload stays, and stays pending', async () => {
  const { first } = await launchDevicePair(server);
  setOnline(false, first);
  const { id } = await first.journal.saveEntry({ body: 'one' });
  let hasTyped = false;
  interceptRequests(first, '/sync', async sendRequest => {
    if (hasTyped) {
      throw new TypeError('Network request failed');
    }
    const response = await sendRequest();
    await first.journal.saveEntry({ id, body: 'one two' });
    hasTyped = true;
    return response;
  });

  await syncDevices(first);

  expect(await first.journal.getEntry(id)).toMatchObject({
    body: 'one two',
    syncState: 'pending',
  });
});

test('a dropped response causes no conflict with the device’s own next edit', async () => {
  const { first, second, id } = await launchOfflinePair();
  await first.journal.saveEntry({ id, body: 'one two' });
  const restoreNetwork = interceptRequests(first, '/sync', dropResponse);
  await syncDevices(first);
  await first.journal.saveEntry({ id, body: 'one two three' });

  restoreNetwork();
  await syncDevices(first, second);

  expect(await getBodies(second, id)).toEqual({
    body: 'one two three',
    conflicts: [],
  });
});

test.each([
  ['first', ({ first, second }) => [first, second]],
  ['last', ({ first, second }) => [second, first]],
])(
  'the earlier of two edits is kept as a conflict when it arrives %s',
  async (_, getOrder) => {
    const pair = await launchOfflinePair();
    const { first, second, id } = pair;
    await first.journal.saveEntry({ id, body: 'earlier' });
    advanceClock(second);
    await second.journal.saveEntry({ id, body: 'later' });

    await syncDevices(...getOrder(pair));

    const expected = { body: 'later', conflicts: ['earlier'] };
    expect(await getBodies(first, id)).toEqual(expected);
    expect(await getBodies(second, id)).toEqual(expected);
  },
);

describe('with a conflict', () => {
  async function launchConflictedPair() {
    const pair = await launchOfflinePair();
    const { first, second, id } = pair;
    const { revision } = await first.journal.getEntry(id);
    await second.journal.saveEntry({ id, body: 'remote' });
    await syncDevices(second, first);
    // An editor that was open all along saves over the text that arrived.
    await first.journal.saveDraft({
      id,
      body: 'one typed',
      baseRevision: revision,
    });
    await syncDevices(first, second);
    const [conflict] = await second.sync.listConflicts(id);
    return { ...pair, conflict };
  }

  test('an open editor keeps the text that it saves over', async () => {
    const { second, id } = await launchConflictedPair();

    expect(await getBodies(second, id)).toEqual({
      body: 'one typed',
      conflicts: ['remote'],
    });
  });

  test('restoring swaps the two texts on every device', async () => {
    const { first, second, id, conflict } = await launchConflictedPair();

    await second.sync.restoreConflict(conflict.id);
    await syncDevices(second, first);

    expect(await getBodies(first, id)).toEqual({
      body: 'remote',
      conflicts: ['one typed'],
    });
  });

  test('dismissing removes it from every device', async () => {
    const { first, second, id, conflict } = await launchConflictedPair();

    await second.sync.dismissConflict(conflict.id);
    await syncDevices(second, first);

    expect(await first.sync.listConflicts(id)).toEqual([]);
  });

  test('it is offered for 30 days', async () => {
    const { first, id } = await launchConflictedPair();
    setOnline(false, first);

    first.platform.clock.advance(30 * DAY_MS - HOUR_MS);
    expect(await first.sync.listConflicts(id)).toHaveLength(1);

    first.platform.clock.advance(2 * HOUR_MS);
    expect(await first.sync.listConflicts(id)).toEqual([]);
  });
});

test('a photo that loses to a later edit is kept in a conflict', async () => {
  const { first, second, id } = await launchOfflinePair();
  const photo = await importTestPhoto(first);
  await first.journal.saveEntry({ id, photoIds: [photo.id] });
  advanceClock(second);
  await second.journal.saveEntry({ id, mood: 4 });

  await syncDevices(second, first);
  await second.sync.downloadMissingPhotos();

  expect(await second.sync.listConflicts(id)).toMatchObject([
    { photos: [photo] },
  ]);
});

test('a later heart does not overwrite text edited elsewhere', async () => {
  const { first, second, id, selection } = await launchOfflinePair();
  await first.journal.saveEntry({ id, body: 'edited' });
  advanceClock(second);
  await second.favorites.setFavorite(selection, true);

  await syncDevices(second, first);

  expect(await second.journal.getEntry(id)).toMatchObject({
    body: 'edited',
    favorite: true,
  });
  expect(await second.sync.listConflicts(id)).toEqual([]);
});

test('an edit that loses to a deletion goes to Recently deleted', async () => {
  const { first, second, id, selection } = await launchOfflinePair();
  await first.journal.saveEntry({ id, body: 'edited' });
  advanceClock(second);
  await second.journal.deleteEntries(selection);
  await second.journal.eraseEntries([id]);

  await syncDevices(second, first);

  expect(await first.journal.listDeletedEntries()).toMatchObject({
    entries: [{ excerpt: 'edited', daysLeft: 30 }],
  });
});

test('a device offline for 40 days does not bring a deleted entry back', async () => {
  const { first, second, id, selection } = await launchOfflinePair();
  await first.journal.deleteEntries(selection);
  await syncDevices(first);
  await server.purge(40);

  await syncDevices(second, first);

  for (const { journal } of [first, second]) {
    expect(await journal.getEntry(id, { includeDeleted: true })).toBeNull();
  }
});

test('an edit from a clock that is an hour behind survives', async () => {
  const { first, second, id } = await launchOfflinePair();
  second.platform.clock.advance(-HOUR_MS);

  await second.journal.saveEntry({ id, body: 'behind' });
  await syncDevices(second, first);

  expect(await getBodies(first, id)).toEqual({ body: 'behind', conflicts: [] });
});

test('a write from a clock a year ahead does not block a later edit', async () => {
  const { first, second, id } = await launchOfflinePair();
  first.platform.clock.advance(365 * DAY_MS);
  await first.journal.saveEntry({ id, body: 'ahead' });
  await first.account.startSession(
    await server.logIn(first.account.getAccount()),
  );
  await syncDevices(first, second);
  expect((await getBodies(second, id)).body).toBe('ahead');

  await second.journal.saveEntry({ id, body: 'later' });
  await syncDevices(second, first);

  expect(await getBodies(first, id)).toEqual({ body: 'later', conflicts: [] });
});

test('Beach and beach from two offline devices become one tag', async () => {
  const { first, second } = await launchOfflinePair();
  for (const [{ journal }, name] of [
    [first, 'Beach'],
    [second, 'beach'],
  ]) {
    const tag = await journal.createTag(name);
    await journal.saveEntry({ title: name, tagIds: [tag.id] });
  }

  await syncDevices(first, second);

  const tags = await first.journal.listTags();
  expect(tags).toMatchObject([{ entryCount: 2 }]);
  expect(await second.journal.listTags()).toEqual(tags);
  expect(
    await listTitles(second.journal, { tagIds: [tags[0].id] }),
  ).toHaveLength(2);
});

test('two collections of one name both stay, one of them numbered', async () => {
  const { first, second } = await launchOfflinePair();
  await first.favorites.createCollection('Trips');
  await second.favorites.createCollection('Trips');

  await syncDevices(first, second);

  const collections = await first.favorites.listCollections();
  expect(collections.map(({ name }) => name).sort()).toEqual([
    'Trips',
    'Trips 2',
  ]);
  expect(await second.favorites.listCollections()).toEqual(collections);
});
