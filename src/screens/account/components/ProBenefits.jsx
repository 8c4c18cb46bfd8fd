import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faTableCellsLarge } from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';

const BENEFIT_ICONS = {
  sync: faArrowsRotate,
  templates: faTableCellsLarge,
  exports: faBookOpen,
  themes: faPalette,
  letters: faEnvelope,
};

export function ProBenefits() {
  const { t } = useTranslation();

  return (
    <View className="gap-2">
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <AppText className="flex-1">{t(`paywall.benefits.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
