import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsScreenFocused } from '../useIsScreenFocused';

/** 'running', 'paused' while the screen is hidden, or 'off' for Reduce Motion. */
export function useMotionState() {
  const isFocused = useIsScreenFocused();
  // Reanimated reports only the value at launch.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      isEnabled => setIsMotionReduced(isEnabled),
    );
    return () => subscription.remove();
  }, []);

  if (isMotionReduced) {
    return 'off';
  }
  return isFocused ? 'running' : 'paused';
}
