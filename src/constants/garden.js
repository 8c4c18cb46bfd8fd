export const SLOT_COUNT = 12;
export const INITIAL_SEED_COUNT = 3;
export const MINUTES_PER_SEED = 60;

/** The growth minutes at which each stage begins. */
export const STAGE_THRESHOLDS_MIN = [0, 30, 120, 300];
export const FINAL_STAGE = STAGE_THRESHOLDS_MIN.length - 1;
export const MAX_GROWTH_MIN = STAGE_THRESHOLDS_MIN[FINAL_STAGE];
export const FULLY_GROWN_COLOR = '#E9A23B';

/** A species with a `themeId` belongs to that Pro theme. */
export const SPECIES = [
  { id: 'coconut-palm' },
  { id: 'lemon-tree' },
  { id: 'monstera' },
  { id: 'hibiscus' },
  { id: 'lavender' },
  { id: 'sunflower' },
  { id: 'bird-of-paradise' },
  { id: 'agave' },
  { id: 'cherry-blossom', themeId: 'blossom' },
  { id: 'red-maple', themeId: 'autumn' },
  { id: 'moonflower', themeId: 'moonlight' },
  { id: 'snow-pine', themeId: 'aurora' },
];

/** Plants for pictures of an island that is not the user's own. */
export const SHOWCASE_PLANTS = [
  { speciesId: 'lemon-tree', slot: 0 },
  { speciesId: 'coconut-palm', slot: 3 },
  { speciesId: 'monstera', slot: 4 },
  { speciesId: 'hibiscus', slot: 7 },
  { speciesId: 'lavender', slot: 8 },
].map(plant => ({ ...plant, id: plant.speciesId, stage: FINAL_STAGE }));
