import difference from 'lodash/difference';
import { listItemsOfEntries } from '../../database/journal/collections';
import {
  buildFavoriteAdditions,
  filterFavoriteIds,
} from '../../database/journal/favorites';
import { buildSetDeleted } from '../../database/journal/sql';

/**
 * Plans setting or removing the heart of `entryIds`. Returns the entries that
 * change and the collection items that go with a removed heart.
 */
export async function planFavoriteChange(
  database,
  { entryIds, isFavorite, nowMs },
) {
  const favoriteIds = await filterFavoriteIds(database, entryIds);
  if (isFavorite) {
    const addedIds = difference(entryIds, favoriteIds);
    return {
      entryIds: addedIds,
      itemIds: [],
      visibleItemCount: 0,
      statements: buildFavoriteAdditions(addedIds, nowMs),
    };
  }
  const items = await listItemsOfEntries(database, favoriteIds);
  const itemIds = items.map(({ id }) => id);
  return {
    entryIds: favoriteIds,
    itemIds,
    visibleItemCount: items.filter(item => item.isVisible).length,
    statements: [
      ...buildSetDeleted('favorites', favoriteIds, true, nowMs),
      ...buildSetDeleted('collection_items', itemIds, true, nowMs),
    ],
  };
}
