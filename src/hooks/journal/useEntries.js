import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from './usePagedQuery';

export function useEntries(filter, { enabled } = {}) {
  const { journal } = useServices();
  const { items, ...query } = usePagedQuery({
    queryKey: ['journal', 'listEntries', filter],
    loadPage: cursor => journal.listEntries(filter, cursor),
    enabled,
  });
  return { entries: items, ...query };
}
