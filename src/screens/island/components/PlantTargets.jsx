import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import EmptySlot from '../../../../assets/art/plants/empty-slot.svg';
import { Button } from '../../../components/Button';
import { describePlant } from '../../../components/island/describePlant';
import {
  getFrameStyle,
  getScreenCrop,
  getSlotFrame,
} from '../../../components/island/sceneLayout';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { findPlantInSlot, SLOT_INDEXES } from '../../../domain/island/slots';

/** The front of the meadow, where a sprout is easiest to see. */
export const FIRST_PLANT_SLOT = 9;

// A young plant's touch area is shorter, so it leaves the plant behind it free.
const HEIGHT_RATIOS_BY_STAGE = [0.65, 0.7, 0.8, 0.9];

function getTargetFrame({ slot, stage }) {
  const frame = getSlotFrame(slot);
  const height = frame.height * HEIGHT_RATIOS_BY_STAGE[stage];
  return { ...frame, top: frame.top + frame.height - height, height };
}

function FirstSeedInvitation({ crop, onPress }) {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const slotFrame = getSlotFrame(FIRST_PLANT_SLOT);
  const bubbleFrame = {
    left: 0,
    width: slotFrame.left * 2 + slotFrame.width,
    top: slotFrame.top - 68,
    height: 100,
  };

  return (
    <>
      <View aria-hidden style={getFrameStyle(slotFrame, crop)}>
        <EmptySlot width="100%" height="100%" />
      </View>
      <View
        className="items-center justify-end"
        style={getFrameStyle(bubbleFrame, crop)}
      >
        <Button
          label={t('island.plantFirstSeed')}
          icon={faSeedling}
          variant="white"
          size="medium"
          hitSlop={{ bottom: 40 }}
          style={{ boxShadow: elevation.floating.boxShadow }}
          onPress={onPress}
        />
        <View
          className="-mt-2 h-3.5 w-3.5 bg-white"
          style={{ transform: [{ rotate: '45deg' }], pointerEvents: 'none' }}
        />
      </View>
    </>
  );
}

/** Buttons over the plants of an IslandScene with the same `offsetY`. */
export function PlantTargets({
  plants,
  offsetY,
  onOpenPlant,
  onPlantFirstSeed,
}) {
  const { t } = useTranslation();
  const crop = getScreenCrop(useSafeAreaFrame(), offsetY);

  if (plants.length === 0) {
    return <FirstSeedInvitation crop={crop} onPress={onPlantFirstSeed} />;
  }
  return SLOT_INDEXES.flatMap(slot => findPlantInSlot(plants, slot) ?? []).map(
    plant => (
      <Touchable
        key={plant.id}
        aria-label={describePlant(t, plant)}
        hitSlop={4}
        className="rounded-input active:bg-white/40"
        style={getFrameStyle(getTargetFrame(plant), crop)}
        onPress={() => onOpenPlant(plant.id)}
      />
    ),
  );
}
