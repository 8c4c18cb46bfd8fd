import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

export const useIsShortScreen = () =>
  useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
