import { faUpDownLeftRight } from '@fortawesome/free-solid-svg-icons/faUpDownLeftRight';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { isOnIsland } from '../../domain/island/slots';
import { useGarden } from '../../hooks/island/useGarden';
import { useBackHandler } from '../../hooks/useBackHandler';
import { ArrangeView } from './components/ArrangeView';
import { GardenOverview } from './components/GardenOverview';

export function GardenScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: garden, error, refetch } = useGarden();
  const [isArranging, setIsArranging] = useState(false);

  useBackHandler(isArranging, () => setIsArranging(false));

  // On a small phone the tab bar would cover the last row of slots.
  useEffect(() => {
    navigation.setOptions({
      tabBarStyle: { display: isArranging ? 'none' : 'flex' },
    });
  }, [isArranging, navigation]);

  return (
    <Screen>
      <TabHeader title={t('garden.title')}>
        {isArranging && (
          <Button
            label={t('common.done')}
            size="medium"
            onPress={() => setIsArranging(false)}
          />
        )}
        {!isArranging && garden?.plants.some(isOnIsland) && (
          <Button
            label={t('garden.arrange')}
            icon={faUpDownLeftRight}
            variant="outline"
            size="medium"
            onPress={() => setIsArranging(true)}
          />
        )}
      </TabHeader>
      <ScreenScrollView>
        {!garden && error && <ErrorState error={error} onRetry={refetch} />}
        {garden && isArranging && <ArrangeView plants={garden.plants} />}
        {garden && !isArranging && (
          <GardenOverview
            garden={garden}
            onOpenFocus={() => navigation.navigate('Focus')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
