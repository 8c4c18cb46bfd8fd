import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useBrowsingOptions } from '../journal/useJournalQuery';

export function useCollections({ enabled } = {}) {
  const { favorites } = useServices();
  return useQuery({
    queryKey: ['journal', 'listCollections'],
    queryFn: () => favorites.listCollections(),
    ...useBrowsingOptions(enabled),
  });
}

/** Its data is null once the collection is deleted. */
export function useCollection(collectionId) {
  const { favorites } = useServices();
  return useQuery({
    queryKey: ['journal', 'getCollection', collectionId],
    queryFn: () => favorites.getCollection(collectionId),
  });
}

export function useFavoritesOverview() {
  const { favorites } = useServices();
  return useQuery({
    queryKey: ['journal', 'getOverview'],
    queryFn: () => favorites.getOverview(),
    ...useBrowsingOptions(),
  });
}
