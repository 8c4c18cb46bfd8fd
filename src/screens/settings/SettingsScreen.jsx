import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { AccountRow } from '../account/components/AccountRow';
import { ProCard } from '../account/components/ProCard';
import { SubscriptionGroup } from '../account/components/SubscriptionGroup';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScreenScrollView>
        <ProCard />
        <ListGroup>
          <AccountRow />
        </ListGroup>
        <SubscriptionGroup />
      </ScreenScrollView>
    </Screen>
  );
}
