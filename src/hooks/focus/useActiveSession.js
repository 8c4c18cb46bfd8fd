import { useMutation, useQuery } from '@tanstack/react-query';
import { PERMISSION_REQUESTED_SETTING } from '../../constants/focus';
import { useServices } from '../../context/ServicesContext';
import { useServiceValue } from '../useServiceValue';
import { useSetting } from '../useSetting';
import { usePolledValue } from './usePolledValue';

// Well under a second, so that the clock neither skips nor lingers on a digit.
const CLOCK_POLL_INTERVAL_MS = 200;

/** The running or paused session without its time, or null. */
export const useActiveSession = () =>
  useServiceValue(({ focus }) => focus.getActiveSession());

/** The seconds on the timer. Its caller renders every second: keep it small. */
export function useClockSec() {
  const { focus } = useServices();
  return usePolledValue(
    () => focus.getProgress()?.clockSec ?? 0,
    CLOCK_POLL_INTERVAL_MS,
  );
}

/** A mutation for the focus service's method `name`, such as 'pause'. */
export function useSessionCommand(name, options) {
  const { focus } = useServices();
  return useMutation({
    mutationFn: argument => focus[name](argument),
    ...options,
  });
}

export function useAreNotificationsDenied() {
  const { notifications } = useServices().platform;
  const [wasRequested] = useSetting(PERMISSION_REQUESTED_SETTING);
  const { data: permission } = useQuery({
    queryKey: ['timer', 'notificationPermission'],
    queryFn: () => notifications.getPermission(),
    enabled: wasRequested,
  });
  return permission === 'denied';
}
