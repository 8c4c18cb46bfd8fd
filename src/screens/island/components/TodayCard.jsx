import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SeedSprite } from '../../../components/island/SeedSprite';
import { ProgressBar } from '../../../components/ProgressBar';
import { MINUTES_PER_SEED } from '../../../constants/garden';
import { useTodayFocusMin } from '../../../hooks/focus/useStats';
import { formatDuration } from '../../../localization/formatDuration';
import { TemplateChooserSheet } from '../../editor/TemplateChooserSheet';

// The card floats over the island and cannot scroll.
const TEXT_PROPS = { maxFontSizeMultiplier: 1.25 };

export function TodayCard({ isCompact, minToNextSeed = MINUTES_PER_SEED }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayFocusMin = useTodayFocusMin();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);

  return (
    <Card className={`mx-4 ${isCompact ? 'gap-2 p-3' : 'gap-3 p-4'}`}>
      <View className="flex-row items-center gap-3">
        <View className="min-w-[30%] border-r border-border pr-3">
          <AppText variant="caption" color="textMuted" {...TEXT_PROPS}>
            {t('island.focusToday')}
          </AppText>
          <AppText variant="title" {...TEXT_PROPS}>
            {formatDuration(todayFocusMin)}
          </AppText>
        </View>
        <View className="flex-1 gap-2">
          <View className="flex-row flex-wrap justify-between gap-x-1">
            <AppText variant="caption" color="textMuted" {...TEXT_PROPS}>
              {t('island.nextSeed')}
            </AppText>
            <AppText variant="caption" weight="bold" {...TEXT_PROPS}>
              {t('island.nextSeedIn', {
                duration: formatDuration(minToNextSeed),
              })}
            </AppText>
          </View>
          <ProgressBar
            label={t('island.nextSeed')}
            progress={1 - minToNextSeed / MINUTES_PER_SEED}
          />
        </View>
        <View className="-mx-1.5">
          <SeedSprite height={38} />
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('island.write')}
          icon={faPen}
          size="medium"
          className="flex-1"
          onPress={() => setIsChoosingTemplate(true)}
        />
        <Button
          label={t('postcard.title')}
          icon={faCamera}
          variant="tonal"
          size="medium"
          className="flex-1"
          onPress={() => navigation.navigate('Postcard')}
        />
      </View>
      <TemplateChooserSheet
        isVisible={isChoosingTemplate}
        onClose={() => setIsChoosingTemplate(false)}
      />
    </Card>
  );
}
