import { View } from 'react-native';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { IslandArt } from './IslandArt';
import { SQUARE_CROP } from './sceneLayout';

/**
 * A still island in a box that the caller sizes, no taller than it is wide.
 * `themeId` defaults to the user's theme.
 */
export function IslandThumbnail({
  themeId,
  plants = [],
  className = '',
  style,
}) {
  const theme = useIslandTheme(themeId);

  return (
    <View
      className={`justify-center overflow-hidden ${className}`}
      style={style}
    >
      <View className="aspect-square w-full">
        <IslandArt theme={theme} plants={plants} crop={SQUARE_CROP} />
      </View>
    </View>
  );
}
