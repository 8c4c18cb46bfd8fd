import {
  buildPhotoReferences,
  buildPhotoRemovals,
  listPhotosByOwner,
} from './photos';
import {
  buildForIds,
  buildUpserts,
  MARK_CHANGED,
  queryByIds,
  SYNC_FIELDS,
  toSyncColumns,
} from './sql';

async function listConflictsBy(database, column, values) {
  const rows = await queryByIds(
    database,
    values,
    list => `SELECT id, entry_id AS entryId, title, body,
        template_id AS templateId, edited_at AS editedAt, ${SYNC_FIELDS}
      FROM entry_conflicts WHERE ${column} IN (${list}) ORDER BY edited_at DESC, id`,
  );
  const photosByOwner = await listPhotosByOwner(
    database,
    rows.map(({ id }) => id),
  );
  return rows.map(row => ({ ...row, photos: photosByOwner[row.id] ?? [] }));
}

export const listConflictRecords = (database, ids) =>
  listConflictsBy(database, 'id', ids);

/** The conflicts of `entryIds` that are not dismissed, latest edit first. */
export async function listOpenConflicts(database, entryIds) {
  const conflicts = await listConflictsBy(database, 'entry_id', entryIds);
  return conflicts.filter(conflict => conflict.deletedAt === null);
}

export function buildConflictWrites(conflicts) {
  return [
    ...buildUpserts(
      'entry_conflicts',
      conflicts.map(conflict => ({
        id: conflict.id,
        entry_id: conflict.entryId,
        title: conflict.title,
        body: conflict.body,
        template_id: conflict.templateId,
        edited_at: conflict.editedAt,
        ...toSyncColumns(conflict),
      })),
    ),
    ...buildPhotoReferences(conflicts),
  ];
}

/** Erases the text and leaves a tombstone for the other devices. */
export function buildConflictDismissals(ids, nowMs) {
  return [
    ...buildForIds(
      ids,
      list => `UPDATE entry_conflicts
        SET title = '', body = '', deleted_at = ?, ${MARK_CHANGED} WHERE id IN (${list})`,
      [nowMs, nowMs],
    ),
    ...buildPhotoRemovals(ids),
  ];
}

/** Removes the conflicts kept since `timeMs` or earlier, on this device only. */
export async function buildConflictPurge(database, timeMs) {
  const rows = await database.query(
    'SELECT id FROM entry_conflicts WHERE deleted_at IS NULL AND updated_at <= ?',
    [timeMs],
  );
  const ids = rows.map(({ id }) => id);
  return [
    ...buildForIds(
      ids,
      list => `DELETE FROM entry_conflicts WHERE id IN (${list})`,
    ),
    ...buildPhotoRemovals(ids),
  ];
}
