import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SwitchRow } from '../../components/SwitchRow';
import { TabHeader } from '../../components/TabHeader';
import { LOCK_ENABLED_SETTING } from '../../constants/lock';
import { useSetting } from '../../hooks/useSetting';
import { AccountRow } from '../account/components/AccountRow';
import { ProCard } from '../account/components/ProCard';
import { SubscriptionGroup } from '../account/components/SubscriptionGroup';
import { AppearanceRow } from './components/AppearanceRow';
import { IslandAndFocusGroup } from './components/IslandAndFocusGroup';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [isLockEnabled] = useSetting(LOCK_ENABLED_SETTING);

  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScreenScrollView>
        <ProCard />
        <ListGroup>
          <AccountRow />
          <SwitchRow
            icon={faLock}
            title={t('lock.name')}
            isOn={isLockEnabled}
            onChange={isOn =>
              navigation.navigate('PinSetup', {
                action: isOn ? 'enable' : 'disable',
              })
            }
          />
          {isLockEnabled && (
            <ListRow
              icon={faSliders}
              title={t('lock.options')}
              onPress={() => navigation.navigate('LockSettings')}
            />
          )}
          <ListRow
            icon={faArrowUpFromBracket}
            title={t('settings.export')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
        <IslandAndFocusGroup />
        <SubscriptionGroup />
        <ListGroup title={t('settings.app')} className="mt-1">
          <AppearanceRow />
          <ListRow
            icon={faCircleInfo}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
