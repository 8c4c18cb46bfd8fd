import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', color: 'text' },
  surface: { className: 'bg-surface', color: 'text' },
  muted: { className: 'bg-surface-muted', color: 'text' },
  tonal: { className: 'bg-primary-surface', color: 'primary' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  scrim: { className: 'bg-scrim/50', color: 'white' },
};

/** A round 44 pt button. `label` is what a screen reader announces. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = VARIANTS[variant].color,
  iconSize = 20,
  disabled = false,
  className = '',
  children,
  ...touchableProps
}) {
  const { elevation } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-pill ${VARIANTS[variant].className} ${disabled ? 'opacity-30' : ''} ${className}`}
      style={variant === 'surface' ? elevation.card : undefined}
      {...touchableProps}
    >
      <Icon icon={icon} size={iconSize} color={color} />
      {children}
    </Touchable>
  );
}
