import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { CollectionNameSheet } from '../../components/journal/CollectionNameSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import {
  useCollections,
  useFavoritesOverview,
} from '../../hooks/favorites/useCollections';
import { AllFavoritesCard } from './components/AllFavoritesCard';
import { CollectionGrid } from './components/CollectionGrid';
import { NoFavorites } from './components/NoFavorites';

export function FavoritesScreen({ navigation }) {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  const overviewQuery = useFavoritesOverview();
  const collectionsQuery = useCollections();
  const { data: overview } = overviewQuery;
  const { data: collections } = collectionsQuery;

  const openCollection = ({ id }) =>
    navigation.navigate('Collection', { collectionId: id });

  function renderContent() {
    const failedQuery = [overviewQuery, collectionsQuery].find(
      query => query.error,
    );
    if (failedQuery) {
      return (
        <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
      );
    }
    if (!overview || !collections) {
      return null;
    }
    if (overview.entryCount === 0 && collections.length === 0) {
      return (
        <NoFavorites>
          <Button
            label={t('collections.new')}
            variant="text"
            size="medium"
            onPress={() => setIsNaming(true)}
          />
        </NoFavorites>
      );
    }
    return (
      <>
        <AllFavoritesCard
          overview={overview}
          onPress={() => navigation.navigate('AllFavorites')}
        />
        <SectionHeader
          title={t('collections.title')}
          className="-mb-2 min-h-11"
        >
          {collections.length > 0 && (
            <Button
              label={t('common.edit')}
              variant="text"
              size="inline"
              onPress={() => navigation.navigate('ArrangeCollections')}
            />
          )}
        </SectionHeader>
        {collections.length === 0 && (
          <AppText color="textSecondary">{t('collections.hint')}</AppText>
        )}
        <CollectionGrid
          collections={collections}
          onOpen={openCollection}
          onCreate={() => setIsNaming(true)}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('favorites.title')} />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
      <CollectionNameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        onCreated={openCollection}
      />
    </Screen>
  );
}
