import { getSeedBalance } from './seeds';

test.each([
  { totalFocusedSec: 0, plantCount: 0, seedCount: 3, minToNextSeed: 60 },
  { totalFocusedSec: 3599, plantCount: 0, seedCount: 3, minToNextSeed: 1 },
  { totalFocusedSec: 3600, plantCount: 0, seedCount: 4, minToNextSeed: 60 },
  { totalFocusedSec: 8100, plantCount: 5, seedCount: 0, minToNextSeed: 45 },
])(
  'leaves $seedCount seeds after $totalFocusedSec s and $plantCount plants',
  ({ totalFocusedSec, plantCount, ...expectedBalance }) => {
    expect(getSeedBalance({ totalFocusedSec, plantCount })).toEqual(
      expectedBalance,
    );
  },
);

test('repays a seed that two devices spent before the next is usable', () => {
  expect(getSeedBalance({ totalFocusedSec: 600, plantCount: 4 })).toEqual({
    seedCount: 0,
    minToNextSeed: 110,
  });
});
