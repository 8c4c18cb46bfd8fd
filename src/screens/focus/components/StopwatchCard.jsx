import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ClockText } from './ClockText';
import { TimerCard } from './TimerCard';

export function StopwatchCard() {
  const { t } = useTranslation();

  return (
    <TimerCard>
      <ClockText clockSec={0} className="mt-1" />
      <View className="min-h-[60px] max-w-[220px] justify-center">
        <AppText color="textSecondary" className="text-center">
          {t('focus.stopwatchHint')}
        </AppText>
      </View>
    </TimerCard>
  );
}
