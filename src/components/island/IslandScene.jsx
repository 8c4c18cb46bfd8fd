import { memo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useGarden } from '../../hooks/island/useGarden';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { useMotionState } from '../../hooks/island/useMotionState';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { IslandArt } from './IslandArt';
import { getScreenCrop } from './sceneLayout';

/**
 * The animated island behind a full screen, by default with the user's theme
 * and plants. `offsetY` moves it down from the center, in canvas units.
 */
export const IslandScene = memo(function FullScreenIsland({
  offsetY,
  themeId,
  plants,
}) {
  const theme = useIslandTheme(themeId);
  const { data: garden } = useGarden();
  const motionState = useMotionState();
  const crop = getScreenCrop(useSafeAreaFrame(), offsetY);

  return (
    <>
      <FocusedStatusBar barStyle={theme.barStyle} />
      <IslandArt
        theme={theme}
        plants={plants ?? garden?.plants ?? []}
        crop={crop}
        motionState={motionState}
      />
    </>
  );
});
