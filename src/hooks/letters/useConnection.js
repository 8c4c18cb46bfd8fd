import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { useServiceValue } from '../useServiceValue';

/** 'expired', 'offline', 'unreachable' or 'connected'. */
export function useConnection() {
  const { network } = usePlatform();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const state = useServiceValue(({ account }) => account.getState());
  const errorCode = useServiceValue(
    ({ letters }) => letters.getSyncError()?.code,
  );

  if (state === 'expired') {
    return 'expired';
  }
  if (!isOnline) {
    return 'offline';
  }
  return ['unavailable', 'timeout', 'internal'].includes(errorCode)
    ? 'unreachable'
    : 'connected';
}
