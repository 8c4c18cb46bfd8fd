import { millisecondsInDay } from 'date-fns/constants';
import sum from 'lodash/sum';
import takeWhile from 'lodash/takeWhile';
import {
  buildIndexMerge,
  withReindex,
} from '../../database/journal/searchIndex';
import {
  buildCheckpointWrite,
  getCheckpoint,
} from '../../database/sync/checkpoint';
import { createTableStore } from '../../database/sync/createTableStore';
import {
  buildUploadOfEditedEntries,
  buildUploadReset,
  buildUploadRetry,
} from '../../database/sync/photoTransfers';
import { RECORD_TYPES } from '../../database/sync/recordTypes';
import { getJsonByteCount } from '../../domain/text';
import { createSettingStore } from './createSettingStore';

export const MAX_BATCH_RECORD_COUNT = 500;
// Well below the server's 8 MiB, so that a slow connection makes progress.
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

function limitBatchBytes(records) {
  let byteCount = 0;
  return takeWhile(records, (record, index) => {
    byteCount += getJsonByteCount(record);
    return index === 0 || byteCount <= MAX_BATCH_BYTES;
  });
}

/** This device's copy of the synced records, and how far it has synced. */
export async function createReplica({ platform, database, settings, changes }) {
  const stores = [
    createSettingStore(settings),
    ...RECORD_TYPES.map(recordType => createTableStore(database, recordType)),
  ];
  let checkpoint = await getCheckpoint(database);

  async function commit(statements, checkpointUpdate) {
    const nextCheckpoint = { ...checkpoint, ...checkpointUpdate };
    await database.executeBatch([
      ...statements,
      buildCheckpointWrite(nextCheckpoint),
    ]);
    checkpoint = nextCheckpoint;
  }

  async function collectPending() {
    const records = [];
    for (const store of stores) {
      const limit = MAX_BATCH_RECORD_COUNT - records.length;
      records.push(...(await store.listPending(limit)));
    }
    return records;
  }

  async function planResponse(sentRecords, response) {
    const pushes = sentRecords.map((sent, index) => ({
      sent,
      result: response.results[index],
    }));
    const plans = [];
    for (const store of stores) {
      const exchange = {
        pushes: pushes.filter(({ sent }) => sent.type === store.type),
        changes: response.changes.filter(({ type }) => type === store.type),
        serverTime: response.serverTime,
      };
      if (exchange.pushes.length + exchange.changes.length > 0) {
        plans.push({
          topic: store.topic,
          ...(await store.planResponse(exchange)),
        });
      }
    }
    return plans.filter(plan => plan.statements.length > 0);
  }

  function publishTopics(topics) {
    new Set(topics).forEach(topic =>
      changes.publish(topic, { source: 'sync' }),
    );
  }

  return {
    getCheckpoint: () => checkpoint,

    countByState: async syncState =>
      sum(
        await Promise.all(stores.map(store => store.countByState(syncState))),
      ),

    /** The next records to push, read while no write is half done. */
    listPending: async () =>
      limitBatchBytes(await database.runExclusive(collectPending)),

    /** Stores a response's results, changes and cursor in one transaction. */
    applyResponse: (sentRecords, response) =>
      database.runExclusive(async () => {
        const plans = await planResponse(sentRecords, response);
        await commit(
          withReindex(
            plans.flatMap(plan => plan.entryIds),
            plans.flatMap(plan => plan.statements),
          ),
          { cursor: response.cursor },
        );
        publishTopics(plans.map(plan => plan.topic));
      }),

    markSynced: () =>
      database.runExclusive(() =>
        commit([], { lastSyncedAt: platform.clock.now() }),
      ),

    mergeSearchIndex: () =>
      database.runExclusive(() => commit([buildIndexMerge()])),

    /** Starts over with `ownerId`: everything is pushed and pulled again. */
    reset: ownerId =>
      database.runExclusive(async () => {
        await commit(
          [...stores.flatMap(store => store.planReset()), buildUploadReset()],
          { ownerId, cursor: null, lastSyncedAt: null },
        );
        publishTopics(['journal']);
      }),

    /**
     * After a long time offline, a pending edit may bring back an entry whose
     * photos the server has purged, so those are uploaded again.
     */
    async requeueStalePhotos() {
      const { lastSyncedAt } = checkpoint;
      if (
        lastSyncedAt &&
        platform.clock.now() - lastSyncedAt > millisecondsInDay
      ) {
        await database.runExclusive(() =>
          commit([buildUploadOfEditedEntries()]),
        );
      }
    },

    retryRejected: () =>
      database.runExclusive(() =>
        commit([
          ...stores.flatMap(store => store.planRetry()),
          buildUploadRetry(),
        ]),
      ),
  };
}
