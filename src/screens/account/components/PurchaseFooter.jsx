import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { usePurchase } from '../../../hooks/account/usePurchase';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import { LegalLinks } from './LegalLinks';

// The store holds an order already; buying again could only confuse.
const WAITING_OUTCOMES = ['pending', 'unverified'];
const NOTICE_OUTCOMES = [...WAITING_OUTCOMES, 'cancelled', 'nothingToRestore'];

/** `plan` is undefined until the store has answered. */
export function PurchaseFooter({ plan }) {
  const { t } = useTranslation();
  const { outcome, error, isBuying, isRestoring, buy, restore } = usePurchase({
    meta: { showsOwnError: true },
  });

  return (
    <View>
      {error && (
        <Banner
          tone="danger"
          className="mb-3"
          message={getErrorMessage(error)}
        />
      )}
      {NOTICE_OUTCOMES.includes(outcome) && (
        <Banner className="mb-3" message={t(`paywall.outcomes.${outcome}`)} />
      )}
      <Button
        label={
          plan
            ? t(`paywall.buy.${plan.id}`, { price: plan.displayPrice })
            : t('paywall.buyWithoutPrice')
        }
        disabled={!plan || isRestoring || WAITING_OUTCOMES.includes(outcome)}
        isLoading={isBuying}
        onPress={() => buy(plan.id)}
      />
      <Button
        label={t('subscription.restore')}
        variant="text"
        size="medium"
        disabled={isBuying}
        isLoading={isRestoring}
        onPress={restore}
      />
      <LegalLinks note={t('paywall.renewal')} />
    </View>
  );
}
