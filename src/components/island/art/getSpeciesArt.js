import { AGAVE_ART } from './species/agave';
import { BIRD_OF_PARADISE_ART } from './species/birdOfParadise';
import { CHERRY_BLOSSOM_ART } from './species/cherryBlossom';
import { COCONUT_PALM_ART } from './species/coconutPalm';
import { HIBISCUS_ART } from './species/hibiscus';
import { LAVENDER_ART } from './species/lavender';
import { LEMON_TREE_ART } from './species/lemonTree';
import { MONSTERA_ART } from './species/monstera';
import { MOONFLOWER_ART } from './species/moonflower';
import { RED_MAPLE_ART } from './species/redMaple';
import { SNOW_PINE_ART } from './species/snowPine';
import { SUNFLOWER_ART } from './species/sunflower';

// Metro evaluates a named import where it is used, so each getter loads only
// its own species.
const ART_GETTERS = {
  'coconut-palm': () => COCONUT_PALM_ART,
  hibiscus: () => HIBISCUS_ART,
  monstera: () => MONSTERA_ART,
  sunflower: () => SUNFLOWER_ART,
  lavender: () => LAVENDER_ART,
  'lemon-tree': () => LEMON_TREE_ART,
  'bird-of-paradise': () => BIRD_OF_PARADISE_ART,
  agave: () => AGAVE_ART,
  'cherry-blossom': () => CHERRY_BLOSSOM_ART,
  'red-maple': () => RED_MAPLE_ART,
  moonflower: () => MOONFLOWER_ART,
  'snow-pine': () => SNOW_PINE_ART,
};

export const getSpeciesArt = speciesId => ART_GETTERS[speciesId]();
