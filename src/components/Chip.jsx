import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { className: 'border-border bg-surface', color: 'textSecondary' },
  selected: { className: 'border-primary bg-primary', color: 'onPrimary' },
  tonal: {
    className: 'border-primary-surface bg-primary-surface',
    color: 'primary',
  },
};

/** `leading` is an element, such as a color dot, shown before the label. */
export function Chip({
  label,
  variant = 'outline',
  icon,
  leading,
  trailingIcon,
  className = '',
  ...touchableProps
}) {
  const { className: variantClass, color } = VARIANTS[variant];

  return (
    <Touchable
      hitSlop={{ top: 5, bottom: 5 }}
      className={`min-h-[34px] max-w-full flex-row items-center justify-center gap-1.5 rounded-pill border px-2.5 ${variantClass} ${className}`}
      {...touchableProps}
    >
      {leading}
      {icon && <Icon icon={icon} size={14} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        className="shrink"
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={color} />}
    </Touchable>
  );
}
