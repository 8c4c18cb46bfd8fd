import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from './useAccount';

/** The sync service's status; undefined until it is read, and for a guest. */
export function useSyncStatus() {
  const { sync } = useServices();
  const { account } = useAccount();
  return useQuery({
    queryKey: ['sync', 'status', account?.id],
    queryFn: () => sync.getStatus(),
    enabled: account !== null,
  }).data;
}
