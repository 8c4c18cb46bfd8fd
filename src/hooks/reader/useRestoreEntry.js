import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function useRestoreEntry() {
  const { journal } = useServices();

  return useMutation({
    mutationFn: entryId => journal.restoreEntries({ entryIds: [entryId] }),
  }).mutate;
}
