import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_INSET = 12;

/** The height at the bottom that the tab bar or the home indicator covers. */
export function useBottomInset() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight ?? Math.max(bottom, MIN_BOTTOM_INSET);
}

/** The gap beneath a FloatingBar, which may overlap the home indicator's margin. */
export function useFloatingBarInset() {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom - 10, MIN_BOTTOM_INSET);
}
