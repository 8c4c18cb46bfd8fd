import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { POMODORO_SETTING } from '../../../constants/focus';
import {
  planSession,
  POMODORO_RANGES,
} from '../../../domain/focus/sessionPlan';
import { useSetting } from '../../../hooks/useSetting';
import { formatDuration } from '../../../localization/formatDuration';
import { Stepper } from './Stepper';

/** The whole session to scale: focus in green, breaks in blue. */
function PomodoroTimeline({ pomodoro }) {
  const { t } = useTranslation();
  const { phases, plannedSec } = planSession({ mode: 'pomodoro', pomodoro });
  const totalMs = phases.reduce((sum, phase) => sum + phase.durationMs, 0);

  return (
    <View className="mb-2 gap-2">
      <View className="h-3 flex-row gap-0.5">
        {phases.map(({ type, round, durationMs }) => (
          <View
            key={`${type}-${round}`}
            className={`min-w-1 rounded-pill ${type === 'work' ? 'bg-primary' : 'bg-info/40'}`}
            style={{ flex: (durationMs / totalMs) * 100 }}
          />
        ))}
      </View>
      <AppText
        variant="label"
        weight="medium"
        color="textSecondary"
        className="text-center"
      >
        {t('pomodoro.summary', {
          focus: formatDuration(plannedSec / 60),
          total: formatDuration(totalMs / 60_000),
        })}
      </AppText>
    </View>
  );
}

export function PomodoroCard({ className = 'grow' }) {
  const { t } = useTranslation();
  const [pomodoro, setPomodoro] = useSetting(POMODORO_SETTING);

  return (
    <Card className={`justify-center px-4 pb-2 pt-5 ${className}`}>
      <PomodoroTimeline pomodoro={pomodoro} />
      {Object.entries(POMODORO_RANGES).map(([field, range]) => {
        const name = t(`pomodoro.${field}`);
        const value = pomodoro[field];
        return (
          <View
            key={field}
            className="min-h-14 flex-row items-center gap-2 border-t border-border"
          >
            <AppText
              weight="medium"
              maxFontSizeMultiplier={1.6}
              className="flex-1"
            >
              {name}
            </AppText>
            <Stepper
              value={value}
              range={range}
              decreaseLabel={t('pomodoro.decrease', { name })}
              increaseLabel={t('pomodoro.increase', { name })}
              onChange={nextValue =>
                setPomodoro({ ...pomodoro, [field]: nextValue })
              }
            >
              <AppText
                variant="heading"
                aria-live="polite"
                maxFontSizeMultiplier={1.4}
                className="min-w-[72px] text-center"
              >
                {field === 'rounds'
                  ? value
                  : t('duration.minutes', { minutes: value })}
              </AppText>
            </Stepper>
          </View>
        );
      })}
    </Card>
  );
}
