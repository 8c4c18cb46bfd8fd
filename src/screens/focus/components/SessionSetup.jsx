import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { MODE_SETTING, MODES } from '../../../constants/focus';
import { useSessionCommand } from '../../../hooks/focus/useActiveSession';
import { useSetting } from '../../../hooks/useSetting';
import { CountdownCard } from './CountdownCard';
import { LabelField } from './LabelField';
import { PomodoroCard } from './PomodoroCard';
import { SoundPicker } from './SoundPicker';
import { StopwatchCard } from './StopwatchCard';

const MODE_CARDS = {
  countdown: CountdownCard,
  stopwatch: StopwatchCard,
  pomodoro: PomodoroCard,
};

/** Every choice is a setting, so the next session starts from the same ones. */
export function SessionSetup({ onStarted }) {
  const { t } = useTranslation();
  const [mode, setMode] = useSetting(MODE_SETTING);
  const start = useSessionCommand('start', { onSuccess: onStarted });
  const ModeCard = MODE_CARDS[mode];

  return (
    <ScreenScrollView
      footer={
        <Button
          label={t('focus.start')}
          icon={faPlay}
          isLoading={start.isPending}
          className="mb-9"
          onPress={() => start.mutate()}
        />
      }
    >
      <SegmentedControl
        label={t('focus.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`focus.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <ModeCard />
      <LabelField />
      <SoundPicker />
    </ScreenScrollView>
  );
}
