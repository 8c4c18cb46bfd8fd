import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../context/ServicesContext';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Takes over Android Back while `isEnabled`. The latest handler wins. */
export function useBackHandler(isEnabled, onBack) {
  const { system } = usePlatform();
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (isEnabled && isFocused) {
      return system.subscribeToBack(() => handleBack());
    }
  }, [isEnabled, isFocused, system]);
}
