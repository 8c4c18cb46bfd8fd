import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function useGarden() {
  const { garden } = useServices();
  return useQuery({ queryKey: ['garden', 'state'], queryFn: garden.getGarden });
}

export function useCollectedAt(speciesId) {
  const { garden } = useServices();
  return useQuery({
    queryKey: ['garden', 'collectedAt', speciesId],
    queryFn: () => garden.getCollectedAt(speciesId),
  });
}

export function useSessionRewards(sessionId) {
  const { garden } = useServices();
  return useQuery({
    queryKey: ['garden', 'rewards', sessionId],
    queryFn: () => garden.getSessionRewards(sessionId),
  });
}

/** A mutation over the garden service's method named `methodName`. */
export function useGardenMutation(methodName) {
  const { garden } = useServices();
  return useMutation({ mutationFn: input => garden[methodName](input) });
}
