const buildSwing = (property, fromValue, toValue) => ({
  from: { transform: [{ [property]: fromValue }] },
  to: { transform: [{ [property]: toValue }] },
});

export const MOTIONS = {
  clouds: {
    periodMs: 36_000,
    keyframes: buildSwing('translateX', '-3.6%', '3.6%'),
  },
  waves: {
    periodMs: 7000,
    keyframes: buildSwing('translateX', '-1.5%', '1.5%'),
  },
  foam: {
    periodMs: 6000,
    keyframes: {
      from: { opacity: 1, transform: [{ scale: 1 }] },
      to: { opacity: 0.7, transform: [{ scale: 1.02 }] },
    },
  },
  plant: {
    periodMs: 4800,
    keyframes: buildSwing('rotate', '-1.5deg', '1.5deg'),
  },
};

/**
 * A Reanimated CSS animation, which runs without React or a redraw of the SVG.
 * `phase` is the fraction of the period at which it starts.
 */
export function getMotionStyle(motion, motionState, phase = 0.25) {
  if (!motion || motionState === 'off') {
    return null;
  }
  return {
    animationName: motion.keyframes,
    animationDuration: motion.periodMs / 2,
    animationDelay: -phase * motion.periodMs,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
    animationPlayState: motionState,
  };
}
