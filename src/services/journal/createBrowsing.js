import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { MOODS, PAGE_SIZE } from '../../constants/journal';
import {
  countMatchingEntries,
  getEntryKey,
  listCalendarEntries,
  listEntryKeys,
  listMonthCounts,
  listMoodCounts,
  listTagCounts,
} from '../../database/journal/entryQueries';
import { listEntrySummaries } from '../../database/journal/entrySummaries';
import { listPhotosByOwner } from '../../database/journal/photos';
import { getDateFields, loadEntryRows, loadPage } from './entryRows';

/** The list, calendar and photo views of one filter, and its option counts. */
export function createBrowsing({ database }) {
  const loadEntryPage = (filter, cursor, pageSize) =>
    loadPage(
      options => listEntryKeys(database, filter, options),
      cursor,
      pageSize,
    );

  return {
    async listEntries(filter = {}, cursor, { pageSize = PAGE_SIZE } = {}) {
      const { ids, nextCursor } = await loadEntryPage(filter, cursor, pageSize);
      const entries = await loadEntryRows(database, ids, filter.query);
      return { entries, nextCursor };
    },

    async listEntryIds(filter = {}) {
      const keys = await listEntryKeys(database, filter);
      return keys.map(({ id }) => id);
    },

    countEntries: (filter = {}) => countMatchingEntries(database, filter),

    async countPhotos(filter = {}) {
      const rows = await listMonthCounts(database, {
        ...filter,
        hasPhoto: true,
      });
      return sumBy(rows, 'photoCount');
    },

    /** Entry and photo counts of every month, with the other filters applied. */
    async countByMonth(filter = {}) {
      const rows = await listMonthCounts(database, { ...filter, month: null });
      return Object.fromEntries(
        rows.map(({ month, ...counts }) => [month, counts]),
      );
    },

    async countByMood(filter = {}) {
      const rows = await listMoodCounts(database, { ...filter, moods: null });
      return Object.fromEntries(
        MOODS.map(mood => [
          mood,
          rows.find(row => row.mood === mood)?.entryCount ?? 0,
        ]),
      );
    },

    /** With `tagMatch: 'all'`, each count is the result of adding that tag. */
    async countByTag(filter = {}) {
      const rows = await listTagCounts(
        database,
        filter.tagMatch === 'all' ? filter : { ...filter, tagIds: null },
      );
      return Object.fromEntries(rows.map(row => [row.tagId, row.entryCount]));
    },

    /** Each day of `filter.month` with its latest mood and latest photo. */
    async getCalendarMonth(filter) {
      const rows = await listCalendarEntries(database, {
        ...filter,
        day: null,
      });
      const rowsByDay = groupBy(rows, 'day');
      const photoEntryIds = mapValues(
        rowsByDay,
        dayRows => dayRows.find(row => row.photoCount > 0)?.id,
      );
      const photosByEntry = await listPhotosByOwner(
        database,
        Object.values(photoEntryIds).filter(Boolean),
      );
      return mapValues(rowsByDay, (dayRows, day) => ({
        entryCount: dayRows.length,
        mood: dayRows.find(row => row.mood !== null)?.mood ?? null,
        photo: photosByEntry[photoEntryIds[day]]?.[0] ?? null,
      }));
    },

    /** A page holds all photos of up to PAGE_SIZE entries. */
    async listPhotos(filter = {}, cursor) {
      const { ids, nextCursor } = await loadEntryPage(
        { ...filter, hasPhoto: true },
        cursor,
        PAGE_SIZE,
      );
      const summaries = await listEntrySummaries(database, ids, 0);
      const photos = summaries.flatMap(summary =>
        summary.photos.map(photo => ({
          ...photo,
          ...getDateFields(summary.createdAt),
          entryId: summary.id,
          entryTitle: summary.title,
          favorite: summary.note !== null,
        })),
      );
      return { photos, nextCursor };
    },

    /** The rows above and below an entry, even if it no longer passes `filter`. */
    async getAdjacentEntryIds(entryId, filter = {}) {
      const cursor = await getEntryKey(database, filter, entryId);
      if (!cursor) {
        return { previousId: null, nextId: null };
      }
      const [[previous], [next]] = await Promise.all(
        [true, false].map(isReversed =>
          listEntryKeys(database, filter, { cursor, limit: 1, isReversed }),
        ),
      );
      return { previousId: previous?.id ?? null, nextId: next?.id ?? null };
    },
  };
}
