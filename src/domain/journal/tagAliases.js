import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

/**
 * Maps each tag ID to the ID that it is shown as, or to null when deleted.
 *
 * A merge only sets `mergedIntoId` on the source tag, so it never rewrites an
 * entry and cannot conflict with text edited on another device.
 */
export function resolveTagAliases(tags) {
  const tagsById = new Map(tags.map(tag => [tag.id, tag]));

  function resolveTag(tag, visitedIds) {
    if (tag.deletedAt !== null) {
      return null;
    }
    if (visitedIds.includes(tag.id)) {
      // Two devices merged the same tags in opposite directions.
      return visitedIds.slice(visitedIds.indexOf(tag.id)).sort()[0];
    }
    const target = tagsById.get(tag.mergedIntoId);
    return target ? resolveTag(target, [...visitedIds, tag.id]) : tag.id;
  }

  return new Map(tags.map(tag => [tag.id, resolveTag(tag, [])]));
}

/**
 * The tag IDs to store when a user who saw `storedIds` selects `selectedIds`.
 * Tags that the user could not see, being deleted or not yet synced, stay.
 */
export function applyTagSelection(storedIds, selectedIds, tags) {
  const canonicalIds = new Map(tags.map(tag => [tag.id, tag.canonicalId]));
  const getVisibleIds = ids =>
    uniq(ids.map(id => canonicalIds.get(id)).filter(Boolean));
  const visibleIds = getVisibleIds(selectedIds);
  return isEqual(visibleIds, getVisibleIds(storedIds))
    ? storedIds
    : [...visibleIds, ...storedIds.filter(id => !canonicalIds.get(id))];
}

/** The stored tags that are neither deleted nor merged into another. */
export function filterVisibleTags(tags) {
  return tags.filter(tag => tag.canonicalId === tag.id);
}
