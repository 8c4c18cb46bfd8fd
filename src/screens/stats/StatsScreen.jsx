import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import NoFocusIllustration from '../../../assets/art/illustrations/no-focus.svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PERIOD_UNITS } from '../../domain/focus/stats';
import { useStats, useToday } from '../../hooks/focus/useStats';
import { FocusCalendar } from './components/FocusCalendar';
import { LabelTotals } from './components/LabelTotals';
import { PeriodCard } from './components/PeriodCard';
import { SessionList } from './components/SessionList';
import { StatTile } from './components/StatTile';

export function StatsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [unit, setUnit] = useState('week');
  const [day, setDay] = useState(today);
  const { data: stats, error, refetch } = useStats(unit, day);
  const scrollRef = useRef(null);

  const showPeriodOf = nextDay => setDay(Math.min(nextDay, today));

  function openDay(nextDay) {
    setUnit('day');
    showPeriodOf(nextDay);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen>
      <ScreenHeader title={t('stats.title')} />
      <ScreenScrollView ref={scrollRef}>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!error && stats?.firstFocusDay === null && (
          <EmptyState
            Illustration={NoFocusIllustration}
            title={t('stats.empty.title')}
            message={t('stats.empty.message')}
          >
            <Button
              label={t('stats.empty.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Focus' })}
            />
          </EmptyState>
        )}
        {!error && stats && stats.firstFocusDay !== null && (
          <>
            <SegmentedControl
              label={t('stats.period')}
              options={PERIOD_UNITS.map(value => ({
                value,
                label: t(`stats.units.${value}`),
              }))}
              value={unit}
              onChange={setUnit}
            />
            <PeriodCard
              stats={stats}
              today={today}
              onShowPeriodOf={showPeriodOf}
              onOpenDay={openDay}
            />
            <View className="flex-row gap-3">
              <StatTile
                icon={faHourglassHalf}
                tone="info"
                value={stats.sessions.length}
                caption={t('stats.sessions', { count: stats.sessions.length })}
              />
              <StatTile
                icon={faFire}
                tone="pro"
                value={t('stats.days', { count: stats.longestStreakDayCount })}
                caption={t('stats.longestStreak')}
              />
            </View>
            {stats.period.unit === 'month' && (
              <FocusCalendar
                stats={stats}
                today={today}
                onShowPeriodOf={showPeriodOf}
                onOpenDay={openDay}
              />
            )}
            {stats.totalMin > 0 && <LabelTotals stats={stats} />}
            {stats.totalMin > 0 && stats.period.unit === 'day' && (
              <SessionList sessions={stats.sessions} />
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
