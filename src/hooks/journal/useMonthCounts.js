import sumBy from 'lodash/sumBy';
import { useJournalQuery } from './useJournalQuery';

const NO_COUNTS = {};

/**
 * `{ entryCount, photoCount }` by month under the other filters. One query
 * serves the result count, the month headers and the year grid.
 */
export function useMonthCounts({ month, sort, ...otherFilters }) {
  const { data } = useJournalQuery('countByMonth', otherFilters);
  const countsByMonth = data ?? NO_COUNTS;
  const resultCount = month
    ? (countsByMonth[month]?.entryCount ?? 0)
    : sumBy(Object.values(countsByMonth), 'entryCount');
  return { countsByMonth, resultCount };
}
