import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function useFinishedSession(sessionId) {
  const { focus } = useServices();
  return useQuery({
    queryKey: ['focus', 'session', sessionId],
    queryFn: () => focus.getSession(sessionId),
  });
}

export function useRecentLabels() {
  const { focus } = useServices();
  const { data: labels = [] } = useQuery({
    queryKey: ['focus', 'recentLabels'],
    queryFn: focus.listRecentLabels,
  });
  return labels;
}
