import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../constants/journal';
import { useServices } from '../../context/ServicesContext';
import { PromptSheet } from '../overlays/PromptSheet';

export function FavoriteNoteSheet({ entry, ...sheetProps }) {
  const { t } = useTranslation();
  const { favorites } = useServices();

  return (
    <PromptSheet
      title={t('favorites.note.title')}
      label={t('favorites.note.label')}
      placeholder={t('favorites.note.placeholder')}
      initialValue={entry?.note}
      characterLimit={MAX_NOTE_LENGTH}
      allowsEmpty
      multiline
      inputClassName="min-h-24"
      onSubmit={note => favorites.setNote(entry.id, note)}
      {...sheetProps}
    />
  );
}
