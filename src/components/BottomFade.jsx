import { View } from 'react-native';
import { usePlatform } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

const FADE_HEIGHT = 44;

/** Hides content that scrolls into the gap beneath a FloatingBar. */
export function BottomFade({ height = 72 }) {
  const { Gradient } = usePlatform().views;
  const { backgroundEnd } = useTheme().colors;

  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{ height, pointerEvents: 'none' }}
    >
      <Gradient
        colors={[`${backgroundEnd}00`, backgroundEnd]}
        locations={[0, Math.min(1, FADE_HEIGHT / height)]}
        style={{ flex: 1 }}
      />
    </View>
  );
}
