import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMinToNextStage, isFullyGrown } from '../../domain/island/growth';
import { useGarden, useSessionRewards } from '../../hooks/island/useGarden';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDuration } from '../../localization/formatDuration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { GrowthBar } from './GrowthBar';
import { PlantLabel } from './PlantLabel';
import { PlantSeedSheet } from './PlantSeedSheet';
import { PlantSprite } from './PlantSprite';
import { RewardHero } from './RewardHero';
import { SeedCard } from './SeedCard';

function describeOutcome(t, plant) {
  if (!plant) {
    return t('rewards.noPlants');
  }
  const plantName = t(`species.${plant.speciesId}.noun`);
  switch (plant.outcome) {
    case 'collected':
      return t('rewards.collected', { plantName });
    case 'advanced':
      return t(`rewards.advanced.${plant.stage}`, { plantName });
    case 'grew':
      return t('rewards.grew', {
        plantName,
        duration: formatDuration(getMinToNextStage(plant)),
      });
    default:
      return t('rewards.allGrown');
  }
}

function GrownPlant({ plant }) {
  const { t } = useTranslation();

  return (
    <View className="min-w-[25%] max-w-[33%] grow basis-0 items-center gap-1 pt-2">
      <PlantSprite
        speciesId={plant.speciesId}
        stage={plant.stage}
        height={64}
      />
      <PlantLabel speciesId={plant.speciesId} />
      <GrowthBar plant={plant} className="w-3/4 max-w-16" />
      {plant.outcome !== 'grew' && (
        <AppText
          variant="caption"
          weight="bold"
          color={isFullyGrown(plant) ? 'pro' : 'primary'}
          className="text-center"
        >
          {plant.outcome === 'collected'
            ? t('rewards.newSpecies')
            : t(`garden.stages.${plant.stage}`)}
        </AppText>
      )}
    </View>
  );
}

function SeedProgress({ earnedSeedCount }) {
  const { t } = useTranslation();
  const { data: garden } = useGarden();
  const [isPlanting, setIsPlanting] = useState(false);

  if (!garden) {
    return null;
  }
  const isReward = earnedSeedCount > 0;
  const hasSeeds = garden.seedCount > 0;

  return (
    <>
      <SeedCard
        isReward={isReward}
        title={
          isReward
            ? t('rewards.earnedSeeds', { count: earnedSeedCount })
            : t('garden.seedCount', { count: garden.seedCount })
        }
        detail={
          isReward && hasSeeds
            ? t('rewards.readySeeds', { count: garden.seedCount })
            : t('garden.nextSeed', {
                duration: formatDuration(garden.minToNextSeed),
              })
        }
      >
        {hasSeeds && (
          <Button
            label={t('garden.plant')}
            size="small"
            onPress={() => setIsPlanting(true)}
          />
        )}
      </SeedCard>
      <PlantSeedSheet
        isVisible={isPlanting}
        onClose={() => setIsPlanting(false)}
      />
    </>
  );
}

/** What a completed session did for the garden, around the heading `title`. */
export function SessionRewards({ sessionId, title }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { data: rewards } = useSessionRewards(sessionId);
  const otherPlants =
    rewards?.grownPlants.filter(
      plant => plant.id !== rewards.featuredPlant.id,
    ) ?? [];

  return (
    <View className="gap-3">
      <RewardHero plant={rewards?.featuredPlant} />
      <View className="mb-3 mt-2 items-center gap-1.5">
        <AppText
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          className="text-center"
        >
          {title}
        </AppText>
        {rewards && (
          <AppText color="textSecondary" className="max-w-[260px] text-center">
            {describeOutcome(t, rewards.featuredPlant)}
          </AppText>
        )}
      </View>
      {rewards && <SeedProgress earnedSeedCount={rewards.earnedSeedCount} />}
      {otherPlants.length > 0 && (
        <Card className="px-2 py-4">
          <SectionHeader
            title={t('rewards.alsoGrowing')}
            detail={t('rewards.growthEach', {
              duration: formatDuration(rewards.growthMin),
            })}
            className="px-2"
          />
          <View className="flex-row flex-wrap justify-center">
            {otherPlants.map(plant => (
              <GrownPlant key={plant.id} plant={plant} />
            ))}
          </View>
        </Card>
      )}
    </View>
  );
}
