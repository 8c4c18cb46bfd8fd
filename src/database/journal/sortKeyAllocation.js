import groupBy from 'lodash/groupBy';
import {
  compareByTime,
  distributeKeys,
  getKeyStep,
  MAX_KEY_STEP,
} from '../../domain/journal/sortKeys';
import { buildIndexKeyChange } from './searchIndex';
import { buildForRows, queryAll } from './sql';

const MIN_WIDENED_STEP = MAX_KEY_STEP / 16;
const INITIAL_NEIGHBOR_COUNT = 4;

/** Selects the key of the nearest entry before ('<') or after ('>') a time. */
export function selectNeighborKey(operator, timeMs, id) {
  const direction = operator === '<' ? 'DESC' : 'ASC';
  return `(SELECT sort_key FROM entries
    WHERE (created_at_ms, id) ${operator} (CAST(${timeMs} AS INTEGER), ${id})
    ORDER BY created_at_ms ${direction}, id ${direction} LIMIT 1)`;
}

/** Groups `entries` by the pair of stored keys that they fall between. */
async function listGaps(database, entries) {
  const rows = await queryAll(
    database,
    buildForRows(
      entries.map(({ id, createdAtMs }) => [id, createdAtMs]),
      values => `WITH added (added_id, added_ms) AS (VALUES ${values})
        SELECT added_id AS id, CAST(added_ms AS INTEGER) AS createdAtMs,
          ${selectNeighborKey('<', 'added_ms', 'added_id')} AS lowerKey,
          ${selectNeighborKey('>', 'added_ms', 'added_id')} AS upperKey
        FROM added`,
    ),
  );
  return Object.values(groupBy(rows, 'lowerKey')).map(gapRows => ({
    lowerKey: gapRows[0].lowerKey ?? -Infinity,
    upperKey: gapRows[0].upperKey ?? Infinity,
    entries: gapRows.sort(compareByTime),
  }));
}

/** The `count` entries on each side of `gap`, and the keys that bound them. */
async function getNeighborhood(database, gap, count) {
  const [lowerRows, upperRows] = await Promise.all(
    [
      ['<=', 'DESC', gap.lowerKey],
      ['>=', 'ASC', gap.upperKey],
    ].map(([operator, direction, key]) =>
      database.query(
        `SELECT sort_key AS sortKey, created_at_ms AS createdAtMs FROM entries
        WHERE sort_key ${operator} ? ORDER BY sort_key ${direction} LIMIT ?`,
        [key, count + 1],
      ),
    ),
  );
  return {
    lowerKey: lowerRows[count]?.sortKey ?? -Infinity,
    upperKey: upperRows[count]?.sortKey ?? Infinity,
    entries: [
      ...lowerRows.slice(0, count).reverse(),
      ...upperRows.slice(0, count),
    ],
  };
}

/** Spreads out the keys around `gap`. The order of entries does not change. */
async function widenGap(database, gap, minStep, neighborCount) {
  const neighborhood = await getNeighborhood(database, gap, neighborCount);
  const { entries } = neighborhood;
  if (getKeyStep(neighborhood, entries.length) < minStep) {
    return widenGap(database, gap, minStep, neighborCount * 2);
  }
  const moves = distributeKeys(neighborhood, entries).map((to, index) => ({
    from: entries[index].sortKey,
    to,
  }));
  // In this order no entry moves to a key that another still holds.
  const orderedMoves = [
    ...moves.filter(({ from, to }) => to < from),
    ...moves.filter(({ from, to }) => to > from).reverse(),
  ];
  return database.executeBatch(
    orderedMoves.flatMap(({ from, to }) => [
      ['UPDATE entries SET sort_key = ? WHERE sort_key = ?', [to, from]],
      buildIndexKeyChange(from, to),
    ]),
  );
}

/**
 * Returns a Map from ID to an unused sort key for fewer than MAX_KEY_STEP
 * `{ id, createdAtMs }` that are new or have a new time. It may change the
 * keys of other entries, so it must run inside `runExclusive`.
 */
export async function allocateSortKeys(database, entries) {
  const gaps = await listGaps(database, entries);
  const fullGap = gaps.find(gap => getKeyStep(gap, gap.entries.length) === 0);
  if (fullGap) {
    const minStep = Math.max(MIN_WIDENED_STEP, entries.length + 1);
    await widenGap(database, fullGap, minStep, INITIAL_NEIGHBOR_COUNT);
    return allocateSortKeys(database, entries);
  }
  return new Map(
    gaps.flatMap(gap =>
      distributeKeys(gap, gap.entries).map((sortKey, index) => [
        gap.entries[index].id,
        sortKey,
      ]),
    ),
  );
}
