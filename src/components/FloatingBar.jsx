import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** The pill that holds the tabs or a screen's tools. */
export function FloatingBar({ className = '', style, ...viewProps }) {
  const { elevation } = useTheme();

  return (
    <View
      className={`mx-4 min-h-16 flex-row items-center rounded-pill bg-surface px-2 ${className}`}
      style={[elevation.floating, style]}
      {...viewProps}
    />
  );
}
