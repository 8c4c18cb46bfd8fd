import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';

// Below this height the form needs the room when the keyboard is open.

export function SignInIntro({ Illustration, title, message, email }) {
  const isShort = useIsShortScreen();

  return (
    <View className="mb-2 items-center">
      {!isShort && (
        <View className="mb-2">
          <Illustration width={192} height={144} />
        </View>
      )}
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        className="mt-1.5 max-w-[310px] text-center"
      >
        {message}
      </AppText>
      {email && (
        <AppText weight="bold" className="max-w-full text-center">
          {email}
        </AppText>
      )}
    </View>
  );
}
