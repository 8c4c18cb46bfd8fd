/** The part of the day, for a greeting, at a local `hour` from 0 to 23. */
export function getDayPeriod(hour) {
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}
