import fc from 'fast-check';
import {
  getFullyGrownAt,
  getGrowthMin,
  getMinToNextStage,
  getStage,
} from './growth';

test.each([
  [0, 0],
  [29, 0],
  [30, 1],
  [119, 1],
  [120, 2],
  [299, 2],
  [300, 3],
  [5000, 3],
])('maps %i growth minutes to stage %i', (growthMin, expectedStage) => {
  expect(getStage(growthMin)).toBe(expectedStage);
});

test('rounds each session down to whole minutes', () => {
  const sessions = [
    { endedAt: 3, focusedSec: 119 },
    { endedAt: 2, focusedSec: 119 },
  ];

  expect(getGrowthMin(1, sessions)).toBe(2);
});

test('ignores a session that ended at plantedAt', () => {
  expect(getGrowthMin(5, [{ endedAt: 5, focusedSec: 1800 }])).toBe(0);
});

test('counts the minutes to the next threshold', () => {
  expect(getMinToNextStage({ stage: 1, growthMin: 45 })).toBe(75);
});

test('is fully grown when the session that reaches 300 minutes ends', () => {
  const sessions = [
    { endedAt: 10, focusedSec: 299 * 60 },
    { endedAt: 20, focusedSec: 60 },
    { endedAt: 30, focusedSec: 60 },
  ];

  expect(getFullyGrownAt(sessions)).toBe(20);
});

test('equals the capped sum of all later sessions', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 60, max: 7200 })),
      fc.nat(12),
      (durationsSec, plantedAt) => {
        const sessions = durationsSec
          .map((focusedSec, endedAt) => ({ endedAt, focusedSec }))
          .reverse();
        const totalMin = durationsSec
          .slice(plantedAt + 1)
          .reduce((sum, seconds) => sum + Math.floor(seconds / 60), 0);

        expect(getGrowthMin(plantedAt, sessions)).toBe(Math.min(totalMin, 300));
      },
    ),
    { seed: 5 },
  );
});
