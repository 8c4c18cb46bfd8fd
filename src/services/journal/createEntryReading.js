import { PAGE_SIZE } from '../../constants/journal';
import { listCollectionsByEntry } from '../../database/journal/collections';
import { listEntryKeys } from '../../database/journal/entryQueries';
import { getEntryRecords } from '../../database/journal/entryRecords';
import { getFavoriteRecords } from '../../database/journal/favorites';
import { listTagsByEntry } from '../../database/journal/tags';
import { getDateFields, getVisibleSyncState, loadPage } from './entryRows';

/** Reads whole entries, for the reader, the editor and export. */
export function createEntryReading({ database, photoFiles }) {
  async function loadEntries(ids) {
    const [records, tagsByEntry, favorites, collectionsByEntry] =
      await Promise.all([
        getEntryRecords(database, ids),
        listTagsByEntry(database, ids),
        getFavoriteRecords(database, ids),
        listCollectionsByEntry(database, ids),
      ]);

    async function toEntry(record) {
      const { id } = record;
      const tags = tagsByEntry[id] ?? [];
      const collections = collectionsByEntry[id] ?? [];
      const isFavorite = favorites.get(id)?.deletedAt === null;
      return {
        id,
        title: record.title,
        body: record.body,
        templateId: record.templateId,
        mood: record.mood,
        tagIds: tags.map(tag => tag.id),
        tags,
        photoIds: record.photoIds,
        photos: await Promise.all(record.photos.map(photoFiles.checkPhoto)),
        favorite: isFavorite,
        note: isFavorite ? favorites.get(id).note : '',
        collectionIds: collections.map(collection => collection.id),
        collectionNames: collections.map(collection => collection.name),
        ...getDateFields(record.createdAt),
        updatedAt: record.updatedAt,
        deletedAt: record.deletedAt,
        syncState: getVisibleSyncState(record.syncState),
        revision: record.revision,
      };
    }

    return Promise.all(
      ids
        .map(id => records.get(id))
        .filter(record => record && !record.isErased)
        .map(toEntry),
    );
  }

  return {
    async getEntry(id, { includeDeleted = false } = {}) {
      const [entry] = await loadEntries([id]);
      return entry && (includeDeleted || entry.deletedAt === null)
        ? entry
        : null;
    },

    async listFullEntries(filter = {}, cursor, { pageSize = PAGE_SIZE } = {}) {
      const { ids, nextCursor } = await loadPage(
        options => listEntryKeys(database, filter, options),
        cursor,
        pageSize,
      );
      return { entries: await loadEntries(ids), nextCursor };
    },
  };
}
