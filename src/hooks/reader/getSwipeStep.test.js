import { getSwipeStep } from './getSwipeStep';

test.each([
  ['a long drag left', { translationX: -120, velocityX: 0 }, 1],
  ['a long drag right', { translationX: 120, velocityX: 0 }, -1],
  ['a short, fast flick', { translationX: -30, velocityX: -900 }, 1],
  ['a short, slow drag', { translationX: -30, velocityX: -50 }, 0],
  ['a drag flicked back', { translationX: -120, velocityX: 900 }, 0],
  ['a cancelled drag', { translationX: 200, velocityX: 0, canceled: true }, 0],
])('returns the step of %s', (_name, event, expectedStep) => {
  expect(getSwipeStep(event)).toBe(expectedStep);
});
