import { PAGE_SIZE } from '../../constants/journal';
import { listEntryKeys } from '../../database/journal/entryQueries';
import {
  getAnniversaryDates,
  getLocalDay,
} from '../../domain/journal/entryDate';
import { loadEntryRows } from './entryRows';

const DISMISSED_DAY_SETTING = { key: 'onThisDayDismissed', defaultValue: null };

const getYear = day => Number(day.slice(0, 4));

export function createOnThisDay({ platform, database, settings, changes }) {
  const getToday = () => getLocalDay(platform.clock.now());

  return {
    /** Rows of today's date in earlier years, each with `yearsAgo`. */
    async listOnThisDay() {
      const today = getToday();
      if (settings.get(DISMISSED_DAY_SETTING) === today) {
        return [];
      }
      const filter = {
        anniversaryDates: getAnniversaryDates(today),
        toDay: `${getYear(today) - 1}-12-31`,
      };
      const keys = await listEntryKeys(database, filter, { limit: PAGE_SIZE });
      const rows = await loadEntryRows(
        database,
        keys.map(({ id }) => id),
      );
      return rows.map(row => ({
        ...row,
        yearsAgo: getYear(today) - getYear(row.day),
      }));
    },

    dismissOnThisDay() {
      settings.set(DISMISSED_DAY_SETTING, getToday());
      changes.publish('journal', { source: 'device' });
    },
  };
}
