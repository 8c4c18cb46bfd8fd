import { View } from 'react-native';
import { IslandArt } from '../../../components/island/IslandArt';
import { useIslandTheme } from '../../../hooks/island/useIslandTheme';

// A square higher on the canvas than a thumbnail's, to include the aurora.
const SKY_CROP = { top: 44, height: 390 };

/** A Pro island that takes whatever height the offer leaves free. */
export function PaywallHero() {
  const theme = useIslandTheme('aurora');

  return (
    <View className="min-h-[170px] grow justify-end">
      <View
        className="absolute inset-x-0 bottom-px top-0 overflow-hidden"
        style={{ backgroundColor: theme.skyColors[0] }}
      >
        <View className="absolute bottom-0 aspect-square w-full">
          <IslandArt theme={theme} plants={[]} crop={SKY_CROP} />
        </View>
      </View>
      <View className="h-[22px] rounded-t-sheet bg-background" />
    </View>
  );
}
