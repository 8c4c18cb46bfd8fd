import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Reads a synchronous value from the services, and renders again when a change
 * alters it. `getValue` must return the same reference while nothing changed.
 */
export function useServiceValue(getValue) {
  const services = useServices();
  return useSyncExternalStore(services.changes.subscribe, () =>
    getValue(services),
  );
}
