import { POMODORO_SETTING } from '../../constants/focus';
import {
  ISLAND_NAME_SETTING,
  ISLAND_THEME_SETTING,
} from '../../constants/island';
import { getAdoptedState, planExchange } from '../../domain/sync/planExchange';

const SYNCED_SETTINGS = [
  ISLAND_NAME_SETTING,
  ISLAND_THEME_SETTING,
  POMODORO_SETTING,
];

/** A received record must not reach a device setting, such as the lock. */
const isSyncedSetting = ({ id, payload }) =>
  payload?.value !== null &&
  SYNCED_SETTINGS.some(
    ({ key, defaultValue }) =>
      key === id && typeof payload?.value === typeof defaultValue,
  );

/**
 * The record store of synced settings. They live outside SQLite, so each plan
 * is applied at once and has no statements. That is before the cursor is
 * stored, and applying a response twice is harmless.
 */
export function createSettingStore(settings) {
  const listStates = () =>
    settings.listSyncedRecords().map(record => ({
      deletedAt: null,
      baseVersion: 0,
      ...record,
      id: record.key,
    }));
  const listByState = syncState =>
    listStates().filter(state => state.syncState === syncState);

  function saveStates(states) {
    states.forEach(({ id, ...record }) =>
      settings.saveSyncedRecord({ ...record, key: id }),
    );
    return [];
  }

  return {
    type: 'setting',
    topic: 'settings',

    listPending: limit =>
      listByState('pending')
        .slice(0, limit)
        .map(({ id, updatedAt, baseVersion, value }) => ({
          type: 'setting',
          id,
          updatedAt,
          baseVersion,
          payload: { value },
        })),

    countByState: syncState => listByState(syncState).length,

    planResponse(exchange) {
      const { updatedStates, adoptedRecords } = planExchange(
        { ...exchange, changes: exchange.changes.filter(isSyncedSetting) },
        new Map(listStates().map(state => [state.id, state])),
      );
      const adoptedStates = adoptedRecords.map(record => ({
        ...getAdoptedState(record),
        value: record.payload?.value,
      }));
      return {
        entryIds: [],
        statements: saveStates([...updatedStates, ...adoptedStates]),
      };
    },

    planReset: () =>
      saveStates(
        listStates().map(state => ({
          ...state,
          syncState: 'pending',
          baseVersion: 0,
        })),
      ),

    planRetry: () =>
      saveStates(
        listByState('rejected').map(state => ({
          ...state,
          syncState: 'pending',
        })),
      ),
  };
}
