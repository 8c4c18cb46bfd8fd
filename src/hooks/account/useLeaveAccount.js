import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';

/**
 * `leave('signOut' | 'deleteAccount')` asks, brings down whatever is only on
 * the server, and asks again if photos would still be missing.
 */
export function useLeaveAccount() {
  const { t } = useTranslation();
  const { account, entitlement, sync } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const [photoProgress, setPhotoProgress] = useState(null);

  async function downloadJournal() {
    await sync.syncNow();
    const { missingPhotoCount } = await sync.downloadMissingPhotos({
      onProgress: setPhotoProgress,
    });
    setPhotoProgress(null);
    return missingPhotoCount;
  }

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(action) {
      const count = await downloadJournal();
      const canProceed =
        count === 0 ||
        (await confirm({
          title: t('account.missingPhotosTitle', { count }),
          message: t(`account.${action}.missingPhotos`, { count }),
          confirmLabel: t(`account.${action}.anyway`),
          isDestructive: true,
        }));
      if (canProceed) {
        await account[action]();
        showToast({ message: t(`account.${action}.done`) });
      }
    },
  });

  async function leave(action) {
    const isConfirmed = await confirm({
      title: t(`account.${action}.title`),
      message: t(`account.${action}.message`, {
        context: entitlement.isPro() ? 'pro' : undefined,
      }),
      confirmLabel: t(`account.${action}.label`),
      isDestructive: action === 'deleteAccount',
    });
    if (isConfirmed) {
      mutate(action);
    }
  }

  return { leave, runningAction: isPending ? variables : null, photoProgress };
}
