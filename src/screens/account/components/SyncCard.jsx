import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useServices } from '../../../context/ServicesContext';
import { getSyncSummary } from '../../../domain/account/getSyncSummary';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAskSyncConsent } from '../../../hooks/account/useAskSyncConsent';
import { useSyncStatus } from '../../../hooks/account/useSyncStatus';
import { SyncDetails } from './SyncDetails';

const LOOKS = {
  upToDate: { icon: faCheck, tone: 'primary', action: 'syncNow' },
  syncing: { icon: faArrowsRotate, tone: 'info', action: 'syncNow' },
  waiting: { icon: faClock, tone: 'info', action: 'syncNow' },
  retrying: { icon: faClock, tone: 'pro', action: 'syncNow' },
  offline: { icon: faPlane, tone: 'info', action: 'syncNow' },
  incomplete: {
    icon: faTriangleExclamation,
    tone: 'danger',
    action: 'syncNow',
  },
  needsPro: { icon: faCloud, tone: 'pro', action: 'getPro' },
  needsSignIn: { icon: faKey, tone: 'danger', action: 'signIn' },
  needsConsent: { icon: faPause, tone: 'pro', action: 'turnOn' },
};

export function SyncCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { state } = useAccount();
  const status = useSyncStatus();
  const askSyncConsent = useAskSyncConsent();
  if (!status) {
    return null;
  }

  const summary = getSyncSummary(status, state);
  const { icon, tone, action } = LOOKS[summary];
  const handlers = {
    syncNow: () => sync.syncNow(),
    getPro: () => navigation.navigate('Paywall'),
    signIn: () => navigation.navigate('SignIn'),
    turnOn: () => askSyncConsent(),
  };

  return (
    <Card className="gap-3 p-4">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={44} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="heading">
            {t(`sync.summaries.${summary}.title`)}
          </AppText>
          <AppText variant="label" weight="regular" color="textSecondary">
            {t(`sync.summaries.${summary}.message`)}
          </AppText>
        </View>
      </View>
      {action === 'syncNow' && <SyncDetails status={status} />}
      <Button
        label={t(`sync.actions.${action}`)}
        variant={action === 'syncNow' ? 'tonal' : 'primary'}
        size="medium"
        disabled={summary === 'offline'}
        isLoading={summary === 'syncing'}
        onPress={handlers[action]}
      />
    </Card>
  );
}
