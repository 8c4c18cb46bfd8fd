import { generateNKeysBetween } from 'fractional-indexing';

/** Positions for `count` items after `lastPosition`, which is null if none. */
export function createPositionsAfter(lastPosition, count) {
  return generateNKeysBetween(lastPosition, null, count);
}

/**
 * Returns the `[{ id, position }]` updates that put `id` directly after
 * `afterId`, or first when that is null. This is one update, unless two
 * devices gave the items on either side the same position.
 */
export function planMove(orderedItems, id, afterId) {
  const others = orderedItems.filter(item => item.id !== id);
  const index = others.findIndex(item => item.id === afterId) + 1;
  const isMissingItem = others.length === orderedItems.length;
  const isMissingAnchor = afterId !== null && index === 0;
  if (isMissingItem || isMissingAnchor || orderedItems[index].id === id) {
    return [];
  }
  const lowerPosition = others[index - 1]?.position ?? null;
  const tiedIds = others
    .slice(index)
    .filter(item => item.position === lowerPosition)
    .map(item => item.id);
  const upperPosition = others[index + tiedIds.length]?.position ?? null;
  const movedIds = [id, ...tiedIds];
  return generateNKeysBetween(
    lowerPosition,
    upperPosition,
    movedIds.length,
  ).map((position, offset) => ({ id: movedIds[offset], position }));
}
