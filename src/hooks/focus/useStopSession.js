import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { MIN_COUNTED_SEC } from '../../domain/focus/timer';
import { formatDuration } from '../../localization/formatDuration';
import { useSessionCommand } from './useActiveSession';

/** Returns the handler of Stop, which first says what stopping would lose. */
export function useStopSession({ onNeedsReview }) {
  const { t } = useTranslation();
  const { focus } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const stop = useSessionCommand('stop');

  function confirmStop({ focusedSec, phase }) {
    const isTooShort = focusedSec < MIN_COUNTED_SEC;
    const hasWorkLeft = phase.durationMs !== null && phase.type !== 'longBreak';
    if (!isTooShort && !hasWorkLeft) {
      return true;
    }
    const key = isTooShort ? 'focus.stopShort' : 'focus.stopEarly';
    const duration = formatDuration(Math.floor(focusedSec / 60));
    return confirm({
      title: t(`${key}.title`),
      message: t(`${key}.message`, { duration }),
      confirmLabel: t(`${key}.confirm`),
      cancelLabel: t('focus.keepGoing'),
      isDestructive: isTooShort,
    });
  }

  return async function stopSession() {
    const progress = focus.getProgress();
    if (progress?.needsReview) {
      onNeedsReview();
    } else if (progress && (await confirmStop(progress))) {
      // The mutation has already shown a failure in a toast.
      const session = await stop.mutateAsync().catch(() => null);
      if (session?.state === 'abandoned') {
        showToast({ message: t('focus.abandoned') });
      }
    }
  };
}
