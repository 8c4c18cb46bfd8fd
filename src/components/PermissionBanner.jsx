import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/ServicesContext';
import { Banner } from './Banner';

/** Explains a denied permission and links to the phone's Settings. */
export function PermissionBanner(bannerProps) {
  const { t } = useTranslation();
  const { system } = usePlatform();

  return (
    <Banner
      actionLabel={t('common.openSettings')}
      onAction={system.openSettings}
      {...bannerProps}
    />
  );
}
