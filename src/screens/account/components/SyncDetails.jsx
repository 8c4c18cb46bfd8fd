import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { usePlatform } from '../../../context/ServicesContext';
import { formatSyncTime } from '../../../domain/account/formatAccountValues';

const COUNT_NAMES = ['pendingCount', 'pendingPhotoCount', 'missingPhotoCount'];

/** Progress, what is still waiting, and when the last sync ended. */
export function SyncDetails({ status }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { progress, rejectedCount, errorCode, lastSyncedAt } = status;

  if (progress?.totalCount > 0) {
    return (
      <View className="gap-1.5">
        <ProgressBar
          label={t('sync.progressLabel')}
          progress={progress.completedCount / progress.totalCount}
        />
        <AppText variant="caption" color="textMuted">
          {t('sync.progress', progress)}
        </AppText>
      </View>
    );
  }

  const lines = [
    rejectedCount > 0 &&
      t('sync.rejectedCount', { count: rejectedCount, context: errorCode }),
    ...COUNT_NAMES.map(
      name => status[name] > 0 && t(`sync.${name}`, { count: status[name] }),
    ),
    lastSyncedAt &&
      t('sync.lastSynced', { time: formatSyncTime(lastSyncedAt, clock.now()) }),
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <View className="gap-1 border-t border-border pt-3">
        {lines.map(line => (
          <AppText key={line} variant="caption" color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
    )
  );
}
