import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useBrowsingOptions } from '../journal/useJournalQuery';

const NO_ADJACENT_IDS = { previousId: null, nextId: null };

/** The entry's neighbours within the results of `filter` or the collection. */
export function useAdjacentEntryIds({ entryId, filter, collectionId }) {
  const { journal } = useServices();
  const fullFilter = collectionId
    ? { sort: 'manual', ...filter, collectionId }
    : { ...filter };

  const { data } = useQuery({
    queryKey: ['journal', 'adjacentEntryIds', entryId, fullFilter],
    queryFn: () => journal.getAdjacentEntryIds(entryId, fullFilter),
    ...useBrowsingOptions(),
  });
  return data ?? NO_ADJACENT_IDS;
}
