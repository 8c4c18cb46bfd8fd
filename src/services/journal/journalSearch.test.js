import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  listTitles,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';

async function countMatches(body, query) {
  const { journal } = await createTestServices();
  await journal.saveEntry({ body });
  return journal.countEntries({ query });
}

const MARKED_UP_BODY = '<p>caf&eacute; &amp; <b>sea</b>side</p><p>walk</p>';

test.each([
  ['今天去海边散步', '海边'],
  ['朝のコーヒーがおいしい', 'ｺｰﾋｰ'],
  ['ไปทะเลกับเพื่อน', 'ทะเล'],
  ['바다에서 산책', '바다'],
  ['iPhone手机', '手机'],
  ['Море', 'море'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Un café noir', 'cafe'],
  ['Un cafe\u0301 noir', ' CAFÉ '],
  ['Straße in Łódź', 'strasse lodz'],
  ['İstanbul', 'istanbul'],
  [MARKED_UP_BODY, 'café'],
  [MARKED_UP_BODY, 'seaside'],
  ['paid $5', '$'],
  ['100% calm', '%'],
  ['a-b', 'a-b'],
  ['don’t', "don't"],
  ["don't", 'don’t'],
  ['don’t', 'dont'],
  ['don´t', "don't"],
  ['light\0house', 'light\0house'],
  ['Hawaiʻi', 'hawaii'],
  ['light\u00adhouse', 'lighthouse'],
  ['l’été', 'ete'],
  ['morning ☕️', '☕'],
  ['the lighthouse keeper', 'keep light'],
  ['coffee first', '"coffee",'],
  ['this or that', 'this OR'],
])('%j is found by %j', async (body, query) => {
  expect(await countMatches(body, query)).toBe(1);
});

test.each([
  [MARKED_UP_BODY, 'amp'],
  [MARKED_UP_BODY, 'sidewalk'],
  ['paid $5', '"'],
  ['paid 5', '$5'],
  ['lighthouse', 'house'],
  ['coffee', 'coffee tea'],
  ['coffee', 'coffee OR tea'],
  ['大海。边上', '海边'],
  ['🇫🇷', '🇫🇮'],
  ['plain', '\u{1faff}'],
  ['plain', '§e'],
  ['<h3 data-prompt="">Grateful?</h3><p>Soup</p>', 'grateful'],
])('%j is not found by %j', async (body, query) => {
  expect(await countMatches(body, query)).toBe(0);
});

test.each([
  ['a Hebrew hyphen', 'בית־ספר חדש', 'בית־ספר'],
  ['one very long word', 'a'.repeat(90_000), 'a'.repeat(90_000)],
  ['a very long run', '海边'.repeat(2000), '海边'.repeat(2000)],
])('lists the result of a query with %s', async (_name, body, query) => {
  const { journal } = await createTestServices();
  await journal.saveEntry({ title: 'Found', body });

  expect(await listTitles(journal, { query })).toEqual(['Found']);
});

test('requires every word of a very long query', async () => {
  const { journal } = await createTestServices();
  const text = Array.from({ length: 5000 }, (_, index) => `w${index}x`).join(
    ' ',
  );
  await saveTitledEntries(journal, {
    Partial: { body: text },
    Whole: { body: `${text} last` },
  });

  expect(await listTitles(journal, { query: `${text} last` })).toEqual([
    'Whole',
  ]);
});

test('combines words from the title, text, tags and note', async () => {
  const { journal, favorites } = await createTestServices();
  const tag = await journal.createTag('Walks');
  const ids = await saveTitledEntries(journal, {
    Harbour: { body: 'pink', tagIds: [tag.id] },
  });
  await favorites.setNote(ids.Harbour, 'Stopped rushing');

  const { entries } = await journal.listEntries({
    query: 'harb pink walk rush',
  });

  expect(entries).toMatchObject([
    {
      titleHighlights: [[0, 7]],
      excerptHighlights: [[0, 4]],
      noteHighlights: [[8, 15]],
    },
  ]);
});

test('does not find text that an edit removed', async () => {
  const { journal } = await createTestServices();
  const { id } = await journal.saveEntry({ body: 'before' });

  await journal.saveEntry({ id, body: 'after' });

  expect(await journal.countEntries({ query: 'before' })).toBe(0);
});

test('offers to drop the filter that hides the results', async () => {
  const { journal } = await createTestServices();
  await saveTitledEntries(journal, { Tide: {}, Tides: {} });

  expect(
    await journal.getSearchSuggestions({
      query: 'tide',
      month: '2026-04',
      moods: [],
    }),
  ).toEqual({
    relaxations: [{ filterName: 'month', entryCount: 2 }],
    spelling: null,
  });
});

test.each([
  ['lighthuose', 'lighthouse'],
  ['kighthouse', 'lighthouse'],
  ['Old ligthouse', 'Old lighthouse'],
  ['ighthouse', 'lighthouse'],
  ['odl', 'old'],
  ['норе', 'море'],
  ['морк', 'море'],
])('corrects %j to %j', async (query, expectedQuery) => {
  const { journal } = await createTestServices();
  await journal.saveEntry({ body: 'The old lighthouse, море' });

  const { spelling } = await journal.getSearchSuggestions({ query });

  expect(spelling).toEqual({ query: expectedQuery, entryCount: 1 });
});

test('suggests no word of a deleted entry', async () => {
  const { journal } = await createTestServices();
  const { id } = await journal.saveEntry({ body: 'lighthouse' });
  await journal.deleteEntries({ entryIds: [id] });

  const { spelling } = await journal.getSearchSuggestions({
    query: 'lighthuose',
  });

  expect(spelling).toBeNull();
});

test('keeps recent searches once each, latest first, until cleared', async () => {
  const { journal } = await createTestServices();

  ['tide', 'soup', ' ', ' Tide '].forEach(journal.addRecentSearch);
  expect(journal.listRecentSearches()).toEqual(['Tide', 'soup']);

  journal.clearRecentSearches();
  expect(journal.listRecentSearches()).toEqual([]);
});
