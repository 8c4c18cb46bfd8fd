import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ProBadge() {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-1 rounded-pill bg-pro-surface px-2 py-[3px]">
      <Icon icon={faCrown} size={11} color="pro" />
      <AppText
        variant="caption"
        weight="bold"
        color="pro"
        maxFontSizeMultiplier={1.3}
      >
        {t('common.pro')}
      </AppText>
    </View>
  );
}
