import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** Returns the function that opens the store's subscription page. */
export function useManageSubscription() {
  const { purchases } = useServices();
  const { mutate } = useMutation({ mutationFn: purchases.openManagePage });
  return () => mutate();
}
