// Three devices' real services against the real server, under random edits and
// faults. SYNC_SEED_COUNT and SYNC_FIRST_SEED choose the seeds. A seed fixes
// the actions; background sync still interleaves with them in real time.
import fc from 'fast-check';
import { importTestPhoto } from '../../../dev/testing/journalFixtures';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import {
  dropResponse,
  interceptRequests,
  launchDevicePair,
  setOnline,
  syncDevices,
} from '../../../dev/testing/syncFixtures';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEP_COUNT = 120;
const ENTRY_IDS = ['a', 'b', 'c', 'd'];
const NAMES = ['Beach', 'beach', 'Work', 'Été'];
const CLOCK_SKEWS_MS = [
  -86_400_000, -3_600_000, -1000, 1000, 240_000, 86_400_000,
];

const server = setUpDevServer();

const pick = (items, number) => items[number % items.length];
const getEntry = (device, id) =>
  device.journal.getEntry(id, { includeDeleted: true });

/** Every word that the device can still show for an entry. */
async function listWords(device, id) {
  const versions = [
    await getEntry(device, id),
    ...(await device.sync.listConflicts(id)),
  ];
  return versions
    .flatMap(version => version?.body.split(' ') ?? [])
    .filter(Boolean);
}

/** Appends a unique word to what the device's editor shows, and saves. */
async function typeWord({ device, id, word, words }, beforeSave) {
  const entry = await getEntry(device, id);
  await beforeSave?.();
  await device.journal.saveEntry({
    id,
    body: `${entry?.body ?? ''} ${word}`,
    baseRevision: entry?.revision ?? -1,
  });
  words.add(word);
}

const ACTIONS = {
  type: step => typeWord(step),
  typeAcrossSync: step => typeWord(step, step.device.sync.syncNow),
  sync: ({ device }) => device.sync.syncNow(),
  toggleNetwork: ({ device }) =>
    setOnline(!device.platform.network.isOnline(), device),
  skewClock: ({ device, number }) =>
    device.platform.clock.advance(pick(CLOCK_SKEWS_MS, number)),
  delete: ({ device, id }) => device.journal.deleteEntries({ entryIds: [id] }),
  restore: ({ device, id }) =>
    device.journal.restoreEntries({ entryIds: [id] }),
  favorite: ({ device, id, number }) =>
    device.favorites.setFavorite({ entryIds: [id] }, number % 2 === 0),

  async typeDuringRequest(step) {
    const restoreNetwork = interceptRequests(
      step.device,
      '/sync',
      async sendRequest => {
        restoreNetwork();
        const response = await sendRequest();
        await typeWord(step);
        return response;
      },
    );
    await step.device.sync.syncNow();
    restoreNetwork();
  },

  async syncWithDroppedResponse({ device }) {
    const restoreNetwork = interceptRequests(device, '/sync', dropResponse);
    await device.sync.syncNow();
    restoreNetwork();
  },

  /** Only the words and photos that the user could see are meant to go. */
  async erase({ device, id, words, erasedPhotoIds }) {
    const wasOnline = device.platform.network.isOnline();
    setOnline(false, device);
    await device.sync.syncNow();
    const entry = await getEntry(device, id);
    if (entry?.deletedAt) {
      entry.photoIds.forEach(photoId => erasedPhotoIds.add(photoId));
      (await listWords(device, id)).forEach(word => words.delete(word));
      await device.journal.eraseEntries([id]);
    }
    setOnline(wasOnline, device);
  },

  async restoreConflict({ device, id }) {
    const [conflict] = await device.sync.listConflicts(id);
    await (conflict && device.sync.restoreConflict(conflict.id));
  },

  async tag({ device: { journal }, id, number }) {
    const tag = await journal.createTag(pick(NAMES, number));
    await journal.addTags({ entryIds: [id] }, [tag.id]);
  },

  async collect({ device: { favorites }, id, number }) {
    const collections = await favorites.listCollections();
    const collection =
      pick(collections, number) ?? (await favorites.createCollection('Trips'));
    await favorites.addToCollection(collection.id, { entryIds: [id] });
    await favorites.moveEntry(collection.id, id, { afterId: null });
  },

  async addPhoto({ device, id }) {
    const photo = await importTestPhoto(device);
    await device.journal.saveEntry({ id, photoIds: [photo.id] });
  },
};
const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  ...Array(5).fill('type'),
  ...Array(3).fill('sync'),
];

/** Background sync can merge a tag or remove a conflict under an action. */
function ignoreNotFound(error) {
  if (!['tagNotFound', 'conflictNotFound'].includes(error.code)) {
    throw error;
  }
}

async function takeSnapshot(device) {
  const { journal, favorites, sync } = device;
  await sync.downloadMissingPhotos();
  const entries = await Promise.all(ENTRY_IDS.map(id => getEntry(device, id)));
  const collections = await favorites.listCollections();
  const { pendingCount, rejectedCount, pendingPhotoCount } =
    await sync.getStatus();
  return {
    entries: entries.map(entry => entry && { ...entry, revision: null }),
    conflicts: await Promise.all(ENTRY_IDS.map(sync.listConflicts)),
    order: await journal.listEntryIds(),
    searchResults: await journal.listEntryIds({ query: 'beach' }),
    tags: await journal.listTags(),
    collections,
    members: await Promise.all(
      collections.map(({ id }) =>
        journal.listEntryIds({ collectionId: id, sort: 'manual' }),
      ),
    ),
    unsyncedCount: pendingCount + rejectedCount + pendingPhotoCount,
  };
}

function listMissingPhotoIds({ entries, conflicts }) {
  return [...entries, ...conflicts.flat()]
    .flatMap(version => version?.photos ?? [])
    .filter(photo => photo.state !== 'ready')
    .map(photo => photo.id);
}

const stepArbitrary = fc.noBias(
  fc.record({
    actionName: fc.constantFrom(...ACTION_NAMES),
    deviceIndex: fc.nat(2),
    id: fc.constantFrom(...ENTRY_IDS),
    number: fc.nat(1000),
  }),
);

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'three devices converge and lose no text, seed %i',
  async seed => {
    const { first, second, email } = await launchDevicePair(server);
    const devices = [first, second, await server.launchDevice({ email })];
    const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT });
    const restartIndex = steps[0].number % STEP_COUNT;
    const words = new Set();
    const erasedPhotoIds = new Set();

    for (const [index, step] of steps.entries()) {
      const device = devices[step.deviceIndex];
      const action = async () =>
        ACTIONS[step.actionName]({
          ...step,
          device,
          word: `w${index}`,
          words,
          erasedPhotoIds,
        });
      await Promise.all([
        action().catch(ignoreNotFound),
        index === restartIndex && server.restart(),
      ]);
    }
    await syncDevices(...devices);
    await syncDevices(...devices);

    const snapshots = await Promise.all(devices.map(takeSnapshot));
    expect(snapshots[0].unsyncedCount).toBe(0);
    expect(snapshots[1]).toEqual(snapshots[0]);
    expect(snapshots[2]).toEqual(snapshots[0]);
    expect(
      listMissingPhotoIds(snapshots[0]).filter(id => !erasedPhotoIds.has(id)),
    ).toEqual([]);
    const keptWords = await Promise.all(
      ENTRY_IDS.map(id => listWords(first, id)),
    );
    expect([...words].filter(word => !keptWords.flat().includes(word))).toEqual(
      [],
    );
  },
);
