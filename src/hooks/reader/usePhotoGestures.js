import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeStep } from './getSwipeStep';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: 220 };

/**
 * Paging, pinch zoom and panning for `photos[index]` in a viewport of `width`
 * by `height`. A drag pages while the photo fits, and pans once it is zoomed.
 */
export function usePhotoGestures({ photos, index, width, height, onPage }) {
  const pageX = useSharedValue(-index * width);
  const scale = useSharedValue(1);
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  const lastIndex = photos.length - 1;
  const aspectRatio = photos[index].width / photos[index].height;
  const fittedWidth = Math.min(width, height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;

  useEffect(() => {
    pageX.set(withTiming(-index * width, TIMING));
    scale.set(1);
    panX.set(0);
    panY.set(0);
  }, [index, width, pageX, scale, panX, panY]);

  /** Limits the offset, so that the photo cannot be dragged out of view. */
  function setTransform(nextScale, x, y, isAnimated) {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * nextScale - width) / 2);
    const maxY = Math.max(0, (fittedHeight * nextScale - height) / 2);
    const toValue = value => (isAnimated ? withTiming(value, TIMING) : value);
    scale.set(toValue(nextScale));
    panX.set(toValue(clamp(x, -maxX, maxX)));
    panY.set(toValue(clamp(y, -maxY, maxY)));
  }

  /** Keeps the part of the photo at `focalX`, `focalY` in position. */
  function zoomAround(nextScale, focalX, focalY, isAnimated) {
    'worklet';
    const ratio = nextScale / scale.get();
    setTransform(
      nextScale,
      panX.get() * ratio + (focalX - width / 2) * (1 - ratio),
      panY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      isAnimated,
    );
  }

  function toggleZoomAt(x, y) {
    'worklet';
    zoomAround(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y, true);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      zoomAround(nextScale, focalX, focalY, false);
    },
  });

  const panGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY, translationX }) => {
      if (scale.get() > 1) {
        const x = panX.get() + changeX;
        setTransform(scale.get(), x, panY.get() + changeY, false);
      } else {
        pageX.set(-index * width + translationX);
      }
    },
    onDeactivate: event => {
      const step = scale.get() > 1 ? 0 : getSwipeStep(event);
      const nextIndex = clamp(index + step, 0, lastIndex);
      pageX.set(withTiming(-nextIndex * width, TIMING));
      scheduleOnRN(onPage, nextIndex);
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      toggleZoomAt(x, y);
    },
  });

  return {
    gesture: useSimultaneousGestures(
      pinchGesture,
      panGesture,
      doubleTapGesture,
    ),
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
    pagerStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: pageX.get() }],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: panX.get() },
        { translateY: panY.get() },
        { scale: scale.get() },
      ],
    })),
  };
}
