import { createStatsRepository } from '../../database/focus/createStatsRepository';
import { getDayNumber } from '../../domain/focus/localTime';
import { getPeriod, summarizePeriod } from '../../domain/focus/stats';

export function createStatsService({ platform, database }) {
  const repository = createStatsRepository(database);
  const getToday = () => getDayNumber(platform.clock.now());

  /** The stats of the 'day', 'week' or 'month' that contains `day`. */
  async function getStats(unit, day = getToday()) {
    const period = getPeriod(unit, day);
    const [hours, history] = await Promise.all([
      repository.listHours(period),
      repository.getHistory(),
    ]);
    return { ...summarizePeriod(period, hours), ...history };
  }

  return {
    getToday,
    getStats,
    getTodayMin: async () => (await getStats('day')).totalMin,
  };
}
