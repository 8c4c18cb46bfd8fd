import { useServices } from '../../context/ServicesContext';
import { useServiceValue } from '../useServiceValue';

export function useRecentSearches() {
  const { addRecentSearch, clearRecentSearches } = useServices().journal;
  const recentSearches = useServiceValue(({ journal }) =>
    journal.listRecentSearches(),
  );
  return { recentSearches, addRecentSearch, clearRecentSearches };
}
