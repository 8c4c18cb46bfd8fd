import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_INSET = 12;
// The iOS inset is mostly empty margin; Android's can be a bar of buttons.
const FLOATING_BAR_OFFSET = Platform.OS === 'android' ? 4 : -10;

/** The height at the bottom that the tab bar or the home indicator covers. */
export function useBottomInset() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight ?? Math.max(bottom, MIN_BOTTOM_INSET);
}

/** The gap beneath a FloatingBar. */
export function useFloatingBarInset() {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom + FLOATING_BAR_OFFSET, MIN_BOTTOM_INSET);
}
