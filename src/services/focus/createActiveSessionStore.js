import {
  getProgress,
  isRunning,
  listUpcomingPhases,
} from '../../domain/focus/timer';

const STORAGE_KEY = 'focus.activeSession';

function createSnapshot(session, saveError) {
  const { id, mode, label, soundId, rounds, observedAt } = session;
  const { phase, needsReview } = getProgress(session, observedAt);
  const state = isRunning(session) ? 'running' : 'paused';
  const [timedPhase] = isRunning(session)
    ? listUpcomingPhases(session, observedAt)
    : [];
  return {
    id,
    mode,
    label,
    soundId,
    rounds,
    state,
    phase,
    phaseEndsAt: timedPhase?.endsAt ?? null,
    needsReview,
    saveError,
  };
}

/**
 * Holds the one active session in key-value storage. Screens read its
 * snapshot, which leaves out the time and so does not change on a tick.
 */
export function createActiveSessionStore({ platform, changes, sounds }) {
  const { storage } = platform;
  let session = JSON.parse(storage.getString(STORAGE_KEY) ?? 'null');
  let snapshot = null;

  return {
    getSession: () => session,
    getSnapshot: () => snapshot,

    /** Keeps a clock reading without writing to storage. */
    setObservedSession(observedSession) {
      session = observedSession;
    },

    saveSession(nextSession, { saveError = null } = {}) {
      if (nextSession) {
        storage.setString(STORAGE_KEY, JSON.stringify(nextSession));
      } else {
        storage.remove(STORAGE_KEY);
      }
      session = nextSession;
      snapshot = session && createSnapshot(session, saveError);
      sounds.setSessionSound(
        session && {
          soundId: session.soundId,
          isPlaying: isRunning(session) && !saveError,
        },
      );
      changes.publish('timer', { source: 'device' });
    },
  };
}
