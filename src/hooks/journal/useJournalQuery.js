import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenFocused } from '../useIsScreenFocused';

/**
 * React Query options for results that depend on a filter. The previous result
 * stays while a new key loads, and an abandoned key is dropped, so that stale
 * rows never reappear. A covered screen catches up when it regains focus
 * instead of refetching after every autosave.
 */
export function useBrowsingOptions(isEnabled = true) {
  const isFocused = useIsScreenFocused();
  return {
    enabled: isEnabled && isFocused,
    placeholderData: keepPreviousData,
    gcTime: 0,
  };
}

/** Calls `journal[methodName](filter)`, and again when the journal changes. */
export function useJournalQuery(methodName, filter, { enabled } = {}) {
  const { journal } = useServices();
  return useQuery({
    queryKey: ['journal', methodName, filter],
    queryFn: () => journal[methodName](filter),
    ...useBrowsingOptions(enabled),
  });
}
