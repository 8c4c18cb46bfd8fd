import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCalendarWeek } from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faHandHoldingHeart } from '@fortawesome/free-solid-svg-icons/faHandHoldingHeart';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { faUmbrella } from '@fortawesome/free-solid-svg-icons/faUmbrella';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProBadge } from '../../../components/ProBadge';
import { TAG_COLORS } from '../../../constants/journal';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

const [GREEN, TEAL, BLUE, PURPLE, PINK, CORAL, AMBER, OLIVE] = TAG_COLORS;
const TILE_ALPHA_HEX = '29';

const APPEARANCES = {
  dailyCheckIn: { icon: faCloudSun, color: AMBER },
  gratitude: { icon: faHandHoldingHeart, color: CORAL },
  morningPages: { icon: faMugHot, color: GREEN },
  weeklyReview: { icon: faCalendarWeek, color: BLUE },
  travelLog: { icon: faCompass, color: TEAL },
  dreamDiary: { icon: faMoon, color: PURPLE },
  hardDay: { icon: faUmbrella, color: BLUE },
  decision: { icon: faSignsPost, color: OLIVE },
  letterToSelf: { icon: faEnvelope, color: PINK },
  readingNotes: { icon: faBookOpen, color: AMBER },
};

export function TemplateCard({ templateId, isLocked, onPress }) {
  const { t } = useTranslation();
  const nameVariant = useIsNarrowScreen() ? 'body' : 'heading';
  const hasLargeText = useHasLargeText();
  const { icon, color } = APPEARANCES[templateId];
  const name = t(`templates.${templateId}.name`);
  const description = t(`templates.${templateId}.description`);
  const labelParts = [name, description, isLocked && t('common.pro')];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      className={`grow p-3.5 ${hasLargeText ? 'basis-full' : 'basis-2/5'}`}
      onPress={onPress}
    >
      <View className="mb-2.5 flex-row flex-wrap items-start justify-between">
        <View
          className="h-10 w-10 items-center justify-center rounded-thumbnail"
          style={{ backgroundColor: color + TILE_ALPHA_HEX }}
        >
          <Icon icon={icon} size={20} color={color} />
        </View>
        {isLocked && <ProBadge />}
      </View>
      <AppText variant={nameVariant} weight="semibold">
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted" className="mt-0.5">
        {description}
      </AppText>
    </Card>
  );
}
