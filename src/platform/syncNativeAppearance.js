import { Appearance } from 'react-native';
import { APPEARANCE_SETTING } from '../constants/theme';

/**
 * Applies the appearance setting to what the system draws: the rich text
 * input's keyboard, text menus, date pickers and the share sheet.
 */
export function syncNativeAppearance({ settings, changes }) {
  function applySetting() {
    const appearance = settings.get(APPEARANCE_SETTING);
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }

  applySetting();
  changes.subscribe(({ topic, key }) => {
    if (topic === 'settings' && key === APPEARANCE_SETTING.key) {
      applySetting();
    }
  });
}
