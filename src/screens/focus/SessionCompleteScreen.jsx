import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { SessionRewards } from '../../components/island/SessionRewards';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useFinishedSession } from '../../hooks/focus/useSessionHistory';
import { formatDuration } from '../../localization/formatDuration';

export function SessionCompleteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { data: session, error, refetch } = useFinishedSession(sessionId);
  const focusedMin = Math.floor((session?.focusedSec ?? 0) / 60);
  const duration = formatDuration(focusedMin);

  function writeEntry() {
    const { label } = session;
    const titleKey = label ? 'labelledEntryTitle' : 'entryTitle';
    navigation.replace('EntryEditor', {
      title: t(`focus.complete.${titleKey}`, { label, duration }),
    });
  }

  return (
    <Screen>
      <ScreenScrollView
        footer={
          <>
            {session && (
              <Button
                label={t('focus.complete.write')}
                icon={faPen}
                onPress={writeEntry}
              />
            )}
            <Button
              label={t('common.done')}
              variant="text"
              size="medium"
              onPress={() => navigation.goBack()}
            />
          </>
        }
      >
        {error && <ErrorState error={error} onRetry={refetch} />}
        {session && (
          <SessionRewards
            sessionId={sessionId}
            title={
              focusedMin < 60
                ? t('focus.complete.minutes', { count: focusedMin })
                : t('focus.complete.duration', { duration })
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
