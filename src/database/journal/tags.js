import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';
import { resolveTagAliases } from '../../domain/journal/tagAliases';
import { createSearchTerms } from './searchIndex';
import {
  buildForIds,
  buildUpserts,
  queryByIds,
  queryIds,
  SYNC_FIELDS,
  toSyncColumns,
} from './sql';

/** Every stored tag, merged and deleted ones included. */
export function listTagRecords(database) {
  return database.query(
    `SELECT id, name, color, merged_into_id AS mergedIntoId,
      canonical_id AS canonicalId, ${SYNC_FIELDS}
    FROM tags ORDER BY id`,
  );
}

/** Returns `{ [entryId]: Tag[] }` with merges and deletions applied. */
export async function listTagsByEntry(database, entryIds) {
  const rows = await queryByIds(
    database,
    entryIds,
    list => `SELECT entry_id AS entryId, id, name, color FROM visible_entry_tags
      WHERE entry_id IN (${list}) ORDER BY position`,
  );
  return mapValues(groupBy(rows, 'entryId'), entryRows =>
    uniqBy(entryRows, 'id').map(({ entryId, ...tag }) => tag),
  );
}

/**
 * Builds the statements that store `changedTags` over `storedTags`, and lists
 * the entries that the change makes stale in the search index.
 */
export async function buildTagWrites(database, storedTags, changedTags) {
  const previousTags = new Map(storedTags.map(tag => [tag.id, tag]));
  const tags = new Map(
    [...storedTags, ...changedTags].map(tag => [tag.id, tag]),
  );
  const canonicalIds = resolveTagAliases([...tags.values()]);

  const affectedIds = [...tags.keys()].filter(id => {
    const previousId = previousTags.get(id)?.canonicalId ?? null;
    const canonicalId = canonicalIds.get(id);
    return (
      previousId !== canonicalId ||
      previousTags.get(previousId)?.name !== tags.get(canonicalId)?.name
    );
  });
  const writtenIds = new Set([
    ...changedTags.map(tag => tag.id),
    ...affectedIds,
  ]);
  const rows = [...writtenIds]
    .map(id => tags.get(id))
    .map(tag => ({
      id: tag.id,
      name: tag.name,
      color: tag.color,
      merged_into_id: tag.mergedIntoId,
      canonical_id: canonicalIds.get(tag.id),
      search_terms: createSearchTerms(tag.name),
      ...toSyncColumns(tag),
    }));
  return {
    statements: buildUpserts('tags', rows),
    entryIds: await queryIds(
      database,
      affectedIds,
      list => `SELECT entries.id FROM entry_tags
        CROSS JOIN entries ON entries.id = entry_id
        WHERE tag_id IN (${list}) ORDER BY sort_key`,
    ),
  };
}

export function buildTagAddition(entryIds, tagId) {
  return buildForIds(
    entryIds,
    list => `INSERT OR IGNORE INTO entry_tags (entry_id, tag_id, position)
      SELECT id, ?, (SELECT ifnull(max(position) + 1, 0) FROM entry_tags
        WHERE entry_id = entries.id)
      FROM entries WHERE id IN (${list})`,
    [tagId],
  );
}

export function buildTagRemoval(entryIds, tagId) {
  return buildForIds(
    entryIds,
    list => `DELETE FROM entry_tags WHERE tag_id = ? AND entry_id IN (${list})`,
    [tagId],
  );
}
