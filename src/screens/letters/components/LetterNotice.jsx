import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';

/** Why a letter was not sent, or why it cannot be answered. */
export function LetterNotice({ letter }) {
  const { t } = useTranslation();
  const name = letter.correspondent?.displayName;

  if (letter.state === 'waiting') {
    return <Banner icon={faClock} message={t('letters.reader.waiting')} />;
  }
  if (letter.state === 'rejected') {
    const textKeys = [letter.errorCode, 'unknown'].map(
      code => `letters.rejections.${code}`,
    );
    return <Banner tone="danger" message={t(textKeys, { name })} />;
  }
  if (letter.state === 'received' && letter.friendStatus !== 'active') {
    const reason = letter.friendStatus ?? 'notFriends';
    return <Banner message={t(`letters.reader.${reason}`, { name })} />;
  }
  return null;
}
