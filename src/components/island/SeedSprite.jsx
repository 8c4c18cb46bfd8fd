import { View } from 'react-native';
import Seed from '../../../assets/art/plants/seed.svg';

// The square around the seed within a plant's viewBox.
const SEED_VIEW_BOX = '15 47 74 74';

export function SeedSprite({ height }) {
  return (
    <View aria-hidden>
      <Seed width={height} height={height} viewBox={SEED_VIEW_BOX} />
    </View>
  );
}
