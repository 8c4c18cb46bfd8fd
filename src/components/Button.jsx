import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tonal: { className: 'bg-primary-surface', color: 'primary' },
  outline: { className: 'border border-border bg-surface', color: 'text' },
  danger: { className: 'bg-danger-surface', color: 'danger' },
  scrim: { className: 'bg-scrim/50', color: 'white' },
  white: { className: 'bg-white', color: 'scrim' },
  text: { className: '', color: 'primary' },
};
const DISABLED = { className: 'bg-surface-muted', color: 'textMuted' };
const DISABLED_TEXT = { className: '', color: 'textMuted' };

// Buttons sit in fixed headers and footers, which must leave room for content.
const MAX_FONT_SCALE = 1.6;

const SIZES = {
  large: { className: 'min-h-[52px] px-6', textVariant: 'heading' },
  medium: { className: 'min-h-11 px-4', textVariant: 'label' },
  small: { className: 'min-h-9 px-4', textVariant: 'label', hitSlop: 4 },
  // Aligns with the screen's padding, for a text button beside a heading.
  inline: {
    className: 'min-h-11 min-w-11',
    textVariant: 'label',
    maxFontScale: 1.3,
  },
};

/** Large text takes the icon's room, unless `isIconRequired`. */
export function Button({
  label,
  icon,
  isIconRequired = false,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled = false,
  className = '',
  ...touchableProps
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const showsIcon = icon && !isLoading && (isIconRequired || !hasLargeText);
  const disabledLook = variant === 'text' ? DISABLED_TEXT : DISABLED;
  const look = disabled ? disabledLook : VARIANTS[variant];
  const {
    className: sizeClass,
    textVariant,
    hitSlop,
    maxFontScale = MAX_FONT_SCALE,
  } = SIZES[size];

  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-pill py-1.5 ${look.className} ${sizeClass} ${className}`}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      hitSlop={hitSlop}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[look.color]} />
      )}
      {showsIcon && <Icon icon={icon} color={look.color} />}
      <AppText
        variant={textVariant}
        color={look.color}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
