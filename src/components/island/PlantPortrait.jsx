import { View } from 'react-native';
import { PlantSprite } from './PlantSprite';
import { SeedSprite } from './SeedSprite';

// Early stages fill only the bottom of their viewBox, so they are enlarged.
const HEIGHT_RATIOS_BY_STAGE = [1.5, 1.2, 0.96, 0.82];
const BOTTOM_RATIOS_BY_STAGE = [0.16, 0.11, 0.09, 0.08];

/** `plant` in a circle. Null shows a seed, and undefined an empty circle. */
export function PlantPortrait({ plant, size, isSilhouette = false }) {
  return (
    <View
      className={`items-center justify-center rounded-pill ${isSilhouette ? 'bg-surface' : 'bg-primary-surface'}`}
      style={{ width: size, height: size, pointerEvents: 'none' }}
    >
      {plant === null && <SeedSprite height={size * 0.62} />}
      {plant && (
        <View
          className="absolute inset-x-0 items-center"
          style={{ bottom: size * BOTTOM_RATIOS_BY_STAGE[plant.stage] }}
        >
          <PlantSprite
            speciesId={plant.speciesId}
            stage={plant.stage}
            height={size * HEIGHT_RATIOS_BY_STAGE[plant.stage]}
            isSilhouette={isSilhouette}
          />
        </View>
      )}
    </View>
  );
}
