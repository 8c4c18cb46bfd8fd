import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { usePlans } from '../../hooks/account/usePlans';
import { useIsPro } from '../../hooks/useIsPro';
import { PaywallHero } from './components/PaywallHero';
import { PlanPicker } from './components/PlanPicker';
import { ProBenefits } from './components/ProBenefits';
import { PurchaseFooter } from './components/PurchaseFooter';
import { SubscriberFooter, SubscriberNotice } from './components/Subscriber';

// Below this height the plans come first, so that both show without scrolling.
const MIN_BENEFITS_FIRST_HEIGHT = 720;
// From this offset the offer would run under the status bar and Close.
const SOLID_HEADER_OFFSET = 56;

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const showsBenefitsFirst =
    useWindowDimensions().height >= MIN_BENEFITS_FIRST_HEIGHT;
  const isPro = useIsPro();
  const plansQuery = usePlans();
  const [planName, setPlanName] = useState('annual');
  const [hasSolidHeader, setHasSolidHeader] = useState(false);

  return (
    <Screen isFullBleed>
      {!hasSolidHeader && <FocusedStatusBar barStyle="light-content" />}
      <View className="absolute inset-0 bg-background" />
      <ScreenScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setHasSolidHeader(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
        footer={
          isPro ? (
            <SubscriberFooter />
          ) : (
            <PurchaseFooter plan={plansQuery.data?.[planName]} />
          )
        }
      >
        <PaywallHero />
        <View className="gap-3.5 px-5">
          <View className="flex-row items-center gap-2.5">
            <AppText role="heading" variant="display" className="shrink">
              {t('paywall.title')}
            </AppText>
            <View className="h-8 w-8 items-center justify-center rounded-pill bg-pro-surface">
              <Icon icon={faCrown} size={16} color="pro" />
            </View>
          </View>
          {showsBenefitsFirst && <ProBenefits />}
          {isPro ? (
            <SubscriberNotice />
          ) : (
            <PlanPicker
              plansQuery={plansQuery}
              selectedName={planName}
              onSelect={setPlanName}
            />
          )}
          {!showsBenefitsFirst && <ProBenefits />}
        </View>
      </ScreenScrollView>
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 top-0 px-5 pb-1 ${hasSolidHeader ? 'bg-background' : ''}`}
        style={{ paddingTop: top + 2 }}
      >
        <IconButton
          icon={faXmark}
          variant={hasSolidHeader ? 'muted' : 'scrim'}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </Screen>
  );
}
