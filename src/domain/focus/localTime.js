// A day is a local calendar date, as the number of days since 1970-01-01.
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

const getUtcOffsetMin = timeMs => 0 - new Date(timeMs).getTimezoneOffset();

const toWallClockMs = (timeMs, utcOffsetMin = getUtcOffsetMin(timeMs)) =>
  timeMs + utcOffsetMin * millisecondsInMinute;

/** `time` is a Date or epoch milliseconds. */
export const getDayNumber = time =>
  Math.floor(toWallClockMs(Number(time)) / millisecondsInDay);

/** Noon of `day` in the device's zone; some days have no midnight. */
export const toLocalDate = day => new Date(1970, 0, 1 + day, 12);

/**
 * Splits an interval at each full local hour. The parts carry their UTC
 * offset, so they stay on their day when the device changes zone.
 */
export function splitAtLocalHours(interval) {
  const parts = [];
  let { startedAt } = interval;
  while (startedAt < interval.endedAt) {
    const utcOffsetMin = getUtcOffsetMin(startedAt);
    const msIntoHour =
      toWallClockMs(startedAt, utcOffsetMin) % millisecondsInHour;
    const endedAt = Math.min(
      interval.endedAt,
      startedAt - msIntoHour + millisecondsInHour,
    );
    parts.push({ startedAt, endedAt, utcOffsetMin });
    startedAt = endedAt;
  }
  return parts;
}

/**
 * Distributes a finished session's whole minutes over local hours, as
 * `{ day, hour, focusedMin }`. A minute belongs to the hour in which it was
 * completed, so every sum of these equals the sum of its parts.
 */
export function listFocusedHours({ intervals }) {
  const minutesByHourIndex = new Map();
  let totalMs = 0;
  for (const { startedAt, endedAt, utcOffsetMin } of intervals) {
    const previousMin = Math.floor(totalMs / millisecondsInMinute);
    totalMs += endedAt - startedAt;
    const addedMin = Math.floor(totalMs / millisecondsInMinute) - previousMin;
    const hourIndex = Math.floor(
      toWallClockMs(startedAt, utcOffsetMin) / millisecondsInHour,
    );
    minutesByHourIndex.set(
      hourIndex,
      (minutesByHourIndex.get(hourIndex) ?? 0) + addedMin,
    );
  }
  return [...minutesByHourIndex]
    .filter(([, focusedMin]) => focusedMin > 0)
    .map(([hourIndex, focusedMin]) => ({
      day: Math.floor(hourIndex / 24),
      hour: hourIndex % 24,
      focusedMin,
    }));
}
