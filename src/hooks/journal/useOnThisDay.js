import { useServices } from '../../context/ServicesContext';
import { useJournalQuery } from './useJournalQuery';
import { useToday } from './useToday';

export function useOnThisDay() {
  const { journal } = useServices();
  // The day is only part of the query key, so that midnight refetches.
  const { data = [] } = useJournalQuery('listOnThisDay', { day: useToday() });
  return { entries: data, dismissForToday: journal.dismissOnThisDay };
}
