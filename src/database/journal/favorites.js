import { createSearchTerms } from './searchIndex';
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

/** Returns a Map from entry ID to its favorite, removed ones included. */
export async function getFavoriteRecords(database, entryIds) {
  const rows = await queryByIds(
    database,
    entryIds,
    list =>
      `SELECT id, note, ${SYNC_FIELDS} FROM favorites WHERE id IN (${list})`,
  );
  return new Map(rows.map(row => [row.id, row]));
}

export function filterFavoriteIds(database, entryIds) {
  return queryIds(
    database,
    entryIds,
    list =>
      `SELECT id FROM favorites WHERE id IN (${list}) AND deleted_at IS NULL`,
  );
}

export function buildFavoriteWrites(favorites) {
  return buildUpserts(
    'favorites',
    favorites.map(favorite => ({
      id: favorite.id,
      note: favorite.note,
      search_terms: createSearchTerms(favorite.note),
      ...toSyncColumns(favorite),
    })),
  );
}

/** An entry that was a favorite before gets its note back. */
export function buildFavoriteAdditions(entryIds, nowMs) {
  return buildForRows(
    entryIds.map(id => [id, nowMs]),
    values => `INSERT INTO favorites (id, updated_at) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET deleted_at = NULL, sync_state = 'pending',
        updated_at = MAX(excluded.updated_at, updated_at + 1)`,
  );
}

/**
 * A note is the user's writing, so it goes when its entry is erased. With
 * `keepsSyncedNotes`, one that the server holds waits for the server's purge.
 */
export function buildNoteErasure(
  entryIds,
  nowMs,
  { keepsSyncedNotes = false } = {},
) {
  return buildForIds(
    entryIds,
    list => `UPDATE favorites SET note = '', search_terms = '', ${MARK_CHANGED}
      WHERE note != '' AND id IN (${list}) ${keepsSyncedNotes ? 'AND base_version = 0' : ''}`,
    [nowMs],
  );
}
