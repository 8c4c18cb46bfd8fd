import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';

export const TOP_BAR_HEIGHT = 52;

/** Floats over the header, and is solid with `title` once text runs under it. */
export function ReaderTopBar({ title, isOverPhoto, isSolid, onPressMore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const floatingVariant = isOverPhoto ? 'scrim' : 'surface';
  const variant = isSolid ? 'plain' : floatingVariant;

  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-2 px-5 ${isSolid ? 'border-b border-border bg-background' : ''}`}
      style={{ height: top + TOP_BAR_HEIGHT, paddingTop: top }}
    >
      {variant === 'scrim' && <FocusedStatusBar barStyle="light-content" />}
      <IconButton
        icon={faArrowLeft}
        variant={variant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isSolid && (
        <AppText
          aria-hidden
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {title}
        </AppText>
      )}
      <IconButton
        icon={faEllipsis}
        variant={variant}
        label={t('common.more')}
        onPress={onPressMore}
      />
    </View>
  );
}
