import { getLocalDay } from '../../domain/journal/entryDate';
import { useServiceValue } from '../useServiceValue';

/** The device's day, as 'YYYY-MM-DD'. */
export const useToday = () =>
  useServiceValue(({ platform }) => getLocalDay(platform.clock.now()));
