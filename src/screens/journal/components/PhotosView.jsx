import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import NoResultsIllustration from '../../../../assets/art/illustrations/no-results.svg';
import { Button } from '../../../components/Button';
import {
  createMonthRows,
  createMosaicBlocks,
} from '../../../domain/journal/monthRows';
import { isFilterActive } from '../../../hooks/journal/useJournalFilter';
import { usePhotos } from '../../../hooks/journal/usePhotos';
import { LoadError } from './LoadError';
import { MonthList } from './MonthList';
import { MosaicBlock } from './MosaicBlock';
import { NoResults } from './NoResults';
import { ResultNotice } from './ResultNotice';

function NoPhotos({ isFiltered, onShowList }) {
  const { t } = useTranslation();
  const keyPrefix = `journal.noPhotos.${isFiltered ? 'filtered' : 'all'}`;

  return (
    <ResultNotice
      Illustration={NoResultsIllustration}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
    >
      <Button
        label={t('journal.noPhotos.action')}
        variant="tonal"
        size="medium"
        onPress={onShowList}
      />
    </ResultNotice>
  );
}

export function PhotosView({
  filter,
  countsByMonth,
  resultCount,
  onFilterChange,
  onOpenEntry,
  onViewChange,
}) {
  const { t } = useTranslation();
  const { photos, loadMore, isPending, error } = usePhotos(filter);
  const rows = useMemo(
    () => createMonthRows(photos, createMosaicBlocks),
    [photos],
  );

  const getMonthDetail = useCallback(
    month =>
      countsByMonth[month] &&
      t('photo.count', { count: countsByMonth[month].photoCount }),
    [countsByMonth, t],
  );
  const renderBlock = useCallback(
    block => <MosaicBlock block={block} onOpenEntry={onOpenEntry} />,
    [onOpenEntry],
  );

  if (error) {
    return <LoadError error={error} />;
  }
  const emptyNotice =
    resultCount > 0 ? (
      <NoPhotos
        isFiltered={isFilterActive(filter)}
        onShowList={() => onViewChange('list')}
      />
    ) : (
      <NoResults filter={filter} onChange={onFilterChange} />
    );

  return (
    <MonthList
      rows={rows}
      resetKey={filter}
      getMonthDetail={getMonthDetail}
      renderRow={renderBlock}
      onEndReached={loadMore}
      ListEmptyComponent={isPending ? null : emptyNotice}
    />
  );
}
