import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';
import { useSessionCommand } from '../../../hooks/focus/useActiveSession';

/** The `label`, `icon` and `onPress` of the button that pauses or resumes. */
export function usePauseControl(session) {
  const { t } = useTranslation();
  const name = session.state === 'paused' ? 'resume' : 'pause';
  const command = useSessionCommand(name);

  return {
    label: t(`focus.${name}`),
    icon: name === 'pause' ? faPause : faPlay,
    onPress: () => command.mutate(),
  };
}
