import groupBy from 'lodash/groupBy';
import {
  buildPhotoReferences,
  buildPhotoRemovals,
  listPhotosByOwner,
} from './photos';
import { createSearchTerms } from './searchIndex';
import { allocateSortKeys } from './sortKeyAllocation';
import {
  buildForIds,
  buildForRows,
  buildUpserts,
  MARK_CHANGED,
  queryByIds,
  queryIds,
  SYNC_FIELDS,
  toSyncColumns,
} from './sql';

/** Returns a Map from ID to the entry as stored, deleted ones included. */
export async function getEntryRecords(database, ids) {
  const [rows, tagRows, photosByOwner] = await Promise.all([
    queryByIds(
      database,
      ids,
      list => `SELECT id, title, ifnull(html, '') AS body, ifnull(text, '') AS text,
          template_id AS templateId, mood, created_at AS createdAt,
          created_at_ms AS createdAtMs, revision, is_erased AS isErased, ${SYNC_FIELDS}
        FROM entries LEFT JOIN entry_bodies ON entry_id = id WHERE id IN (${list})`,
    ),
    queryByIds(
      database,
      ids,
      list => `SELECT entry_id AS entryId, tag_id AS tagId FROM entry_tags
        WHERE entry_id IN (${list}) ORDER BY position`,
    ),
    listPhotosByOwner(database, ids),
  ]);
  const tagRowsByEntry = groupBy(tagRows, 'entryId');
  return new Map(
    rows.map(row => {
      const photos = photosByOwner[row.id] ?? [];
      const record = {
        ...row,
        isErased: row.isErased === 1,
        tagIds: (tagRowsByEntry[row.id] ?? []).map(({ tagId }) => tagId),
        photoIds: photos.map(photo => photo.id),
        photos,
      };
      return [row.id, record];
    }),
  );
}

const buildTagRemoval = entryIds =>
  buildForIds(
    entryIds,
    list => `DELETE FROM entry_tags WHERE entry_id IN (${list})`,
  );

function toEntryColumns(record) {
  return {
    id: record.id,
    title: record.title,
    template_id: record.templateId,
    mood: record.mood,
    created_at: record.createdAt,
    created_at_ms: record.createdAtMs,
    photo_count: record.photoIds.length,
    revision: record.revision,
    is_erased: 0,
    ...toSyncColumns(record),
  };
}

/**
 * Builds the statements that store complete `records`, from one save to a
 * batch of 1,000. `previousRecords` is from `getEntryRecords`.
 */
export async function buildEntryWrites(database, records, previousRecords) {
  const sortKeys = await allocateSortKeys(
    database,
    records.filter(
      ({ id, createdAtMs }) =>
        previousRecords.get(id)?.createdAtMs !== createdAtMs,
    ),
  );
  const rows = records.map(toEntryColumns);
  return [
    ...buildUpserts(
      'entries',
      rows
        .filter(({ id }) => sortKeys.has(id))
        .map(row => ({ ...row, sort_key: sortKeys.get(row.id) })),
    ),
    ...buildUpserts(
      'entries',
      rows.filter(({ id }) => !sortKeys.has(id)),
    ),
    ...buildUpserts(
      'entry_bodies',
      records.map(({ id, title, body, text }) => ({
        entry_id: id,
        text,
        search_terms: createSearchTerms(`${title}\n${text}`),
        html: body,
      })),
      'entry_id',
    ),
    ...buildTagRemoval(records.map(({ id }) => id)),
    ...buildForRows(
      records.flatMap(({ id, tagIds }) =>
        tagIds.map((tagId, position) => [id, tagId, position]),
      ),
      values =>
        `INSERT INTO entry_tags (entry_id, tag_id, position) VALUES ${values}`,
    ),
    ...buildPhotoReferences(records),
  ];
}

/** Filters `ids` to the entries that are in Recently deleted, or are live. */
export function filterEntryIds(database, ids, { isDeleted }) {
  return queryIds(
    database,
    ids,
    list => `SELECT id FROM entries WHERE id IN (${list}) AND is_erased = 0
      AND deleted_at IS ${isDeleted ? 'NOT NULL' : 'NULL'}`,
  );
}

export function buildMarkEntriesChanged(ids, nowMs) {
  return buildForIds(
    ids,
    list => `UPDATE entries SET ${MARK_CHANGED} WHERE id IN (${list})`,
    [nowMs],
  );
}

/** Removes the content of deleted entries and keeps their tombstones. */
export function buildEntryErasure(ids) {
  return [
    ...buildForIds(
      ids,
      list => `UPDATE entries SET is_erased = 1, title = '', template_id = NULL,
        mood = NULL, photo_count = 0 WHERE id IN (${list})`,
    ),
    ...buildForIds(
      ids,
      list => `DELETE FROM entry_bodies WHERE entry_id IN (${list})`,
    ),
    ...buildTagRemoval(ids),
    ...buildPhotoRemovals(ids),
  ];
}

const IS_RECENTLY_DELETED = 'deleted_at IS NOT NULL AND is_erased = 0';

/** Lists `{ id, deletedAt }` after `cursor`, latest deletion first. */
export function listDeletedEntryKeys(database, { cursor, limit = -1 } = {}) {
  const { deletedAt = Number.MAX_SAFE_INTEGER, id = '' } = cursor ?? {};
  return database.query(
    `SELECT id, deleted_at AS deletedAt FROM entries
    WHERE ${IS_RECENTLY_DELETED} AND (deleted_at, id) < (CAST(? AS INTEGER), ?)
    ORDER BY deleted_at DESC, id DESC LIMIT ?`,
    [deletedAt, id, limit],
  );
}

export async function countDeletedEntries(database) {
  const [{ count }] = await database.query(
    `SELECT count(*) AS count FROM entries WHERE ${IS_RECENTLY_DELETED}`,
  );
  return count;
}
