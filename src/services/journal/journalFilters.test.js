import fc from 'fast-check';
import { createTestServices } from '../../../dev/testing/createTestServices';

const WORDS = ['sea', 'seal', 'coffee', 'café', 'море', '海边', '$5'];
const QUERY_MATCHES = {
  sea: ['sea', 'seal'],
  SEAL: ['seal'],
  cafe: ['café'],
  c: ['coffee', 'café'],
  мо: ['море'],
  海: ['海边'],
  $: ['$5'],
};
// Few distinct values, so that many entries share an instant.
const TIMESTAMPS = [
  '2026-02-28T23:30:00Z',
  '2026-03-01T07:30:00+08:00',
  '2026-03-01T07:30:00.001+08:00',
  '2026-02-28T22:00:00-05:00',
  '2026-03-15T12:00:00+01:00',
  '1969-07-20T20:17:00Z',
];
const TAG_INDEXES = [0, 1, 2];

const entryArbitrary = fc.record({
  words: fc.subarray(WORDS),
  mood: fc.constantFrom(null, 1, 2, 3),
  tagIndexes: fc.subarray(TAG_INDEXES),
  favorite: fc.boolean(),
  createdAt: fc.constantFrom(...TIMESTAMPS),
  isDeleted: fc.constantFrom(false, false, false, true),
});
const filterArbitrary = fc.record({
  queryWords: fc.subarray(Object.keys(QUERY_MATCHES), { maxLength: 2 }),
  favorite: fc.constantFrom(false, false, true),
  tagIndexes: fc.subarray(TAG_INDEXES),
  tagMatch: fc.constantFrom('any', 'all'),
  moods: fc.subarray([1, 2, 3]),
  month: fc.constantFrom(null, null, '2026-02', '2026-03'),
  sort: fc.constantFrom('newest', 'oldest'),
  pageSize: fc.integer({ min: 1, max: 7 }),
});

function isMatch(entry, filter) {
  const hasTag = tagIndex => entry.tagIndexes.includes(tagIndex);
  const matchesTags =
    filter.tagMatch === 'all'
      ? filter.tagIndexes.every(hasTag)
      : filter.tagIndexes.length === 0 || filter.tagIndexes.some(hasTag);
  return (
    !entry.isDeleted &&
    matchesTags &&
    filter.queryWords.every(queryWord =>
      QUERY_MATCHES[queryWord].some(word => entry.words.includes(word)),
    ) &&
    (!filter.favorite || entry.favorite) &&
    (filter.moods.length === 0 || filter.moods.includes(entry.mood)) &&
    (!filter.month || entry.createdAt.startsWith(filter.month))
  );
}

function filterInMemory(entries, filter) {
  const ids = entries
    .filter(entry => isMatch(entry, filter))
    .sort(
      (left, right) =>
        Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
        (left.id < right.id ? -1 : 1),
    )
    .map(entry => entry.id);
  return filter.sort === 'oldest' ? ids : ids.reverse();
}

async function listAllIds(journal, filter, cursor) {
  const { entries, nextCursor } = await journal.listEntries(filter, cursor, {
    pageSize: filter.pageSize,
  });
  const ids = entries.map(entry => entry.id);
  return nextCursor
    ? [...ids, ...(await listAllIds(journal, filter, nextCursor))]
    : ids;
}

async function createJournal(generatedEntries) {
  const { journal } = await createTestServices();
  const tags = await Promise.all(['x', 'y', 'z'].map(journal.createTag));
  const getTagIds = ({ tagIndexes }) => tagIndexes.map(index => tags[index].id);
  const entries = [];
  for (const entry of generatedEntries) {
    const { id } = await journal.saveEntry({
      ...entry,
      body: `<p>${entry.words.join(' ')}</p>`,
      tagIds: getTagIds(entry),
    });
    entries.push({ ...entry, id });
  }
  await journal.deleteEntries({
    entryIds: entries.filter(entry => entry.isDeleted).map(entry => entry.id),
  });
  return { journal, entries, getTagIds };
}

test('any filter, paged to the end, equals an in-memory filter', async () => {
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { minLength: 30, maxLength: 80 }),
    fc.array(filterArbitrary, { minLength: 30, maxLength: 30 }),
    async (generatedEntries, generatedFilters) => {
      const { journal, entries, getTagIds } =
        await createJournal(generatedEntries);
      for (const generatedFilter of generatedFilters) {
        const filter = {
          ...generatedFilter,
          query: generatedFilter.queryWords.join(' '),
          tagIds: getTagIds(generatedFilter),
        };
        const expectedIds = filterInMemory(entries, filter);

        expect(await listAllIds(journal, filter)).toEqual(expectedIds);
        expect(await journal.countEntries(filter)).toBe(expectedIds.length);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
});

test.each([
  ['ascending', index => index],
  ['descending', index => 9999 - index],
  ['converging', index => (index % 2 === 0 ? index : 9999 - index)],
])(
  'orders entries of one instant by ID when they arrive in %s order',
  async (_, getNumber) => {
    const { journal } = await createTestServices();
    const ids = Array.from({ length: 150 }, (__, index) =>
      String(getNumber(index)).padStart(4, '0'),
    );
    await journal.saveEntry({
      id: 'later',
      createdAt: '2026-03-01T10:00:00.001Z',
    });
    await journal.saveEntry({
      id: 'earlier',
      createdAt: '2026-03-01T09:59:59.999Z',
    });

    for (const id of ids) {
      await journal.saveEntry({
        id,
        title: 'tie',
        createdAt: '2026-03-01T10:00Z',
      });
    }

    expect(await journal.listEntryIds({ sort: 'oldest' })).toEqual([
      'earlier',
      ...ids.sort(),
      'later',
    ]);
    expect(await journal.countEntries({ query: 'tie' })).toBe(150);
  },
);

test('imports thousands of entries of one instant in ID order', async () => {
  const { journal } = await createTestServices();

  await journal.importEntries(
    Array.from({ length: 3000 }, () => ({ createdAt: '2026-03-01T10:00Z' })),
  );

  const ids = await journal.listEntryIds({ sort: 'oldest' });
  expect(ids).toHaveLength(3000);
  expect(ids).toEqual([...ids].sort());
});
