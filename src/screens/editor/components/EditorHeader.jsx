import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { HeartButton } from '../../../components/journal/HeartButton';
import { Touchable } from '../../../components/Touchable';
import { usePlatform } from '../../../context/ServicesContext';
import {
  formatEntryDate,
  formatEntryTime,
  getLocalDay,
} from '../../../domain/journal/entryDate';
import { useFavoriteToggle } from '../../../hooks/journal/useFavoriteToggle';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

function getSaveStatus({ error, fieldErrors, hasUnsavedFields, isStored }) {
  if (error || fieldErrors.title || fieldErrors.sections) {
    return 'failed';
  }
  if (hasUnsavedFields) {
    return 'saving';
  }
  return isStored ? 'saved' : 'new';
}

function StoredHeartButton({ entry }) {
  const { isFavorite, toggleFavorite } = useFavoriteToggle(entry);
  return <HeartButton isFavorite={isFavorite} onPress={toggleFavorite} />;
}

/** A stored entry's heart also affects its collections, so it offers Undo. */
function DraftHeartButton({ draft, isFavorite }) {
  const { data: entry } = useJournalQuery('getEntry', draft.id);

  return entry ? (
    <StoredHeartButton entry={entry} />
  ) : (
    <HeartButton
      isFavorite={isFavorite}
      onPress={() => {
        draft.setFields({ favorite: !isFavorite });
        draft.flush();
      }}
    />
  );
}

export function EditorHeader({ draft, draftState, onPressDate, onPressMore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { createdAt, favorite } = draftState.fields;
  const status = getSaveStatus(draftState);
  const currentYear = formatEntryDate(getLocalDay(clock.now()), 'yyyy');
  const dayPattern = useIsNarrowScreen() ? 'EEE d MMM' : 'EEE d MMMM';
  const dateText = formatEntryDate(
    createdAt,
    createdAt.startsWith(currentYear) ? dayPattern : 'd MMM yyyy',
  );

  return (
    <View className="min-h-12 flex-row items-center px-2">
      <View className="min-w-11 grow basis-0">
        <IconButton
          icon={faArrowLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Touchable
        accessibilityHint={t('editor.date.change')}
        className="min-h-11 shrink items-center justify-center px-1"
        onPress={onPressDate}
      >
        <View className="max-w-full flex-row items-center gap-1.5">
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {dateText}
          </AppText>
          <Icon icon={faChevronDown} size={12} color="textMuted" />
        </View>
        <View className="flex-row items-center gap-1">
          {status === 'saved' && (
            <Icon icon={faCheck} size={11} color="primary" />
          )}
          <AppText
            variant="caption"
            color={status === 'failed' ? 'danger' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
          >
            {status === 'new'
              ? formatEntryTime(createdAt)
              : t(`editor.status.${status}`)}
          </AppText>
        </View>
      </Touchable>
      <View className="min-w-[88px] grow basis-0 flex-row justify-end">
        <DraftHeartButton draft={draft} isFavorite={favorite} />
        <IconButton
          icon={faEllipsis}
          label={t('common.more')}
          onPress={onPressMore}
        />
      </View>
    </View>
  );
}
