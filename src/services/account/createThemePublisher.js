import { ignoreAppError } from '../../api/apiErrors';
import { ISLAND_THEME_SETTING } from '../../constants/island';

/**
 * Returns the function that tells the server which theme friends should see.
 * It compares with what this device last sent, not with the server's value, so
 * two devices with different themes do not overwrite each other in a loop.
 */
export function createThemePublisher({ session, island, updateProfile }) {
  let isPublishing = false;

  const isOutdated = () =>
    session.isActive() &&
    island.getTheme().id !==
      (session.get().publishedThemeId ?? ISLAND_THEME_SETTING.defaultValue);

  return async function publishTheme() {
    if (isPublishing) {
      return;
    }
    isPublishing = true;
    try {
      while (isOutdated()) {
        const themeId = island.getTheme().id;
        await updateProfile({ themeId });
        session.update({ publishedThemeId: themeId });
      }
    } catch (error) {
      ignoreAppError(error);
    } finally {
      isPublishing = false;
    }
  };
}
