import { RETENTION_MS } from '../../constants/journal';
import {
  buildConflictDismissals,
  buildConflictPurge,
  listConflictRecords,
  listOpenConflicts,
} from '../../database/journal/conflicts';
import { AppError } from '../../domain/AppError';
import { createJournalWriter } from '../journal/createJournalWriter';

// No entry has this revision, so the save keeps the text that it replaces.
const UNSEEN_REVISION = -1;

/** The versions of an entry's text that lost to a concurrent edit. */
export function createConflicts(services) {
  const { database, syncClock, journal } = services;
  const writer = createJournalWriter(services);

  const dismissConflict = id =>
    writer.commit(nowMs => ({
      statements: buildConflictDismissals([id], nowMs),
    }));

  return {
    async listConflicts(entryId) {
      const conflicts = await listOpenConflicts(database, [entryId]);
      return conflicts
        .filter(
          ({ updatedAt }) => updatedAt + RETENTION_MS > syncClock.getNowMs(),
        )
        .map(({ id, title, body, photos, editedAt }) => ({
          id,
          entryId,
          title,
          body,
          photos,
          updatedAt: editedAt,
        }));
    },

    /** The entry takes this text, and its own becomes a conflict in turn. */
    async restoreConflict(id) {
      const [conflict] = await listConflictRecords(database, [id]);
      if (conflict?.deletedAt !== null) {
        throw new AppError('conflictNotFound', `No open conflict has id ${id}`);
      }
      await journal.saveEntry({
        id: conflict.entryId,
        title: conflict.title,
        body: conflict.body,
        templateId: conflict.templateId,
        photoIds: conflict.photos.map(photo => photo.id),
        baseRevision: UNSEEN_REVISION,
      });
      await dismissConflict(id);
    },

    dismissConflict,

    purgeExpiredConflicts: () =>
      writer.commit(async nowMs => ({
        statements: await buildConflictPurge(database, nowMs - RETENTION_MS),
      })),
  };
}
