import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { THEMES } from '../../../constants/theme';
import { usePlatform } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { toPickerDate } from '../../../domain/journal/entryDate';

const SUN_COLOR = THEMES.dark.colors.pro;
const SCENE_HEIGHT = 140;
const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 20;

const MOON_PATH = 'M200 18a19 19 0 1 0 15 28a16 16 0 0 1 -15 -28Z';
const ISLAND_PATH = 'M236 84q20 -22 44 -20q14 1 22 8q14 -2 30 12Z';
const WAVES = [
  {
    opacity: 0.22,
    path: 'M0 80q49 -10 98 0t97 0t98 0t97 0V140H0Z',
  },
  {
    opacity: 0.3,
    path: 'M0 94q33 10 65 0t65 0t65 0t65 0t65 0t65 0V140H0Z',
  },
];

/** The header of an entry without photos: the sea at the hour it was written. */
export function TideHeader({ createdAt, height }) {
  const { Gradient } = usePlatform().views;
  const { colors, isDark } = useTheme();
  const hour = toPickerDate(createdAt).getHours();
  const isDay = hour >= SUNRISE_HOUR && hour < SUNSET_HOUR;

  return (
    <View aria-hidden className="justify-end" style={{ height }}>
      <Gradient
        colors={[
          colors.infoSurface,
          isDay && !isDark ? colors.proSurface : colors.primarySurface,
        ]}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Svg
          width="100%"
          height={SCENE_HEIGHT}
          viewBox="0 0 390 140"
          preserveAspectRatio="xMidYMax slice"
        >
          {isDay ? (
            <>
              <Circle cx={170} cy={54} r={36} fill={SUN_COLOR} opacity={0.3} />
              <Circle cx={170} cy={54} r={22} fill={SUN_COLOR} />
            </>
          ) : (
            <Path d={MOON_PATH} fill={SUN_COLOR} />
          )}
          <Path d={ISLAND_PATH} fill={colors.primary} opacity={0.55} />
          {WAVES.map(({ path, opacity }) => (
            <Path key={path} d={path} fill={colors.info} opacity={opacity} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
