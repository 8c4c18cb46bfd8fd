import { useTranslation } from 'react-i18next';
import FriendsIllustration from '../../../assets/art/illustrations/empty-friends.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IslandAvatar } from '../../components/letters/IslandAvatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import {
  useBlockedPeople,
  useFriendActions,
} from '../../hooks/letters/useFriends';

export function BlockedScreen() {
  const { t } = useTranslation();
  const { data: people, error, refetch } = useBlockedPeople();
  const { unblockFriend } = useFriendActions();

  return (
    <Screen>
      <ScreenHeader title={t('friends.blocked.title')} />
      <ScreenScrollView>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {people?.length === 0 && (
          <EmptyState
            Illustration={FriendsIllustration}
            title={t('friends.blocked.emptyTitle')}
            message={t('friends.blocked.emptyMessage')}
          />
        )}
        {people?.length > 0 && (
          <>
            <AppText color="textSecondary" className="px-1">
              {t('friends.blocked.explanation')}
            </AppText>
            <ListGroup dividerInset={72}>
              {people.map(person => (
                <ListRow
                  key={person.userId}
                  title={person.displayName}
                  leading={<IslandAvatar person={person} />}
                  trailing={
                    <Button
                      label={t('friends.unblock.action')}
                      aria-label={t('friends.unblock.label', {
                        name: person.displayName,
                      })}
                      variant="tonal"
                      size="small"
                      onPress={() => unblockFriend(person)}
                    />
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
