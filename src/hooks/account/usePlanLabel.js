import { useTranslation } from 'react-i18next';
import { useIsPro } from '../useIsPro';
import { useAccount } from './useAccount';

/** 'Free', 'Monthly' or 'Annual'; 'Pro' while the product is unknown. */
export function usePlanLabel() {
  const { t } = useTranslation();
  const productId = useAccount().account?.entitlement.productId;
  return useIsPro()
    ? t([`paywall.plans.${productId}`, 'common.pro'])
    : t('subscription.free');
}
