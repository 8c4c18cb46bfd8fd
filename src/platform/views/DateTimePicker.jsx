import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';

const MONDAY = 1;
const VALUE_FORMATS = { date: 'd MMM yyyy', time: 'H:mm' };

/** A compact control that opens the system picker. `mode`: 'date' or 'time'. */
export function DateTimePicker({ label, mode, value, onChange }) {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event, date) => onChange(date),
  };

  if (Platform.OS === 'android') {
    const valueText = format(value, VALUE_FORMATS[mode]);
    return (
      <Button
        variant="tonal"
        size="medium"
        label={valueText}
        aria-label={`${label}, ${valueText}`}
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, firstDayOfWeek: MONDAY })
        }
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
