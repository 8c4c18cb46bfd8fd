import Slider from '@react-native-community/slider';
import { useTheme } from '../../../context/ThemeContext';

/** A slider over whole numbers from `range.min` to `range.max`. */
export function ValueSlider({
  label,
  value,
  range,
  step = 1,
  onChange,
  ...sliderProps
}) {
  const { colors } = useTheme();

  return (
    <Slider
      accessibilityLabel={label}
      aria-valuenow={value}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={{ alignSelf: 'stretch', height: 44 }}
      onValueChange={nextValue => {
        if (Math.round(nextValue) !== value) {
          onChange(Math.round(nextValue));
        }
      }}
      {...sliderProps}
    />
  );
}
