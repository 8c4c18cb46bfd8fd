import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';

/** Returns the function that asks whether this journal may join the account. */
export function useAskSyncConsent() {
  const { t } = useTranslation();
  const { account, sync } = useServices();
  const confirm = useConfirm();

  return useMutation({
    async mutationFn() {
      const { id, email } = account.getAccount();
      const isAccepted = await confirm({
        title: t('sync.consent.title'),
        message: t('sync.consent.message', { email }),
        confirmLabel: t('sync.consent.accept'),
        cancelLabel: t('sync.consent.decline'),
      });
      if (account.getAccount()?.id === id) {
        await (isAccepted
          ? sync.acceptAccountSwitch()
          : sync.declineAccountSwitch());
      }
    },
  }).mutate;
}
