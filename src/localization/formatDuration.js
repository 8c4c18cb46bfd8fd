import { format } from 'date-fns/format';
import { i18n } from './i18n';

/** 65 → '1 h 5 min' */
export function formatDuration(totalMin) {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) {
    return i18n.t('duration.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('duration.hours', { hours })
    : i18n.t('duration.hoursAndMinutes', { hours, minutes });
}

/** 90 → '01:30'; 3690 → '1:01:30' */
export function formatClock(totalSec) {
  const hours = Math.floor(totalSec / 3600);
  const minutesAndSeconds = [Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export const formatTimeOfDay = time => format(time, 'HH:mm');
