import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { SectionHeader } from '../../../components/SectionHeader';
import { getDefaultDay } from '../../../domain/journal/calendarDefaults';
import {
  formatEntryDate,
  getEntryMonth,
} from '../../../domain/journal/entryDate';
import { useEntries } from '../../../hooks/journal/useEntries';
import { isFilterActive } from '../../../hooks/journal/useJournalFilter';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { useToday } from '../../../hooks/journal/useToday';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { JournalDay } from './JournalDay';
import { LoadError } from './LoadError';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { useEntryRenderer } from './useEntryRenderer';

// On a short screen the month fills the view and hides the day's entries.
const DAY_SCROLL_OFFSET = 210;

function EmptyDay({ isToday, isFiltered, onWrite }) {
  const { t } = useTranslation();

  return (
    <Card className="mx-5 items-start gap-3 p-4">
      <AppText color="textSecondary">
        {t(isFiltered ? 'calendar.nothingMatches' : 'calendar.nothingWritten')}
      </AppText>
      <Button
        label={t(isToday ? 'calendar.writeToday' : 'calendar.write')}
        icon={faPen}
        variant="tonal"
        size="medium"
        onPress={onWrite}
      />
    </Card>
  );
}

/** Shows `filter.month`, with one day's entries beneath. */
export function CalendarView({
  filter,
  selection,
  onFilterChange,
  onOpenEntry,
  onWrite,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { month } = filter;
  const isFiltered = isFilterActive({ ...filter, month: null });
  const calendar = useJournalQuery('getCalendarMonth', filter);
  const summariesByDay = calendar.data ?? {};
  const isLoading = calendar.isPending || calendar.isPlaceholderData;

  const [chosenDay, setChosenDay] = useState(null);
  const matchingDays = Object.keys(summariesByDay);
  const day = chosenDay?.startsWith(month)
    ? chosenDay
    : getDefaultDay({ today, month, matchingDays, isFiltered });
  const summary = summariesByDay[day];
  const dayEntries = useEntries(
    { ...filter, day },
    { enabled: Boolean(summary) && !isLoading },
  );
  const renderEntry = useEntryRenderer(selection, onOpenEntry);

  const listRef = useRef(null);
  const isShort = useIsShortScreen();

  function chooseDay(nextDay) {
    setChosenDay(nextDay);
    if (isShort) {
      listRef.current.scrollToOffset({
        offset: DAY_SCROLL_OFFSET,
        animated: true,
      });
    }
  }

  function showToday() {
    setChosenDay(today);
    if (month !== getEntryMonth(today)) {
      onFilterChange({ month: isFiltered ? getEntryMonth(today) : null });
    }
  }

  const error = calendar.error ?? dayEntries.error;
  if (error) {
    return <LoadError error={error} />;
  }

  const header = (
    <View className="px-5 pt-0.5">
      <Card className="px-2.5 pb-2.5 pt-1.5">
        <MonthCalendar
          month={month}
          onMonthChange={nextMonth => onFilterChange({ month: nextMonth })}
          headerAction={
            day !== today && (
              <Button
                label={t('calendar.today')}
                variant="text"
                size="inline"
                onPress={showToday}
              />
            )
          }
          renderDay={date => (
            <JournalDay
              day={date}
              today={today}
              summary={summariesByDay[date]}
              isSelected={date === day}
              onPress={chooseDay}
            />
          )}
        />
      </Card>
      {day && (
        <SectionHeader
          className="pb-2 pt-3.5"
          title={formatEntryDate(day, 'EEEE d MMMM')}
          detail={
            summary && t('common.entryCount', { count: summary.entryCount })
          }
        />
      )}
    </View>
  );

  const emptyNotice = day ? (
    <EmptyDay
      isToday={day === today}
      isFiltered={isFiltered}
      onWrite={() => onWrite(day)}
    />
  ) : (
    <NoResults
      filter={filter}
      hasIllustration={false}
      onChange={onFilterChange}
    />
  );

  return (
    <ResultList
      ref={listRef}
      data={summary ? dayEntries.entries : []}
      renderItem={({ item }) => renderEntry(item)}
      onEndReached={dayEntries.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={summary || isLoading ? null : emptyNotice}
    />
  );
}
