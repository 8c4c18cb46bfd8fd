/**
 * The journal filter for a range: `{ type: 'all' }`, `{ type: 'dates', fromDay,
 * toDay }` (inclusive) or `{ type: 'favorites', collectionId? }`.
 */
export function getRangeFilter({ type, fromDay, toDay, collectionId }) {
  if (type === 'dates') {
    return { fromDay, toDay, sort: 'oldest' };
  }
  if (type === 'favorites') {
    return collectionId
      ? { collectionId, sort: 'manual' }
      : { favorite: true, sort: 'oldest' };
  }
  return { sort: 'oldest' };
}

/** Sets 'fromDay' or 'toDay', and moves the other bound if they would cross. */
export function setRangeBound(range, boundName, day) {
  const nextRange = { ...range, [boundName]: day };
  return nextRange.fromDay > nextRange.toDay
    ? { ...range, fromDay: day, toDay: day }
    : nextRange;
}
