import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useClockSec } from '../../../hooks/focus/useActiveSession';
import { formatTimeOfDay } from '../../../localization/formatDuration';
import { ClockText } from './ClockText';
import { getSessionStatus } from './describeSession';
import { ProgressRing } from './ProgressRing';

/** The ring empties over a phase; a stopwatch's ring fills once a minute. */
const getRingProgress = (clockSec, { durationMs }) =>
  durationMs === null
    ? (clockSec % 60) / 60
    : Math.min(1, (clockSec * 1000) / Math.max(1, durationMs));

/** The only part of a session's screen that renders on a tick. */
function TickingClock({ phase, size, color }) {
  const clockSec = useClockSec();

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <ProgressRing
        size={size}
        progress={getRingProgress(clockSec, phase)}
        color={color}
      />
      <ClockText
        role="timer"
        clockSec={clockSec}
        maxWidth={size * 0.78}
        color={color}
      />
    </View>
  );
}

function RoundDots({ phase, rounds, color }) {
  return Array.from({ length: rounds }, (_, index) => (
    <View
      key={index}
      className="h-2 rounded-pill"
      style={{
        width: phase.type === 'work' && index + 1 === phase.round ? 20 : 8,
        opacity: index < phase.round ? 1 : 0.35,
        backgroundColor: color,
      }}
    />
  ));
}

export function SessionClock({ session, size, color, className = '' }) {
  const { t } = useTranslation();
  const { phase, phaseEndsAt, rounds } = session;

  return (
    <View className={`items-center self-center rounded-pill ${className}`}>
      <TickingClock phase={phase} size={size} color={color} />
      <AppText
        variant="label"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={{ position: 'absolute', bottom: '66%', color }}
      >
        {getSessionStatus(t, session)}
      </AppText>
      {rounds === null && phaseEndsAt !== null && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.2}
          style={{ position: 'absolute', top: '68%', color }}
        >
          {t('focus.endsAt', { time: formatTimeOfDay(phaseEndsAt) })}
        </AppText>
      )}
      {rounds !== null && (
        <View className="absolute top-[70%] flex-row gap-1.5">
          <RoundDots phase={phase} rounds={rounds} color={color} />
        </View>
      )}
    </View>
  );
}
