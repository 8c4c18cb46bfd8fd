import { AURORA_ART } from './themes/aurora';
import { AUTUMN_ART } from './themes/autumn';
import { BLOSSOM_ART } from './themes/blossom';
import { LAGOON_ART } from './themes/lagoon';
import { MOONLIGHT_ART } from './themes/moonlight';
import { SUNSET_ART } from './themes/sunset';

// Metro evaluates a named import where it is used, so each getter loads only
// its own theme.
const ART_GETTERS = {
  lagoon: () => LAGOON_ART,
  sunset: () => SUNSET_ART,
  blossom: () => BLOSSOM_ART,
  autumn: () => AUTUMN_ART,
  moonlight: () => MOONLIGHT_ART,
  aurora: () => AURORA_ART,
};

export const getThemeArt = themeId => ART_GETTERS[themeId]();
