import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  importTestPhoto,
  listTitles,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';

async function createCollection() {
  const services = await createTestServices();
  const { journal, favorites } = services;
  const photos = [
    await importTestPhoto(services),
    await importTestPhoto(services),
  ];
  const ids = await saveTitledEntries(journal, {
    A: { photoIds: [photos[0].id] },
    B: { photoIds: [photos[1].id], body: 'tide' },
    C: { body: 'tide' },
    D: {},
  });
  const { id } = await favorites.createCollection('By the sea');
  await favorites.addToCollection(id, { entryIds: [ids.C, ids.A, ids.B] });
  const listMembers = filter =>
    listTitles(journal, { collectionId: id, sort: 'manual', ...filter });
  return { ...services, id, ids, photos, listMembers };
}

describe('favorites', () => {
  test('a heart does not touch the entry record', async () => {
    const { journal, favorites, ids, platform } = await createCollection();
    const entry = await journal.getEntry(ids.D);
    platform.clock.advance(1000);

    await favorites.setFavorite({ entryIds: [ids.D] }, true);

    expect(await journal.getEntry(ids.D)).toEqual({ ...entry, favorite: true });
  });

  test('undoing a bulk heart keeps the earlier favorites', async () => {
    const { journal, favorites } = await createCollection();
    const { undo, entryCount } = await favorites.setFavorite(
      { filter: {} },
      true,
    );

    await undo();

    expect(entryCount).toBe(1);
    expect(await listTitles(journal, { favorite: true })).toEqual([
      'C',
      'B',
      'A',
    ]);
  });

  test('removing a heart leaves the collections, and a new heart does not return', async () => {
    const { favorites, ids, listMembers } = await createCollection();

    await favorites.setFavorite({ entryIds: [ids.A] }, false);
    await favorites.setFavorite({ entryIds: [ids.A] }, true);

    expect(await listMembers()).toEqual(['C', 'B']);
  });

  test('undo restores the position and the note', async () => {
    const { journal, favorites, ids, listMembers } = await createCollection();
    await favorites.setNote(ids.A, 'It matters');
    const { undo } = await favorites.setFavorite({ entryIds: [ids.A] }, false);

    await undo();

    expect(await listMembers()).toEqual(['C', 'A', 'B']);
    expect((await journal.getEntry(ids.A)).note).toBe('It matters');
  });

  test('rejects a note on a deleted entry', async () => {
    const { journal, favorites, ids } = await createCollection();
    await journal.deleteEntries({ entryIds: [ids.D] });

    await expect(favorites.setNote(ids.D, 'Late')).rejects.toMatchObject({
      code: 'entryNotFound',
    });
  });

  test('rejects a note over 140 characters', async () => {
    const { favorites, ids } = await createCollection();

    await expect(
      favorites.setNote(ids.A, 'a'.repeat(141)),
    ).rejects.toMatchObject({ code: 'noteTooLong' });
  });
});

describe('collection items', () => {
  test('can be sorted by date and searched', async () => {
    const { listMembers } = await createCollection();

    expect(await listMembers({ sort: 'oldest' })).toEqual(['A', 'B', 'C']);
    expect(await listMembers({ query: 'tide' })).toEqual(['C', 'B']);
  });

  test('a move rewrites one record', async () => {
    const { favorites, database, id, ids, listMembers } =
      await createCollection();
    await database.executeBatch([
      ["UPDATE collection_items SET sync_state = 'synced'", []],
    ]);

    await favorites.moveEntry(id, ids.B, { afterId: null });

    expect(await listMembers()).toEqual(['B', 'C', 'A']);
    expect(
      await database.query(
        "SELECT entry_id FROM collection_items WHERE sync_state = 'pending'",
      ),
    ).toEqual([{ entry_id: ids.B }]);
  });

  test('previous and next follow the collection’s order', async () => {
    const { journal, id, ids } = await createCollection();

    expect(
      await journal.getAdjacentEntryIds(ids.A, {
        collectionId: id,
        sort: 'manual',
      }),
    ).toEqual({ previousId: ids.C, nextId: ids.B });
  });

  test('undoing an addition also removes the heart that it set', async () => {
    const { journal, favorites, id, listMembers } = await createCollection();
    const { undo } = await favorites.addToCollection(id, { filter: {} });
    expect(await listMembers()).toEqual(['C', 'A', 'B', 'D']);

    await undo();

    expect(await listMembers()).toEqual(['C', 'A', 'B']);
    expect(await journal.countEntries({ favorite: true })).toBe(3);
  });

  test('a removal keeps the heart and can be undone', async () => {
    const { journal, favorites, id, ids, listMembers } =
      await createCollection();

    const { undo } = await favorites.removeFromCollection(id, {
      entryIds: [ids.A],
    });
    expect(await journal.getEntry(ids.A)).toMatchObject({
      favorite: true,
      collectionIds: [],
    });

    await undo();
    expect(await listMembers()).toEqual(['C', 'A', 'B']);
  });
});

describe('undo after another change', () => {
  test('of an addition leaves the entry in a collection that it joined since', async () => {
    const { journal, favorites, id, ids } = await createCollection();
    const other = await favorites.createCollection('Other');
    const selection = { entryIds: [ids.D] };
    const { undo } = await favorites.addToCollection(id, selection);
    await favorites.addToCollection(other.id, selection);

    await undo();

    expect((await journal.getEntry(ids.D)).collectionIds).toEqual([other.id]);
  });

  test('of a removal brings back an entry that lost its heart since', async () => {
    const { favorites, id, ids, listMembers } = await createCollection();
    const selection = { entryIds: [ids.A] };
    const { undo } = await favorites.removeFromCollection(id, selection);
    await favorites.setFavorite(selection, false);

    await undo();

    expect(await listMembers()).toEqual(['C', 'A', 'B']);
  });

  test('of a collection’s deletion omits an entry that lost its heart since', async () => {
    const { favorites, id, ids, listMembers } = await createCollection();
    const { undo } = await favorites.deleteCollection(id);
    await favorites.setFavorite({ entryIds: [ids.A] }, false);

    await undo();
    await favorites.setFavorite({ entryIds: [ids.A] }, true);

    expect(await listMembers()).toEqual(['C', 'B']);
  });
});

describe('collections', () => {
  test('the cover is the chosen photo, else the first, else none', async () => {
    const { journal, favorites, id, ids, photos } = await createCollection();

    const chosen = await favorites.updateCollection(id, {
      coverPhotoId: photos[1].id,
    });
    expect(chosen).toMatchObject({ coverPhoto: photos[1], entryCount: 3 });

    await journal.deleteEntries({ entryIds: [ids.B] });
    expect(await favorites.getCollection(id)).toMatchObject({
      coverPhoto: photos[0],
      entryCount: 2,
    });

    await journal.deleteEntries({ entryIds: [ids.A] });
    expect((await favorites.getCollection(id)).coverPhoto).toBeNull();
  });

  test.each([
    ['collectionNameTaken', ' BY THE SEA'],
    ['collectionNameEmpty', ' '],
    ['collectionNameTooLong', 'a'.repeat(31)],
  ])('rejects a name with %s', async (code, name) => {
    const { favorites } = await createCollection();

    await expect(favorites.createCollection(name)).rejects.toMatchObject({
      code,
    });
  });

  test('can be renamed and reordered', async () => {
    const { favorites, id } = await createCollection();
    const other = await favorites.createCollection('Other');

    await favorites.updateCollection(id, { name: 'by the Sea' });
    await favorites.moveCollection(id, { afterId: other.id });

    expect(await favorites.listCollections()).toMatchObject([
      { name: 'Other' },
      { name: 'by the Sea' },
    ]);
  });

  test('deleting one keeps its entries as favorites and can be undone', async () => {
    const { journal, favorites, id } = await createCollection();

    const { undo } = await favorites.deleteCollection(id);
    expect(await favorites.listCollections()).toEqual([]);
    expect(await journal.countEntries({ favorite: true })).toBe(3);

    await undo();
    expect(await favorites.listCollections()).toMatchObject([
      { id, entryCount: 3 },
    ]);
  });
});
