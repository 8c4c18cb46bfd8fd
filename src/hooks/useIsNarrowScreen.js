import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 370;

/** Whether a line holds little text: on a small phone, or with large type. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
