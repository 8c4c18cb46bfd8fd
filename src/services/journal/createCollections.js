import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';
import {
  buildCollectionWrites,
  listCollectionRecords,
  listCollectionSummaries,
} from '../../database/journal/collections';
import { AppError } from '../../domain/AppError';
import { pickLeastUsedColor } from '../../domain/journal/colors';
import { findByName, parseCollectionName } from '../../domain/journal/names';
import { createPositionsAfter, planMove } from '../../domain/journal/positions';

const filterLive = records => records.filter(item => item.deletedAt === null);

export function getLiveCollection(records, id) {
  const collection = filterLive(records).find(record => record.id === id);
  if (!collection) {
    throw new AppError('collectionNotFound', `No collection has id ${id}`);
  }
  return collection;
}

function assertNameAvailable(records, { id, name }) {
  const others = filterLive(records).filter(record => record.id !== id);
  const other = findByName(others, name);
  if (other) {
    throw new AppError(
      'collectionNameTaken',
      `Collection ${other.id} has the name`,
      { details: { name: other.name } },
    );
  }
}

export function createCollections({ database, writer }) {
  /** `getChangedRecords(records, nowMs)` returns the collections to store. */
  function commitCollections(getChangedRecords) {
    return writer.commit(async nowMs => {
      const records = await listCollectionRecords(database);
      const changedRecords = getChangedRecords(records, nowMs);
      return {
        statements: buildCollectionWrites(
          changedRecords.map(writer.markChanged),
        ),
      };
    });
  }

  async function getCollection(id) {
    const collections = await listCollectionSummaries(database);
    return collections.find(collection => collection.id === id) ?? null;
  }

  function restoreCollection(id) {
    return commitCollections(records => {
      const collection = records.find(record => record.id === id);
      assertNameAvailable(records, collection);
      return [{ ...collection, deletedAt: null }];
    });
  }

  return {
    listCollections: () => listCollectionSummaries(database),

    getCollection,

    async createCollection(input) {
      const id = createUuid();
      const name = parseCollectionName(input);
      await commitCollections(records => {
        assertNameAvailable(records, { id, name });
        const lastPosition = records.at(-1)?.position ?? null;
        const [position] = createPositionsAfter(lastPosition, 1);
        const color = pickLeastUsedColor(filterLive(records));
        return [{ id, name, color, position, coverPhotoId: null }];
      });
      return getCollection(id);
    },

    /** `coverPhotoId: null` returns to the automatic cover. */
    async updateCollection(id, update) {
      await commitCollections(records => {
        const previous = getLiveCollection(records, id);
        const {
          name = previous.name,
          color = previous.color,
          coverPhotoId = previous.coverPhotoId,
        } = update;
        const collection = {
          ...previous,
          name: parseCollectionName(name),
          color,
          coverPhotoId,
        };
        if (collection.name !== previous.name) {
          assertNameAvailable(records, collection);
        }
        return isEqual(collection, previous) ? [] : [collection];
      });
      return getCollection(id);
    },

    /** `afterId` is the collection directly above, or null for the first. */
    moveCollection: (id, { afterId = null }) =>
      commitCollections(records =>
        planMove(filterLive(records), id, afterId).map(move => ({
          ...getLiveCollection(records, move.id),
          position: move.position,
        })),
      ),

    /** Its entries stay, and stay favorites. */
    async deleteCollection(id) {
      await commitCollections((records, nowMs) => [
        { ...getLiveCollection(records, id), deletedAt: nowMs },
      ]);
      return { undo: () => restoreCollection(id) };
    },
  };
}
