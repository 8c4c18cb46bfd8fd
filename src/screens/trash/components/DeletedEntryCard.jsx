import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { formatEntryDate } from '../../../domain/journal/entryDate';
import { getEntryTitle } from '../../../localization/getEntryTitle';

const WARNING_DAYS_LEFT = 3;

export function DeletedEntryCard({ entry, onRestore, onErase }) {
  const { t } = useTranslation();
  const title = getEntryTitle(entry);

  return (
    <Card className="mx-5 mb-3 px-4 pt-4">
      <View className="flex-row gap-3 pb-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="caption" color="textMuted">
            {formatEntryDate(entry.day, 'EEEE d MMMM yyyy')}
          </AppText>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          {entry.excerpt ? (
            <AppText color="textSecondary" numberOfLines={2}>
              {entry.excerpt}
            </AppText>
          ) : null}
        </View>
        {entry.photo && (
          <PhotoImage
            photo={entry.photo}
            className="h-20 w-[72px] rounded-thumbnail"
          />
        )}
      </View>
      <View className="flex-row items-center gap-1 border-t border-border py-1.5">
        <AppText
          variant="label"
          weight="medium"
          color={entry.daysLeft <= WARNING_DAYS_LEFT ? 'danger' : 'textMuted'}
          className="flex-1"
        >
          {t('trash.daysLeft', { count: entry.daysLeft })}
        </AppText>
        <IconButton
          icon={faTrashCan}
          iconSize={17}
          color="danger"
          label={t('trash.purgeEntry', { title })}
          onPress={() => onErase(entry)}
        />
        <Button
          label={t('trash.restore')}
          aria-label={t('trash.restoreEntry', { title })}
          icon={faRotateLeft}
          variant="tonal"
          size="small"
          onPress={() => onRestore(entry)}
        />
      </View>
    </Card>
  );
}
