import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Whether the system text size needs side-by-side content to be stacked. */
export const useHasLargeText = () =>
  useWindowDimensions().fontScale > LARGE_FONT_SCALE;
