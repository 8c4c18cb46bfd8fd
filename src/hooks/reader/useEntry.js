import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useBrowsingOptions } from '../journal/useJournalQuery';

/** The entry, also while it is in Recently deleted; null when there is none. */
export function useEntry(entryId) {
  const { journal } = useServices();

  return useQuery({
    queryKey: ['journal', 'readerEntry', entryId],
    queryFn: () => journal.getEntry(entryId, { includeDeleted: true }),
    ...useBrowsingOptions(),
  });
}
