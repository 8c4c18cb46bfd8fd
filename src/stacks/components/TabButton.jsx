import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

const ICONS = {
  Island: faUmbrellaBeach,
  Journal: faBookOpen,
  Focus: faHourglassHalf,
  Garden: faSeedling,
  Settings: faGear,
};

export function TabButton({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const isRaised = routeName === 'Focus';
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      hitSlop={{ top: isRaised ? 24 : 0 }}
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-end gap-1 pb-2"
    >
      {isRaised ? (
        <View className="absolute -top-6 h-[62px] w-[62px] items-center justify-center rounded-pill border-4 border-surface bg-primary">
          <Icon icon={ICONS[routeName]} size={24} color="onPrimary" />
        </View>
      ) : (
        <Icon icon={ICONS[routeName]} size={24} color={color} />
      )}
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
}
