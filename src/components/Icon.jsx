import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { useTheme } from '../context/ThemeContext';

/** `color` is a token name, or a color that comes from data such as a tag's. */
export const Icon = memo(function IconGlyph({
  icon,
  size = 18,
  color = 'text',
}) {
  const { colors } = useTheme();
  return (
    <FontAwesomeIcon icon={icon} size={size} color={colors[color] ?? color} />
  );
});
