import { setRangeBound } from './range';

const RANGE = { fromDay: '2026-06-01', toDay: '2026-08-31' };

test.each([
  ['fromDay', '2026-07-01', '2026-07-01', '2026-08-31'],
  ['fromDay', '2026-09-05', '2026-09-05', '2026-09-05'],
  ['toDay', '2026-05-05', '2026-05-05', '2026-05-05'],
])('setting %s to %s gives %s to %s', (boundName, day, fromDay, toDay) => {
  expect(setRangeBound(RANGE, boundName, day)).toEqual({ fromDay, toDay });
});
