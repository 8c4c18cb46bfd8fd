import { StyleSheet } from 'react-native';
import { usePlatform } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

/** Darkens a photo's 'top' or 'bottom' `edge`, so that white text is legible. */
export function PhotoShade({ edge }) {
  const { Gradient } = usePlatform().views;
  const { scrim } = useTheme().colors;
  const [dark, clear] = [`${scrim}B3`, `${scrim}00`];

  return (
    <Gradient
      colors={edge === 'top' ? [dark, clear] : [clear, dark]}
      style={StyleSheet.absoluteFill}
    />
  );
}
