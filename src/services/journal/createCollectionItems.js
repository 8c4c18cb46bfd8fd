import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import {
  buildItemPlacements,
  getCollectionItemId,
  getLastItemPosition,
  listCollectionEntries,
  listCollectionRecords,
  listCollectionsByEntry,
} from '../../database/journal/collections';
import { buildSetDeleted } from '../../database/journal/sql';
import { createPositionsAfter, planMove } from '../../domain/journal/positions';
import { getLiveCollection } from './createCollections';
import { planFavoriteChange } from './planFavoriteChange';

const joinPlans = (...plans) => ({
  entryIds: plans.flatMap(plan => plan.entryIds),
  statements: plans.flatMap(plan => plan.statements),
});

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

  /** An entry that has since joined another collection keeps its heart. */
  function revertAddition(items, addedFavoriteIds) {
    return writer.commit(async nowMs => {
      const collectionsByEntry = await listCollectionsByEntry(
        database,
        addedFavoriteIds,
      );
      const isOnlyHere = entryId =>
        (collectionsByEntry[entryId] ?? []).every(
          ({ id }) => id === items.collectionId,
        );
      const favoritePlan = await planFavoriteChange(database, {
        entryIds: addedFavoriteIds.filter(isOnlyHere),
        isFavorite: false,
        nowMs,
      });
      return joinPlans(planItemsDeleted(items, true, nowMs), favoritePlan);
    });
  }

  /** Being in a collection needs the heart, which may have gone since. */
  function revertRemoval(items) {
    return writer.commit(async nowMs => {
      const favoritePlan = await planFavoriteChange(database, {
        entryIds: items.entryIds,
        isFavorite: true,
        nowMs,
      });
      return joinPlans(planItemsDeleted(items, false, nowMs), favoritePlan);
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
        const undo = () => revertRemoval(items);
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
