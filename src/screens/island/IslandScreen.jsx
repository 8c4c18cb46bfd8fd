import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IslandScene } from '../../components/island/IslandScene';
import { PlantSeedSheet } from '../../components/island/PlantSeedSheet';
import { useGarden } from '../../hooks/island/useGarden';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useToastClearance } from '../../hooks/useToastClearance';
import { PlantSheet } from '../garden/components/PlantSheet';
import { IslandActions } from './components/IslandActions';
import { IslandGreeting } from './components/IslandGreeting';
import { FIRST_PLANT_SLOT, PlantTargets } from './components/PlantTargets';
import { SkyScrim } from './components/SkyScrim';
import { TodayCard } from './components/TodayCard';

const SCENE_OFFSET_Y = -36;
const GREETING_CLEARANCE = 104;
const RAISED_TAB_CLEARANCE = 32;

export function IslandScreen() {
  const { top } = useSafeAreaInsets();
  const isShort = useIsShortScreen();
  const cardBottom = useBottomInset() + RAISED_TAB_CLEARANCE;
  const [cardHeight, onCardLayout] = useLayoutHeight();
  useToastClearance(cardBottom + cardHeight);
  const { data: garden } = useGarden();
  const [openPlantId, setOpenPlantId] = useState(null);
  const [isPlanting, setIsPlanting] = useState(false);

  return (
    <View className="flex-1">
      <IslandScene offsetY={SCENE_OFFSET_Y} />
      {isShort && <SkyScrim height={top + GREETING_CLEARANCE} />}
      {garden && (
        <PlantTargets
          plants={garden.plants}
          offsetY={SCENE_OFFSET_Y}
          onOpenPlant={setOpenPlantId}
          onPlantFirstSeed={() => setIsPlanting(true)}
        />
      )}
      <View
        pointerEvents="box-none"
        className="flex-1 justify-between"
        style={{
          paddingTop: top + 8,
          paddingBottom: cardBottom,
        }}
      >
        <View
          pointerEvents="box-none"
          className="flex-row items-start gap-2 px-5"
        >
          <IslandGreeting isCompact={isShort} plants={garden?.plants} />
          <IslandActions />
        </View>
        <View onLayout={onCardLayout}>
          <TodayCard
            isCompact={isShort}
            minToNextSeed={garden?.minToNextSeed}
          />
        </View>
      </View>
      <PlantSheet plantId={openPlantId} onClose={() => setOpenPlantId(null)} />
      <PlantSeedSheet
        isVisible={isPlanting}
        slot={FIRST_PLANT_SLOT}
        onClose={() => setIsPlanting(false)}
      />
    </View>
  );
}
