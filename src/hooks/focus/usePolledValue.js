import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenFocused } from '../useIsScreenFocused';

/**
 * Reads a primitive that depends on the clock, and renders again only when it
 * differs. Polling stops while the screen is covered.
 */
export function usePolledValue(getValue, intervalMs) {
  const { appState } = useServices().platform;
  const isFocused = useIsScreenFocused();
  const subscribe = useCallback(
    listener => {
      if (!isFocused) {
        return () => {};
      }
      const interval = setInterval(listener, intervalMs);
      const unsubscribe = appState.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appState, intervalMs, isFocused],
  );
  return useSyncExternalStore(subscribe, getValue);
}
