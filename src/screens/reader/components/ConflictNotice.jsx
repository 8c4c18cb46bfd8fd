import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useEntryConflict } from '../../../hooks/reader/useEntryConflict';
import { EntryBody } from './EntryBody';

function VersionCard({ version: { title, body, photos, updatedAt } }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-2 p-4">
      <AppText variant="caption" color="textMuted">
        {t('reader.conflict.editedAt', {
          date: format(updatedAt, 'd MMMM yyyy · H:mm'),
        })}
      </AppText>
      <AppText variant="title">{title || t('common.untitled')}</AppText>
      <EntryBody html={body} />
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map(photo => (
            <PhotoImage
              key={photo.id}
              photo={photo}
              className="h-16 w-16 rounded-tile"
            />
          ))}
        </View>
      )}
    </Card>
  );
}

/** Offers the other version of an entry that two devices edited. */
export function ConflictNotice({ entryId }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const { conflict, isRestoring, restoreConflict, discardConflict } =
    useEntryConflict(entryId, { onResolved: closeSheet });

  return conflict ? (
    <>
      <Banner
        icon={faClone}
        message={t('reader.conflict.notice')}
        actionLabel={t('reader.conflict.show')}
        onAction={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('reader.conflict.title')}
        footer={
          <>
            <Button
              label={t('reader.conflict.restore')}
              isLoading={isRestoring}
              onPress={restoreConflict}
            />
            <Button
              variant="text"
              label={t('reader.conflict.discard')}
              onPress={discardConflict}
            />
          </>
        }
      >
        <AppText color="textSecondary">
          {t('reader.conflict.explanation')}
        </AppText>
        <VersionCard version={conflict} />
      </BottomSheet>
    </>
  ) : null;
}
