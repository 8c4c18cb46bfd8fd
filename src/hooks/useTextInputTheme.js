import { Platform } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const SELECTION_ALPHA_HEX = '55';

/** The color props of a TextInput. */
export function useTextInputTheme() {
  const { colors, isDark } = useTheme();

  return {
    placeholderTextColor: colors.textMuted,
    keyboardAppearance: isDark ? 'dark' : 'light',
    ...Platform.select({
      // Android fills the selection with this color as given; iOS lightens it.
      android: {
        selectionColor: colors.primary + SELECTION_ALPHA_HEX,
        selectionHandleColor: colors.primary,
        cursorColor: colors.primary,
      },
      default: { selectionColor: colors.primary },
    }),
  };
}
