import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createMonthRows } from '../../../domain/journal/monthRows';
import { useEntries } from '../../../hooks/journal/useEntries';
import { isFilterActive } from '../../../hooks/journal/useJournalFilter';
import { LoadError } from './LoadError';
import { MonthList } from './MonthList';
import { NoResults } from './NoResults';
import { OnThisDay } from './OnThisDay';
import { useEntryRenderer } from './useEntryRenderer';

export function ListView({
  filter,
  countsByMonth,
  selection,
  onFilterChange,
  onOpenEntry,
}) {
  const { t } = useTranslation();
  const { entries, loadMore, isPending, error } = useEntries(filter);
  const rows = useMemo(() => createMonthRows(entries), [entries]);
  const renderEntry = useEntryRenderer(selection, onOpenEntry);
  const isFiltered = isFilterActive(filter);

  const getMonthDetail = useCallback(
    month =>
      countsByMonth[month] &&
      t('common.entryCount', { count: countsByMonth[month].entryCount }),
    [countsByMonth, t],
  );

  if (error) {
    return <LoadError error={error} />;
  }
  return (
    <MonthList
      rows={rows}
      resetKey={filter}
      getMonthDetail={getMonthDetail}
      renderRow={renderEntry}
      onEndReached={loadMore}
      ListHeaderComponent={
        <OnThisDay
          isHidden={isFiltered || selection.isSelecting}
          onOpenEntry={onOpenEntry}
        />
      }
      ListEmptyComponent={
        isFiltered && !isPending ? (
          <NoResults filter={filter} onChange={onFilterChange} />
        ) : null
      }
    />
  );
}
