import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { PERMISSION_BANNER_DISMISSED_SETTING } from '../../../constants/focus';
import { useServices } from '../../../context/ServicesContext';
import { useAreNotificationsDenied } from '../../../hooks/focus/useActiveSession';
import { useSetting } from '../../../hooks/useSetting';
import { getErrorMessage } from '../../../localization/getErrorMessage';

/** A failed save, or the missing lock-screen control. */
export function SessionNotices({ session, isDismissible = false }) {
  const { t } = useTranslation();
  const { focus } = useServices();
  const areNotificationsDenied = useAreNotificationsDenied();
  const [wasDismissed, setWasDismissed] = useSetting(
    PERMISSION_BANNER_DISMISSED_SETTING,
  );

  if (session.saveError) {
    const reason = getErrorMessage(session.saveError);
    return (
      <Banner
        tone="danger"
        message={t('focus.saveFailed', { reason })}
        actionLabel={t('common.retry')}
        onAction={focus.refresh}
      />
    );
  }
  if (!areNotificationsDenied || (isDismissible && wasDismissed)) {
    return null;
  }
  return (
    <PermissionBanner
      message={t('focus.permissionDenied')}
      onDismiss={isDismissible ? () => setWasDismissed(true) : undefined}
    />
  );
}
