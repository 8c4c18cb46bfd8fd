import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Back, a centred title and `children` as actions. `leading` replaces Back. */
export function ScreenHeader({ title, leading, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-12 flex-row items-center px-2">
      <View className="min-w-11 grow basis-0 flex-row">
        {leading ?? (
          <IconButton
            icon={faArrowLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="max-w-[56%] shrink px-1"
        >
          {title}
        </AppText>
      ) : null}
      <View className="min-w-11 grow basis-0 flex-row items-center justify-end">
        {children}
      </View>
    </View>
  );
}
