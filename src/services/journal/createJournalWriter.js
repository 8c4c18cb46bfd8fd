import { listEntryKeys } from '../../database/journal/entryQueries';
import { filterEntryIds } from '../../database/journal/entryRecords';
import { withReindex } from '../../database/journal/searchIndex';
import { AppError } from '../../domain/AppError';

/** The write path that every journal and favorites change shares. */
export function createJournalWriter({ database, changes, syncClock }) {
  async function runWrite(planWrite) {
    const {
      statements = [],
      entryIds = [],
      result,
    } = await planWrite(syncClock.getNowMs());
    if (statements.length > 0) {
      await database.executeBatch(withReindex(entryIds, statements));
      changes.publish('journal');
    }
    return result;
  }

  return {
    /**
     * Commits one atomic change. `planWrite(nowMs)` reads what it needs and
     * returns `{ statements, entryIds, result }`, where `entryIds` are the
     * entries to reindex. No other write runs in between.
     */
    async commit(planWrite) {
      try {
        return await database.runExclusive(() => runWrite(planWrite));
      } catch (cause) {
        throw cause instanceof AppError
          ? cause
          : new AppError(
              'storageFailed',
              `Journal write failed: ${cause.message}`,
              { cause },
            );
      }
    },

    /** Returns `record` with the sync fields of a local change. */
    markChanged: record => ({
      deletedAt: null,
      baseVersion: 0,
      ...record,
      updatedAt: syncClock.getNextUpdatedAt(record.updatedAt),
      syncState: 'pending',
    }),

    /** The live entries of `{ entryIds }` or `{ filter, excludedIds }`. */
    async resolveSelection({ entryIds, filter, excludedIds }) {
      if (!filter) {
        const liveIds = new Set(
          await filterEntryIds(database, entryIds, { isDeleted: false }),
        );
        return [...new Set(entryIds)].filter(id => liveIds.has(id));
      }
      const excludedIdSet = new Set(excludedIds);
      const keys = await listEntryKeys(database, filter);
      return keys.map(({ id }) => id).filter(id => !excludedIdSet.has(id));
    },
  };
}
