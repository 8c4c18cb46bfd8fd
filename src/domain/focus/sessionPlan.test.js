import { normalizeLabel, planSession } from './sessionPlan';

const POMODORO = { workMin: 25, shortMin: 5, longMin: 15, rounds: 2 };

test('ends a Pomodoro with a long break after the last round', () => {
  const { phases } = planSession({ mode: 'pomodoro', pomodoro: POMODORO });

  expect(phases.map(({ type, durationMs }) => [type, durationMs])).toEqual([
    ['work', 1_500_000],
    ['shortBreak', 300_000],
    ['work', 1_500_000],
    ['longBreak', 900_000],
  ]);
});

test.each([0, 181, 1.5, NaN])('refuses a countdown of %s min', durationMin => {
  expect(() => planSession({ mode: 'countdown', durationMin })).toThrow(
    'durationMin must be an integer from 1 to 180',
  );
});

test.each([
  ['workMin', 4],
  ['shortMin', 31],
  ['longMin', 61],
  ['rounds', 1],
])('refuses a Pomodoro with %s %i', (name, value) => {
  const pomodoro = { ...POMODORO, [name]: value };

  expect(() => planSession({ mode: 'pomodoro', pomodoro })).toThrow(name);
});

test.each([
  ['  deep \n work ', 'deep work'],
  ['cafe\u0301', 'café'],
  ['a\0b', 'a b'],
  ['   ', null],
  ['🌊'.repeat(40), '🌊'.repeat(40)],
])('normalizes the label %j', (text, expectedLabel) => {
  expect(normalizeLabel(text)).toBe(expectedLabel);
});

test('refuses a label of 41 characters', () => {
  expect(() => normalizeLabel('a'.repeat(41))).toThrow('exceeds 40');
});
