import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { THEMES } from '../constants/theme';

const ThemeContext = createContext(THEMES.light);

/** '#FF8000' → '255 128 0', the form that Tailwind's opacity classes need. */
function toRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');
}

function createColorVariables(colors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        `--color-${name}`,
        toRgbChannels(color),
      ]),
    ),
  );
}

/** `appearance` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? THEMES.dark : THEMES.light;
  const variables = useMemo(() => createColorVariables(theme.colors), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** Returns `{ isDark, colors, elevation }`. */
export const useTheme = () => useContext(ThemeContext);
