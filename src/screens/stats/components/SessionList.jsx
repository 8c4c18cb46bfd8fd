import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import {
  formatDuration,
  formatTimeOfDay,
} from '../../../localization/formatDuration';

const MODE_ICONS = {
  countdown: faHourglassHalf,
  stopwatch: faStopwatch,
  pomodoro: faRepeat,
};

export function SessionList({ sessions }) {
  const { t } = useTranslation();

  return (
    <ListGroup title={t('stats.sessionList')} className="mt-2">
      {sessions.map(({ id, mode, label, startedAt, endedAt, focusedMin }) => (
        <ListRow
          key={id}
          accessible
          icon={MODE_ICONS[mode]}
          title={label ?? t('focus.label.none')}
          subtitle={t('stats.sessionDetail', {
            start: formatTimeOfDay(startedAt),
            end: formatTimeOfDay(endedAt),
            mode: t(`focus.modes.${mode}`),
          })}
          value={formatDuration(focusedMin)}
        />
      ))}
    </ListGroup>
  );
}
