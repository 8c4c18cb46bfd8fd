import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PlantSeedSheet } from '../../../components/island/PlantSeedSheet';
import { SeedCard } from '../../../components/island/SeedCard';
import { TileGrid } from '../../../components/island/TileGrid';
import { SectionHeader } from '../../../components/SectionHeader';
import { SLOT_COUNT } from '../../../constants/garden';
import {
  findPlantInSlot,
  isOnIsland,
  SLOT_INDEXES,
} from '../../../domain/island/slots';
import { formatDuration } from '../../../localization/formatDuration';
import { PlantSheet } from './PlantSheet';
import { COLUMN_COUNT } from './slotGrid';
import { SlotTile } from './SlotTile';
import { SpeciesCollection } from './SpeciesCollection';
import { StoredPlants } from './StoredPlants';

export function GardenOverview({ garden, onOpenFocus }) {
  const { t } = useTranslation();
  const { plants, seedCount, minToNextSeed, collectedSpeciesIds } = garden;
  const [openPlantId, setOpenPlantId] = useState(null);
  // `{ slot }` while the planting sheet is open.
  const [planting, setPlanting] = useState(null);

  return (
    <>
      <SeedCard
        title={t('garden.seedCount', { count: seedCount })}
        detail={t('garden.nextSeed', {
          duration: formatDuration(minToNextSeed),
        })}
      >
        {seedCount > 0 ? (
          <Button
            label={t('garden.plant')}
            size="small"
            onPress={() => setPlanting({})}
          />
        ) : (
          <Button
            label={t('garden.focus')}
            size="small"
            onPress={onOpenFocus}
          />
        )}
      </SeedCard>
      <SectionHeader
        title={t('garden.onIsland')}
        detail={t('garden.plantedCount', {
          count: plants.filter(isOnIsland).length,
          total: SLOT_COUNT,
        })}
      />
      <TileGrid columnCount={COLUMN_COUNT}>
        {SLOT_INDEXES.map(slot => {
          const plant = findPlantInSlot(plants, slot);
          return (
            <SlotTile
              key={slot}
              slot={slot}
              plant={plant}
              onPress={() =>
                plant ? setOpenPlantId(plant.id) : setPlanting({ slot })
              }
            />
          );
        })}
      </TileGrid>
      <StoredPlants plants={plants} />
      <SpeciesCollection collectedSpeciesIds={collectedSpeciesIds} />
      <PlantSheet plantId={openPlantId} onClose={() => setOpenPlantId(null)} />
      <PlantSeedSheet
        isVisible={planting !== null}
        slot={planting?.slot}
        onClose={() => setPlanting(null)}
      />
    </>
  );
}
