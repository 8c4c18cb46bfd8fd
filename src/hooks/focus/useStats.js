import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { usePolledValue } from './usePolledValue';

const DAY_POLL_INTERVAL_MS = 30_000;

export function useToday() {
  const { stats } = useServices();
  return usePolledValue(stats.getToday, DAY_POLL_INTERVAL_MS);
}

export function useStats(unit, day) {
  const { stats } = useServices();
  return useQuery({
    queryKey: ['focus', 'stats', unit, day],
    queryFn: () => stats.getStats(unit, day),
    placeholderData: keepPreviousData,
  });
}

export const useTodayFocusMin = () =>
  useStats('day', useToday()).data?.totalMin ?? 0;
