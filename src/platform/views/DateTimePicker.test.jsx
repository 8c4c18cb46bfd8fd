import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the library receives on this platform. */
function openPicker() {
  const control = screen.getByLabelText(/^Date/);
  if (Platform.OS === 'ios') {
    return control.props;
  }
  fireEvent.press(control);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens the system picker at value and reports the chosen date', () => {
  const value = new Date(2027, 0, 10, 9, 41);
  const chosenDate = new Date(2026, 11, 24, 9, 41);
  const onChange = jest.fn();
  render(
    <DateTimePicker
      label="Date"
      mode="date"
      value={value}
      onChange={onChange}
    />,
  );

  const pickerProps = openPicker();
  pickerProps.onValueChange({ nativeEvent: {} }, chosenDate);

  expect(pickerProps).toMatchObject({ mode: 'date', value });
  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
