import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getDefaultMonth } from '../../domain/journal/calendarDefaults';
import { useEntrySelection } from './useEntrySelection';
import {
  EMPTY_FILTER,
  isFilterActive,
  useJournalFilter,
} from './useJournalFilter';
import { useJournalQuery } from './useJournalQuery';
import { useMonthCounts } from './useMonthCounts';
import { useToday } from './useToday';

/** Stays stable while typing, so that unchanged cards do not render again. */
function useOpenEntry(filter) {
  const navigation = useNavigation();
  const { journal } = useServices();
  const filterRef = useRef(filter);
  useEffect(() => {
    filterRef.current = filter;
  });

  return useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      journal.addRecentSearch(filterRef.current.query);
      navigation.navigate('EntryReader', {
        entryId: id,
        filter: filterRef.current,
      });
    },
    [journal, navigation],
  );
}

/**
 * The Journal tab's state. `viewFilter` is `filter` narrowed to what the view
 * shows: the calendar always has a month.
 */
export function useJournalBrowser() {
  const navigation = useNavigation();
  const requestedTagId = useRoute().params?.tagId;
  const today = useToday();
  const [view, setView] = useState('list');
  const filterState = useJournalFilter();
  const { filter, changeFilter } = filterState;
  const { countsByMonth, resultCount } = useMonthCounts(filter);
  const { data: totalCount, error } = useJournalQuery('countEntries', {});

  const defaultMonth =
    view === 'calendar' && !filter.month
      ? getDefaultMonth({
          today,
          matchingMonths: Object.keys(countsByMonth),
          isFiltered: isFilterActive(filter),
        })
      : null;
  const viewFilter = useMemo(
    () => (defaultMonth ? { ...filter, month: defaultMonth } : filter),
    [defaultMonth, filter],
  );
  const selection = useEntrySelection(viewFilter);

  useEffect(() => {
    if (requestedTagId) {
      changeFilter({ ...EMPTY_FILTER, tagIds: [requestedTagId] });
      setView('list');
      navigation.setParams({ tagId: undefined });
    }
  }, [changeFilter, navigation, requestedTagId]);

  // An empty journal shows no filters, so none may hide its next entry.
  useEffect(() => {
    if (totalCount === 0) {
      changeFilter(EMPTY_FILTER);
    }
  }, [changeFilter, totalCount]);

  return {
    ...filterState,
    view,
    setView,
    viewFilter,
    countsByMonth,
    resultCount,
    viewResultCount: defaultMonth
      ? (countsByMonth[defaultMonth]?.entryCount ?? 0)
      : resultCount,
    totalCount,
    error,
    selection,
    openEntry: useOpenEntry(filter),
    startSelecting() {
      setView('list');
      selection.selectNone();
    },
  };
}
