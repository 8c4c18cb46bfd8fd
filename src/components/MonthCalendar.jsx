import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { formatEntryDate } from '../domain/journal/entryDate';
import { formatMonth, shiftMonth } from '../domain/journal/months';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MONDAY = 1;
// 1 January 2024 was a Monday.
const WEEK_DATES = [1, 2, 3, 4, 5, 6, 7].map(day => `2024-01-0${day}`);

// The library reads its theme once, so every color comes from our own parts.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

// A context keeps `dayComponent` stable, so that cells update without remounting.
const RenderDayContext = createContext(null);

function DayCell({ date }) {
  const renderDay = useContext(RenderDayContext);
  return <View className="w-full px-0.5">{renderDay(date.dateString)}</View>;
}

function WeekdayRow() {
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {WEEK_DATES.map(date => (
        <AppText
          key={date}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-center"
        >
          {formatEntryDate(date, 'EEEEE')}
        </AppText>
      ))}
    </View>
  );
}

/**
 * One month ('YYYY-MM'), Monday first. `renderDay` gets 'YYYY-MM-DD'.
 * `headerAction` is an element shown before the arrows.
 */
export function MonthCalendar({
  month,
  maxMonth,
  onMonthChange,
  headerAction,
  renderDay,
}) {
  const { t } = useTranslation();
  const titlePattern = useIsNarrowScreen() ? 'MMM yyyy' : 'MMMM yyyy';

  return (
    <View>
      <View className="flex-row items-center">
        <AppText
          variant="heading"
          maxFontSizeMultiplier={1.4}
          className="flex-1 px-1.5"
        >
          {formatMonth(month, titlePattern)}
        </AppText>
        {headerAction}
        <IconButton
          icon={faChevronLeft}
          iconSize={16}
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon={faChevronRight}
          iconSize={16}
          label={t('calendar.nextMonth')}
          className="-mr-1.5"
          disabled={month >= maxMonth}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <RenderDayContext value={renderDay}>
        <Calendar
          initialDate={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          theme={THEME}
          style={CALENDAR_STYLE}
          customHeader={WeekdayRow}
          dayComponent={DayCell}
        />
      </RenderDayContext>
    </View>
  );
}
