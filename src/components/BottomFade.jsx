import { View } from 'react-native';
import { usePlatform } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

/** Hides content that scrolls into the gap beneath a FloatingBar. */
export function BottomFade() {
  const { Gradient } = usePlatform().views;
  const { backgroundEnd } = useTheme().colors;

  return (
    <View
      className="absolute inset-x-0 bottom-0 h-[72px]"
      style={{ pointerEvents: 'none' }}
    >
      <Gradient
        colors={[`${backgroundEnd}00`, backgroundEnd]}
        locations={[0, 0.6]}
        style={{ flex: 1 }}
      />
    </View>
  );
}
