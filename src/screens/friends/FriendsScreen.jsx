import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FriendsIllustration from '../../../assets/art/illustrations/empty-friends.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { AccessNotice } from '../../components/letters/AccessNotice';
import { GroupedRow } from '../../components/letters/GroupedRow';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useFriendActions, useFriends } from '../../hooks/letters/useFriends';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsPro } from '../../hooks/useIsPro';
import { AddFriendField } from './components/AddFriendField';
import { FriendRow } from './components/FriendRow';
import { IslandCodeCard } from './components/IslandCodeCard';

function FriendsHeader({ friendCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useAccount();
  const isPro = useIsPro();

  return (
    <View className="gap-3">
      <AccessNotice
        lapsedMessage={t('friends.lapsed')}
        offlineMessage={t('friends.offline')}
      />
      {account && <IslandCodeCard islandCode={account.islandCode} />}
      {account && isPro && <AddFriendField />}
      <SectionHeader
        title={
          friendCount > 0
            ? t('friends.count', { count: friendCount })
            : t('friends.emptyTitle')
        }
        className="-mt-1"
      >
        <Button
          label={t('friends.blocked.title')}
          variant="text"
          size="inline"
          onPress={() => navigation.navigate('Blocked')}
        />
      </SectionHeader>
    </View>
  );
}

function NoFriends() {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-3 p-4">
      <FriendsIllustration width={104} height={78} />
      <AppText color="textSecondary" className="flex-1">
        {t('friends.emptyMessage')}
      </AppText>
    </Card>
  );
}

export function FriendsScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { data: friends, error, refetch } = useFriends();
  const { removeFriend, blockFriend } = useFriendActions();
  const [menuFriend, setMenuFriend] = useState(null);

  return (
    <Screen>
      <ScreenHeader title={t('friends.title')} />
      {error && <ErrorState error={error} onRetry={refetch} />}
      {friends && (
        <FlashList
          data={friends}
          keyExtractor={friend => friend.userId}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: 20,
            paddingTop: 4,
            paddingBottom: bottomInset + 16,
          }}
          ListHeaderComponent={<FriendsHeader friendCount={friends.length} />}
          ListEmptyComponent={NoFriends}
          renderItem={({ item: friend, index }) => (
            <GroupedRow index={index} rowCount={friends.length}>
              <FriendRow
                friend={friend}
                onOpenMenu={() => setMenuFriend(friend)}
              />
            </GroupedRow>
          )}
        />
      )}
      <ActionSheet
        isVisible={menuFriend !== null}
        title={menuFriend?.displayName}
        onClose={() => setMenuFriend(null)}
        actions={[
          {
            title: t('friends.remove.label'),
            icon: faUserMinus,
            onPress: () => removeFriend(menuFriend),
          },
          {
            title: t('friends.block.action'),
            icon: faBan,
            tone: 'danger',
            onPress: () => blockFriend(menuFriend),
          },
        ]}
      />
    </Screen>
  );
}
