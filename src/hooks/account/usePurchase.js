import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSignInFirst } from './useSignInFirst';

/**
 * Buy and Restore, one at a time; a guest signs in first. `outcome` and `error`
 * describe the latest attempt. `mutationOptions` go to `useMutation`.
 */
export function usePurchase(mutationOptions) {
  const { purchases, entitlement } = useServices();
  const runSignedIn = useSignInFirst();
  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn({ productId }) {
      if (!productId) {
        return purchases.restore();
      }
      // The account that the guest signed in to may have Pro already.
      return entitlement.isPro() ? 'restored' : purchases.buy(productId);
    },
    ...mutationOptions,
  });

  return {
    outcome: data,
    error,
    isBuying: isPending && Boolean(variables.productId),
    isRestoring: isPending && !variables.productId,
    buy: productId => runSignedIn(() => mutate({ productId })),
    restore: () => runSignedIn(() => mutate({})),
  };
}
