import { View } from 'react-native';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { IslandArt } from './IslandArt';

const CROP = { top: 215, height: 390 };
// Enlarges the art and centers it between the house and the lighthouse.
const ZOOM_STYLE = { width: '150%', marginLeft: '-35%', aspectRatio: 1 };

/**
 * The house and the lighthouse, for a box too small for the whole island, such
 * as an avatar. `themeId` defaults to the user's theme.
 */
export function IslandCloseUp({ themeId, className = '' }) {
  const theme = useIslandTheme(themeId);

  return (
    <View className={`overflow-hidden ${className}`}>
      <View style={ZOOM_STYLE}>
        <IslandArt theme={theme} plants={[]} crop={CROP} />
      </View>
    </View>
  );
}
