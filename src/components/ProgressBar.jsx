import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** `progress` is 0 to 1. `color` is a token name or a color from data. */
export function ProgressBar({
  progress,
  label,
  color = 'primary',
  height = 6,
  className = '',
}) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-pill bg-surface-muted ${className}`}
      style={{ height }}
    >
      <View
        className="h-full rounded-pill"
        style={{
          width: `${percent}%`,
          backgroundColor: colors[color] ?? color,
        }}
      />
    </View>
  );
}
