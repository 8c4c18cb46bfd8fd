import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { CollectionCover } from '../../../components/journal/CollectionCover';
import { usePlatform } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

const SCREEN_HEIGHT_SHARE = 0.3;

/**
 * The cover with the name over it and `children` as actions. `isCompact`
 * reduces it to one row, which leaves room for results above the keyboard.
 */
export function CollectionHero({ collection, isCompact, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Gradient } = usePlatform().views;
  const { scrim } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View
      className="justify-between overflow-hidden rounded-b-sheet bg-scrim"
      style={{ minHeight: isCompact ? 0 : height * SCREEN_HEIGHT_SHARE }}
    >
      <FocusedStatusBar barStyle="light-content" />
      <CollectionCover
        collection={collection}
        style={StyleSheet.absoluteFill}
      />
      <Gradient
        colors={[
          `${scrim}73`,
          `${scrim}${isCompact ? '99' : '0D'}`,
          `${scrim}CC`,
        ]}
        locations={[0, 0.4, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="flex-row items-center gap-2 px-5 pb-3"
        style={{ paddingTop: top + 2 }}
      >
        <IconButton
          icon={faArrowLeft}
          label={t('common.back')}
          variant="scrim"
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1">
          {isCompact && (
            <AppText
              role="heading"
              variant="heading"
              color="white"
              numberOfLines={1}
            >
              {collection.name}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {!isCompact && (
        <View className="px-5 pb-4">
          <AppText
            role="heading"
            variant="display"
            color="white"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {collection.name}
          </AppText>
          <AppText color="white">
            {t('common.entryCount', { count: collection.entryCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}
