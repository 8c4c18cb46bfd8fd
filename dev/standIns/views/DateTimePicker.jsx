import { format, isValid, parse } from 'date-fns';
import { FONTS } from '../../../src/constants/theme';
import { useTheme } from '../../../src/context/ThemeContext';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input. */
export function DateTimePicker({ label, mode, value, onChange }) {
  const { colors, isDark } = useTheme();

  function reportChange({ target }) {
    const date = parse(target.value, INPUT_FORMATS[mode], value);
    if (isValid(date)) {
      onChange(
        mode === 'date'
          ? parse(format(value, 'HH:mm'), INPUT_FORMATS.time, date)
          : date,
      );
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={reportChange}
      style={{
        height: 44,
        paddingInline: 12,
        borderRadius: 22,
        fontFamily: FONTS.semibold,
        fontSize: 14,
        color: colors.primary,
        backgroundColor: colors.primarySurface,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
