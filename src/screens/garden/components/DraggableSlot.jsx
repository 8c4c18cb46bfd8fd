import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_COUNT, getDropTarget } from './slotGrid';
import { SlotTile } from './SlotTile';

const ORIGIN = { x: 0, y: 0 };
const SETTLE = { duration: 140 };
// Below a scroll view's own threshold, so a drag that starts on a plant wins.
const MIN_DRAG_DISTANCE = 5;

/**
 * A cell of the arranging grid. `hoveredSlot` is a shared value, and
 * `onMove(sourceSlot, targetSlot)` resolves to whether the move was stored.
 */
export function DraggableSlot({
  slot,
  plant,
  isSelected,
  hoveredSlot,
  onPress,
  onMove,
}) {
  const cellSize = useSharedValue({ width: 1, height: 1 });
  const offset = useSharedValue(ORIGIN);
  const isDragging = useSharedValue(false);

  // A dropped tile rests on its target until the stored slots arrive.
  useLayoutEffect(() => offset.set(ORIGIN), [offset, plant?.id]);

  // Deferred, so that the release that ends a drag is not also a tap.
  function finishDrag() {
    setTimeout(() => isDragging.set(false));
  }

  function pressTile() {
    if (!isDragging.get()) {
      onPress();
    }
  }

  async function dropPlant(targetSlot) {
    if (!(await onMove(slot, targetSlot))) {
      offset.set(withTiming(ORIGIN, SETTLE));
    }
  }

  const dragGesture = usePanGesture({
    enabled: plant !== undefined,
    minDistance: MIN_DRAG_DISTANCE,
    onActivate: () => {
      isDragging.set(true);
    },
    onUpdate: event => {
      offset.set({ x: event.translationX, y: event.translationY });
      hoveredSlot.set(getDropTarget(slot, event, cellSize.get())?.slot ?? null);
    },
    onDeactivate: event => {
      const target = getDropTarget(slot, event, cellSize.get());
      scheduleOnRN(finishDrag);
      hoveredSlot.set(null);
      if (event.canceled || target === null || target.slot === slot) {
        offset.set(withTiming(ORIGIN, SETTLE));
      } else {
        offset.set({ x: target.x, y: target.y });
        scheduleOnRN(dropPlant, target.slot);
      }
    },
  });

  const cellStyle = useAnimatedStyle(() => ({
    zIndex: offset.get().x !== 0 || offset.get().y !== 0 ? 1 : 0,
  }));
  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: withTiming(isDragging.get() ? 1.08 : 1, SETTLE) },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: isSelected || hoveredSlot.get() === slot ? 1 : 0,
  }));

  return (
    <Animated.View
      style={[{ width: `${100 / COLUMN_COUNT}%`, padding: 4 }, cellStyle]}
      onLayout={({ nativeEvent: { layout } }) =>
        cellSize.set({ width: layout.width, height: layout.height })
      }
    >
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <View className="flex-1 rounded-[24px] border-2 border-primary bg-primary-surface" />
      </Animated.View>
      {plant && (
        <View className="absolute inset-1.5 rounded-card bg-surface-muted" />
      )}
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[{ flexGrow: 1 }, tileStyle]}>
          <SlotTile
            slot={slot}
            plant={plant}
            isArranging
            role="checkbox"
            aria-checked={isSelected}
            // A dragged tile stays opaque instead of dimming as a pressed one.
            style={{ opacity: 1 }}
            onPress={pressTile}
          />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}
