import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPECIES } from '../../constants/garden';
import { useToast } from '../../context/FeedbackContext';
import { findSpecies, isProSpecies } from '../../domain/island/garden';
import { isFullyGrown } from '../../domain/island/growth';
import { isOnIsland, listEmptySlots } from '../../domain/island/slots';
import { useGarden, useGardenMutation } from '../../hooks/island/useGarden';
import { useIsPro } from '../../hooks/useIsPro';
import { formatDuration } from '../../localization/formatDuration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { PlantPortrait } from './PlantPortrait';
import { SpeciesPicker } from './SpeciesPicker';

/** Why nothing can be planted, and the tab that helps; or null. */
function getRestriction({ plants, seedCount }) {
  if (listEmptySlots(plants).length === 0) {
    const islandPlants = plants.filter(isOnIsland);
    const grownPlant = islandPlants.find(isFullyGrown);
    return grownPlant
      ? {
          name: 'fullIsland',
          plant: grownPlant,
          tabName: 'Garden',
          icon: faSeedling,
        }
      : {
          name: 'fullGrowingIsland',
          plant: islandPlants[0],
          tabName: 'Focus',
          icon: faHourglassHalf,
        };
  }
  return seedCount === 0
    ? { name: 'noSeeds', plant: null, tabName: 'Focus', icon: faHourglassHalf }
    : null;
}

/** Spends a seed on a species, into `slot` or else the first empty slot. */
export function PlantSeedSheet({
  isVisible,
  slot,
  initialSpeciesId = SPECIES[0].id,
  onClose,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isPro = useIsPro();
  const { data: garden } = useGarden();
  const planting = useGardenMutation('plantSeed');
  const [speciesId, setSpeciesId] = useState(initialSpeciesId);

  if (!garden) {
    return null;
  }

  const restriction = getRestriction(garden);
  if (restriction) {
    const { name, plant, tabName, icon } = restriction;
    const openTab = () => {
      onClose();
      navigation.popTo('Tabs', { screen: tabName });
    };
    return (
      <BottomSheet
        isVisible={isVisible}
        title={t(`planting.${name}.title`)}
        onClose={onClose}
        footer={
          <Button
            label={t(`planting.${name}.action`)}
            icon={icon}
            onPress={openTab}
          />
        }
      >
        <View className="items-center gap-4 py-2">
          <PlantPortrait plant={plant} size={132} />
          <AppText color="textSecondary" className="max-w-[300px] text-center">
            {t(`planting.${name}.message`, {
              duration: formatDuration(garden.minToNextSeed),
            })}
          </AppText>
        </View>
      </BottomSheet>
    );
  }

  const plantName = t(`species.${speciesId}.noun`);
  function plantSeed() {
    planting.mutate(
      { speciesId, slot },
      {
        onSuccess() {
          onClose();
          showToast({ message: t('planting.planted', { plantName }) });
        },
      },
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('planting.title')}
      onClose={onClose}
      footer={
        isProSpecies(findSpecies(speciesId)) && !isPro ? (
          <Button
            label={t('island.unlockWithPro')}
            icon={faCrown}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <Button
            label={t('planting.plantSpecies', { plantName })}
            icon={faSeedling}
            isLoading={planting.isPending}
            onPress={plantSeed}
          />
        )
      }
    >
      <AppText color="textSecondary">
        {t('planting.prompt', { count: garden.seedCount })}
      </AppText>
      <SpeciesPicker speciesId={speciesId} onChange={setSpeciesId} />
    </BottomSheet>
  );
}
