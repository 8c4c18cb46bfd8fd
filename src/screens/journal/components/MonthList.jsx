import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatMonth } from '../../../domain/journal/months';
import { ResultList } from './ResultList';

const MonthHeader = memo(function MonthHeaderRow({ month, detail, isSticky }) {
  return (
    <View
      // The sticky copy repeats a header that is already in the list.
      aria-hidden={isSticky}
      testID={isSticky ? 'sticky-month' : undefined}
      className={`px-5 pb-2 pt-1 ${isSticky ? 'bg-background' : ''}`}
    >
      <SectionHeader title={formatMonth(month)} detail={detail} />
    </View>
  );
});

const getRowType = row => (row.isHeader ? 'header' : (row.layout ?? 'entry'));

/** Shows `rows`, from createMonthRows, under sticky month headers. */
export function MonthList({ rows, getMonthDetail, renderRow, ...listProps }) {
  const headerIndices = useMemo(
    () => rows.flatMap((row, index) => (row.isHeader ? [index] : [])),
    [rows],
  );

  const renderItem = useCallback(
    ({ item, target }) =>
      item.isHeader ? (
        <MonthHeader
          month={item.month}
          detail={getMonthDetail(item.month)}
          isSticky={target === 'StickyHeader'}
        />
      ) : (
        renderRow(item)
      ),
    [getMonthDetail, renderRow],
  );

  return (
    <ResultList
      data={rows}
      renderItem={renderItem}
      getItemType={getRowType}
      stickyHeaderIndices={headerIndices}
      {...listProps}
    />
  );
}
