import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useConfirm } from '../../../context/FeedbackContext';
import { useServices } from '../../../context/ServicesContext';
import { getKeptRange } from '../../../domain/focus/timer';
import { useSessionCommand } from '../../../hooks/focus/useActiveSession';
import { formatDuration } from '../../../localization/formatDuration';
import { DurationPicker } from './DurationPicker';

const SUGGESTED_MIN = 60;

function KeepTimeForm() {
  const { t } = useTranslation();
  const { focus } = useServices();
  const confirm = useConfirm();
  const stop = useSessionCommand('stop');
  const [progress] = useState(focus.getProgress);
  const totalMin = Math.floor(progress.focusedSec / 60);
  const { max } = getKeptRange(progress);
  const [keptMin, setKeptMin] = useState(SUGGESTED_MIN);

  async function discardSession() {
    const isConfirmed = await confirm({
      title: t('focus.review.discardTitle'),
      message: t('focus.review.discardMessage'),
      confirmLabel: t('focus.review.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      stop.mutate({ keptMin: 0 });
    }
  }

  return (
    <>
      <AppText color="textSecondary">
        {t('focus.review.message', { duration: formatDuration(totalMin) })}
      </AppText>
      <Card className="px-4 pb-3.5">
        <DurationPicker
          label={t('focus.review.length')}
          value={keptMin}
          range={{ min: 1, max }}
          onChange={setKeptMin}
        />
      </Card>
      <Button
        label={t('focus.review.keep', { duration: formatDuration(keptMin) })}
        onPress={() => stop.mutate({ keptMin })}
      />
      <View className="flex-row gap-3">
        <Button
          label={t('focus.review.discard')}
          variant="danger"
          size="medium"
          className="flex-1"
          onPress={discardSession}
        />
        {totalMin === max && (
          <Button
            label={t('focus.review.keepAll')}
            variant="tonal"
            size="medium"
            className="flex-1"
            onPress={() => stop.mutate({ keptMin: totalMin })}
          />
        )}
      </View>
    </>
  );
}

/** Asks how much of a stopwatch that ran for over 12 hours should count. */
export function KeepTimeSheet(sheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('focus.review.title')} {...sheetProps}>
      <KeepTimeForm />
    </BottomSheet>
  );
}
