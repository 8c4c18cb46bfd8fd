import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faFolderPlus } from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import { faQuoteLeft } from '@fortawesome/free-solid-svg-icons/faQuoteLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CollectionPickerSheet } from '../../../components/journal/CollectionPickerSheet';
import { FavoriteNoteSheet } from '../../../components/journal/FavoriteNoteSheet';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useCollectionActions } from '../../../hooks/favorites/useCollectionActions';
import { getEntryTitle } from '../../../localization/getEntryTitle';

/** What a long press on a favorite offers. It is open while `entry` is set. */
export function FavoriteMenu({ entry, collection, onClose }) {
  const { t } = useTranslation();
  const { removeEntries } = useCollectionActions();
  const [noteEntry, setNoteEntry] = useState(null);
  const [pickerEntry, setPickerEntry] = useState(null);

  const actions = [
    {
      title: t(entry?.note ? 'favorites.note.edit' : 'favorites.note.add'),
      icon: faQuoteLeft,
      onPress: () => setNoteEntry(entry),
    },
    {
      title: t('collections.addTo'),
      icon: faFolderPlus,
      onPress: () => setPickerEntry(entry),
    },
    collection && {
      title: t('collections.remove'),
      icon: faCircleMinus,
      tone: 'danger',
      onPress: () => removeEntries(collection, { entryIds: [entry.id] }),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={entry !== null}
        onClose={onClose}
        title={entry && getEntryTitle(entry)}
        actions={actions.filter(Boolean)}
      />
      <FavoriteNoteSheet
        isVisible={noteEntry !== null}
        entry={noteEntry}
        onClose={() => setNoteEntry(null)}
      />
      <CollectionPickerSheet
        isVisible={pickerEntry !== null}
        selection={{ entryIds: [pickerEntry?.id] }}
        onClose={() => setPickerEntry(null)}
      />
    </>
  );
}
