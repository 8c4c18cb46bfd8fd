import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { formatTimeOfDay } from './formatDuration';
import { i18n } from './i18n';

const DAYS_PER_WEEK = 7;
// In January, last December needs no year.
const RECENT_DAY_COUNT = 90;

function formatDay(time, now, monthPattern) {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) {
    return format(time, 'EEEE');
  }
  const yearPattern =
    isSameYear(time, now) || dayCount < RECENT_DAY_COUNT ? '' : ' yyyy';
  return format(time, `d ${monthPattern}${yearPattern}`);
}

const isToday = (time, now) => differenceInCalendarDays(now, time) === 0;

/** '08:15', 'Thursday', '2 Jan' or '2 Jan 2025' */
export const formatLetterDate = (time, now) =>
  isToday(time, now) ? formatTimeOfDay(time) : formatDay(time, now, 'MMM');

/** 'Wrote today', 'Wrote on Thursday' or 'Wrote on 2 January' */
export function formatLastWrote(time, now) {
  if (time === null) {
    return i18n.t('friends.neverWrote');
  }
  return isToday(time, now)
    ? i18n.t('friends.wroteToday')
    : i18n.t('friends.wroteOn', { day: formatDay(time, now, 'MMMM') });
}
