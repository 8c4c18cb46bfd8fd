import { getThemeById } from '../../domain/island/themes';
import { useServiceValue } from '../useServiceValue';

/** The theme with `themeId`, or by default the one that the island shows. */
export const useIslandTheme = themeId =>
  useServiceValue(({ island }) =>
    themeId ? getThemeById(themeId) : island.getTheme(),
  );
