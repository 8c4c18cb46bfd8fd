import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/letters/useConnection';
import { useIsPro } from '../../hooks/useIsPro';
import { Banner } from '../Banner';

/**
 * Says what keeps the user from writing, if anything does. The messages for
 * lapsed Pro and for being offline can be replaced.
 */
export function AccessNotice({ lapsedMessage, offlineMessage, className }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useConnection();
  const isPro = useIsPro();

  if (connection === 'expired') {
    return (
      <Banner
        className={className}
        message={t('letters.notices.expired')}
        actionLabel={t('signIn.again')}
        onAction={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (!isPro) {
    return (
      <Banner
        tone="pro"
        className={className}
        message={lapsedMessage ?? t('letters.notices.lapsed')}
        actionLabel={t('letters.intro.action')}
        onAction={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (connection === 'offline') {
    return (
      <Banner
        icon={faCloud}
        className={className}
        message={offlineMessage ?? t('letters.notices.offline')}
      />
    );
  }
  if (connection === 'unreachable') {
    return (
      <Banner
        icon={faCloud}
        className={className}
        message={t('letters.notices.unreachable')}
      />
    );
  }
  return null;
}
