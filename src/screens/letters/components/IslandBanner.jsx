import { View } from 'react-native';
import { IslandThumbnail } from '../../../components/island/IslandThumbnail';

export const BANNER_STYLE = { aspectRatio: 1.6 };

/** The upper part of an island, where the house and the lighthouse are. */
export function IslandBanner(thumbnailProps) {
  return (
    <View className="overflow-hidden rounded-input" style={BANNER_STYLE}>
      <IslandThumbnail
        style={{ width: '100%', aspectRatio: 1 }}
        {...thumbnailProps}
      />
    </View>
  );
}
