import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import {
  buildItemPlacements,
  getCollectionItemId,
  getLastItemPosition,
  listCollectionEntries,
  listCollectionRecords,
} from '../../database/journal/collections';
import { buildSetDeleted } from '../../database/journal/sql';
import { createPositionsAfter, planMove } from '../../domain/journal/positions';
import { getLiveCollection } from './createCollections';
import { planFavoriteChange } from './planFavoriteChange';

export function createCollectionItems({ database, writer }) {
  async function listMemberIds(collectionId) {
    const members = await listCollectionEntries(database, collectionId);
    return members.map(({ id }) => id);
  }

  function planItemsDeleted({ collectionId, entryIds }, isDeleted, nowMs) {
    const itemIds = entryIds.map(id => getCollectionItemId(collectionId, id));
    return {
      entryIds,
      statements: buildSetDeleted(
        'collection_items',
        itemIds,
        isDeleted,
        nowMs,
      ),
    };
  }

  function revertAddition(items, addedFavoriteIds) {
    return writer.commit(async nowMs => {
      const favoritePlan = await planFavoriteChange(database, {
        entryIds: addedFavoriteIds,
        isFavorite: false,
        nowMs,
      });
      const { entryIds, statements } = planItemsDeleted(items, true, nowMs);
      return {
        entryIds,
        statements: [...statements, ...favoritePlan.statements],
      };
    });
  }

  return {
    /** Appends the entries in the selection's order and makes them favorites. */
    addToCollection: (collectionId, selection) =>
      writer.commit(async nowMs => {
        getLiveCollection(await listCollectionRecords(database), collectionId);
        const entryIds = difference(
          await writer.resolveSelection(selection),
          await listMemberIds(collectionId),
        );
        const placements = createPositionsAfter(
          await getLastItemPosition(database, collectionId),
          entryIds.length,
        ).map((position, index) => ({ id: entryIds[index], position }));
        const favoritePlan = await planFavoriteChange(database, {
          entryIds,
          isFavorite: true,
          nowMs,
        });
        return {
          entryIds,
          statements: [
            ...favoritePlan.statements,
            ...buildItemPlacements(collectionId, placements, nowMs),
          ],
          result: {
            entryCount: entryIds.length,
            undo: () =>
              revertAddition({ collectionId, entryIds }, favoritePlan.entryIds),
          },
        };
      }),

    removeFromCollection: (collectionId, selection) =>
      writer.commit(async nowMs => {
        const entryIds = intersection(
          await writer.resolveSelection(selection),
          await listMemberIds(collectionId),
        );
        const items = { collectionId, entryIds };
        const undo = () =>
          writer.commit(undoMs => planItemsDeleted(items, false, undoMs));
        return {
          ...planItemsDeleted(items, true, nowMs),
          result: { entryCount: entryIds.length, undo },
        };
      }),

    /** `afterId` is the entry directly above, or null for the first. */
    moveEntry: (collectionId, entryId, { afterId = null }) =>
      writer.commit(async nowMs => {
        const members = await listCollectionEntries(database, collectionId);
        const placements = planMove(members, entryId, afterId);
        return {
          statements: buildItemPlacements(collectionId, placements, nowMs),
        };
      }),
  };
}
