import { useServiceValue } from '../useServiceValue';

/** A query key for the current account, so another never sees its cache. */
export function useAccountKey(topic, ...parts) {
  const accountId = useServiceValue(({ account }) => account.getAccount()?.id);
  return [topic, accountId, ...parts];
}
