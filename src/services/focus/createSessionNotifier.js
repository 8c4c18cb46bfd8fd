import { PERMISSION_REQUESTED_SETTING, SILENCE } from '../../constants/focus';
import { POMODORO_RANGES } from '../../domain/focus/sessionPlan';
import {
  getProgress,
  isRunning,
  listUpcomingPhases,
} from '../../domain/focus/timer';
import {
  formatClock,
  formatDuration,
  formatTimeOfDay,
} from '../../localization/formatDuration';
import { i18n } from '../../localization/i18n';
import { logFailure } from '../logFailure';

const getAlertId = phaseIndex => `focus-phase-${phaseIndex}`;
const ALERT_IDS = Array.from(
  { length: POMODORO_RANGES.rounds.max * 2 },
  (_, phaseIndex) => getAlertId(phaseIndex),
);

function describeClock(session, nowMs) {
  const { elapsedMs, clockSec } = getProgress(session, nowMs);
  const isStopwatch = session.mode === 'stopwatch';
  const clock = formatClock(clockSec);

  if (!isRunning(session)) {
    const key = isStopwatch ? 'pausedAt' : 'pausedLeft';
    return {
      body: i18n.t(`focus.notification.${key}`, { clock }),
      chronometer: null,
    };
  }
  if (isStopwatch) {
    const time = formatTimeOfDay(nowMs);
    return {
      body: i18n.t('focus.notification.counting'),
      staticBody: i18n.t('focus.notification.countingFrom', { clock, time }),
      chronometer: { direction: 'up', timestampMs: nowMs - elapsedMs },
    };
  }
  const [{ endsAt }] = listUpcomingPhases(session, nowMs);
  return {
    body: i18n.t('focus.endsAt', { time: formatTimeOfDay(endsAt) }),
    chronometer: { direction: 'down', timestampMs: endsAt },
    refreshAtMs: endsAt,
  };
}

// The label is the user's own text, so it stays off the lock screen.
function describeTimer(session, nowMs) {
  const { type, round } = getProgress(session, nowMs).phase;
  const actionId = isRunning(session) ? 'pause' : 'resume';

  return {
    title:
      session.rounds !== null && type === 'work'
        ? i18n.t('focus.notification.round', { round, rounds: session.rounds })
        : i18n.t(`focus.phases.${type}`),
    ...describeClock(session, nowMs),
    action: { id: actionId, title: i18n.t(`focus.${actionId}`) },
    channelName: i18n.t('focus.notification.timerChannel'),
    hasSound: session.soundId !== SILENCE,
  };
}

function describeAlert(session, { index, endsAt }) {
  const nextPhase = session.phases[index + 1];
  const key = `focus.alerts.${nextPhase?.type ?? 'end'}`;
  const durationMin = nextPhase
    ? nextPhase.durationMs / 60_000
    : session.plannedSec / 60;

  return {
    id: getAlertId(index),
    title: i18n.t(`${key}.title`),
    body: i18n.t(`${key}.body`, {
      duration: formatDuration(durationMin),
      round: nextPhase?.round,
      rounds: session.rounds,
    }),
    channel: { id: 'focus-alerts', name: i18n.t('focus.alerts.channel') },
    timestampMs: endsAt,
  };
}

/** The timer keeps working when the system refuses a notification call. */
const withFailureLog =
  notify =>
  (...parameters) =>
    notify(...parameters).catch(logFailure('A focus notification'));

/** Mirrors a session in the lock-screen timer and the phase-end alerts. */
export function createSessionNotifier({ platform, settings }) {
  const { notifications, timerNotification, clock } = platform;

  return {
    requestPermissionOnce: withFailureLog(async () => {
      if (!settings.get(PERMISSION_REQUESTED_SETTING)) {
        await notifications.requestPermission();
        settings.set(PERMISSION_REQUESTED_SETTING, true);
      }
    }),

    /** `nowMs` is a time at which `session` was not over. */
    showTimer: withFailureLog(async (session, nowMs) =>
      timerNotification.show(describeTimer(session, nowMs)),
    ),
    cancelTimer: withFailureLog(async () => timerNotification.cancel()),

    /** All phases are scheduled at once, because the app may be killed. */
    scheduleAlerts: withFailureLog(async session => {
      if (isRunning(session)) {
        const phases = listUpcomingPhases(session, clock.now());
        await Promise.all(
          phases.map(phase =>
            notifications.schedule(describeAlert(session, phase)),
          ),
        );
      }
    }),

    cancelAlerts: withFailureLog(async () => {
      await notifications.cancelScheduled(ALERT_IDS);
      await notifications.dismiss(ALERT_IDS);
    }),
  };
}
