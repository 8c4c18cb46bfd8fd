import { format } from 'date-fns/format';
import { toLocalDate } from '../../../domain/focus/localTime';

export const formatDay = (day, pattern) => format(toLocalDate(day), pattern);

/** 'Today', '4–10 January', '28 Dec – 3 Jan' or 'January 2027'. */
export function formatPeriod(t, { unit, firstDay, lastDay }, today) {
  const isThisYear = formatDay(lastDay, 'y') === formatDay(today, 'y');
  const yearPattern = isThisYear ? '' : ' y';

  if (unit === 'month') {
    return formatDay(firstDay, 'MMMM y');
  }
  if (unit === 'week') {
    return formatDay(firstDay, 'M') === formatDay(lastDay, 'M')
      ? `${formatDay(firstDay, 'd')}–${formatDay(lastDay, `d MMMM${yearPattern}`)}`
      : `${formatDay(firstDay, 'd MMM')} – ${formatDay(lastDay, `d MMM${yearPattern}`)}`;
  }
  if (firstDay === today || firstDay === today - 1) {
    return t(firstDay === today ? 'stats.today' : 'stats.yesterday');
  }
  return formatDay(firstDay, isThisYear ? 'EEE d MMMM' : 'EEE d MMM y');
}
