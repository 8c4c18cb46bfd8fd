import { buildSessionStatements, toSessionPayload } from './sessionRecords';

export function createSessionRepository(database) {
  async function getSession(id) {
    const [row] = await database.query(
      'SELECT * FROM focus_sessions WHERE id = ?',
      [id],
    );
    return row ? { id, ...toSessionPayload(row) } : null;
  }

  return {
    getSession,

    /** Does nothing if a session with the same ID is stored. */
    insertSession: ({ id, ...payload }, updatedAt) =>
      database.runExclusive(async () => {
        if (!(await getSession(id))) {
          await database.executeBatch(
            buildSessionStatements({ id, payload, updatedAt }),
          );
        }
      }),

    /** The labels of the last `sessionCount` counted sessions, newest first. */
    async listLatestLabels(sessionCount) {
      const rows = await database.query(
        `SELECT label FROM focus_sessions WHERE state = 'completed'
         ORDER BY ended_at DESC LIMIT CAST(? AS INTEGER)`,
        [sessionCount],
      );
      return rows.map(({ label }) => label).filter(label => label !== null);
    },
  };
}
