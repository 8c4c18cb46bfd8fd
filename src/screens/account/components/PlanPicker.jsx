import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import {
  formatPricePerMonth,
  getAnnualSavingPercent,
} from '../../../domain/account/plans';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { getErrorMessage } from '../../../localization/getErrorMessage';

const CARD_CLASS = 'min-h-24 grow rounded-card border-2 px-3.5 py-3';

function PlanCard({ plan, detail, badge, isSelected, className, onPress }) {
  const { t } = useTranslation();
  const name = t(`paywall.plans.${plan.id}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, plan.displayPrice, detail, badge]
        .filter(Boolean)
        .join(', ')}
      className={`${className} ${isSelected ? 'border-primary bg-primary-surface' : 'border-border bg-surface'}`}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between gap-1">
        <AppText variant="label" color="textSecondary" className="shrink">
          {name}
        </AppText>
        <SelectionMark isSelected={isSelected} />
      </View>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {plan.displayPrice}
      </AppText>
      <AppText variant="caption" weight="regular" color="textSecondary">
        {detail}
      </AppText>
      {badge && (
        <View className="absolute -top-3.5 left-3 rounded-pill bg-primary px-2 py-[3px]">
          <AppText
            variant="caption"
            weight="bold"
            color="onPrimary"
            maxFontSizeMultiplier={1.3}
          >
            {badge}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

function PlanPlaceholder({ className }) {
  return (
    <View className={`${className} gap-2.5 border-border bg-surface`}>
      <View className="mt-1 h-3 w-2/5 rounded-pill bg-surface-muted" />
      <View className="h-5 w-3/5 rounded-pill bg-surface-muted" />
      <View className="h-2.5 w-4/5 rounded-pill bg-surface-muted" />
    </View>
  );
}

export function PlanPicker({ plansQuery, selectedName, onSelect }) {
  const { t } = useTranslation();
  const { data: plans, error, refetch } = plansQuery;
  const hasLargeText = useHasLargeText();
  const listClass = `mt-3.5 gap-3 ${hasLargeText ? '' : 'flex-row'}`;
  const cardClass = hasLargeText ? CARD_CLASS : `${CARD_CLASS} basis-0`;

  if (!plans && error) {
    return (
      <Banner
        className="mt-2"
        message={getErrorMessage(error)}
        actionLabel={t('common.retry')}
        onAction={refetch}
      />
    );
  }
  if (!plans) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('paywall.loadingPrices')}
        className={listClass}
      >
        <PlanPlaceholder className={cardClass} />
        <PlanPlaceholder className={cardClass} />
      </View>
    );
  }

  const percent = getAnnualSavingPercent(plans);
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.planLabel')}
      className={listClass}
    >
      <PlanCard
        className={cardClass}
        plan={plans.annual}
        detail={t('paywall.pricePerMonth', {
          price: formatPricePerMonth(plans.annual),
        })}
        badge={percent > 0 ? t('paywall.saving', { percent }) : undefined}
        isSelected={selectedName === 'annual'}
        onPress={() => onSelect('annual')}
      />
      <PlanCard
        className={cardClass}
        plan={plans.monthly}
        detail={t('paywall.billedMonthly')}
        isSelected={selectedName === 'monthly'}
        onPress={() => onSelect('monthly')}
      />
    </View>
  );
}
