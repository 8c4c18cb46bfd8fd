// An active session is its planned `phases` and the wall-clock `intervals` in
// which it ran; the last interval's `endedAt` is null unless it is paused.
// Everything else is computed from those and the current time.
import { millisecondsInHour } from 'date-fns/constants';
import { normalizeLabel, planSession } from './sessionPlan';

export const MIN_COUNTED_SEC = 60;
const MAX_UNREVIEWED_STOPWATCH_MS = 12 * millisecondsInHour;

const MAX_KEPT_MIN = 24 * 60;

/** The minutes that can be kept of a stopwatch that needs a review. */
export const getKeptRange = ({ focusedSec }) => ({
  min: 0,
  max: Math.min(MAX_KEPT_MIN, Math.floor(focusedSec / 60)),
});

const sum = values => values.reduce((total, value) => total + value, 0);

export const isRunning = session => session.intervals.at(-1).endedAt === null;

/** The intervals with an open one ended at `nowMs`, never before its start. */
export const closeIntervals = ({ intervals }, nowMs) =>
  intervals.map(({ startedAt, endedAt }) => ({
    startedAt,
    endedAt: endedAt ?? Math.max(startedAt, nowMs),
  }));

export const getTotalMs = intervals =>
  sum(intervals.map(({ startedAt, endedAt }) => endedAt - startedAt));

/** Each phase with its `index` and its `fromMs` and `toMs` in running time. */
export function listPhases(session) {
  let toMs = 0;
  return session.phases.map((phase, index) => {
    const fromMs = toMs;
    toMs += phase.durationMs ?? Infinity;
    return { ...phase, index, fromMs, toMs };
  });
}

export function createSession({ id, label, soundId, ...options }, nowMs) {
  return {
    id,
    mode: options.mode,
    label: normalizeLabel(label),
    soundId,
    ...planSession(options),
    intervals: [{ startedAt: nowMs, endedAt: null }],
    observedAt: nowMs,
  };
}

export function getProgress(session, nowMs) {
  const phases = listPhases(session);
  const lastPhase = phases.at(-1);
  const elapsedMs = Math.min(
    getTotalMs(closeIntervals(session, nowMs)),
    lastPhase.toMs,
  );
  const phase = phases.find(({ toMs }) => elapsedMs < toMs) ?? lastPhase;
  const focusedMs = sum(
    phases
      .filter(({ type, fromMs }) => type === 'work' && fromMs < elapsedMs)
      .map(({ fromMs, toMs }) => Math.min(toMs, elapsedMs) - fromMs),
  );
  const phaseElapsedMs = elapsedMs - phase.fromMs;
  const isStopwatch = session.mode === 'stopwatch';

  return {
    phase,
    elapsedMs,
    phaseElapsedMs,
    focusedSec: Math.floor(focusedMs / 1000),
    // Time left rounds up, so that 00:00 appears only at the end.
    clockSec: isStopwatch
      ? Math.floor(elapsedMs / 1000)
      : Math.ceil((phase.toMs - elapsedMs) / 1000),
    isOver: elapsedMs === lastPhase.toMs,
    needsReview: isStopwatch && elapsedMs > MAX_UNREVIEWED_STOPWATCH_MS,
  };
}

/** The current and later phases of a running session, each with `endsAt`. */
export function listUpcomingPhases(session, nowMs) {
  const { elapsedMs } = getProgress(session, nowMs);
  return listPhases(session)
    .filter(({ toMs }) => toMs > elapsedMs && Number.isFinite(toMs))
    .map(phase => ({ ...phase, endsAt: nowMs + phase.toMs - elapsedMs }));
}

export const pauseSession = (session, nowMs) =>
  isRunning(session)
    ? { ...session, intervals: closeIntervals(session, nowMs) }
    : session;

export const resumeSession = (session, nowMs) =>
  isRunning(session)
    ? session
    : {
        ...session,
        intervals: [...session.intervals, { startedAt: nowMs, endedAt: null }],
      };

/** Shortens the current break to the time already spent in it. */
export function skipBreak(session, nowMs) {
  const { phase, phaseElapsedMs } = getProgress(session, nowMs);
  if (phase.type === 'work') {
    return session;
  }
  const phases = session.phases.map((other, index) =>
    index === phase.index ? { ...other, durationMs: phaseElapsedMs } : other,
  );
  return { ...session, phases };
}

/**
 * Records `nowMs` as the latest clock reading. If the clock was set back, the
 * time up to the previous reading is kept and a new interval starts at `nowMs`.
 */
export function observeClock(session, nowMs) {
  const continuedSession =
    nowMs < session.observedAt && isRunning(session)
      ? resumeSession(pauseSession(session, session.observedAt), nowMs)
      : session;
  return { ...continuedSession, observedAt: nowMs };
}
