/* global TextDecoder */
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  importTestPhoto,
  listTitles,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';

const DAY_MS = 86_400_000;

async function createDeletedEntry() {
  const services = await createTestServices();
  const { journal, platform } = services;
  platform.clock.set('2026-04-01T12:00Z');
  const tag = await journal.createTag('Sea');
  const photo = await importTestPhoto(services);
  const ids = await saveTitledEntries(journal, {
    Kept: {},
    Gone: { tagIds: [tag.id], photoIds: [photo.id], favorite: true, mood: 3 },
  });
  const { undo } = await journal.deleteEntries({ entryIds: [ids.Gone] });
  const hasPhotoFile = () => platform.files.exists(journal.getPhotoPath(photo));
  return { ...services, ids, undo, hasPhotoFile };
}

test('a deleted entry appears only in Recently deleted', async () => {
  const { journal, favorites, ids } = await createDeletedEntry();

  expect(await listTitles(journal)).toEqual(['Kept']);
  expect(await journal.getEntry(ids.Gone)).toBeNull();
  expect(await journal.listTags()).toMatchObject([{ entryCount: 0 }]);
  expect(await favorites.getOverview()).toEqual({ entryCount: 0, photos: [] });
  expect(await journal.listDeletedEntries()).toMatchObject({
    entries: [{ title: 'Gone', daysLeft: 30 }],
  });
});

test('undo brings the entry back with its tag and heart', async () => {
  const { journal, undo } = await createDeletedEntry();

  await undo();

  expect(await listTitles(journal, { query: 'sea', favorite: true })).toEqual([
    'Gone',
  ]);
  expect(await journal.countDeletedEntries()).toBe(0);
});

test('erasing removes the content and the photo file, of deleted entries only', async () => {
  const { journal, ids, hasPhotoFile } = await createDeletedEntry();

  await journal.eraseEntries([ids.Gone, ids.Kept]);

  expect(await journal.getEntry(ids.Gone, { includeDeleted: true })).toBeNull();
  expect(await hasPhotoFile()).toBe(false);
  expect(await listTitles(journal)).toEqual(['Kept']);
});

test.each([
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])(
  '%i ms after a deletion, %i entry is left to restore',
  async (elapsedMs, expectedCount) => {
    const { journal, platform, hasPhotoFile } = await createDeletedEntry();
    platform.clock.advance(elapsedMs);

    await platform.appState.setState('active');

    expect(await journal.countDeletedEntries()).toBe(expectedCount);
    expect(await hasPhotoFile()).toBe(expectedCount === 1);
  },
);

test('deletes results beyond the first page, and pages through them', async () => {
  const { journal } = await createTestServices();
  await journal.importEntries(Array.from({ length: 1000 }, () => ({})));

  await journal.deleteEntries({ filter: {} });

  const first = await journal.listDeletedEntries();
  const second = await journal.listDeletedEntries(first.nextCursor);
  expect(await journal.countDeletedEntries()).toBe(1000);
  expect(
    new Set([...first.entries, ...second.entries].map(({ id }) => id)).size,
  ).toBe(60);
});

test('an erased entry leaves none of its words in the database file', async () => {
  const { journal, platform } = await createTestServices();
  await journal.saveEntry({ body: 'kept' });
  const { id } = await journal.saveEntry({ body: 'confession '.repeat(1000) });
  await journal.deleteEntries({ entryIds: [id] });

  await journal.eraseEntries([id]);

  const fileText = new TextDecoder().decode(platform.database.exportBytes());
  expect(['kept', 'fession'].filter(word => fileText.includes(word))).toEqual([
    'kept',
  ]);
});

test('a purged entry leaves none of its words in the database file', async () => {
  const { journal, platform } = await createTestServices();
  const { id } = await journal.saveEntry({ body: 'confession' });
  await journal.deleteEntries({ entryIds: [id] });
  platform.clock.advance(30 * DAY_MS);

  await platform.appState.setState('active');

  const fileText = new TextDecoder().decode(platform.database.exportBytes());
  expect(fileText.includes('fession')).toBe(false);
});
