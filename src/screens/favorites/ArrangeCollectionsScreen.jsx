import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { CollectionCover } from '../../components/journal/CollectionCover';
import { CollectionNameSheet } from '../../components/journal/CollectionNameSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { useCollectionActions } from '../../hooks/favorites/useCollectionActions';
import { useCollections } from '../../hooks/favorites/useCollections';
import { ReorderList } from './components/ReorderList';

export function ArrangeCollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { favorites } = useServices();
  const { data: collections, error, refetch } = useCollections();
  const { deleteCollection } = useCollectionActions();
  const [renamedCollection, setRenamedCollection] = useState(null);
  const closeScreen = () => navigation.goBack();

  const describeCollection = collection => ({
    title: collection.name,
    subtitle: t('common.entryCount', { count: collection.entryCount }),
    thumbnail: (
      <CollectionCover collection={collection} className="h-full w-full" />
    ),
    removeLabel: t('collections.deleteNamed', { name: collection.name }),
    onRemove: () =>
      deleteCollection(
        collection,
        collections.length === 1 ? closeScreen : undefined,
      ),
    actions: [
      {
        title: t('collections.rename'),
        icon: faPen,
        onPress: () => setRenamedCollection(collection),
      },
    ],
  });

  return (
    <Screen>
      <ScreenHeader title={t('collections.title')}>
        <Button
          label={t('common.done')}
          variant="text"
          size="medium"
          onPress={closeScreen}
        />
      </ScreenHeader>
      <AppText color="textSecondary" className="px-5 pb-3 pt-1">
        {t('collections.arrangeHint')}
      </AppText>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {collections && (
        <ReorderList
          items={collections}
          describeItem={describeCollection}
          saveMove={favorites.moveCollection}
        />
      )}
      <CollectionNameSheet
        isVisible={renamedCollection !== null}
        collection={renamedCollection}
        onClose={() => setRenamedCollection(null)}
      />
    </Screen>
  );
}
