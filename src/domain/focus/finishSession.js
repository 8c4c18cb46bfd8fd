import { splitAtLocalHours } from './localTime';
import {
  closeIntervals,
  getProgress,
  getTotalMs,
  listPhases,
  MIN_COUNTED_SEC,
} from './timer';

/** The parts of `intervals` between `fromMs` and `toMs` of running time. */
function sliceIntervals(intervals, fromMs, toMs) {
  let offsetMs = 0;
  return intervals.flatMap(({ startedAt, endedAt }) => {
    const originMs = startedAt - offsetMs;
    offsetMs += endedAt - startedAt;
    const slice = {
      startedAt: Math.max(startedAt, originMs + fromMs),
      endedAt: Math.min(endedAt, originMs + toMs),
    };
    return slice.endedAt > slice.startedAt ? [slice] : [];
  });
}

/**
 * Returns the immutable record of `session`, stopped at `nowMs` or earlier if
 * its phases ran out. `keptMs` limits the running time that counts. The
 * record's `intervals` cover work phases only.
 */
export function finishSession(session, nowMs, { keptMs = Infinity } = {}) {
  const { id, mode, label, plannedSec, soundId, rounds } = session;
  const runningIntervals = closeIntervals(session, nowMs);
  const countedMs = Math.min(getProgress(session, nowMs).elapsedMs, keptMs);
  const workIntervals = listPhases(session)
    .filter(({ type }) => type === 'work')
    .flatMap(({ fromMs, toMs }) =>
      sliceIntervals(runningIntervals, fromMs, Math.min(toMs, countedMs)),
    );
  const focusedSec = Math.floor(getTotalMs(workIntervals) / 1000);

  const { startedAt } = runningIntervals[0];
  const [firstUncountedInterval] = sliceIntervals(
    runningIntervals,
    countedMs,
    Infinity,
  );
  const endedAt = firstUncountedInterval?.startedAt ?? nowMs;

  return {
    id,
    mode,
    label,
    plannedSec,
    focusedSec,
    startedAt,
    endedAt: Math.max(startedAt, endedAt),
    state: focusedSec < MIN_COUNTED_SEC ? 'abandoned' : 'completed',
    soundId,
    rounds,
    intervals: workIntervals.flatMap(splitAtLocalHours),
  };
}
