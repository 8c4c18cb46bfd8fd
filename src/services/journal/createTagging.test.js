import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  listTitles,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';

async function createTaggedJournal() {
  const services = await createTestServices();
  const { journal } = services;
  const beach = await journal.createTag('Beach');
  const sea = await journal.createTag('Sea');
  const ids = await saveTitledEntries(journal, {
    X: { tagIds: [beach.id] },
    Y: { tagIds: [beach.id, sea.id] },
    Z: {},
  });
  return { ...services, beach, sea, ids };
}

async function getTagCounts(journal) {
  const tags = await journal.listTags();
  return tags.map(tag => [tag.name, tag.entryCount]);
}

test.each([
  ['Été', ' ÉTÉ '],
  ['Été', 'E\u0301te\u0301'],
  ['Море', 'МОРЕ'],
  ['Straße', 'STRASSE'],
  ['İstanbul', 'istanbul'],
  ['Mum’s', "mum's"],
  ['❤\ufe0f', '❤'],
  ['Big days', 'big   days'],
])('the tag %j is reused for %j', async (name, otherName) => {
  const { journal } = await createTestServices();
  const tag = await journal.createTag(name);

  expect(await journal.createTag(otherName)).toEqual(tag);
});

test.each([
  ['tagNameEmpty', '  '],
  ['tagNameEmpty', '\u200b'],
  ['tagNameTooLong', 'a'.repeat(31)],
])('rejects a name with %s', async (code, name) => {
  const { journal } = await createTestServices();

  await expect(journal.createTag(name)).rejects.toMatchObject({ code });
});

test('two spellings of a name give one tag with both entries', async () => {
  const { journal } = await createTestServices();

  for (const name of ['Été', ' ÉTÉ ']) {
    await journal.saveEntry({ tagIds: [(await journal.createTag(name)).id] });
  }

  expect(await getTagCounts(journal)).toEqual([['Été', 2]]);
});

test('renames a tag to another case of its name', async () => {
  const { journal, beach } = await createTaggedJournal();

  expect(await journal.updateTag(beach.id, { name: 'beach' })).toEqual({
    ...beach,
    name: 'beach',
  });
});

test('names the other tag when a name is taken', async () => {
  const { journal, beach, sea } = await createTaggedJournal();

  await expect(
    journal.updateTag(beach.id, { name: 'SEA' }),
  ).rejects.toMatchObject({
    code: 'tagNameTaken',
    details: { tagId: sea.id, name: 'Sea' },
  });
});

test('search follows a renamed tag', async () => {
  const { journal, beach } = await createTaggedJournal();

  await journal.updateTag(beach.id, { name: 'Coast' });

  expect(await listTitles(journal, { query: 'coast' })).toEqual(['Y', 'X']);
  expect(await listTitles(journal, { query: 'beach' })).toEqual([]);
});

test('a merge gives each entry the target once, without stamping it', async () => {
  const { journal, beach, sea, ids } = await createTaggedJournal();
  const { updatedAt } = await journal.getEntry(ids.Y);

  await journal.mergeTags(beach.id, sea.id);

  expect(await getTagCounts(journal)).toEqual([['Sea', 2]]);
  expect(await journal.countByTag({})).toEqual({ [sea.id]: 2 });
  expect(await journal.getEntry(ids.Y)).toMatchObject({
    tags: [sea],
    updatedAt,
  });
});

test('deleting a tag keeps its entries', async () => {
  const { journal, beach } = await createTaggedJournal();

  await journal.deleteTag(beach.id);

  expect(await getTagCounts(journal)).toEqual([['Sea', 1]]);
  expect(await listTitles(journal)).toEqual(['Z', 'Y', 'X']);
  expect(await listTitles(journal, { query: 'beach' })).toEqual([]);
});

test.each(['mergeTags', 'deleteTag'])('undoes %s', async methodName => {
  const { journal, beach, sea } = await createTaggedJournal();
  const { undo } = await journal[methodName](beach.id, sea.id);

  await undo();

  expect(await getTagCounts(journal)).toEqual([
    ['Beach', 2],
    ['Sea', 1],
  ]);
});

test('tags every result except the excluded ones', async () => {
  const { journal, sea, ids } = await createTaggedJournal();

  const { entryCount } = await journal.addTags(
    { filter: {}, excludedIds: [ids.X] },
    [sea.id],
  );

  expect(entryCount).toBe(1);
  expect(await listTitles(journal, { tagIds: [sea.id] })).toEqual(['Z', 'Y']);
});

test('undoing a bulk tag keeps it on the entries that had it', async () => {
  const { journal, sea } = await createTaggedJournal();
  const { undo } = await journal.addTags({ filter: {} }, [sea.id]);

  await undo();

  expect(await listTitles(journal, { tagIds: [sea.id] })).toEqual(['Y']);
});
