import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function usePostcards() {
  const { postcards } = useServices();
  return useQuery({
    queryKey: ['postcards'],
    queryFn: postcards.listPostcards,
  });
}
