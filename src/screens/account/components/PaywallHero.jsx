import { StyleSheet, View } from 'react-native';
import { IslandThumbnail } from '../../../components/island/IslandThumbnail';
import { SHOWCASE_PLANTS } from '../../../constants/garden';

/** A Pro island that takes whatever height the offer leaves free. */
export function PaywallHero() {
  return (
    <View className="min-h-[150px] grow justify-end">
      <IslandThumbnail
        themeId="aurora"
        plants={SHOWCASE_PLANTS}
        style={[StyleSheet.absoluteFill, { bottom: 1 }]}
      />
      <View className="h-[22px] rounded-t-sheet bg-background" />
    </View>
  );
}
