import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Touchable } from '../../../components/Touchable';
import { getLocalDay } from '../../../domain/focus/localTime';
import { formatDuration } from '../../../localization/formatDuration';
import { formatDay } from './formatPeriod';

const SHADES = [
  { fromMin: 120, className: 'bg-primary', color: 'onPrimary' },
  { fromMin: 60, className: 'bg-primary/40', color: 'text' },
  { fromMin: 1, className: 'bg-primary/15', color: 'text' },
  { fromMin: 0, className: '', color: 'textMuted' },
];

const parseDay = isoDate => getLocalDay(parseISO(isoDate));

/** The month's days, shaded by their minutes. */
export function FocusCalendar({ stats, today, onShowPeriodOf, onOpenDay }) {
  const { t } = useTranslation();
  const { firstDay } = stats.period;

  function renderDay(isoDate) {
    const day = parseDay(isoDate);
    const focusedMin = stats.bars[day - firstDay]?.focusedMin ?? 0;
    const shade = SHADES.find(({ fromMin }) => focusedMin >= fromMin);
    return (
      <Touchable
        aria-label={t('stats.bar', {
          name: formatDay(day, 'EEEE d MMMM'),
          duration: formatDuration(focusedMin),
        })}
        disabled={day > today}
        className={`min-h-11 items-center justify-center rounded-tile border-2 ${shade.className} ${day === today ? 'border-primary' : 'border-transparent'}`}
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
