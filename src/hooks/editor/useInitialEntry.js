import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Reads the entry once for this editor: never from a cache, never again. */
export function useInitialEntry(entryId) {
  const { journal } = useServices();

  return useQuery({
    queryKey: ['editor', useId(), entryId],
    queryFn: () => journal.getEntry(entryId),
    staleTime: 'static',
    gcTime: 0,
  });
}
