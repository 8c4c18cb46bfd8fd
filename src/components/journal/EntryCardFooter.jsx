import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TagDot } from './TagDot';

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
export function EntryCardFooter({ tags, maxTagCount, syncState }) {
  const { t } = useTranslation();
  const extraTagCount = tags.length - maxTagCount;

  return (
    <View className="mt-auto min-h-6 flex-row items-center gap-2 pr-6 pt-1.5">
      {tags.slice(0, maxTagCount).map(tag => (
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
