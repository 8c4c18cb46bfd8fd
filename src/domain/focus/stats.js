import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getDayNumber, toLocalDate } from './localTime';
import { getLabelKey } from './sessionPlan';

// ISO weeks start on Monday.
const GET_BOUNDS_BY_UNIT = {
  day: date => [date, date],
  week: date => [startOfISOWeek(date), endOfISOWeek(date)],
  month: date => [startOfMonth(date), endOfMonth(date)],
};

export const PERIOD_UNITS = Object.keys(GET_BOUNDS_BY_UNIT);

/** The day, week or month that contains `day`. `lastDay` is inclusive. */
export function getPeriod(unit, day) {
  const bounds = GET_BOUNDS_BY_UNIT[unit](toLocalDate(day));
  const [firstDay, lastDay] = bounds.map(getDayNumber);
  return { unit, firstDay, lastDay };
}

function listBars({ unit, firstDay, lastDay }, hours) {
  const bars =
    unit === 'day'
      ? Array.from({ length: 24 }, (_, hour) => ({ day: firstDay, hour }))
      : Array.from({ length: lastDay - firstDay + 1 }, (_, index) => ({
          day: firstDay + index,
        }));
  const minutesByIndex = bars.map(() => 0);
  for (const { day, hour, focusedMin } of hours) {
    minutesByIndex[unit === 'day' ? hour : day - firstDay] += focusedMin;
  }
  return bars.map((bar, index) => ({
    ...bar,
    focusedMin: minutesByIndex[index],
  }));
}

/** Merges items with equal keys into the first, adding up `focusedMin`. */
function sumMinutesBy(items, getKey) {
  const totalsByKey = new Map();
  for (const item of items) {
    const total = totalsByKey.get(getKey(item)) ?? { ...item, focusedMin: 0 };
    total.focusedMin += item.focusedMin;
    totalsByKey.set(getKey(item), total);
  }
  return [...totalsByKey.values()];
}

/**
 * `hours` are the period's `{ day, hour, focusedMin, session }` rows. Each
 * returned session's `focusedMin` is the part that lies within the period.
 */
export function summarizePeriod(period, hours) {
  const sessions = sumMinutesBy(
    hours.map(({ session, focusedMin }) => ({ ...session, focusedMin })),
    ({ id }) => id,
  ).sort((left, right) => right.startedAt - left.startedAt);
  const labels = sumMinutesBy(
    sessions.map(({ label, focusedMin }) => ({ label, focusedMin })),
    ({ label }) => getLabelKey(label),
  ).sort((left, right) => right.focusedMin - left.focusedMin);

  return {
    period,
    totalMin: hours.reduce((total, { focusedMin }) => total + focusedMin, 0),
    bars: listBars(period, hours),
    labels,
    sessions,
  };
}
