import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import NoResultsIllustration from '../../../../assets/art/illustrations/no-results.svg';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { EntryCard } from '../../../components/journal/EntryCard';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useBottomInset } from '../../../hooks/useBottomInset';

/** The paged `results` of `filter`, with their error and empty states. */
export function EntryCardList({
  results,
  filter,
  selectedIds,
  emptyState,
  onPress,
  onLongPress,
  onClearSearch,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const bottomInset = useBottomInset();
  const { entries, isPending, isPlaceholderData, error, refetch, loadMore } =
    results;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  if (error) {
    return (
      <ScreenScrollView>
        <ErrorState error={error} onRetry={refetch} />
      </ScreenScrollView>
    );
  }
  if (entries.length === 0) {
    const isLoading = isPending || (isPlaceholderData && !filter.query);
    const noMatchState = (
      <EmptyState
        Illustration={NoResultsIllustration}
        title={t('favorites.noMatch.title')}
        message={t('favorites.noMatch.message', { query: filter.query })}
      >
        <Button
          label={t('favorites.noMatch.action')}
          variant="tonal"
          onPress={onClearSearch}
        />
      </EmptyState>
    );
    return (
      <ScreenScrollView>
        {!isLoading && (filter.query ? noMatchState : emptyState)}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => (
        <View className="px-5 pb-3">
          <EntryCard
            entry={item}
            showsMonth
            isSelected={selectedIds?.includes(item.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        </View>
      )}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: 8, paddingBottom: bottomInset }}
    />
  );
}
