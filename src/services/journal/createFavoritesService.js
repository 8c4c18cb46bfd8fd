import { MAX_NOTE_LENGTH } from '../../constants/journal';
import { listEntryKeys } from '../../database/journal/entryQueries';
import {
  buildFavoriteWrites,
  getFavoriteRecords,
} from '../../database/journal/favorites';
import { listPhotosByOwner } from '../../database/journal/photos';
import { buildSetDeleted } from '../../database/journal/sql';
import { AppError } from '../../domain/AppError';
import { assertMaxLength, toSingleLine } from '../../domain/text';
import { createCollectionItems } from './createCollectionItems';
import { createCollections } from './createCollections';
import { createJournalWriter } from './createJournalWriter';
import { planFavoriteChange } from './planFavoriteChange';

const OVERVIEW_PHOTO_COUNT = 5;

export function createFavoritesService(services) {
  const { database, journal } = services;
  const writer = createJournalWriter(services);

  function revertFavoriteChange({ entryIds, itemIds }, isFavorite) {
    return writer.commit(async nowMs => {
      const { statements } = await planFavoriteChange(database, {
        entryIds,
        isFavorite: !isFavorite,
        nowMs,
      });
      return {
        entryIds,
        statements: [
          ...statements,
          ...buildSetDeleted('collection_items', itemIds, false, nowMs),
        ],
      };
    });
  }

  return {
    ...createCollections({ database, writer }),
    ...createCollectionItems({ database, writer }),

    /** Removing the heart also removes the entries from their collections. */
    setFavorite: (selection, isFavorite) =>
      writer.commit(async nowMs => {
        const entryIds = await writer.resolveSelection(selection);
        const plan = await planFavoriteChange(database, {
          entryIds,
          isFavorite,
          nowMs,
        });
        const result = {
          entryCount: plan.entryIds.length,
          collectionItemCount: plan.visibleItemCount,
          undo: () => revertFavoriteChange(plan, isFavorite),
        };
        return { ...plan, result };
      }),

    /** Also makes the entry a favorite. An empty `input` clears the note. */
    setNote: (entryId, input) =>
      writer.commit(async () => {
        const note = toSingleLine(input);
        assertMaxLength(note, MAX_NOTE_LENGTH, 'noteTooLong');
        const liveIds = await writer.resolveSelection({ entryIds: [entryId] });
        if (liveIds.length === 0) {
          throw new AppError('entryNotFound', `No entry has id ${entryId}`);
        }
        const favorites = await getFavoriteRecords(database, [entryId]);
        const previous = favorites.get(entryId);
        if (previous?.deletedAt === null && previous.note === note) {
          return {};
        }
        const favorite = { ...previous, id: entryId, note, deletedAt: null };
        return {
          entryIds: [entryId],
          statements: buildFavoriteWrites([writer.markChanged(favorite)]),
        };
      }),

    /** The count of favorites and the first photo of the newest few. */
    async getOverview() {
      const [entryCount, keys] = await Promise.all([
        journal.countEntries({ favorite: true }),
        listEntryKeys(
          database,
          { favorite: true, hasPhoto: true },
          { limit: OVERVIEW_PHOTO_COUNT },
        ),
      ]);
      const ids = keys.map(({ id }) => id);
      const photosByEntry = await listPhotosByOwner(database, ids);
      const photos = ids.flatMap(id => photosByEntry[id]?.slice(0, 1) ?? []);
      return { entryCount, photos };
    },
  };
}
