import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Touchable } from '../../../components/Touchable';
import { CHART_COLOR } from '../../../constants/focus';
import { useTheme } from '../../../context/ThemeContext';
import { getDayNumber } from '../../../domain/focus/localTime';
import { formatDuration } from '../../../localization/formatDuration';
import { formatDay } from './formatPeriod';

function getShade(focusedMin, colors) {
  if (focusedMin >= 120) {
    return { backgroundColor: colors.primary, color: 'onPrimary' };
  }
  if (focusedMin > 0) {
    const alpha = focusedMin >= 60 ? '8C' : '38';
    return { backgroundColor: CHART_COLOR + alpha, color: 'text' };
  }
  return { backgroundColor: 'transparent', color: 'textMuted' };
}

const parseDay = isoDate => getDayNumber(parseISO(isoDate));

/** The month's days, shaded by their minutes. */
export function FocusCalendar({ stats, today, onShowPeriodOf, onOpenDay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firstDay } = stats.period;

  function renderDay(isoDate) {
    const day = parseDay(isoDate);
    const focusedMin = stats.bars[day - firstDay]?.focusedMin ?? 0;
    const shade = getShade(focusedMin, colors);
    return (
      <Touchable
        aria-label={t('stats.bar', {
          name: formatDay(day, 'EEEE d MMMM'),
          duration: formatDuration(focusedMin),
        })}
        disabled={day > today}
        className={`min-h-11 items-center justify-center rounded-tile border-2 ${day === today ? 'border-primary' : 'border-transparent'}`}
        style={{ backgroundColor: shade.backgroundColor }}
        onPress={() => onOpenDay(day)}
      >
        <AppText
          variant="label"
          weight={focusedMin > 0 ? 'semibold' : 'regular'}
          color={shade.color}
          maxFontSizeMultiplier={1.4}
        >
          {formatDay(day, 'd')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card className="px-2.5 pb-3 pt-1.5">
      <MonthCalendar
        month={formatDay(firstDay, 'yyyy-MM')}
        maxMonth={formatDay(today, 'yyyy-MM')}
        onMonthChange={month => onShowPeriodOf(parseDay(`${month}-01`))}
        renderDay={renderDay}
      />
    </Card>
  );
}
