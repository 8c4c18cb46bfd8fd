import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IslandCloseUp } from '../../../components/island/IslandCloseUp';
import { Touchable } from '../../../components/Touchable';
import { THEMES } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsPro } from '../../../hooks/useIsPro';

export function ProCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const hasLargeText = useHasLargeText();
  // Deep green in both schemes; dark mode's primary would glare at this size.
  const { isDark } = useTheme();
  const textColor = isDark ? 'text' : 'onPrimary';

  return (
    <Touchable
      className={`flex-row items-center gap-3.5 rounded-card p-2 pr-4 ${isDark ? 'bg-primary-surface' : 'bg-primary'}`}
      onPress={() => navigation.navigate('Paywall')}
    >
      {!hasLargeText && (
        <IslandCloseUp
          themeId="blossom"
          className="h-20 w-24 rounded-thumbnail"
        />
      )}
      <View className={`flex-1 gap-1 ${hasLargeText ? 'p-2' : ''}`}>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={faCrown} size={15} color={THEMES.dark.colors.pro} />
          <AppText variant="heading" color={textColor} className="shrink">
            {t('paywall.title')}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color={textColor}
          className={hasLargeText ? '' : 'max-w-[170px]'}
        >
          {t(isPro ? 'subscription.thanks' : 'subscription.pitch')}
        </AppText>
      </View>
      <Icon icon={faChevronRight} size={13} color={textColor} />
    </Touchable>
  );
}
