import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

/**
 * The page background, clear of the status bar and the keyboard. With
 * `isFullBleed` the content starts under the status bar.
 */
export function Screen({ isFullBleed = false, children }) {
  const { Gradient } = usePlatform().views;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <Gradient
        colors={[colors.background, colors.background, colors.backgroundEnd]}
        locations={[0, 0.5, 1]}
        style={StyleSheet.absoluteFill}
      />
      {/* Edge-to-edge Android does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1" style={{ paddingTop: isFullBleed ? 0 : top }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
