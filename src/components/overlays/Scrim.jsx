import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** Dims what is behind an overlay. The scrim token is the dark ground itself. */
export function Scrim({ onPress }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={t('common.dismiss')}
      className={`flex-1 ${isDark ? 'bg-black/60' : 'bg-scrim/45'}`}
      onPress={onPress}
    />
  );
}
