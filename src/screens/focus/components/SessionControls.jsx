import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useSessionCommand } from '../../../hooks/focus/useActiveSession';
import { useStopSession } from '../../../hooks/focus/useStopSession';
import { KeepTimeSheet } from './KeepTimeSheet';
import { usePauseControl } from './usePauseControl';

/** A second scrim keeps white text readable over the island's pale sand. */
function DarkButton({ className = '', ...buttonProps }) {
  return (
    <View className={`rounded-pill bg-scrim/50 ${className}`}>
      <Button variant="scrim" {...buttonProps} />
    </View>
  );
}

export function SessionControls({ session }) {
  const { t } = useTranslation();
  const [isReviewPostponed, setIsReviewPostponed] = useState(false);
  const pauseControl = usePauseControl(session);
  const skipBreak = useSessionCommand('skipBreak');
  const stopSession = useStopSession({
    onNeedsReview: () => setIsReviewPostponed(false),
  });

  return (
    <>
      {session.phase.type !== 'work' && (
        <DarkButton
          label={t('focus.skipBreak')}
          icon={faForwardStep}
          size="medium"
          className="self-center"
          onPress={() => skipBreak.mutate()}
        />
      )}
      <View className="flex-row gap-3">
        <DarkButton
          label={t('focus.stop')}
          icon={faStop}
          onPress={stopSession}
        />
        <Button {...pauseControl} variant="white" className="flex-1" />
      </View>
      <KeepTimeSheet
        isVisible={session.needsReview && !isReviewPostponed}
        onClose={() => setIsReviewPostponed(true)}
      />
    </>
  );
}
