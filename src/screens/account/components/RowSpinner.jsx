import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';

/** Ends a ListRow whose action is running. */
export function RowSpinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.primary} />;
}
