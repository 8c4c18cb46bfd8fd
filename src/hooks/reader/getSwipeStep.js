const MIN_SWIPE_DISTANCE = 80;
const PROJECTION_SEC = 0.1;

/** 1 for a swipe to the next page, -1 to the previous, 0 for a short drag. */
export function getSwipeStep({ translationX, velocityX, canceled }) {
  'worklet';
  const distance = translationX + velocityX * PROJECTION_SEC;
  return canceled || Math.abs(distance) < MIN_SWIPE_DISTANCE
    ? 0
    : -Math.sign(distance);
}
