import { useServiceValue } from './useServiceValue';

export const useIsPro = () =>
  useServiceValue(({ entitlement }) => entitlement.isPro());
