import {
  ISLAND_NAME_SETTING,
  ISLAND_THEME_SETTING,
  MAX_ISLAND_NAME_LENGTH,
} from '../../constants/island';
import { AppError } from '../../domain/AppError';
import { getThemeById, getVisibleTheme } from '../../domain/island/themes';
import { assertMaxLength, normalizeName } from '../../domain/text';

export function createIslandService({ settings, entitlement }) {
  const getThemeId = () => settings.get(ISLAND_THEME_SETTING);

  return {
    /** The theme that shows. */
    getTheme: () =>
      getVisibleTheme({ themeId: getThemeId(), isPro: entitlement.isPro() }),

    /** The user's choice, which differs from `getTheme` after Pro lapses. */
    getSelectedTheme: () => getThemeById(getThemeId()),

    selectTheme(themeId) {
      const theme = getThemeById(themeId);
      if (theme.isPro && !entitlement.isPro()) {
        throw new AppError('proTheme', `Theme ${themeId} requires Pro`);
      }
      settings.set(ISLAND_THEME_SETTING, theme.id);
    },

    /** An empty string until the user names the island. */
    getName: () => settings.get(ISLAND_NAME_SETTING),

    setName(text) {
      const name = normalizeName(text);
      assertMaxLength(name, MAX_ISLAND_NAME_LENGTH, 'islandNameTooLong');
      settings.set(ISLAND_NAME_SETTING, name);
    },
  };
}
