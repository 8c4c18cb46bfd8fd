import { ISLAND_THEMES } from '../../constants/island';

const [DEFAULT_THEME] = ISLAND_THEMES;

/** A `themeId` from a newer app version gives the default theme. */
export const getThemeById = themeId =>
  ISLAND_THEMES.find(theme => theme.id === themeId) ?? DEFAULT_THEME;

/** The fallback is never stored, so the choice returns with Pro. */
export function getVisibleTheme({ themeId, isPro }) {
  const theme = getThemeById(themeId);
  return theme.isPro && !isPro ? DEFAULT_THEME : theme;
}
