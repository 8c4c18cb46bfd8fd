import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import {
  formatMonth,
  getMonthYear,
  listMonthsOfYear,
} from '../../../domain/journal/months';
import { useMonthCounts } from '../../../hooks/journal/useMonthCounts';
import { useToday } from '../../../hooks/journal/useToday';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { FilterSheet } from './FilterSheet';

const COLUMN_COUNT = 3;
const TILE_STYLES = {
  selected: { className: 'bg-primary', name: 'onPrimary', count: 'onPrimary' },
  filled: { className: 'bg-surface', name: 'text', count: 'textMuted' },
  empty: {
    className: 'bg-surface-muted/60',
    name: 'textMuted',
    count: 'textMuted',
  },
};

function MonthTile({ month, entryCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const hasLargeText = useHasLargeText();
  const idleStyle = entryCount > 0 ? TILE_STYLES.filled : TILE_STYLES.empty;
  const tileStyle = isSelected ? TILE_STYLES.selected : idleStyle;
  const entries =
    entryCount > 0
      ? t('common.entryCount', { count: entryCount })
      : t('filters.noEntries');

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('filters.option', { name: formatMonth(month), entries })}
      className={`min-h-16 grow items-center justify-center rounded-input px-1 py-2 ${tileStyle.className}`}
      style={tileStyle === TILE_STYLES.filled ? elevation.card : undefined}
      onPress={onPress}
    >
      <AppText
        weight="semibold"
        color={tileStyle.name}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMonth(month, hasLargeText ? 'MMM' : 'MMMM')}
      </AppText>
      <AppText
        variant="caption"
        color={tileStyle.count}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {entries}
      </AppText>
    </Touchable>
  );
}

function YearGrid({ filter, countsByMonth, onChange }) {
  const { t } = useTranslation();
  const currentYear = getMonthYear(useToday());
  const matchingYears = Object.keys(countsByMonth).map(getMonthYear);
  const latestYear =
    matchingYears.length > 0 ? Math.max(...matchingYears) : currentYear;
  const [initialYear] = useState(
    filter.month ? getMonthYear(filter.month) : latestYear,
  );
  const [year, setYear] = useState(initialYear);
  const years = [...matchingYears, currentYear, initialYear];
  const months = listMonthsOfYear(year);
  const getEntryCount = month => countsByMonth[month]?.entryCount ?? 0;

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={faChevronLeft}
          iconSize={16}
          variant="surface"
          label={t('filters.previousYear')}
          disabled={year <= Math.min(...years)}
          onPress={() => setYear(year - 1)}
        />
        <View aria-live="polite" className="items-center">
          <AppText variant="title">{year}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('common.entryCount', { count: sumBy(months, getEntryCount) })}
          </AppText>
        </View>
        <IconButton
          icon={faChevronRight}
          iconSize={16}
          variant="surface"
          label={t('filters.nextYear')}
          disabled={year >= Math.max(...years)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      {chunk(months, COLUMN_COUNT).map(rowMonths => (
        <View key={rowMonths[0]} className="flex-row gap-2.5">
          {rowMonths.map(month => (
            <View key={month} className="flex-1">
              <MonthTile
                month={month}
                entryCount={getEntryCount(month)}
                isSelected={month === filter.month}
                onPress={() =>
                  onChange({ month: month === filter.month ? null : month })
                }
              />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

export function MonthFilterSheet({
  filter,
  onChange,
  isVisible,
  onClose,
  resultCount,
}) {
  const { t } = useTranslation();
  const { countsByMonth } = useMonthCounts(filter);

  return (
    <FilterSheet
      isVisible={isVisible}
      title={t('filters.monthTitle')}
      resultCount={resultCount}
      canClear={Boolean(filter.month)}
      onClear={() => onChange({ month: null })}
      onClose={onClose}
    >
      <YearGrid
        filter={filter}
        countsByMonth={countsByMonth}
        onChange={onChange}
      />
    </FilterSheet>
  );
}
