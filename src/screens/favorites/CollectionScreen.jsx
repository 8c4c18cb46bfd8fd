import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyIllustration from '../../../assets/art/illustrations/empty-favorites.svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCollection } from '../../hooks/favorites/useCollections';
import { useBackHandler } from '../../hooks/useBackHandler';
import { CollectionArranger } from './components/CollectionArranger';
import { CollectionHero } from './components/CollectionHero';
import { CollectionMenu } from './components/CollectionMenu';
import { CoverSheet } from './components/CoverSheet';
import { FavoriteList } from './components/FavoriteList';

function CollectionContent({ collection, navigation }) {
  const { t } = useTranslation();
  const [isArranging, setIsArranging] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const [isSearching, setIsSearching] = useState(false);
  const hasEntries = collection.entryCount > 0;
  const showsArranger = isArranging && hasEntries;
  const closeSheet = () => setOpenSheet(null);
  const openPicker = () =>
    navigation.navigate('CollectionEntryPicker', {
      collectionId: collection.id,
    });

  useBackHandler(showsArranger, () => setIsArranging(false));

  return (
    <Screen isFullBleed>
      <CollectionHero collection={collection} isCompact={isSearching}>
        {showsArranger ? (
          <Button
            label={t('common.done')}
            variant="white"
            size="medium"
            onPress={() => setIsArranging(false)}
          />
        ) : (
          <>
            {hasEntries && (
              <IconButton
                icon={faPlus}
                label={t('collections.addEntries')}
                variant="scrim"
                onPress={openPicker}
              />
            )}
            <IconButton
              icon={faEllipsis}
              label={t('common.more')}
              variant="scrim"
              onPress={() => setOpenSheet('menu')}
            />
          </>
        )}
      </CollectionHero>
      {showsArranger ? (
        <CollectionArranger
          collection={collection}
          onChangeCover={() => setOpenSheet('cover')}
        />
      ) : (
        <FavoriteList
          collection={collection}
          onArrange={() => setIsArranging(true)}
          onSearchingChange={setIsSearching}
          emptyState={
            <EmptyState
              Illustration={EmptyIllustration}
              title={t('collections.empty.title')}
              message={t('collections.empty.message')}
            >
              <Button
                label={t('collections.addEntries')}
                icon={faPlus}
                onPress={openPicker}
              />
            </EmptyState>
          }
        />
      )}
      <CollectionMenu
        collection={collection}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        onArrange={() => setIsArranging(true)}
        onChangeCover={() => setOpenSheet('cover')}
      />
      <CoverSheet
        collection={collection}
        isVisible={openSheet === 'cover'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export function CollectionScreen({ route, navigation }) {
  const { t } = useTranslation();
  const {
    data: collection,
    error,
    refetch,
  } = useCollection(route.params.collectionId);

  if (collection) {
    return (
      <CollectionContent collection={collection} navigation={navigation} />
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      {error && <ErrorState error={error} onRetry={refetch} />}
      {collection === null && (
        <EmptyState
          Illustration={EmptyIllustration}
          title={t('collections.missing.title')}
          message={t('collections.missing.message')}
        >
          <Button
            label={t('reader.missing.back')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
