import { faQuoteLeft } from '@fortawesome/free-solid-svg-icons/faQuoteLeft';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatEntryDate } from '../../domain/journal/entryDate';
import { useFavoriteToggle } from '../../hooks/journal/useFavoriteToggle';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useServiceValue } from '../../hooks/useServiceValue';
import { getEntryTitle } from '../../localization/getEntryTitle';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MoodIcon } from '../MoodIcon';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';
import { EntryCardDate } from './EntryCardDate';
import { EntryCardFooter } from './EntryCardFooter';
import { HeartButton } from './HeartButton';
import { HighlightedText } from './HighlightedText';
import { PhotoImage } from './PhotoImage';

const LAYOUTS = {
  regular: { photoSize: { width: 80, height: 92 }, maxTagTextLength: 20 },
  narrow: { photoSize: { width: 60, height: 92 }, maxTagTextLength: 10 },
};
const PHOTO_GAP = 12;
// Large text needs the card's whole width, so the photo goes beneath it.
const STACKED_PHOTO_SIZE = { height: 104 };
// About how many characters of tag text fit in a photo's width.
const PHOTO_TEXT_LENGTH = 14;

function describeEntry(entry, syncState, t) {
  return [
    getEntryTitle(entry),
    formatEntryDate(entry.day, 'EEEE d MMMM yyyy'),
    entry.mood && t(`moods.${entry.mood}`),
    ...entry.tags.map(tag => tag.name),
    entry.photo && t('photo.count', { count: entry.photoCount }),
    syncState && t(`entryCard.${syncState}`),
    entry.excerpt,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What stands in for the excerpt of an entry without words. */
function describeContent({ photoCount, mood }, t) {
  if (photoCount > 0) {
    return t('photo.count', { count: photoCount });
  }
  return mood
    ? t('entryCard.moodOnly', { mood: t(`moods.${mood}`).toLowerCase() })
    : '';
}

function Thumbnail({ entry, size, className }) {
  const { t } = useTranslation();

  return (
    <View testID="entry-photo" className={className}>
      <PhotoImage
        photo={entry.photo}
        className="rounded-thumbnail"
        style={size}
      />
      {entry.photoCount > 1 && (
        <View className="absolute bottom-1.5 right-1.5 rounded-pill bg-scrim/70 px-1.5 py-0.5">
          <AppText
            variant="caption"
            weight="bold"
            color="white"
            maxFontSizeMultiplier={1.2}
          >
            {t('photo.extraCount', { count: entry.photoCount - 1 })}
          </AppText>
        </View>
      )}
    </View>
  );
}

function FavoriteNote({ entry, ...pressHandlers }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="mx-4 flex-row gap-2 border-t border-border pb-3.5 pt-2.5"
      {...pressHandlers}
    >
      <View className="pt-0.5">
        <Icon icon={faQuoteLeft} size={12} color="favorite" />
      </View>
      <HighlightedText
        text={entry.note}
        ranges={entry.noteHighlights}
        variant="label"
        weight="italic"
        color="textSecondary"
        className="flex-1"
      />
    </Pressable>
  );
}

/**
 * A row from `listEntries`. The handlers receive the entry. A boolean
 * `isSelected` makes the card a checkbox. Set `showsMonth` in a list without
 * month headers.
 */
export const EntryCard = memo(function EntryCardContent({
  entry,
  isSelected,
  showsMonth = false,
  onPress,
  onLongPress,
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const hasSidePhoto = Boolean(entry.photo) && !hasLargeText;
  const { isFavorite, toggleFavorite } = useFavoriteToggle(entry);
  const isSyncEnabled = useServiceValue(({ sync }) => sync.isEnabled());
  const syncState = isSyncEnabled ? entry.syncState : null;
  const isSelectable = isSelected !== undefined;
  const { photoSize, maxTagTextLength } = isNarrow
    ? LAYOUTS.narrow
    : LAYOUTS.regular;
  const pressHandlers = {
    onPress: () => onPress(entry),
    onLongPress: onLongPress && (() => onLongPress(entry)),
  };

  return (
    <Card testID="entry-card">
      <View>
        <Touchable
          role={isSelectable ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          aria-label={describeEntry(entry, syncState, t)}
          className="min-h-[124px] flex-row gap-3 p-4"
          {...pressHandlers}
        >
          <EntryCardDate day={entry.day} showsMonth={showsMonth}>
            {isSelectable ? (
              <SelectionMark isSelected={isSelected} />
            ) : (
              entry.mood && <MoodIcon mood={entry.mood} />
            )}
          </EntryCardDate>
          <View className="flex-1">
            <HighlightedText
              text={getEntryTitle(entry)}
              ranges={entry.titleHighlights}
              variant="heading"
              color={entry.title ? 'text' : 'textSecondary'}
              numberOfLines={isNarrow ? 2 : 1}
            />
            <HighlightedText
              text={entry.excerpt || describeContent(entry, t)}
              ranges={entry.excerptHighlights}
              color={entry.excerpt ? 'textSecondary' : 'textMuted'}
              numberOfLines={2}
              className="mt-1"
            />
            {entry.photo && hasLargeText && (
              <Thumbnail
                entry={entry}
                size={STACKED_PHOTO_SIZE}
                className="mt-2"
              />
            )}
            <EntryCardFooter
              tags={entry.tags}
              maxTextLength={
                maxTagTextLength +
                (entry.photo || hasLargeText ? 0 : PHOTO_TEXT_LENGTH)
              }
              syncState={syncState}
            />
          </View>
          {hasSidePhoto && (
            <Thumbnail entry={entry} size={photoSize} className="self-center" />
          )}
        </Touchable>
        {/* A sibling, because a screen reader cannot reach a nested button. */}
        <View
          className="absolute bottom-[3px]"
          style={{
            right: 2 + (hasSidePhoto ? photoSize.width + PHOTO_GAP : 0),
          }}
        >
          <HeartButton
            size={18}
            isFavorite={isFavorite}
            onPress={toggleFavorite}
          />
        </View>
      </View>
      {entry.note ? <FavoriteNote entry={entry} {...pressHandlers} /> : null}
      {isSelected && (
        <View
          className="absolute inset-0 rounded-card border-2 border-primary"
          style={{ pointerEvents: 'none' }}
        />
      )}
    </Card>
  );
});
