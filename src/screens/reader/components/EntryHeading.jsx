import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { HighlightedText } from '../../../components/journal/HighlightedText';
import { TagDot } from '../../../components/journal/TagDot';
import { MoodIcon } from '../../../components/MoodIcon';
import {
  formatEntryDate,
  formatEntryTime,
} from '../../../domain/journal/entryDate';
import { findHighlights } from '../../../domain/journal/highlights';
import { useServiceValue } from '../../../hooks/useServiceValue';

const SYNC_ICONS = { pending: faCloudArrowUp, synced: faCloud };

function SyncMark({ syncState }) {
  const { t } = useTranslation();
  const isSyncEnabled = useServiceValue(({ sync }) => sync.isEnabled());

  return isSyncEnabled ? (
    <View className="flex-row items-center gap-1">
      <Icon icon={SYNC_ICONS[syncState]} size={14} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {t(`reader.syncState.${syncState}`)}
      </AppText>
    </View>
  ) : null;
}

function MoodPill({ mood }) {
  const { t } = useTranslation();

  return (
    <View className="min-h-[34px] flex-row items-center gap-1.5 rounded-pill border border-border bg-surface pl-1 pr-3">
      <MoodIcon mood={mood} size={26} isDecorative />
      <AppText variant="label" color="textSecondary">
        {t(`moods.${mood}`)}
      </AppText>
    </View>
  );
}

/** An untitled entry is headed by its day. */
export function EntryHeading({ entry, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, createdAt, mood, tags } = entry;
  const date = formatEntryDate(createdAt, title ? 'EEEE d MMMM yyyy' : 'yyyy');

  const filterByTag = tagId =>
    navigation.popTo('Tabs', { screen: 'Journal', params: { tagId } });

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="label" color="textMuted" className="shrink">
          {`${date} · ${formatEntryTime(createdAt)}`}
        </AppText>
        <SyncMark syncState={entry.syncState} />
      </View>
      <HighlightedText
        role="heading"
        variant="display"
        className="mt-1"
        text={title || formatEntryDate(createdAt, 'EEEE d MMMM')}
        ranges={findHighlights(title, query)}
      />
      {(mood !== null || tags.length > 0) && (
        <View className="mt-3 flex-row flex-wrap gap-x-2 gap-y-2.5">
          {mood !== null && <MoodPill mood={mood} />}
          {tags.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              aria-label={t('reader.filterByTag', { name })}
              variant={
                findHighlights(name, query).length > 0 ? 'tonal' : 'outline'
              }
              leading={<TagDot color={color} />}
              onPress={() => filterByTag(id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
