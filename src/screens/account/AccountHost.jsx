import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useAskSyncConsent } from '../../hooks/account/useAskSyncConsent';
import { useSyncStatus } from '../../hooks/account/useSyncStatus';

/** Asks, on any screen, the two questions that hold up sync. */
export function AccountHost() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const askSyncConsent = useAskSyncConsent();
  const isExpired = useAccount().state === 'expired';
  const needsConsent = useSyncStatus()?.state === 'needsConsent';

  const askToSignIn = useEffectEvent(async () => {
    const isConfirmed = await confirm({
      title: t('signIn.expiredTitle'),
      message: t('signIn.expiredMessage'),
      confirmLabel: t('signIn.again'),
      cancelLabel: t('signIn.later'),
    });
    if (isConfirmed) {
      navigation.navigate('SignIn');
    }
  });

  useEffect(() => {
    if (isExpired) {
      askToSignIn();
    }
  }, [isExpired]);

  useEffect(() => {
    if (needsConsent) {
      askSyncConsent();
    }
  }, [needsConsent, askSyncConsent]);

  return null;
}
