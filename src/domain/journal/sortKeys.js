// The search index returns rows in the order of one integer, so each entry has
// a sort key that increases with (createdAtMs, id). Keys differ between
// devices; the order they give does not.

const MS_PER_KEY = 100;
// Keeps keys positive for any four-digit year.
const EPOCH_KEY = 1e12;

/** The spacing between entries that are too close in time to differ by it. */
export const MAX_KEY_STEP = 1024;

export function compareByTime(left, right) {
  return left.createdAtMs - right.createdAtMs || (left.id < right.id ? -1 : 1);
}

/** The even spacing of `count` keys between two bounds; 0 if they do not fit. */
export function getKeyStep({ lowerKey, upperKey }, count) {
  return Math.min(
    MAX_KEY_STEP,
    Math.floor((upperKey - lowerKey) / (count + 1)),
  );
}

/**
 * Returns increasing keys for time-ordered `entries`, strictly between the
 * bounds, which may be infinite. Keys follow the entry's time where they can,
 * which leaves room for later insertions in any order.
 */
export function distributeKeys(bounds, entries) {
  const step = getKeyStep(bounds, entries.length);
  let previousKey = bounds.lowerKey;
  return entries.map(({ createdAtMs }, index) => {
    const timeKey = EPOCH_KEY + Math.floor(createdAtMs / MS_PER_KEY);
    const maxKey = bounds.upperKey - (entries.length - index) * step;
    previousKey = Math.min(Math.max(timeKey, previousKey + step), maxKey);
    return previousKey;
  });
}
