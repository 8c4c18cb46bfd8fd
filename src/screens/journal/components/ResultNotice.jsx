import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';

const ILLUSTRATION_MIN_SCREEN_HEIGHT = 700;

/**
 * A compact EmptyState for the space under the filters, where its actions must
 * stay above the keyboard.
 */
export function ResultNotice({ Illustration, title, message, children }) {
  const { height } = useWindowDimensions();

  return (
    <View className="items-center px-8 pt-2">
      {Illustration && height >= ILLUSTRATION_MIN_SCREEN_HEIGHT && (
        <Illustration width={168} height={126} />
      )}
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
