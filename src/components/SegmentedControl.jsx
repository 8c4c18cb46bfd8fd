import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `options` are `{ value, label, icon }`; one with an icon hides its label. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  className = '',
}) {
  const { isDark } = useTheme();
  const selectedClass = isDark ? 'bg-primary-surface' : 'bg-surface';
  const trackClass = isDark ? 'bg-surface' : 'bg-surface-muted';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`min-h-11 flex-row rounded-pill p-1 ${trackClass} ${className}`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={`items-center justify-center rounded-pill ${option.icon ? 'w-10' : 'flex-1 px-1'} ${isSelected ? selectedClass : ''}`}
          >
            {option.icon ? (
              <Icon icon={option.icon} color={color} />
            ) : (
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
