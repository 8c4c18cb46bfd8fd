import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useServiceValue } from './useServiceValue';

/** Like `useState`, for a setting declared as `{ key, defaultValue }`. */
export function useSetting(setting) {
  const { settings } = useServices();
  const value = useServiceValue(() => settings.get(setting));
  const setValue = useCallback(
    nextValue => settings.set(setting, nextValue),
    [settings, setting],
  );
  return [value, setValue];
}
