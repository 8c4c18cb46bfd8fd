import { usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ReorderCard } from './ReorderCard';
import { NO_INDEX } from './useListDrag';

const SHIFT = { duration: 160 };

/** -1 or 1 for a row that the dragged row has passed, otherwise 0. */
function getShiftDirection(index, sourceIndex, targetIndex) {
  'worklet';
  if (index > sourceIndex && index <= targetIndex) {
    return -1;
  }
  return index < sourceIndex && index >= targetIndex ? 1 : 0;
}

export function ReorderRow({ index, drag, ...cardProps }) {
  const {
    rowPitch,
    sourceIndex,
    targetIndex,
    rowTop,
    scrollY,
    startDrag,
    endDrag,
  } = drag;
  // The row moves as the list scrolls, so only window coordinates are stable.
  const fingerOffsetY = useSharedValue(0);

  const gesture = usePanGesture({
    minDistance: 1,
    onBegin: event => {
      fingerOffsetY.set(event.absoluteY - (index * rowPitch - scrollY.get()));
    },
    onActivate: event => {
      rowTop.set(event.absoluteY - fingerOffsetY.get());
      sourceIndex.set(index);
      scheduleOnRN(startDrag, index);
    },
    onUpdate: event => {
      rowTop.set(event.absoluteY - fingerOffsetY.get());
    },
    onDeactivate: event => {
      const fromIndex = sourceIndex.get();
      scheduleOnRN(
        endDrag,
        fromIndex,
        event.canceled ? fromIndex : targetIndex.get(),
      );
    },
  });

  const shiftStyle = useAnimatedStyle(() => {
    if (sourceIndex.get() === NO_INDEX) {
      return { opacity: 1, transform: [{ translateY: 0 }] };
    }
    const direction = getShiftDirection(
      index,
      sourceIndex.get(),
      targetIndex.get(),
    );
    return {
      opacity: index === sourceIndex.get() ? 0 : 1,
      transform: [{ translateY: withTiming(direction * rowPitch, SHIFT) }],
    };
  });

  return (
    <Animated.View style={[{ height: rowPitch }, shiftStyle]}>
      <ReorderCard gesture={gesture} {...cardProps} />
    </Animated.View>
  );
}
