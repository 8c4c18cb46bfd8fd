import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from './usePagedQuery';

export function usePhotos(filter) {
  const { journal } = useServices();
  const { items, ...query } = usePagedQuery({
    queryKey: ['journal', 'listPhotos', filter],
    loadPage: cursor => journal.listPhotos(filter, cursor),
    itemsKey: 'photos',
  });
  return { photos: items, ...query };
}
