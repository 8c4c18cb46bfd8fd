import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { getErrorMessage } from '../../../localization/getErrorMessage';

const BANNER_CLASS = 'mx-5 my-1';

/** The most urgent notice, fixed above the page so that it is always in view. */
export function EditorNotices({ draft, draftState, draftPhotos }) {
  const { t } = useTranslation();
  const { error, fieldErrors } = draftState;

  if (error) {
    return (
      <Banner
        tone="danger"
        className={BANNER_CLASS}
        message={t('editor.saveFailed', { reason: getErrorMessage(error) })}
        actionLabel={t('common.retry')}
        onAction={draft.flush}
      />
    );
  }
  if (fieldErrors.sections) {
    const { details } = fieldErrors.sections;
    const excessText = details
      ? t('editor.excess', { count: details.length - details.maxLength })
      : '';
    return (
      <Banner
        tone="danger"
        className={BANNER_CLASS}
        message={`${getErrorMessage(fieldErrors.sections)} ${excessText}`}
      />
    );
  }
  if (draftPhotos.deniedSource) {
    return (
      <PermissionBanner
        className={BANNER_CLASS}
        message={t(`editor.photos.denied.${draftPhotos.deniedSource}`)}
        onDismiss={draftPhotos.dismissDenial}
      />
    );
  }
  return null;
}
