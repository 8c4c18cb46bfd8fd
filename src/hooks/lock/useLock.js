import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { useServiceValue } from '../useServiceValue';

const COUNTDOWN_INTERVAL_MS = 250;

export const useLockState = () =>
  useServiceValue(({ lock }) => lock.getState());

/** Its data is `{ pinLength, biometryType }`; either is null without one. */
export function useLockMethods() {
  const { lock } = useServices();
  return useQuery({
    queryKey: ['lock', 'methods'],
    queryFn: async () => ({
      pinLength: await lock.getPinLength(),
      biometryType: await lock.getBiometryType(),
    }),
  });
}

/** The seconds until a PIN is accepted again, counting down. */
export function useBlockedSec() {
  const blockedSec = useServiceValue(({ lock }) => lock.getBlockedSec());
  const [, renderAgain] = useReducer(renderCount => renderCount + 1, 0);
  const isBlocked = blockedSec > 0;

  useEffect(() => {
    if (isBlocked) {
      const interval = setInterval(renderAgain, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isBlocked]);

  return blockedSec;
}

/** Returns a function that explains the forgotten-PIN route, then takes it. */
export function usePinReset(onReset) {
  const { t } = useTranslation();
  const { lock, platform } = useServices();
  const confirm = useConfirm();

  const { mutate } = useMutation({
    async mutationFn() {
      const isConfirmed = await confirm({
        title: t('lock.reset.title'),
        message: t('lock.reset.message'),
        confirmLabel: t('lock.reset.action'),
      });
      return (
        isConfirmed &&
        lock.disableWithDevicePasscode({
          message: t('lock.reset.prompt'),
          cancelLabel: t('common.cancel'),
        })
      );
    },
    onSuccess: isReset => isReset && onReset(),
    async onError(error) {
      const opensSettings = await confirm({
        title: t('lock.reset.failedTitle'),
        message: getErrorMessage(error),
        confirmLabel: t('common.openSettings'),
      });
      if (opensSettings) {
        await platform.system.openSettings();
      }
    },
    meta: { showsOwnError: true },
  });
  return () => mutate();
}
