import { MAX_BODY_LENGTH } from '../../constants/journal';
import { listEntrySummaries } from '../../database/journal/entrySummaries';
import { getEntryDay, getEntryMonth } from '../../domain/journal/entryDate';
import {
  compileQuery,
  createExcerpt,
  EXCERPT_LENGTH,
  findRanges,
} from '../../domain/journal/highlights';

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

function toRow(summary, compiledQuery) {
  const { title, tags, photos } = summary;
  const excerpt = createExcerpt(summary.text, compiledQuery);
  const note = summary.note ?? '';
  return {
    id: summary.id,
    title,
    titleHighlights: findRanges(title, compiledQuery),
    excerpt,
    excerptHighlights: findRanges(excerpt, compiledQuery),
    note,
    noteHighlights: findRanges(note, compiledQuery),
    favorite: summary.note !== null,
    mood: summary.mood,
    templateId: summary.templateId,
    tagIds: tags.map(tag => tag.id),
    tags,
    photo: photos[0] ?? null,
    photoCount: photos.length,
    syncState: getVisibleSyncState(summary.syncState),
    ...getDateFields(summary.createdAt),
  };
}

/** Loads the list rows of `ids`, in that order. */
export async function loadEntryRows(database, ids, query) {
  const textLength = query ? MAX_BODY_LENGTH : EXCERPT_LENGTH + 1;
  const summaries = await listEntrySummaries(database, ids, textLength);
  const compiledQuery = compileQuery(query);
  return summaries.map(summary => toRow(summary, compiledQuery));
}
