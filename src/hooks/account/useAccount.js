import { useServiceValue } from '../useServiceValue';

/** `state` is 'signedOut', 'signedIn' or 'expired'. */
export function useAccount() {
  return {
    state: useServiceValue(({ account }) => account.getState()),
    account: useServiceValue(({ account }) => account.getAccount()),
  };
}
