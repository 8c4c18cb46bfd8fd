import { StatusBar } from 'react-native';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

/** Sets the status bar's style over art, only while its screen is showing. */
export function FocusedStatusBar({ barStyle }) {
  return useIsScreenFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
