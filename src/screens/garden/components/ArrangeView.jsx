import { faUpDownLeftRight } from '@fortawesome/free-solid-svg-icons/faUpDownLeftRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IslandThumbnail } from '../../../components/island/IslandThumbnail';
import { findPlantInSlot, SLOT_INDEXES } from '../../../domain/island/slots';
import { useGardenMutation } from '../../../hooks/island/useGarden';
import { DraggableSlot } from './DraggableSlot';

/** The slots, rearranged by dragging or by two taps, above a live preview. */
export function ArrangeView({ plants }) {
  const { t } = useTranslation();
  const moving = useGardenMutation('movePlant');
  const hoveredSlot = useSharedValue(null);
  const [selectedSlot, setSelectedSlot] = useState(null);
  const selectedPlant =
    selectedSlot === null ? undefined : findPlantInSlot(plants, selectedSlot);
  const getPlantName = plant => t(`species.${plant.speciesId}.noun`);

  async function movePlant(sourceSlot, targetSlot) {
    const plantName = getPlantName(findPlantInSlot(plants, sourceSlot));
    setSelectedSlot(null);
    try {
      await moving.mutateAsync({ sourceSlot, targetSlot });
    } catch {
      // The mutation's error is already in a toast.
      return false;
    }
    AccessibilityInfo.announceForAccessibility(
      t('garden.moved', { plantName, number: targetSlot + 1 }),
    );
    return true;
  }

  function selectSlot(slot) {
    if (slot === selectedSlot) {
      setSelectedSlot(null);
    } else if (selectedPlant) {
      movePlant(selectedSlot, slot);
    } else if (findPlantInSlot(plants, slot)) {
      setSelectedSlot(slot);
    }
  }

  return (
    <>
      <View
        aria-live="polite"
        className="min-h-16 flex-row items-center gap-3 rounded-card bg-primary-surface px-4 py-1"
      >
        <Icon icon={faUpDownLeftRight} color="primary" />
        <AppText variant="label" weight="regular" className="flex-1">
          {selectedPlant
            ? t('garden.arrangeTargetHint', {
                plantName: getPlantName(selectedPlant),
              })
            : t('garden.arrangeHint')}
        </AppText>
      </View>
      <View className="z-10 -m-1 flex-row flex-wrap">
        {SLOT_INDEXES.map(slot => (
          <DraggableSlot
            key={slot}
            slot={slot}
            plant={findPlantInSlot(plants, slot)}
            isSelected={slot === selectedSlot}
            hoveredSlot={hoveredSlot}
            onPress={() => selectSlot(slot)}
            onMove={movePlant}
          />
        ))}
      </View>
      <IslandThumbnail plants={plants} className="aspect-[3/2] rounded-card" />
    </>
  );
}
