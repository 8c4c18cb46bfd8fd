import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

export const useIsNarrowScreen = () =>
  useWindowDimensions().width < MIN_REGULAR_WIDTH;
