import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import { APPEARANCE_SETTING } from '../../../constants/theme';
import { useSetting } from '../../../hooks/useSetting';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceRow() {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useSetting(APPEARANCE_SETTING);
  const [isChoosing, setIsChoosing] = useState(false);
  const getLabel = value => t(`settings.appearances.${value}`);

  return (
    <>
      <ListRow
        icon={faCircleHalfStroke}
        title={t('settings.appearance')}
        value={getLabel(appearance)}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('settings.appearance')}
        values={APPEARANCES}
        value={appearance}
        getLabel={getLabel}
        onChange={setAppearance}
      />
    </>
  );
}
