import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../context/FeedbackContext';
import { useManageSubscription } from '../../../hooks/account/useManageSubscription';
import { usePlanLabel } from '../../../hooks/account/usePlanLabel';
import { usePurchase } from '../../../hooks/account/usePurchase';
import { RowSpinner } from './RowSpinner';

export function SubscriptionGroup({ className }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const planLabel = usePlanLabel();
  const manageSubscription = useManageSubscription();
  const { restore, isRestoring } = usePurchase({
    onSuccess(outcome) {
      if (outcome !== 'restoreCancelled') {
        showToast({ message: t(`paywall.outcomes.${outcome}`) });
      }
    },
  });

  return (
    <ListGroup title={t('subscription.title')} className={className}>
      <ListRow
        icon={faCrown}
        tone="pro"
        title={t('subscription.manage')}
        value={planLabel}
        onPress={manageSubscription}
      />
      <ListRow
        icon={faRotateRight}
        tone="pro"
        title={t('subscription.restore')}
        trailing={isRestoring ? <RowSpinner /> : undefined}
        disabled={isRestoring}
        aria-busy={isRestoring}
        onPress={restore}
      />
    </ListGroup>
  );
}
