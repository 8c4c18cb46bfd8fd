import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 375;
const SHORT_SCREEN_HEIGHT = 700;

export function useScreenSize() {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < NARROW_SCREEN_WIDTH,
    isShort: height < SHORT_SCREEN_HEIGHT,
  };
}
