import { listFocusedHours } from '../../domain/focus/localTime';

/** Maps a `focus_sessions` row to the payload of its `focusSession` record. */
export const toSessionPayload = row => ({
  mode: row.mode,
  label: row.label,
  plannedSec: row.planned_sec,
  focusedSec: row.focused_sec,
  startedAt: row.started_at,
  endedAt: row.ended_at,
  state: row.state,
  soundId: row.sound_id,
  rounds: row.rounds,
  intervals: JSON.parse(row.intervals),
});

/** Joins `day` with the streaks that contain it or touch it on either side. */
const buildStreakStatements = day => [
  [
    `INSERT OR REPLACE INTO focus_streaks (first_day, last_day)
     SELECT MIN(first_day), MAX(last_day) FROM (
       SELECT first_day, last_day FROM focus_streaks
       WHERE first_day <= ? + 1 AND last_day >= ? - 1
       UNION ALL SELECT ?, ?
     )`,
    [day, day, day, day],
  ],
  ['DELETE FROM focus_streaks WHERE first_day = ? + 1', [day]],
];

/**
 * The statements that store a finished session and the rows derived from it.
 * For a session that is already stored they change only its sync columns.
 */
export function buildSessionStatements({
  id,
  payload,
  updatedAt,
  syncState = 'pending',
  baseVersion = 0,
}) {
  const hours = listFocusedHours(payload);
  const days = [...new Set(hours.map(({ day }) => day))];

  return [
    [
      `INSERT INTO focus_sessions (id, mode, label, planned_sec, focused_sec,
         started_at, ended_at, state, sound_id, rounds, intervals,
         updated_at, sync_state, base_version)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at,
         sync_state = excluded.sync_state, base_version = excluded.base_version`,
      [
        id,
        payload.mode,
        payload.label,
        payload.plannedSec,
        payload.focusedSec,
        payload.startedAt,
        payload.endedAt,
        payload.state,
        payload.soundId,
        payload.rounds,
        JSON.stringify(payload.intervals),
        updatedAt,
        syncState,
        baseVersion,
      ],
    ],
    ...hours.map(({ day, hour, focusedMin }) => [
      `INSERT OR IGNORE INTO focus_hours (day, hour, session_id, focused_min)
       VALUES (?, ?, ?, ?)`,
      [day, hour, id, focusedMin],
    ]),
    ...days.flatMap(buildStreakStatements),
  ];
}
