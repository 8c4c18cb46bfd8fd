import { millisecondsInMinute } from 'date-fns/constants';
import { AppError } from '../AppError';
import { foldText } from '../journal/searchTerms';
import { assertMaxLength, normalizeName } from '../text';

export const COUNTDOWN_RANGE = { min: 1, max: 180 };
export const POMODORO_RANGES = {
  workMin: { min: 5, max: 90 },
  shortMin: { min: 1, max: 30 },
  longMin: { min: 5, max: 60 },
  rounds: { min: 2, max: 8 },
};
export const MAX_LABEL_LENGTH = 40;

export function assertInRange(name, value, { min, max }) {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new AppError(
      'invalidSessionLength',
      `${name} must be an integer from ${min} to ${max}, got ${value}`,
    );
  }
}

const createPhase = (type, round, durationMin) => ({
  type,
  round,
  durationMs: durationMin * millisecondsInMinute,
});

function planPomodoro(pomodoro) {
  for (const [name, range] of Object.entries(POMODORO_RANGES)) {
    assertInRange(name, pomodoro[name], range);
  }
  const { workMin, shortMin, longMin, rounds } = pomodoro;
  const phases = Array.from({ length: rounds }, (_, index) => [
    createPhase('work', index + 1, workMin),
    index + 1 < rounds
      ? createPhase('shortBreak', index + 1, shortMin)
      : createPhase('longBreak', index + 1, longMin),
  ]).flat();
  return { phases, plannedSec: rounds * workMin * 60, rounds };
}

/**
 * Returns `{ phases, plannedSec, rounds }`. A stopwatch has one work phase
 * whose `durationMs` is null.
 */
export function planSession({ mode, durationMin, pomodoro }) {
  switch (mode) {
    case 'countdown':
      assertInRange('durationMin', durationMin, COUNTDOWN_RANGE);
      return {
        phases: [createPhase('work', 1, durationMin)],
        plannedSec: durationMin * 60,
        rounds: null,
      };
    case 'stopwatch':
      return {
        phases: [{ type: 'work', round: 1, durationMs: null }],
        plannedSec: null,
        rounds: null,
      };
    case 'pomodoro':
      return planPomodoro(pomodoro);
    default:
      throw new Error(`Unknown session mode: ${mode}`);
  }
}

/** Returns the label as it is stored, or null for a blank one. */
export function normalizeLabel(text) {
  const label = normalizeName(text ?? '');
  assertMaxLength(label, MAX_LABEL_LENGTH, 'labelTooLong');
  return label || null;
}

/** Labels that differ only in case or accents have the same key. */
export const getLabelKey = label => (label ? foldText(label) : null);
