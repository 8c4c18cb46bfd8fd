import { Text } from 'react-native';

// As in the system's text styles, the largest sizes scale the least.
const VARIANTS = {
  timer: { sizeClass: 'text-timer', weight: 'medium' },
  display: { sizeClass: 'text-display', weight: 'bold', maxFontScale: 1.4 },
  title: { sizeClass: 'text-title', weight: 'bold', maxFontScale: 1.6 },
  heading: { sizeClass: 'text-heading', weight: 'semibold' },
  reading: { sizeClass: 'text-reading', weight: 'regular' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  label: { sizeClass: 'text-label', weight: 'semibold' },
  caption: { sizeClass: 'text-caption', weight: 'medium' },
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  // iOS substitutes the upright face unless `fontStyle` is italic too.
  italic: 'font-italic ios:italic',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textSecondary: 'text-text-secondary',
  textMuted: 'text-text-muted',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  background: 'text-background',
  favorite: 'text-favorite',
  pro: 'text-pro',
  info: 'text-info',
  danger: 'text-danger',
  white: 'text-white',
  scrim: 'text-scrim',
};

/** All text. Size, weight and color are props because classes do not override. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = VARIANTS[variant].weight,
  className = '',
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={VARIANTS[variant].maxFontScale}
      {...textProps}
    />
  );
}
