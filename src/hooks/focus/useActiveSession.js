import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useServiceValue } from '../useServiceValue';

/** The running or paused session without its time, or null. */
export const useActiveSession = () =>
  useServiceValue(({ focus }) => focus.getActiveSession());

/** A mutation for the focus service's method `name`, such as 'pause'. */
export function useSessionCommand(name) {
  const { focus } = useServices();
  return useMutation({ mutationFn: argument => focus[name](argument) });
}
