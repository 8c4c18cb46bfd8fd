import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TagDot } from './TagDot';

// A dot or a sync mark, with its gaps, is about this many characters wide.
const MARK_TEXT_LENGTH = 3;

/** The first tag, and those after it that fit without being cut short. */
function takeFittingTags(tags, maxTextLength) {
  let textLength = 0;
  return tags.filter((tag, index) => {
    textLength += MARK_TEXT_LENGTH + tag.name.length;
    return index === 0 || textLength <= maxTextLength;
  });
}

function SyncMark({ syncState }) {
  const { t } = useTranslation();
  const isSynced = syncState === 'synced';

  return (
    <View role="img" aria-label={t(`entryCard.${syncState}`)}>
      <Icon
        icon={isSynced ? faCloud : faCloudArrowUp}
        size={14}
        color={isSynced ? 'textMuted' : 'pro'}
      />
    </View>
  );
}

/** An entry's tags and sync mark. It leaves room for the heart at its end. */
export function EntryCardFooter({ tags, maxTextLength, syncState }) {
  const { t } = useTranslation();
  const visibleTags = takeFittingTags(
    tags,
    maxTextLength - (syncState ? MARK_TEXT_LENGTH : 0),
  );
  const extraTagCount = tags.length - visibleTags.length;

  return (
    <View className="mt-auto min-h-6 flex-row items-center gap-2 pr-6 pt-1.5">
      {visibleTags.map(tag => (
        <View key={tag.id} className="shrink flex-row items-center gap-1">
          <TagDot color={tag.color} size={7} />
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            className="shrink"
          >
            {tag.name}
          </AppText>
        </View>
      ))}
      {extraTagCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('entryCard.extraTagCount', { count: extraTagCount })}
        </AppText>
      )}
      {syncState && (
        <View className="ml-auto">
          <SyncMark syncState={syncState} />
        </View>
      )}
    </View>
  );
}
