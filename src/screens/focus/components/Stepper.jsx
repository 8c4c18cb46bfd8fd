import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';

const REPEAT_INTERVAL_MS = 80;

/** Repeats `onStep` while it is held. */
function StepButton({ onStep, disabled, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => onStep());
  if (isHeld && disabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (isHeld) {
      const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isHeld]);

  return (
    <IconButton
      variant="muted"
      iconSize={15}
      disabled={disabled}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
}

/** Minus and plus buttons on either side of `children`, which show `value`. */
export function Stepper({
  value,
  range,
  onChange,
  decreaseLabel,
  increaseLabel,
  className = '',
  children,
}) {
  return (
    <View className={`flex-row items-center justify-between ${className}`}>
      <StepButton
        icon={faMinus}
        label={decreaseLabel}
        disabled={value <= range.min}
        onStep={() => onChange(Math.max(range.min, value - 1))}
      />
      {children}
      <StepButton
        icon={faPlus}
        label={increaseLabel}
        disabled={value >= range.max}
        onStep={() => onChange(Math.min(range.max, value + 1))}
      />
    </View>
  );
}
