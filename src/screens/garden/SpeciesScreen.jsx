import { faAward } from '@fortawesome/free-solid-svg-icons/faAward';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { PlantPortrait } from '../../components/island/PlantPortrait';
import { PlantSeedSheet } from '../../components/island/PlantSeedSheet';
import { PlantSprite } from '../../components/island/PlantSprite';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { FINAL_STAGE, STAGE_THRESHOLDS_MIN } from '../../constants/garden';
import { findSpecies, isProSpecies } from '../../domain/island/garden';
import { useCollectedAt } from '../../hooks/island/useGarden';
import { formatDuration } from '../../localization/formatDuration';

const MAX_PORTRAIT_SIZE = 200;

function StagesCard({ speciesId }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-2 px-2 py-4">
      <SectionHeader
        title={t('speciesPage.stages')}
        detail={t('speciesPage.stagesDetail')}
        className="px-2"
      />
      <View className="flex-row">
        {STAGE_THRESHOLDS_MIN.map((thresholdMin, stage) => (
          <View key={stage} className="flex-1 items-center">
            <PlantSprite speciesId={speciesId} stage={stage} height={76} />
            <AppText variant="caption" className="mt-1 text-center">
              {t(`garden.stages.${stage}`)}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              className="text-center"
            >
              {stage === 0
                ? t('speciesPage.firstStage')
                : formatDuration(thresholdMin)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function SpeciesScreen({ navigation, route }) {
  const { speciesId } = route.params;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const {
    data: collectedAt,
    isSuccess,
    error,
    refetch,
  } = useCollectedAt(speciesId);
  const [isPlanting, setIsPlanting] = useState(false);
  const species = findSpecies(speciesId);
  const isCollected = collectedAt !== null;

  return (
    <Screen>
      <ScreenHeader />
      {error && <ErrorState error={error} onRetry={refetch} />}
      {isSuccess && (
        <ScreenScrollView
          footer={
            <Button
              label={t('speciesPage.plant')}
              icon={faSeedling}
              onPress={() => setIsPlanting(true)}
            />
          }
        >
          <View className="mb-2 items-center gap-1.5">
            <PlantPortrait
              plant={{ speciesId, stage: FINAL_STAGE }}
              size={Math.min(MAX_PORTRAIT_SIZE, height * 0.22)}
              isSilhouette={!isCollected}
            />
            <AppText
              role="heading"
              variant="display"
              className="mt-2 text-center"
            >
              {t(`species.${speciesId}.name`)}
            </AppText>
            <AppText
              color="textSecondary"
              className="max-w-[310px] text-center"
            >
              {t(`species.${speciesId}.description`)}
            </AppText>
          </View>
          <StagesCard speciesId={speciesId} />
          <ListGroup>
            <ListRow
              icon={faAward}
              tone={isCollected ? 'pro' : 'primary'}
              title={
                isCollected
                  ? t('speciesPage.collectedOn', {
                      date: format(collectedAt, 'd MMMM yyyy'),
                    })
                  : t('speciesPage.notCollected')
              }
              subtitle={isCollected ? undefined : t('speciesPage.howToCollect')}
            />
            {isProSpecies(species) && (
              <ListRow
                icon={faPalette}
                tone="info"
                title={t('speciesPage.theme', {
                  themeName: t(`islandThemes.${species.themeId}`),
                })}
                badge={<ProBadge />}
                onPress={() =>
                  navigation.navigate('ThemePreview', {
                    themeId: species.themeId,
                  })
                }
              />
            )}
          </ListGroup>
        </ScreenScrollView>
      )}
      <PlantSeedSheet
        isVisible={isPlanting}
        initialSpeciesId={speciesId}
        onClose={() => setIsPlanting(false)}
      />
    </Screen>
  );
}
