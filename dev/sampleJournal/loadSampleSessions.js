import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

const DAY_COUNT = 38;
const DAYS_AGO_WITHOUT_FOCUS = [3, 13, 14, 20, 26, 27, 33];

// Each session is [hour, minute, length in minutes, label].
const DAY_PLANS = [
  [[8, 10, 45, 'Thesis']],
  [
    [9, 30, 35, 'Thesis'],
    [20, 45, 25, 'Reading'],
  ],
  [
    [8, 40, 50, 'Thesis'],
    [13, 15, 45, 'Thesis'],
    [18, 30, 25, 'Spanish'],
  ],
  [
    [11, 0, 30, 'Sketching'],
    [21, 20, 20, 'Reading'],
  ],
  [
    [7, 50, 20, 'Spanish'],
    [16, 20, 55, 'Reading'],
  ],
  [
    [10, 5, 50, 'Thesis'],
    [15, 0, 45, null],
  ],
  [
    [12, 30, 20, 'Spanish'],
    [21, 0, 30, 'Reading'],
  ],
  [
    [9, 0, 90, 'Thesis'],
    [14, 10, 25, null],
    [19, 0, 15, 'Spanish'],
  ],
  [[17, 40, 40, 'Sketching']],
];

/** Stores about five weeks of focus sessions that end before now. */
export async function loadSampleSessions({ focus, platform }) {
  const nowMs = platform.clock.now();

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const plan = DAYS_AGO_WITHOUT_FOCUS.includes(daysAgo)
      ? []
      : DAY_PLANS[daysAgo % DAY_PLANS.length];
    for (const [hours, minutes, lengthMin, label] of plan) {
      const date = set(subDays(nowMs, daysAgo), {
        hours,
        minutes,
        seconds: 0,
        milliseconds: 0,
      });
      const startedAt = date.getTime();
      if (startedAt + lengthMin * 60_000 <= nowMs) {
        await focus.saveSession({
          startedAt,
          focusedSec: lengthMin * 60,
          label,
          mode: label === 'Reading' ? 'stopwatch' : 'countdown',
        });
      }
    }
  }
}
