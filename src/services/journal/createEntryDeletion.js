import { millisecondsInDay } from 'date-fns/constants';
import {
  PAGE_SIZE,
  RETENTION_DAYS,
  RETENTION_MS,
} from '../../constants/journal';
import {
  buildConflictDismissals,
  listOpenConflicts,
} from '../../database/journal/conflicts';
import {
  buildEntryErasure,
  buildMarkEntriesChanged,
  countDeletedEntries,
  filterEntryIds,
  listDeletedEntryKeys,
} from '../../database/journal/entryRecords';
import { buildNoteErasure } from '../../database/journal/favorites';
import { listPhotosByOwner } from '../../database/journal/photos';
import { buildIndexRewrite } from '../../database/journal/searchIndex';
import { buildSetDeleted } from '../../database/journal/sql';
import { loadEntryRows, loadPage } from './entryRows';

/** Deleting, Recently deleted, and erasing for good. */
export function createEntryDeletion({
  database,
  syncClock,
  writer,
  photoFiles,
}) {
  const filterDeletedIds = ids =>
    filterEntryIds(database, ids, { isDeleted: true });

  async function listDeletedIds(options) {
    const keys = await listDeletedEntryKeys(database, options);
    return keys.map(({ id }) => id);
  }

  function setDeleted(selection, isDeleted) {
    return writer.commit(async nowMs => {
      const entryIds = isDeleted
        ? await writer.resolveSelection(selection)
        : await filterDeletedIds(selection.entryIds);
      return {
        entryIds,
        statements: buildSetDeleted('entries', entryIds, isDeleted, nowMs),
        result: {
          entryCount: entryIds.length,
          undo: () => setDeleted({ entryIds }, !isDeleted),
        },
      };
    });
  }

  async function buildUserErasure(ids, nowMs) {
    const conflicts = await listOpenConflicts(database, ids);
    return [
      ...buildMarkEntriesChanged(ids, nowMs),
      ...buildNoteErasure(ids, nowMs),
      ...buildConflictDismissals(
        conflicts.map(({ id }) => id),
        nowMs,
      ),
    ];
  }

  // Every device and the server purge by themselves. Syncing a purge could
  // erase an entry that another device has restored meanwhile.
  const buildPurge = (ids, nowMs) =>
    buildNoteErasure(ids, nowMs, { keepsSyncedNotes: true });

  async function eraseListedEntries(listIds, buildRelatedChanges) {
    const photos = await writer.commit(async nowMs => {
      const ids = await listIds(nowMs);
      return {
        statements: [
          ...buildEntryErasure(ids),
          ...(await buildRelatedChanges(ids, nowMs)),
          ...(ids.length > 0 ? [buildIndexRewrite()] : []),
        ],
        result: Object.values(await listPhotosByOwner(database, ids)).flat(),
      };
    });
    if (photos.length > 0) {
      await photoFiles.removeUnreferencedPhotos(
        new Set(photos.map(({ id }) => id)),
      );
    }
  }

  return {
    deleteEntries: selection => setDeleted(selection, true),

    restoreEntries: selection => setDeleted(selection, false),

    countDeletedEntries: () => countDeletedEntries(database),

    async listDeletedEntries(cursor) {
      const { keys, ids, nextCursor } = await loadPage(
        options => listDeletedEntryKeys(database, options),
        cursor,
        PAGE_SIZE,
      );
      const rows = await loadEntryRows(database, ids);
      const entries = rows.map(row => {
        const { deletedAt } = keys.find(({ id }) => id === row.id);
        const remainingMs = deletedAt + RETENTION_MS - syncClock.getNowMs();
        const daysLeft = Math.ceil(remainingMs / millisecondsInDay);
        return {
          ...row,
          deletedAt,
          daysLeft: Math.min(Math.max(daysLeft, 0), RETENTION_DAYS),
        };
      });
      return { entries, nextCursor };
    },

    /** Erases those of `entryIds` that are in Recently deleted. */
    eraseEntries: entryIds =>
      eraseListedEntries(() => filterDeletedIds(entryIds), buildUserErasure),

    eraseDeletedEntries: () =>
      eraseListedEntries(() => listDeletedIds(), buildUserErasure),

    purgeExpiredEntries: () =>
      eraseListedEntries(
        nowMs =>
          listDeletedIds({ cursor: { deletedAt: nowMs - RETENTION_MS + 1 } }),
        buildPurge,
      ),
  };
}
