import { getEntryMonth } from './entryDate';

/**
 * The month that the calendar shows without a month filter: the current one,
 * unless the other filters match only elsewhere; then the latest with a match.
 */
export function getDefaultMonth({ today, matchingMonths, isFiltered }) {
  const currentMonth = getEntryMonth(today);
  if (!isFiltered || matchingMonths.includes(currentMonth)) {
    return currentMonth;
  }
  return [...matchingMonths].sort().at(-1) ?? currentMonth;
}

/** The day to show in `month` until one is chosen, or null if it has none. */
export function getDefaultDay({ today, month, matchingDays, isFiltered }) {
  if (matchingDays.includes(today)) {
    return today;
  }
  const canWriteToday = !isFiltered && getEntryMonth(today) === month;
  return [...matchingDays].sort().at(-1) ?? (canWriteToday ? today : null);
}
