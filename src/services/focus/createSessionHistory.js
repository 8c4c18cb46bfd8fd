import { v4 as createUuid } from 'uuid';
import { SILENCE } from '../../constants/focus';
import { createSessionRepository } from '../../database/focus/createSessionRepository';
import { finishSession } from '../../domain/focus/finishSession';
import { getLabelKey } from '../../domain/focus/sessionPlan';
import { createSession } from '../../domain/focus/timer';

const RECENT_LABEL_COUNT = 8;
const RECENT_SESSION_COUNT = 200;

/** Finished sessions. */
export function createSessionHistory({ database, changes, syncClock }) {
  const repository = createSessionRepository(database);

  async function insertSession(finishedSession) {
    await repository.insertSession(
      finishedSession,
      syncClock.getNextUpdatedAt(),
    );
    changes.publish('focus');
    return repository.getSession(finishedSession.id);
  }

  return {
    insertSession,
    getSession: repository.getSession,

    /** Stores a past session that ran without a pause. */
    async saveSession({ startedAt, focusedSec, ...options }) {
      const { mode = 'stopwatch', label, soundId = SILENCE } = options;
      const durationMin = Math.ceil(focusedSec / 60);
      const session = createSession(
        { id: createUuid(), mode, label, soundId, durationMin },
        startedAt,
      );
      return insertSession(
        finishSession(session, startedAt + focusedSec * 1000),
      );
    },

    async listRecentLabels() {
      const labels = await repository.listLatestLabels(RECENT_SESSION_COUNT);
      const keys = labels.map(getLabelKey);
      return labels
        .filter((_, index) => keys.indexOf(keys[index]) === index)
        .slice(0, RECENT_LABEL_COUNT);
    },
  };
}
