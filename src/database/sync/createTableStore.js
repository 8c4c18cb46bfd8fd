import {
  getAdoptedState,
  listExchangeIds,
  planExchange,
} from '../../domain/sync/planExchange';
import { queryByIds, SYNC_FIELDS } from '../journal/sql';

/**
 * The record store of one synced table. A record type provides:
 *
 * - `type`, `table`, and the `topic` to publish after a change;
 * - `loadPayloads(database, rows)`: the payload of each `SELECT *` row;
 * - `parsePayload(payload, id)`: its fields; throws if the payload is invalid;
 * - `planAdoption(database, records, nowMs)`: `{ statements, entryIds }` that
 *   store `records`, which hold those fields and the sync fields.
 */
export function createTableStore(database, recordType) {
  const { type, table, topic } = recordType;

  async function getLocalStates(ids) {
    const rows = await queryByIds(
      database,
      ids,
      list => `SELECT id, ${SYNC_FIELDS} FROM ${table} WHERE id IN (${list})`,
    );
    return new Map(rows.map(row => [row.id, row]));
  }

  function buildStateUpdate(state) {
    return [
      `UPDATE ${table} SET updated_at = ?, deleted_at = ?, sync_state = ?, base_version = ?
      WHERE id = ?`,
      [
        state.updatedAt,
        state.deletedAt,
        state.syncState,
        state.baseVersion,
        state.id,
      ],
    ];
  }

  /** Returns null for an invalid record, which must not block the others. */
  function parseRecord(record) {
    try {
      const fields = recordType.parsePayload(record.payload ?? null, record.id);
      return { ...fields, ...getAdoptedState(record) };
    } catch {
      return null;
    }
  }

  return {
    type,
    topic,

    async listPending(limit) {
      const rows = await database.query(
        `SELECT * FROM ${table} WHERE sync_state = 'pending' LIMIT ?`,
        [limit],
      );
      const payloads = await recordType.loadPayloads(database, rows);
      return rows.map((row, index) => ({
        type,
        id: row.id,
        updatedAt: row.updated_at,
        deletedAt: row.deleted_at,
        baseVersion: row.base_version,
        payload: payloads[index],
      }));
    },

    async countByState(syncState) {
      const [{ count }] = await database.query(
        `SELECT count(*) AS count FROM ${table} WHERE sync_state = ?`,
        [syncState],
      );
      return count;
    },

    async planResponse(exchange) {
      const localStates = await getLocalStates(listExchangeIds(exchange));
      const { updatedStates, adoptedRecords } = planExchange(
        exchange,
        localStates,
      );
      const records = adoptedRecords.map(parseRecord);
      const { statements, entryIds = [] } = await recordType.planAdoption(
        database,
        records.filter(Boolean),
        exchange.serverTime,
      );
      // Left pending, a row that an invalid record superseded is sent forever.
      const blockedStates = adoptedRecords
        .filter((_, index) => records[index] === null)
        .map(({ id }) => localStates.get(id))
        .filter(state => state?.syncState === 'pending')
        .map(state => ({ ...state, syncState: 'rejected' }));
      return {
        entryIds,
        statements: [
          ...[...updatedStates, ...blockedStates].map(buildStateUpdate),
          ...statements,
        ],
      };
    },

    planReset: () => [
      [`UPDATE ${table} SET sync_state = 'pending', base_version = 0`, []],
    ],

    planRetry: () => [
      [
        `UPDATE ${table} SET sync_state = 'pending' WHERE sync_state = 'rejected'`,
        [],
      ],
    ],
  };
}
