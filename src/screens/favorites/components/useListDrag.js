import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

export const NO_INDEX = -1;
const SCROLL_INTERVAL_MS = 16;
const SCROLL_STEP = 8;

/**
 * The state of dragging one row of a list whose rows are `rowPitch` apart.
 * Rows write the finger's movement to `drag`'s shared values on the UI thread;
 * the list scrolls while the dragged row is at its top or bottom edge.
 */
export function useListDrag({ itemCount, rowPitch, onMove }) {
  const listRef = useRef(null);
  const listHeightRef = useRef(0);
  const [draggedIndex, setDraggedIndex] = useState(NO_INDEX);
  const sourceIndex = useSharedValue(NO_INDEX);
  const scrollY = useSharedValue(0);
  // The top of the dragged row, measured from the top of the list's viewport.
  const rowTop = useSharedValue(0);
  const targetIndex = useDerivedValue(() => {
    const index = Math.round((rowTop.get() + scrollY.get()) / rowPitch);
    return Math.min(itemCount - 1, Math.max(0, index));
  });

  useEffect(() => {
    if (draggedIndex === NO_INDEX) {
      return;
    }
    const interval = setInterval(() => {
      const top = rowTop.get();
      const isAtTop = top < 0;
      const isAtBottom = top + rowPitch > listHeightRef.current;
      if (isAtTop || isAtBottom) {
        const offset = scrollY.get() + (isAtTop ? -SCROLL_STEP : SCROLL_STEP);
        const maxOffset = (itemCount + 1) * rowPitch - listHeightRef.current;
        listRef.current.scrollToOffset({
          offset: Math.max(0, Math.min(offset, maxOffset)),
          animated: false,
        });
      }
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [draggedIndex, itemCount, rowPitch, rowTop, scrollY]);

  // Rows stay shifted until the new order has rendered, or they would jump.
  useLayoutEffect(() => {
    if (draggedIndex === NO_INDEX) {
      sourceIndex.set(NO_INDEX);
    }
  }, [draggedIndex, sourceIndex]);

  const endDrag = useCallback(
    (fromIndex, toIndex) => {
      onMove(fromIndex, toIndex);
      setDraggedIndex(NO_INDEX);
    },
    [onMove],
  );

  const drag = useMemo(
    () => ({
      rowPitch,
      sourceIndex,
      targetIndex,
      rowTop,
      scrollY,
      startDrag: setDraggedIndex,
      endDrag,
    }),
    [endDrag, rowPitch, rowTop, scrollY, sourceIndex, targetIndex],
  );

  return {
    drag,
    draggedIndex,
    listProps: {
      ref: listRef,
      scrollEventThrottle: SCROLL_INTERVAL_MS,
      onScroll: event => scrollY.set(event.nativeEvent.contentOffset.y),
    },
    onViewportLayout: event => {
      listHeightRef.current = event.nativeEvent.layout.height;
    },
  };
}
