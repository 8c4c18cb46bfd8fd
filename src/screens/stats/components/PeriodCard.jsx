import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { formatDuration } from '../../../localization/formatDuration';
import { FocusChart } from './FocusChart';
import { formatPeriod } from './formatPeriod';

export function PeriodCard({ stats, today, onShowPeriodOf, onOpenDay }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { period, totalMin, firstFocusDay } = stats;

  return (
    <Card className="pb-2 pt-4">
      <View className="flex-row items-center gap-1.5 px-4">
        <View className="flex-1" aria-live="polite">
          <AppText variant="label" color="textMuted">
            {formatPeriod(t, period, today)}
          </AppText>
          <AppText
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            maxFontSizeMultiplier={1.4}
          >
            {formatDuration(totalMin)}
          </AppText>
        </View>
        <IconButton
          icon={faChevronLeft}
          iconSize={15}
          variant="muted"
          label={t(`stats.previous.${period.unit}`)}
          disabled={period.firstDay <= firstFocusDay}
          onPress={() => onShowPeriodOf(period.firstDay - 1)}
        />
        <IconButton
          icon={faChevronRight}
          iconSize={15}
          variant="muted"
          label={t(`stats.next.${period.unit}`)}
          disabled={period.lastDay >= today}
          onPress={() => onShowPeriodOf(period.lastDay + 1)}
        />
      </View>
      <View className="mt-1.5 items-center">
        <FocusChart stats={stats} today={today} onOpenDay={onOpenDay} />
        {totalMin === 0 && (
          <AppText
            color="textMuted"
            className="absolute top-[26%] bg-surface px-3"
          >
            {t(`stats.emptyPeriod.${period.unit}`)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
