import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeStep } from './getSwipeStep';

const BACK_GESTURE_EDGE_WIDTH = 32;
const DRAG_RATIO = 0.5;
const DRAG_RATIO_AT_END = 0.12;
const FADE_DISTANCE = 240;

/** A horizontal swipe that calls `onOpen` with `previousId` or `nextId`. */
export function useEntrySwipe({ previousId, nextId, onOpen }) {
  const offsetX = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-20, 20],
    failOffsetY: [-14, 14],
    hitSlop: { left: -BACK_GESTURE_EDGE_WIDTH },
    onUpdate: ({ translationX }) => {
      const targetId = translationX < 0 ? nextId : previousId;
      offsetX.set(translationX * (targetId ? DRAG_RATIO : DRAG_RATIO_AT_END));
    },
    onDeactivate: event => {
      const step = getSwipeStep(event);
      const targetId = step > 0 ? nextId : previousId;
      offsetX.set(withTiming(0, { duration: 180 }));
      if (step !== 0 && targetId) {
        scheduleOnRN(onOpen, targetId);
      }
    },
  });

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0.3, 1 - Math.abs(offsetX.get()) / FADE_DISTANCE),
    transform: [{ translateX: offsetX.get() }],
  }));

  return { gesture, style };
}
