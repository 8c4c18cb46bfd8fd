import groupBy from 'lodash/groupBy';
import { PHOTO_FIELDS } from './photos';
import {
  buildForRows,
  buildUpserts,
  queryByIds,
  SYNC_FIELDS,
  toSyncColumns,
} from './sql';

export const getCollectionItemId = (collectionId, entryId) =>
  `${collectionId}:${entryId}`;

/** Every stored collection in the user's order, deleted ones included. */
export function listCollectionRecords(database) {
  return database.query(
    `SELECT id, name, color, cover_photo_id AS coverPhotoId, position, ${SYNC_FIELDS}
    FROM collections ORDER BY position, id`,
  );
}

export function buildCollectionWrites(collections) {
  return buildUpserts(
    'collections',
    collections.map(collection => ({
      id: collection.id,
      name: collection.name,
      color: collection.color,
      cover_photo_id: collection.coverPhotoId,
      position: collection.position,
      ...toSyncColumns(collection),
    })),
  );
}

/**
 * Lists collections with their counts and covers. A chosen cover applies only
 * while its entry is in the collection.
 */
export async function listCollectionSummaries(database) {
  const rows = await database.query(
    `SELECT id, name, color, cover_photo_id AS coverPhotoId,
      (SELECT count(*) FROM visible_collection_items
        WHERE collection_id = collections.id) AS entryCount,
      ifnull(
        (SELECT photo_id FROM photo_references
          CROSS JOIN visible_collection_items ON entry_id = owner_id
          WHERE photo_id = cover_photo_id AND collection_id = collections.id),
        (SELECT photo_id FROM visible_collection_items AS items
          CROSS JOIN photo_references ON owner_id = entry_id AND photo_references.position = 0
          WHERE collection_id = collections.id
          ORDER BY items.position, entry_id LIMIT 1)
      ) AS shownPhotoId
    FROM collections WHERE deleted_at IS NULL ORDER BY position, id`,
  );
  const photos = await queryByIds(
    database,
    rows.map(row => row.shownPhotoId).filter(Boolean),
    list => `SELECT ${PHOTO_FIELDS} FROM photos WHERE id IN (${list})`,
  );
  return rows.map(({ shownPhotoId, ...collection }) => ({
    ...collection,
    coverPhoto: photos.find(photo => photo.id === shownPhotoId) ?? null,
  }));
}

/** Returns `{ [entryId]: [{ id, name }] }` of the collections holding each. */
export async function listCollectionsByEntry(database, entryIds) {
  const rows = await queryByIds(
    database,
    entryIds,
    list => `SELECT entry_id AS entryId, id, name FROM visible_collection_items
      CROSS JOIN collections ON id = collection_id
      WHERE entry_id IN (${list}) AND deleted_at IS NULL
      ORDER BY collections.position, id`,
  );
  return groupBy(rows, 'entryId');
}

/** Lists `{ id, position }` of a collection's entries in its own order. */
export function listCollectionEntries(database, collectionId) {
  return database.query(
    `SELECT entry_id AS id, position FROM visible_collection_items
    WHERE collection_id = ? ORDER BY position, entry_id`,
    [collectionId],
  );
}

/** Counts removed items too, so that Undo finds their positions free. */
export async function getLastItemPosition(database, collectionId) {
  const [{ position }] = await database.query(
    'SELECT max(position) AS position FROM collection_items WHERE collection_id = ?',
    [collectionId],
  );
  return position;
}

/** Lists `{ id, isVisible }`. A deleted collection keeps its items for Undo. */
export function listItemsOfEntries(database, entryIds) {
  return queryByIds(
    database,
    entryIds,
    list => `SELECT id, collection_id NOT IN (
        SELECT id FROM collections WHERE deleted_at IS NOT NULL) AS isVisible
      FROM collection_items WHERE entry_id IN (${list}) AND deleted_at IS NULL`,
  );
}

/** Adds or moves each entry of `[{ id, position }]` as a local change. */
export function buildItemPlacements(collectionId, placements, nowMs) {
  return buildForRows(
    placements.map(({ id, position }) => [
      getCollectionItemId(collectionId, id),
      collectionId,
      id,
      position,
      nowMs,
    ]),
    values => `INSERT INTO collection_items
        (id, collection_id, entry_id, position, updated_at) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET position = excluded.position,
        deleted_at = NULL, sync_state = 'pending',
        updated_at = MAX(excluded.updated_at, updated_at + 1)`,
  );
}

export function buildItemWrites(items) {
  return buildUpserts(
    'collection_items',
    items.map(item => ({
      id: item.id,
      collection_id: item.collectionId,
      entry_id: item.entryId,
      position: item.position,
      ...toSyncColumns(item),
    })),
  );
}
