import { View } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { AppText } from './AppText';

/** An illustration, a title and one sentence. `children` are its actions. */
export function EmptyState({ Illustration, title, message, children }) {
  const isShort = useIsShortScreen();
  const artWidth = isShort ? 152 : 260;

  return (
    <View className="grow items-center justify-center px-4 py-4">
      <Illustration width={artWidth} height={artWidth * 0.75} />
      <AppText role="heading" variant="title" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-2 max-w-[300px] text-center">
        {message}
      </AppText>
      {children ? (
        <View className="mt-5 max-w-full items-center gap-2">{children}</View>
      ) : null}
    </View>
  );
}
