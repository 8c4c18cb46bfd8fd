import { useFeaturedPlant } from '../../hooks/island/useFeaturedPlant';
import { PlantPortrait } from './PlantPortrait';

/** The plant that the next session brings nearest to fully grown. */
export function FeaturedPlant({ size }) {
  return <PlantPortrait plant={useFeaturedPlant()} size={size} />;
}
