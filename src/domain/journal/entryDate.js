import { format } from 'date-fns/format';
import { isLeapYear } from 'date-fns/isLeapYear';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { AppError } from '../AppError';

// An entry's `createdAt` is ISO 8601 with the UTC offset it was written in, so
// its own day and time are read from the text, never through the device zone.
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):\d\d(:\d\d(\.\d+)?)?(?<offset>Z|[+-][01]\d(:?[0-5]\d)?)$/;
const WALL_CLOCK_FORMAT = "yyyy-MM-dd'T'HH:mm:ss.SSS";

export const getEntryDay = createdAt => createdAt.slice(0, 10);
export const getEntryMonth = createdAt => createdAt.slice(0, 7);

const getUtcOffset = createdAt =>
  TIMESTAMP_PATTERN.exec(createdAt).groups.offset;

/** Returns epoch milliseconds. */
export function parseTimestamp(createdAt) {
  const timeMs = TIMESTAMP_PATTERN.test(createdAt)
    ? parseISO(createdAt).getTime()
    : NaN;
  if (Number.isNaN(timeMs)) {
    throw new AppError(
      'invalidDate',
      `createdAt must be ISO 8601 with a UTC offset: ${createdAt}`,
    );
  }
  return timeMs;
}

/** The instant `timeMs` with the device's UTC offset. */
export function createTimestamp(timeMs) {
  return format(timeMs, `${WALL_CLOCK_FORMAT}xxx`);
}

/** The current time of day on `day`, for an entry written about a past day. */
export function createTimestampOnDay(day, nowMs) {
  return createTimestamp(parseISO(`${day}T${format(nowMs, 'HH:mm:ss.SSS')}`));
}

/** The device's calendar day at `timeMs`, such as '2026-03-01'. */
export function getLocalDay(timeMs) {
  return format(timeMs, 'yyyy-MM-dd');
}

/** Formats a timestamp, day or month with a date-fns pattern of date tokens. */
export function formatEntryDate(value, pattern) {
  return format(parseISO(getEntryDay(value)), pattern);
}

export function formatEntryTime(createdAt) {
  return createdAt.slice(11, 16).replace(/^0/, '');
}

/** A device-zone Date that shows the entry's own day and time in a picker. */
export function toPickerDate(createdAt) {
  return toZonedTime(parseTimestamp(createdAt), getUtcOffset(createdAt));
}

/** The picked day and time, in the UTC offset of `previousCreatedAt`. */
export function fromPickerDate(date, previousCreatedAt) {
  return format(date, WALL_CLOCK_FORMAT) + getUtcOffset(previousCreatedAt);
}

/** The 'MM-dd' dates remembered on `day`: 29 February falls on the 28th. */
export function getAnniversaryDates(day) {
  const date = day.slice(5);
  const includesLeapDay = date === '02-28' && !isLeapYear(parseISO(day));
  return includesLeapDay ? [date, '02-29'] : [date];
}
