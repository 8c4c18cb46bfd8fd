import chunk from 'lodash/chunk';

// Android allows 999 parameters; the rest are left for the statement's own.
const MAX_LIST_LENGTH = 900;

/** For UPDATE: marks a row as changed locally. Its parameter is the time. */
export const MARK_CHANGED =
  "updated_at = MAX(?, updated_at + 1), sync_state = 'pending'";

const createPlaceholders = values => values.map(() => '?').join(', ');

/**
 * Builds one `[sql, parameters]` for each chunk of `ids`. `createSql` receives
 * the placeholder list, which must follow those of `leadingParameters`.
 */
export function buildForIds(ids, createSql, leadingParameters = []) {
  return chunk(ids, MAX_LIST_LENGTH).map(idChunk => [
    createSql(createPlaceholders(idChunk)),
    [...leadingParameters, ...idChunk],
  ]);
}

export async function queryAll(database, statements) {
  const rowLists = await Promise.all(
    statements.map(([sql, parameters]) => database.query(sql, parameters)),
  );
  return rowLists.flat();
}

export function queryByIds(database, ids, createSql, leadingParameters) {
  return queryAll(database, buildForIds(ids, createSql, leadingParameters));
}

export async function queryIds(database, ids, createSql, leadingParameters) {
  const rows = await queryByIds(database, ids, createSql, leadingParameters);
  return rows.map(row => row.id);
}

/** Like `buildForIds`, for a VALUES list of equally long `rows`. */
export function buildForRows(rows, createSql) {
  const rowsPerChunk = Math.floor(MAX_LIST_LENGTH / (rows[0]?.length ?? 1));
  return chunk(rows, rowsPerChunk).map(rowChunk => [
    createSql(rowChunk.map(row => `(${createPlaceholders(row)})`).join(', ')),
    rowChunk.flat(),
  ]);
}

/** Inserts `rows`, objects keyed by column name, or updates those columns. */
export function buildUpserts(table, rows, keyColumn = 'id') {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns
    .filter(column => column !== keyColumn)
    .map(column => `${column} = excluded.${column}`);
  return buildForRows(
    rows.map(row => columns.map(column => row[column])),
    values => `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${values}
      ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

/** Soft-deletes rows at `nowMs`, or restores them. */
export function buildSetDeleted(table, ids, isDeleted, nowMs) {
  return buildForIds(
    ids,
    list =>
      `UPDATE ${table} SET deleted_at = ?, ${MARK_CHANGED} WHERE id IN (${list})`,
    [isDeleted ? nowMs : null, nowMs],
  );
}

export const SYNC_FIELDS = `updated_at AS updatedAt, deleted_at AS deletedAt,
  sync_state AS syncState, base_version AS baseVersion`;

export function toSyncColumns(record) {
  return {
    updated_at: record.updatedAt,
    deleted_at: record.deletedAt,
    sync_state: record.syncState,
    base_version: record.baseVersion,
  };
}
