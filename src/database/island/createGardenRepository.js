import { MAX_GROWTH_MIN } from '../../constants/garden';

// A completed session adds at least one minute, so this many grow any plant
// fully, however long the history is.
const GROWTH_SESSION_LIMIT = MAX_GROWTH_MIN;

const COMPLETED_SESSIONS = `FROM focus_sessions WHERE state = 'completed'`;
const SELECT_SESSIONS = `SELECT ended_at AS endedAt, focused_sec AS focusedSec ${COMPLETED_SESSIONS}`;

export function createGardenRepository(database) {
  return {
    /** Oldest first, in the same order on every device. */
    listPlants: () =>
      database.query(
        `SELECT id, species_id AS speciesId, slot, planted_at AS plantedAt
          FROM plants WHERE deleted_at IS NULL ORDER BY planted_at, id`,
      ),

    /** The last sessions that ended at or before `maxEndedAt`, newest first. */
    listSessionsUntil: maxEndedAt =>
      database.query(
        `${SELECT_SESSIONS} AND ended_at <= CAST(? AS INTEGER)
          ORDER BY ended_at DESC LIMIT ${GROWTH_SESSION_LIMIT}`,
        [maxEndedAt],
      ),

    /** The first sessions that ended after `plantedAt`, oldest first. */
    listSessionsAfter: plantedAt =>
      database.query(
        `${SELECT_SESSIONS} AND ended_at > CAST(? AS INTEGER)
          ORDER BY ended_at LIMIT ${GROWTH_SESSION_LIMIT}`,
        [plantedAt],
      ),

    async getTotalFocusedSec(maxEndedAt) {
      const [{ totalSec }] = await database.query(
        `SELECT COALESCE(SUM(focused_sec), 0) AS totalSec ${COMPLETED_SESSIONS}
          AND ended_at <= CAST(? AS INTEGER)`,
        [maxEndedAt],
      );
      return totalSec;
    },

    /** Inserts new plants and stores the slots of existing ones, atomically. */
    savePlants: (plants, updatedAt) =>
      database.executeBatch(
        plants.flatMap(({ id, speciesId, slot, plantedAt }) => [
          [
            `INSERT OR IGNORE INTO plants (id, species_id, planted_at, updated_at)
              VALUES (?, ?, ?, 0)`,
            [id, speciesId, plantedAt],
          ],
          [
            `UPDATE plants SET slot = ?, updated_at = MAX(?, updated_at + 1),
              sync_state = 'pending' WHERE id = ?`,
            [slot, updatedAt, id],
          ],
        ]),
      ),
  };
}
