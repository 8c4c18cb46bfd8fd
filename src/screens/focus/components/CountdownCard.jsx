import { useTranslation } from 'react-i18next';
import { COUNTDOWN_MIN_SETTING } from '../../../constants/focus';
import { COUNTDOWN_RANGE } from '../../../domain/focus/sessionPlan';
import { useSetting } from '../../../hooks/useSetting';
import { DurationPicker } from './DurationPicker';
import { TimerCard } from './TimerCard';

export function CountdownCard() {
  const { t } = useTranslation();
  const [durationMin, setDurationMin] = useSetting(COUNTDOWN_MIN_SETTING);

  return (
    <TimerCard>
      <DurationPicker
        label={t('focus.length')}
        value={durationMin}
        range={COUNTDOWN_RANGE}
        onChange={setDurationMin}
      />
    </TimerCard>
  );
}
