import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ANNUAL_PRODUCT_ID, MONTHLY_PRODUCT_ID } from '../../constants/account';
import { useServices } from '../../context/ServicesContext';

/** The store's products, as `{ monthly, annual }`. */
export function usePlans() {
  const { purchases, platform } = useServices();
  const query = useQuery({
    queryKey: ['store', 'products'],
    async queryFn() {
      const products = await purchases.getProducts();
      return {
        monthly: products.find(({ id }) => id === MONTHLY_PRODUCT_ID),
        annual: products.find(({ id }) => id === ANNUAL_PRODUCT_ID),
      };
    },
    // Prices can change, so each visit asks the store.
    gcTime: 0,
  });

  const { isError, refetch } = query;
  useEffect(() => {
    if (isError) {
      return platform.network.subscribe(isOnline => isOnline && refetch());
    }
  }, [isError, refetch, platform]);

  return query;
}
