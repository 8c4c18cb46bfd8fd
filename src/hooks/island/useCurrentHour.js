import { startOfHour } from 'date-fns/startOfHour';
import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/ServicesContext';

/**
 * The start of the current hour in epoch milliseconds. It needs no timer: it is
 * read on each render and whenever the app returns to the foreground.
 */
export function useCurrentHour() {
  const { appState, clock } = usePlatform();
  return useSyncExternalStore(appState.subscribe, () =>
    startOfHour(clock.now()).getTime(),
  );
}
