import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faUpDown } from '@fortawesome/free-solid-svg-icons/faUpDown';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import { SearchField } from '../../../components/SearchField';
import { useEntries } from '../../../hooks/journal/useEntries';
import { EntryCardList } from './EntryCardList';
import { FavoriteMenu } from './FavoriteMenu';

const DATE_SORTS = ['newest', 'oldest'];

/** The entries of `collection`, or all favorites, with search and sorting. */
export function FavoriteList({
  collection,
  emptyState,
  onArrange,
  onSearchingChange,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collectionId = collection?.id;
  const sorts = collection ? ['manual', ...DATE_SORTS] : DATE_SORTS;
  const [sort, setSort] = useState(sorts[0]);
  const [searchText, setSearchText] = useState('');
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const [menuEntry, setMenuEntry] = useState(null);

  const filter = useMemo(
    () => ({
      favorite: !collectionId,
      collectionId,
      sort,
      query: searchText.trim(),
    }),
    [collectionId, searchText, sort],
  );
  const results = useEntries(filter);
  const isSearching = searchText !== '';
  const hasTools =
    isSearching || results.isPlaceholderData || results.entries.length > 0;

  useEffect(() => {
    onSearchingChange?.(isSearching);
  }, [isSearching, onSearchingChange]);

  const openEntry = useCallback(
    ({ id }) =>
      navigation.navigate('EntryReader', { entryId: id, filter, collectionId }),
    [collectionId, filter, navigation],
  );
  const sortName = t(`favorites.sort.${sort}`);

  return (
    <>
      {hasTools && (
        <View className="gap-2.5 px-5 pb-1 pt-3">
          <SearchField
            label={t(collection ? 'collections.search' : 'favorites.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <View className="flex-row flex-wrap justify-between gap-2">
            <Chip
              label={sortName}
              aria-label={t('favorites.sort.label', { order: sortName })}
              trailingIcon={faChevronDown}
              onPress={() => setIsChoosingSort(true)}
            />
            {onArrange && !isSearching && (
              <Chip
                label={t('collections.arrange')}
                icon={faUpDown}
                variant="tonal"
                onPress={onArrange}
              />
            )}
          </View>
        </View>
      )}
      <EntryCardList
        results={results}
        filter={filter}
        emptyState={emptyState}
        onPress={openEntry}
        onLongPress={setMenuEntry}
        onClearSearch={() => setSearchText('')}
      />
      <ChoiceSheet
        isVisible={isChoosingSort}
        onClose={() => setIsChoosingSort(false)}
        title={t('favorites.sort.title')}
        values={sorts}
        value={sort}
        getLabel={option => t(`favorites.sort.${option}`)}
        onChange={setSort}
      />
      <FavoriteMenu
        entry={menuEntry}
        collection={collection}
        onClose={() => setMenuEntry(null)}
      />
    </>
  );
}
