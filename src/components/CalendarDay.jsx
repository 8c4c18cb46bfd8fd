import { formatEntryDate } from '../domain/journal/entryDate';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function getAppearance({ isSelected, isInRange, isToday, disabled }) {
  if (isSelected) {
    return { className: 'bg-primary', color: 'onPrimary' };
  }
  if (isInRange) {
    return { className: 'bg-primary-surface', color: 'primary' };
  }
  if (disabled) {
    return { className: 'opacity-40', color: 'textMuted' };
  }
  return { className: '', color: isToday ? 'primary' : 'text' };
}

/** A numbered MonthCalendar cell for choosing a date. */
export function CalendarDay({ date, label, onPress, ...state }) {
  const { className, color } = getAppearance(state);

  return (
    <Touchable
      aria-label={label ?? formatEntryDate(date, 'EEEE d MMMM yyyy')}
      accessibilityState={{ selected: Boolean(state.isSelected) }}
      disabled={state.disabled}
      className={`min-h-11 items-center justify-center rounded-tile ${className}`}
      onPress={() => onPress(date)}
    >
      <AppText
        color={color}
        weight={state.isToday || state.isSelected ? 'bold' : 'medium'}
        maxFontSizeMultiplier={1.4}
      >
        {formatEntryDate(date, 'd')}
      </AppText>
    </Touchable>
  );
}
