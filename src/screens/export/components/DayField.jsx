import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CalendarDay } from '../../../components/CalendarDay';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { setRangeBound } from '../../../domain/export/range';
import {
  formatEntryDate,
  getEntryMonth,
} from '../../../domain/journal/entryDate';
import { getMonthYear, shiftMonth } from '../../../domain/journal/months';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { useToday } from '../../../hooks/journal/useToday';
import { PickerField } from './PickerField';

/** A calendar with a shortcut to each year that has entries. */
function DayPicker({ range, day, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getEntryMonth(day));
  const { data: countsByMonth = {} } = useJournalQuery('countByMonth', {});
  const years = [...new Set(Object.keys(countsByMonth).map(getMonthYear))];
  const visibleYear = getMonthYear(month);

  return (
    <View className="gap-2">
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        renderDay={date => (
          <CalendarDay
            date={date}
            isSelected={date === day}
            isToday={date === today}
            isInRange={date >= range.fromDay && date <= range.toDay}
            onPress={onSelect}
          />
        )}
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        {years.sort().map(year => (
          <Button
            key={year}
            size="small"
            variant={year === visibleYear ? 'tonal' : 'outline'}
            label={String(year)}
            aria-label={t('export.range.showYear', { year })}
            onPress={() =>
              setMonth(shiftMonth(month, (year - visibleYear) * 12))
            }
          />
        ))}
      </View>
    </View>
  );
}

/** Edits `range[boundName]`, where `boundName` is 'fromDay' or 'toDay'. */
export function DayField({ boundName, range, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`export.range.${boundName}`);

  function selectDay(day) {
    setIsOpen(false);
    onChange(setRangeBound(range, boundName, day));
  }

  return (
    <>
      <PickerField
        label={label}
        value={formatEntryDate(range[boundName], 'd MMM yyyy')}
        icon={faCalendarDays}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <DayPicker range={range} day={range[boundName]} onSelect={selectDay} />
      </BottomSheet>
    </>
  );
}
