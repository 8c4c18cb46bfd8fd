import { listTagRecords } from '../../database/journal/tags';
import { listCollectionRecords } from '../../database/journal/collections';
import { filterVisibleTags } from '../../domain/journal/tagAliases';
import {
  createNumberedName,
  listDuplicateNames,
} from '../../domain/sync/duplicateNames';
import { MAX_BATCH_RECORD_COUNT } from './createReplica';

const REQUEST_TIMEOUT_MS = 60_000;

/** Exchanges records with the server until neither side has any left. */
export function createRecordSync({
  database,
  syncClock,
  journal,
  favorites,
  account,
  replica,
  onChange,
}) {
  let progress = null;
  let rejectionCode = null;

  async function sendBatch(records) {
    const response = await account.api.post('/sync', {
      body: {
        deviceId: account.getDeviceId(),
        cursor: replica.getCheckpoint().cursor,
        records,
      },
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    syncClock.setServerTime(response.serverTime);
    await replica.applyResponse(records, response);
    rejectionCode =
      response.results.find(({ code }) => code && code !== 'clock_ahead')
        ?.code ?? rejectionCode;
    return response;
  }

  /** Two offline devices can each create a tag or collection of one name. */
  async function resolveDuplicateNames() {
    const tags = filterVisibleTags(await listTagRecords(database));
    for (const { duplicate, original } of listDuplicateNames(tags)) {
      await journal.mergeTags(duplicate.id, original.id);
    }
    // Collections stay apart, because each has an order of its own.
    const collections = (await listCollectionRecords(database)).filter(
      collection => collection.deletedAt === null,
    );
    for (const { duplicate } of listDuplicateNames(collections)) {
      const name = createNumberedName(duplicate.name, collections);
      collections.push(
        await favorites.updateCollection(duplicate.id, { name }),
      );
    }
  }

  function setProgress(completedCount, remainingCount) {
    const totalCount = completedCount + remainingCount;
    progress =
      totalCount > MAX_BATCH_RECORD_COUNT
        ? { completedCount, totalCount }
        : null;
    onChange();
  }

  async function exchangeAll(shouldContinue) {
    let pushedCount = 0;
    let pulledCount = 0;
    let remainingCount = await replica.countByState('pending');
    do {
      setProgress(pushedCount + pulledCount, remainingCount);
      const records = await replica.listPending();
      if (!shouldContinue()) {
        return;
      }
      const response = await sendBatch(records);
      pushedCount += records.length;
      pulledCount += response.changes.length;
      if (!response.hasMore) {
        await resolveDuplicateNames();
      }
      remainingCount =
        (await replica.countByState('pending')) +
        (response.hasMore ? Math.max(1, response.remainingCount) : 0);
    } while (remainingCount > 0);

    if (pulledCount >= MAX_BATCH_RECORD_COUNT) {
      await replica.mergeSearchIndex();
    }
    await replica.markSynced();
  }

  return {
    getProgress: () => progress,
    getRejectionCode: () => rejectionCode,

    async syncRecords(shouldContinue) {
      if (replica.getCheckpoint().ownerId === null) {
        await replica.reset(account.getAccount().id);
      }
      await replica.requeueStalePhotos();
      try {
        await exchangeAll(shouldContinue);
      } catch (error) {
        if (error.code !== 'resync_required') {
          throw error;
        }
        await replica.reset(replica.getCheckpoint().ownerId);
        await exchangeAll(shouldContinue);
      } finally {
        progress = null;
      }
    },
  };
}
