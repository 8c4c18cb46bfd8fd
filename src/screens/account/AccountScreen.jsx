import { useTranslation } from 'react-i18next';
import FriendsIllustration from '../../../assets/art/illustrations/empty-friends.svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAccount } from '../../hooks/account/useAccount';
import { LeaveAccountGroup } from './components/LeaveAccountGroup';
import { ProfileGroup } from './components/ProfileGroup';
import { ProfileHeader } from './components/ProfileHeader';
import { SyncCard } from './components/SyncCard';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useAccount();

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      <ScreenScrollView>
        {account ? (
          <>
            <ProfileHeader account={account} />
            <SyncCard />
            <ProfileGroup account={account} />
            <LeaveAccountGroup />
          </>
        ) : (
          <EmptyState
            Illustration={FriendsIllustration}
            title={t('account.guestTitle')}
            message={t('account.guestMessage')}
          >
            <Button
              label={t('signIn.title')}
              className="min-w-40"
              onPress={() => navigation.navigate('SignIn')}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
