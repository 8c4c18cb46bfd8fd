import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Path, Text } from 'react-native-svg';
import { CHART_COLOR } from '../../../constants/focus';
import { FONTS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { formatDuration } from '../../../localization/formatDuration';
import { formatDay } from './formatPeriod';

const CHART_HEIGHT = 200;
const WIDTH_AROUND_CHART = 44;

// The library ticks at multiples of 1, 2 and 5, so bars are plotted in units
// of a grid step that reads well as a duration.
const GRID_STEPS_MIN = [5, 10, 20, 60, 120, 240, 480];
const MAX_GRID_STEP_COUNT = 3;

function getGrid(bars) {
  const maxMin = Math.max(...bars.map(bar => bar.focusedMin));
  const stepMin =
    GRID_STEPS_MIN.find(step => maxMin <= step * MAX_GRID_STEP_COUNT) ??
    GRID_STEPS_MIN.at(-1);
  return { stepMin, stepCount: Math.max(2, Math.ceil(maxMin / stepMin)) };
}

const formatHour = hour => `${String(hour).padStart(2, '0')}:00`;

function getAxisLabel({ unit, bar, index, isNarrow }) {
  switch (unit) {
    case 'day':
      return index % 6 === 0 ? formatHour(bar.hour) : '';
    case 'week':
      return formatDay(bar.day, isNarrow ? 'EEEEEE' : 'EEE');
    default:
      return index % 7 === 0 ? formatDay(bar.day, 'd') : '';
  }
}

function FocusBar({ bar, radius, isEmphasized, showsValue }) {
  const { colors } = useTheme();
  const { x, y, width, height, raw } = bar;
  const arc = `a${radius},${radius} 0 0 1 ${radius}`;

  return raw.focusedMin === 0 ? null : (
    <G>
      <Path
        d={`M${x},${y + height} V${y + radius} ${arc},${-radius} h${width - 2 * radius} ${arc},${radius} V${y + height} Z`}
        fill={isEmphasized ? colors.primary : CHART_COLOR}
        fillOpacity={isEmphasized ? 1 : 0.55}
      />
      {showsValue && (
        <Text
          x={x + width / 2}
          y={y - 5}
          textAnchor="middle"
          fontSize={12}
          fontFamily={isEmphasized ? FONTS.bold : FONTS.medium}
          fill={isEmphasized ? colors.primary : colors.textSecondary}
        >
          {raw.focusedMin}
        </Text>
      )}
    </G>
  );
}

/** Minutes by hour or by day. Tapping a day's bar opens that day. */
export function FocusChart({ stats, today, onOpenDay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useWindowDimensions().width - WIDTH_AROUND_CHART;
  const isNarrow = useIsNarrowScreen();
  const { bars } = stats;
  const { unit } = stats.period;
  const { stepMin, stepCount } = getGrid(bars);

  const description = bars
    .filter(bar => bar.focusedMin > 0)
    .map(bar =>
      t('stats.bar', {
        name:
          unit === 'day' ? formatHour(bar.hour) : formatDay(bar.day, 'EEEE d'),
        duration: formatDuration(bar.focusedMin),
      }),
    )
    .join(', ');

  return (
    <BarChart
      accessibilityLabel={description || t(`stats.emptyPeriod.${unit}`)}
      data={bars.map((bar, index) => ({
        ...bar,
        index,
        steps: bar.focusedMin / stepMin,
      }))}
      xKey="index"
      yKey="steps"
      width={width}
      height={CHART_HEIGHT}
      yDomain={[0, stepCount]}
      yTickCount={stepCount}
      barRadius={7}
      barWidthRatio={0.78}
      labelStrategy="show"
      formatXLabel={index =>
        getAxisLabel({ unit, bar: bars[index], index, isNarrow })
      }
      formatYLabel={steps =>
        steps === 0 ? '0' : formatDuration(Math.round(steps * stepMin))
      }
      interaction={{
        mode: unit === 'day' ? 'none' : 'tap',
        onSelect: ({ raw }) => onOpenDay(raw.day),
      }}
      selectionAnimation={false}
      tooltip={false}
      renderBar={({ bar, radius }) => (
        <FocusBar
          bar={bar}
          radius={radius}
          isEmphasized={unit === 'day' || bar.raw.day === today}
          showsValue={unit === 'week'}
        />
      )}
      theme={{
        background: colors.surface,
        plotBackground: colors.surface,
        grid: colors.border,
        mutedText: colors.textMuted,
        typography: { fontFamily: FONTS.medium, axisLabelSize: 12 },
      }}
      // A new period clears the library's own selection.
      key={`${unit}-${stats.period.firstDay}`}
    />
  );
}
