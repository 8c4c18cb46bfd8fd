import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';

/**
 * A compact EmptyState for the space under the filters, where its actions must
 * stay above the keyboard.
 */
export function ResultNotice({ Illustration, title, message, children }) {
  const isShort = useIsShortScreen();

  return (
    <View className="items-center px-8 pt-2">
      {Illustration && !isShort && <Illustration width={168} height={126} />}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        className="mt-2 text-center"
      >
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-1 text-center">
        {message}
      </AppText>
      <View className="mt-4 max-w-full gap-2">{children}</View>
    </View>
  );
}
