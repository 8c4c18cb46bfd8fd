export function createStatsRepository(database) {
  return {
    async listHours({ firstDay, lastDay }) {
      const rows = await database.query(
        `SELECT day, hour, focused_min, id, mode, label, started_at, ended_at
         FROM focus_hours JOIN focus_sessions ON id = session_id
         WHERE day BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)`,
        [firstDay, lastDay],
      );
      return rows.map(row => ({
        day: row.day,
        hour: row.hour,
        focusedMin: row.focused_min,
        session: {
          id: row.id,
          mode: row.mode,
          label: row.label,
          startedAt: row.started_at,
          endedAt: row.ended_at,
        },
      }));
    },

    /** `firstFocusDay` is null until a session has been counted. */
    async getHistory() {
      const [row] = await database.query(
        `SELECT
           (SELECT MIN(first_day) FROM focus_streaks) AS first_day,
           (SELECT last_day - first_day + 1 FROM focus_streaks
            ORDER BY last_day - first_day DESC LIMIT 1) AS day_count`,
      );
      return {
        firstFocusDay: row.first_day,
        longestStreakDayCount: row.day_count ?? 0,
      };
    },
  };
}
