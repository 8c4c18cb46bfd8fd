import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import {
  COUNTDOWN_MIN_SETTING,
  LABEL_SETTING,
  MODE_SETTING,
  POMODORO_SETTING,
  SOUND_SETTING,
  UNSEEN_SESSION_SETTING,
} from '../../constants/focus';
import { AppError } from '../../domain/AppError';
import { finishSession } from '../../domain/focus/finishSession';
import { assertInRange } from '../../domain/focus/sessionPlan';
import {
  createSession,
  getKeptRange,
  getProgress,
  observeClock,
  pauseSession,
  resumeSession,
  skipBreak,
} from '../../domain/focus/timer';
import { createActiveSessionStore } from './createActiveSessionStore';
import { createSessionHistory } from './createSessionHistory';
import { createSessionNotifier } from './createSessionNotifier';

const REFRESH_INTERVAL_MS = 1000;

/** Runs the one active session. docs/focus.md describes the design. */
export function createFocusService(services) {
  const { platform, settings } = services;
  const { clock } = platform;
  const { insertSession, ...history } = createSessionHistory(services);
  const store = createActiveSessionStore(services);
  const notifier = createSessionNotifier(services);
  const mutex = new Mutex();
  let refreshInterval;
  let unsubscribers = [];

  async function storeResult(session, options) {
    const result = await insertSession(
      finishSession(session, session.observedAt, options),
    );
    // A kill before the next step repeats the insert, which then does nothing.
    if (result.state === 'completed') {
      settings.set(UNSEEN_SESSION_SETTING, result.id);
    }
    clearInterval(refreshInterval);
    store.saveSession(null);
    await notifier.cancelTimer();
    return result;
  }

  /** If the write fails, the session stays and each refresh tries again. */
  async function completeSession(session) {
    try {
      await storeResult(session);
    } catch (saveError) {
      if (!store.getSnapshot()?.saveError) {
        store.saveSession(session, { saveError });
        await notifier.cancelTimer();
      }
    }
  }

  async function commitSession(session) {
    if (getProgress(session, session.observedAt).isOver) {
      await completeSession(session);
    } else {
      store.saveSession(session);
      await notifier.showTimer(session, session.observedAt);
    }
  }

  /** Alerts are kept when time merely passes: one may be due and not yet shown. */
  async function commitWithNewAlerts(session) {
    await commitSession(session);
    await notifier.cancelAlerts();
    await notifier.scheduleAlerts(session);
  }

  /** Brings the session up to the clock, and returns it unless it has ended. */
  async function settleSession() {
    const previous = store.getSession();
    if (!previous) {
      return null;
    }
    const session = observeClock(previous, clock.now());
    const before = getProgress(previous, previous.observedAt);
    const after = getProgress(session, session.observedAt);
    store.setObservedSession(session);

    if (after.isOver) {
      await completeSession(session);
      return null;
    }
    if (session.observedAt < previous.observedAt) {
      await commitWithNewAlerts(session);
    } else if (
      after.phase.index !== before.phase.index ||
      after.needsReview !== before.needsReview
    ) {
      await commitSession(session);
    }
    return session;
  }

  /** Runs `action(session)` alone, if a session is still active. */
  const withSession = action =>
    mutex.runExclusive(async () => {
      const session = await settleSession();
      return session && action(session);
    });

  const updateSession = transition =>
    withSession(session =>
      commitWithNewAlerts(transition(session, session.observedAt)),
    );

  const refresh = () => mutex.runExclusive(settleSession);
  const pause = () => updateSession(pauseSession);
  const resume = () => updateSession(resumeSession);

  /** The notifications may be gone, or may have been allowed in the meantime. */
  const restoreNotifications = () =>
    withSession(async session => {
      await commitSession(session);
      await notifier.scheduleAlerts(session);
    });

  async function handleAction({ actionId }) {
    const runAction = { pause, resume, refresh: restoreNotifications };
    await runAction[actionId]();
    if (!store.getSession()) {
      await notifier.cancelTimer();
    }
  }

  // Leaving the foreground saves the last clock reading before a possible kill.
  const handleAppState = state =>
    state === 'active'
      ? restoreNotifications()
      : withSession(session => store.saveSession(session));

  /** An omitted option takes the value that was last chosen. */
  const start = (options = {}) =>
    mutex.runExclusive(async () => {
      await settleSession();
      if (store.getSession()) {
        throw new AppError('sessionActive', 'A session is already active');
      }
      await notifier.requestPermissionOnce();
      const session = createSession(
        {
          mode: settings.get(MODE_SETTING),
          durationMin: settings.get(COUNTDOWN_MIN_SETTING),
          pomodoro: settings.get(POMODORO_SETTING),
          label: settings.get(LABEL_SETTING),
          soundId: settings.get(SOUND_SETTING),
          ...options,
          id: createUuid(),
        },
        clock.now(),
      );
      await commitWithNewAlerts(session);
      refreshInterval = setInterval(refresh, REFRESH_INTERVAL_MS);
    });

  /** Returns the finished session, or null if it had already ended. */
  const stop = ({ keptMin } = {}) =>
    withSession(async session => {
      const progress = getProgress(session, session.observedAt);
      if (progress.needsReview) {
        assertInRange('keptMin', keptMin, getKeptRange(progress));
      }
      const keptMs = (keptMin ?? Infinity) * 60_000;
      const result = await storeResult(session, { keptMs });
      await notifier.cancelAlerts();
      return result;
    });

  return {
    ...history,
    start,
    pause,
    resume,
    skipBreak: () => updateSession(skipBreak),
    stop,
    refresh,
    getActiveSession: store.getSnapshot,

    setSound: soundId =>
      withSession(session => commitSession({ ...session, soundId })),

    /** The active session's time at this instant, or null. */
    getProgress() {
      const session = store.getSession();
      const nowMs = clock.now();
      return session && getProgress(observeClock(session, nowMs), nowMs);
    },

    async onLaunch() {
      unsubscribers = [
        platform.timerNotification.subscribe(handleAction),
        platform.appState.subscribe(handleAppState),
      ];
      if (store.getSession()) {
        refreshInterval = setInterval(refresh, REFRESH_INTERVAL_MS);
        await restoreNotifications();
      }
    },

    async onDispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      await mutex.waitForUnlock();
      clearInterval(refreshInterval);
    },
  };
}
