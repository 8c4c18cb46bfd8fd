import { useTranslation } from 'react-i18next';
import { MAX_COLLECTION_NAME_LENGTH } from '../../constants/journal';
import { useServices } from '../../context/ServicesContext';
import { PromptSheet } from '../overlays/PromptSheet';

/** Renames `collection`; without one, creates one and calls `onCreated`. */
export function CollectionNameSheet({ collection, onCreated, ...sheetProps }) {
  const { t } = useTranslation();
  const { favorites } = useServices();

  async function saveName(name) {
    if (collection) {
      await favorites.updateCollection(collection.id, { name });
    } else {
      onCreated(await favorites.createCollection(name));
    }
  }

  return (
    <PromptSheet
      title={t(collection ? 'collections.renameTitle' : 'collections.new')}
      label={t('collections.name')}
      placeholder={t('collections.namePlaceholder')}
      submitLabel={t(collection ? 'common.save' : 'collections.create')}
      initialValue={collection?.name}
      characterLimit={MAX_COLLECTION_NAME_LENGTH}
      onSubmit={saveName}
      {...sheetProps}
    />
  );
}
