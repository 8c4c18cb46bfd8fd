import { getFeaturedPlant } from '../../domain/island/garden';
import { useGarden } from './useGarden';

/** Null when the island has no plant, and undefined while loading. */
export function useFeaturedPlant() {
  const { data: garden } = useGarden();
  return garden && getFeaturedPlant(garden.plants);
}
