import {
  listIndexedTagCounts,
  matchesEveryEntry,
  selectMatchingKeys,
} from './searchIndex';
import { selectNeighborKey } from './sortKeyAllocation';

// An entry's key is `{ id, createdAtMs }`, or `{ id, position }` in a
// collection's own order. A page's cursor is the key of its last entry, and
// stays valid when that entry changes or goes.

const isManualOrder = filter =>
  filter.sort === 'manual' && Boolean(filter.collectionId);

function listKeysByTime(database, filter, { cursor, limit, isReversed }) {
  const isAscending = (filter.sort === 'oldest') !== isReversed;
  const direction = isAscending ? 'ASC' : 'DESC';
  const matches = selectMatchingKeys(filter);
  const cursorCondition = isAscending
    ? `AND docid >= ifnull(${selectNeighborKey('>', '?', '?')}, ${Number.MAX_SAFE_INTEGER})`
    : `AND docid <= ifnull(${selectNeighborKey('<', '?', '?')}, 0)`;
  return database.query(
    `SELECT id, created_at_ms AS createdAtMs FROM entries WHERE sort_key IN (
      ${matches.sql} ${cursor ? cursorCondition : ''}
      ORDER BY docid ${direction} LIMIT ?)
    ORDER BY sort_key ${direction}`,
    [
      ...matches.parameters,
      ...(cursor ? [cursor.createdAtMs, cursor.id] : []),
      limit,
    ],
  );
}

function listKeysByPosition(database, filter, { cursor, limit, isReversed }) {
  const direction = isReversed ? 'DESC' : 'ASC';
  const matches = selectMatchingKeys(filter);
  const cursorCondition = `AND (position, entry_id) ${isReversed ? '<' : '>'} (?, ?)`;
  return database.query(
    `SELECT entry_id AS id, position FROM visible_collection_items
    WHERE collection_id = ? AND +sort_key IN (${matches.sql})
      ${cursor ? cursorCondition : ''}
    ORDER BY position ${direction}, entry_id ${direction} LIMIT ?`,
    [
      filter.collectionId,
      ...matches.parameters,
      ...(cursor ? [cursor.position, cursor.id] : []),
      limit,
    ],
  );
}

/** Lists the keys of the entries that pass `filter`, in its sort order. */
export function listEntryKeys(
  database,
  filter,
  { cursor = null, limit = -1, isReversed = false } = {},
) {
  const listKeys = isManualOrder(filter) ? listKeysByPosition : listKeysByTime;
  return listKeys(database, filter, { cursor, limit, isReversed });
}

/** The key of one entry in the order of `filter`, whether or not it passes. */
export async function getEntryKey(database, filter, entryId) {
  const [key] = isManualOrder(filter)
    ? await database.query(
        `SELECT entry_id AS id, position FROM collection_items
        WHERE collection_id = ? AND entry_id = ?`,
        [filter.collectionId, entryId],
      )
    : await database.query(
        'SELECT id, created_at_ms AS createdAtMs FROM entries WHERE id = ?',
        [entryId],
      );
  return key ?? null;
}

export async function countMatchingEntries(database, filter) {
  const { sql, parameters } = selectMatchingKeys(filter);
  const [{ count }] = await database.query(
    `SELECT count(*) AS count FROM (${sql})`,
    parameters,
  );
  return count;
}

/** Runs `createSql` with a FROM clause of the entries that pass `filter`. */
function aggregateEntries(database, filter, createSql) {
  const { sql, parameters } = selectMatchingKeys(filter);
  return database.query(
    createSql(`(${sql}) CROSS JOIN entries ON sort_key = docid`),
    parameters,
  );
}

export function listMonthCounts(database, filter) {
  return aggregateEntries(
    database,
    filter,
    source => `SELECT substr(created_at, 1, 7) AS month, count(*) AS entryCount,
        sum(photo_count) AS photoCount
      FROM ${source} GROUP BY month`,
  );
}

export function listMoodCounts(database, filter) {
  return aggregateEntries(
    database,
    filter,
    source =>
      `SELECT mood, count(*) AS entryCount FROM ${source} GROUP BY mood`,
  );
}

export async function listTagCounts(database, filter) {
  if (matchesEveryEntry(filter)) {
    const rows = await listIndexedTagCounts(database);
    return rows.filter(row => row.entryCount > 0);
  }
  return aggregateEntries(
    database,
    filter,
    source => `SELECT canonical_id AS tagId, count(DISTINCT sort_key) AS entryCount
      FROM ${source}
      CROSS JOIN entry_tags ON entry_id = entries.id
      CROSS JOIN tags ON tags.id = tag_id
      WHERE canonical_id IS NOT NULL GROUP BY canonical_id`,
  );
}

/** Lists each entry's day, mood and photo count, newest first. */
export function listCalendarEntries(database, filter) {
  return aggregateEntries(
    database,
    filter,
    source => `SELECT id, substr(created_at, 1, 10) AS day, mood,
        photo_count AS photoCount
      FROM ${source} ORDER BY sort_key DESC`,
  );
}
