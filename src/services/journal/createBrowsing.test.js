import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  importTestPhoto,
  listTitles,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';

async function createJournal() {
  const services = await createTestServices();
  const { journal } = services;
  const sea = await journal.createTag('Sea');
  const work = await journal.createTag('Work');
  const photos = [
    await importTestPhoto(services),
    await importTestPhoto(services),
  ];
  const ids = await saveTitledEntries(journal, {
    A: { createdAt: '2026-02-10T12:00Z', mood: 1, tagIds: [sea.id] },
    B: {
      createdAt: '2026-03-01T07:30+08:00',
      mood: 5,
      tagIds: [sea.id, work.id],
      photoIds: photos.map(photo => photo.id),
    },
    C: { createdAt: '2026-03-01T20:00Z', mood: 2, tagIds: [work.id] },
    D: { createdAt: '2026-03-31T23:59-11:00', mood: 5, favorite: true },
  });
  return { ...services, ids, sea, work, photos };
}

test('filters by the entry’s own month', async () => {
  const { journal } = await createJournal();

  expect(await listTitles(journal, { month: '2026-03' })).toEqual([
    'D',
    'C',
    'B',
  ]);
});

test('puts an entry written at midnight on its own calendar day', async () => {
  const { journal } = await createTestServices();
  await journal.saveEntry({ createdAt: '2025-11-03T00:00+01:00' });

  const days = await journal.getCalendarMonth({ month: '2025-11' });

  expect(Object.keys(days)).toEqual(['2025-11-03']);
});

test('counts months with the other filters applied', async () => {
  const { journal, sea } = await createJournal();

  expect(
    await journal.countByMonth({ month: '2026-02', tagIds: [sea.id] }),
  ).toEqual({
    '2026-02': { entryCount: 1, photoCount: 0 },
    '2026-03': { entryCount: 1, photoCount: 2 },
  });
});

test('counts moods with the other filters applied', async () => {
  const { journal } = await createJournal();

  expect(await journal.countByMood({ moods: [2], month: '2026-03' })).toEqual({
    1: 0,
    2: 1,
    3: 0,
    4: 0,
    5: 2,
  });
});

test.each([
  ['any', 2],
  ['all', 1],
])(
  'with tagMatch %s, another tag counts %i',
  async (tagMatch, expectedCount) => {
    const { journal, sea, work } = await createJournal();

    const counts = await journal.countByTag({ tagIds: [sea.id], tagMatch });

    expect(counts).toEqual({ [sea.id]: 2, [work.id]: expectedCount });
  },
);

test('gives each calendar day its latest mood and a photo', async () => {
  const { journal, photos } = await createJournal();

  expect(await journal.getCalendarMonth({ month: '2026-03' })).toEqual({
    '2026-03-01': { entryCount: 2, mood: 2, photo: photos[0] },
    '2026-03-31': { entryCount: 1, mood: 5, photo: null },
  });
});

test('lists the photos of the results', async () => {
  const { journal, photos, ids } = await createJournal();

  expect(await journal.listPhotos({ moods: [5] })).toMatchObject({
    photos: photos.map(photo => ({
      ...photo,
      entryId: ids.B,
      day: '2026-03-01',
    })),
    nextCursor: null,
  });
});

test('finds neighbors within the results, even of an entry outside them', async () => {
  const { journal, ids } = await createJournal();

  expect(await journal.getAdjacentEntryIds(ids.C, { moods: [5] })).toEqual({
    previousId: ids.D,
    nextId: ids.B,
  });
  expect(await journal.getAdjacentEntryIds(ids.A, { sort: 'oldest' })).toEqual({
    previousId: null,
    nextId: ids.B,
  });
});

test('pages whole entries through an inclusive date range', async () => {
  const { journal } = await createJournal();
  const filter = { fromDay: '2026-03-01', toDay: '2026-03-31', sort: 'oldest' };

  const first = await journal.listFullEntries(filter, null, { pageSize: 2 });
  const second = await journal.listFullEntries(filter, first.nextCursor);

  expect(
    [...first.entries, ...second.entries].map(entry => entry.title),
  ).toEqual(['B', 'C', 'D']);
});

test('a page takes the same number of queries whatever its size', async () => {
  const { journal, platform } = await createJournal();
  async function countQueries(pageSize) {
    const previousCount = platform.database.getQueryCount();
    await journal.listEntries({}, null, { pageSize });
    return platform.database.getQueryCount() - previousCount;
  }

  expect([await countQueries(1), await countQueries(30)]).toEqual([2, 2]);
});

describe('On this day', () => {
  async function createMemories() {
    const services = await createTestServices();
    services.platform.clock.set('2027-02-28T23:00-05:00');
    await saveTitledEntries(services.journal, {
      Today: { createdAt: '2027-02-28T08:00-05:00' },
      'Last year': { createdAt: '2026-02-28T00:10+09:00' },
      'Leap day': { createdAt: '2024-02-29T12:00Z' },
      'Next day': { createdAt: '2026-03-01T12:00Z' },
    });
    return services;
  }

  test('lists earlier years, with 29 February on the 28th', async () => {
    const { journal } = await createMemories();

    expect(await journal.listOnThisDay()).toMatchObject([
      { title: 'Last year', yearsAgo: 1 },
      { title: 'Leap day', yearsAgo: 3 },
    ]);
  });

  test('stays dismissed only for the day', async () => {
    const { journal, platform } = await createMemories();

    journal.dismissOnThisDay();
    expect(await journal.listOnThisDay()).toEqual([]);

    platform.clock.set('2027-03-01T00:01-05:00');
    expect(await journal.listOnThisDay()).toMatchObject([
      { title: 'Next day' },
    ]);
  });
});
