import { useQuery } from '@tanstack/react-query';
import { useRef, useState, useSyncExternalStore } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { useLockState } from '../lock/useLock';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useAddFriend } from './useFriends';

/** `status` is 'requesting', 'denied', 'failed' or 'ready'. */
export function useScanner({ onAdded }) {
  const { camera, appState } = usePlatform();
  const addition = useAddFriend({ isScanned: true, onAdded });
  const [hasFailed, setHasFailed] = useState(false);
  const lastTextRef = useRef(null);
  const isAddingRef = useRef(false);
  const hasRequestedRef = useRef(false);
  // The query runs again on each return to the app, such as from Settings.
  // Android's own prompt counts as leaving, so only the first run asks.
  const { data: isGranted, isError } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn() {
      const hasRequested = hasRequestedRef.current;
      hasRequestedRef.current = true;
      return hasRequested ? camera.hasPermission() : camera.requestPermission();
    },
    gcTime: 0,
  });
  const isInForeground =
    useSyncExternalStore(appState.subscribe, appState.getState) === 'active';
  const isUnlocked = useLockState() === 'unlocked';
  const isFocused = useIsScreenFocused();

  function getStatus() {
    if (hasFailed || isError) {
      return 'failed';
    }
    if (isGranted === undefined) {
      return 'requesting';
    }
    return isGranted ? 'ready' : 'denied';
  }

  // The camera reports a code on every frame, and lookups are rate limited.
  function handleScan(text) {
    if (text !== lastTextRef.current && !isAddingRef.current) {
      lastTextRef.current = text;
      isAddingRef.current = true;
      addition.mutate(text, {
        onError() {
          isAddingRef.current = false;
        },
      });
    }
  }

  return {
    status: getStatus(),
    isActive: isInForeground && isUnlocked && isFocused,
    isAdding: addition.isPending,
    error: addition.error,
    handleScan,
    handleError: () => setHasFailed(true),
    scanAgain() {
      lastTextRef.current = null;
      addition.reset();
    },
  };
}
