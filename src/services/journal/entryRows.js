import keyBy from 'lodash/keyBy';
import { MAX_BODY_LENGTH } from '../../constants/journal';
import { listEntrySummaries } from '../../database/journal/entryQueries';
import { listPhotosByOwner } from '../../database/journal/photos';
import { listTagsByEntry } from '../../database/journal/tags';
import { getEntryDay, getEntryMonth } from '../../domain/journal/entryDate';
import {
  createExcerpt,
  EXCERPT_LENGTH,
  findTermRanges,
} from '../../domain/journal/highlights';
import { parseQuery } from '../../domain/journal/searchTerms';

export function getDateFields(createdAt) {
  return {
    createdAt,
    day: getEntryDay(createdAt),
    month: getEntryMonth(createdAt),
  };
}

/** A record that the server rejected is still waiting, as far as a user sees. */
export const getVisibleSyncState = syncState =>
  syncState === 'synced' ? 'synced' : 'pending';

/** Fetches one key beyond `pageSize` to learn whether another page follows. */
export async function loadPage(listKeys, cursor, pageSize) {
  const keys = await listKeys({ cursor, limit: pageSize + 1 });
  const pageKeys = keys.slice(0, pageSize);
  return {
    keys: pageKeys,
    ids: pageKeys.map(({ id }) => id),
    nextCursor: keys.length > pageSize ? pageKeys.at(-1) : null,
  };
}

/** Loads the list rows of `ids`, in that order, with three queries. */
export async function loadEntryRows(database, ids, query) {
  const terms = parseQuery(query);
  const textLength = terms.length > 0 ? MAX_BODY_LENGTH : EXCERPT_LENGTH + 1;
  const [summaries, tagsByEntry, photosByEntry] = await Promise.all([
    listEntrySummaries(database, ids, textLength),
    listTagsByEntry(database, ids),
    listPhotosByOwner(database, ids),
  ]);
  const summariesById = keyBy(summaries, 'id');

  return ids
    .filter(id => id in summariesById)
    .map(id => {
      const { title, text, note, ...summary } = summariesById[id];
      const excerpt = createExcerpt(text, terms);
      const tags = tagsByEntry[id] ?? [];
      const photos = photosByEntry[id] ?? [];
      return {
        ...summary,
        ...getDateFields(summary.createdAt),
        syncState: getVisibleSyncState(summary.syncState),
        title,
        titleHighlights: findTermRanges(title, terms),
        excerpt,
        excerptHighlights: findTermRanges(excerpt, terms),
        favorite: note !== null,
        note: note ?? '',
        noteHighlights: findTermRanges(note ?? '', terms),
        tagIds: tags.map(tag => tag.id),
        tags,
        photo: photos[0] ?? null,
        photoCount: photos.length,
      };
    });
}
