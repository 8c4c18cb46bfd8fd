import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useActiveSession } from '../../hooks/focus/useActiveSession';
import { SessionOverview } from './components/SessionOverview';
import { SessionSetup } from './components/SessionSetup';

export function FocusScreen({ navigation }) {
  const { t } = useTranslation();
  const session = useActiveSession();
  const openSession = () => navigation.navigate('FocusSession');

  return (
    <Screen>
      <TabHeader title={t('focus.title')}>
        <Button
          label={t('stats.title')}
          icon={faChartSimple}
          variant="outline"
          size="medium"
          onPress={() => navigation.navigate('Stats')}
        />
      </TabHeader>
      {session ? (
        <SessionOverview session={session} onOpen={openSession} />
      ) : (
        <SessionSetup onStarted={openSession} />
      )}
    </Screen>
  );
}
