import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SelectionMark } from '../../../components/SelectionMark';
import { formatDate } from '../../../domain/account/formatAccountValues';
import { useManageSubscription } from '../../../hooks/account/useManageSubscription';
import { useServiceValue } from '../../../hooks/useServiceValue';

/** Replaces the plans once the user has Pro. */
export function SubscriberNotice() {
  const { t } = useTranslation();
  const expiresAt = useServiceValue(({ entitlement }) =>
    entitlement.getExpiresAt(),
  );

  return (
    <View
      role="alert"
      className="mt-2 flex-row items-center gap-3 rounded-card bg-primary-surface p-4"
    >
      <SelectionMark isSelected />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading">{t('paywall.subscribed')}</AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {t('paywall.periodEnd', { date: formatDate(expiresAt) })}
        </AppText>
      </View>
    </View>
  );
}

export function SubscriberFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manageSubscription = useManageSubscription();

  return (
    <View>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button
        label={t('subscription.manage')}
        variant="text"
        size="medium"
        onPress={manageSubscription}
      />
    </View>
  );
}
