import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyIllustration from '../../../assets/art/illustrations/empty-journal.svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCandidateEntries } from '../../hooks/favorites/useCandidateEntries';
import { useCollectionActions } from '../../hooks/favorites/useCollectionActions';
import { useCollection } from '../../hooks/favorites/useCollections';
import { useBottomInset } from '../../hooks/useBottomInset';
import { EntryCardList } from './components/EntryCardList';

export function CollectionEntryPickerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const { data: collection } = useCollection(collectionId);
  const { addEntries, isPending } = useCollectionActions();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [showsFavorites, setShowsFavorites] = useState(false);
  // An array, because entries join the collection in the order of choosing.
  const [entryIds, setEntryIds] = useState([]);
  const filter = useMemo(
    () => ({ query: searchText.trim(), favorite: showsFavorites }),
    [searchText, showsFavorites],
  );
  const results = useCandidateEntries(collectionId, filter);
  const toggleEntry = useCallback(
    ({ id }) => setEntryIds(currentIds => xor(currentIds, [id])),
    [],
  );

  return (
    <Screen>
      <ScreenHeader
        title={
          collection && t('collections.picker.title', { name: collection.name })
        }
      />
      <View className="gap-2 px-5 pb-1">
        <SearchField
          label={t('collections.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl
          label={t('collections.picker.scope')}
          value={showsFavorites}
          onChange={setShowsFavorites}
          options={[
            { value: false, label: t('collections.picker.all') },
            { value: true, label: t('collections.picker.favorites') },
          ]}
        />
      </View>
      <EntryCardList
        results={results}
        filter={filter}
        selectedIds={entryIds}
        onPress={toggleEntry}
        onClearSearch={() => setSearchText('')}
        emptyState={
          <EmptyState
            Illustration={EmptyIllustration}
            title={t('collections.picker.emptyTitle')}
            message={t('collections.picker.emptyMessage')}
          />
        }
      />
      <View className="px-5 pt-2" style={{ paddingBottom: bottomInset }}>
        <Button
          label={t('collections.picker.add', { count: entryIds.length })}
          disabled={entryIds.length === 0 || !collection}
          isLoading={isPending}
          onPress={() =>
            addEntries(collection, { entryIds }, () => navigation.goBack())
          }
        />
      </View>
    </Screen>
  );
}
