import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import EmptyTrashIllustration from '../../../assets/art/illustrations/empty-trash.svg';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { RETENTION_DAYS } from '../../constants/journal';
import { useRecentlyDeleted } from '../../hooks/journal/useRecentlyDeleted';
import { useBottomInset } from '../../hooks/useBottomInset';
import { DeletedEntryCard } from './components/DeletedEntryCard';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const trash = useRecentlyDeleted();
  const hasEntries = trash.entries.length > 0 && !trash.error;

  return (
    <Screen>
      <ScreenHeader title={t('trash.title')}>
        {hasEntries && (
          <IconButton
            icon={faTrashCan}
            color="danger"
            label={t('trash.purgeAll')}
            onPress={trash.eraseAllEntries}
          />
        )}
      </ScreenHeader>
      {hasEntries && (
        <FlashList
          data={trash.entries}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => (
            <DeletedEntryCard
              entry={item}
              onRestore={trash.restoreEntry}
              onErase={trash.eraseEntry}
            />
          )}
          ListHeaderComponent={
            <AppText color="textSecondary" className="px-5 pb-4 pt-1">
              {t('trash.explanation', { dayCount: RETENTION_DAYS })}
            </AppText>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={trash.loadMore}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      )}
      {!hasEntries && !trash.isPending && (
        <ScreenScrollView>
          {trash.error ? (
            <ErrorState error={trash.error} onRetry={trash.refetch} />
          ) : (
            <EmptyState
              Illustration={EmptyTrashIllustration}
              title={t('trash.emptyTitle')}
              message={t('trash.emptyMessage', { dayCount: RETENTION_DAYS })}
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
