import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenFocused } from '../useIsScreenFocused';

/** Returns `startPreview(soundId)`. Leaving the screen stops the preview. */
export function useSoundPreview() {
  const { sounds } = useServices();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (isFocused) {
      return () => sounds.stopPreview();
    }
  }, [isFocused, sounds]);

  return sounds.startPreview;
}
