import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Icon } from '../../../components/Icon';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { MoodIcon } from '../../../components/MoodIcon';
import { useServices } from '../../../context/ServicesContext';
import { formatEntryDate } from '../../../domain/journal/entryDate';
import { useCollectionActions } from '../../../hooks/favorites/useCollectionActions';
import { useEntries } from '../../../hooks/journal/useEntries';
import { getEntryTitle } from '../../../localization/getEntryTitle';
import { ReorderList } from './ReorderList';

function EntryThumbnail({ entry }) {
  if (entry.photo) {
    return <PhotoImage photo={entry.photo} className="h-full w-full" />;
  }
  return entry.mood ? (
    <MoodIcon mood={entry.mood} />
  ) : (
    <Icon icon={faBookOpen} color="textMuted" />
  );
}

export function CollectionArranger({ collection, onChangeCover }) {
  const { t } = useTranslation();
  const { favorites } = useServices();
  const { removeEntries } = useCollectionActions();
  const { entries, loadMore, error, refetch } = useEntries({
    collectionId: collection.id,
    sort: 'manual',
  });

  const describeEntry = entry => ({
    title: getEntryTitle(entry),
    subtitle: formatEntryDate(entry.day, 'd MMMM yyyy'),
    thumbnail: <EntryThumbnail entry={entry} />,
    removeLabel: t('collections.removeNamed', { name: getEntryTitle(entry) }),
    onRemove: () => removeEntries(collection, { entryIds: [entry.id] }),
    actions: [],
  });

  return (
    <>
      <View className="flex-row items-center gap-3 px-5 py-1">
        <AppText
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {t('reorder.hint')}
        </AppText>
        <Button
          label={t('collections.cover.change')}
          variant="text"
          size="inline"
          onPress={onChangeCover}
        />
      </View>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ReorderList
          items={entries}
          describeItem={describeEntry}
          saveMove={(entryId, position) =>
            favorites.moveEntry(collection.id, entryId, position)
          }
          onEndReached={loadMore}
        />
      )}
    </>
  );
}
