import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/account/useAccount';
import { useFriends } from '../../hooks/letters/useFriends';
import { useLetterSummary } from '../../hooks/letters/useLetters';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsPro } from '../../hooks/useIsPro';
import { LetterList } from './components/LetterList';
import { LettersIntro } from './components/LettersIntro';

function Mailboxes({ summary, mailbox, onMailboxChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const bottomInset = useBottomInset();
  const hasNoFriends = useFriends().data?.length === 0;
  const { unreadCount: count } = summary;
  const inboxLabel =
    count > 0 ? t('letters.inboxWithUnread', { count }) : t('letters.inbox');

  return (
    <>
      <SegmentedControl
        label={t('letters.mailbox')}
        options={[
          { value: 'received', label: inboxLabel },
          { value: 'sent', label: t('letters.sent') },
        ]}
        value={mailbox}
        onChange={onMailboxChange}
        className="mx-5 mb-1 mt-1"
      />
      <LetterList
        key={mailbox}
        mailbox={mailbox}
        hasPulled={summary.hasPulled}
        bottomInset={isPro ? 0 : bottomInset}
      />
      {isPro && (
        <View className="px-5 pt-2" style={{ paddingBottom: bottomInset }}>
          <Button
            label={t(hasNoFriends ? 'friends.addFriend' : 'letters.write')}
            icon={hasNoFriends ? faUserPlus : faPen}
            onPress={() =>
              navigation.navigate(hasNoFriends ? 'Friends' : 'Compose')
            }
          />
        </View>
      )}
    </>
  );
}

/** `route.params.mailbox` is 'received' or 'sent'. */
export function LettersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const isPro = useIsPro();
  const { data: summary, error, refetch } = useLetterSummary();
  const hasFriends = useFriends().data?.length > 0;
  const hasMailbox = account !== null && (isPro || summary?.hasLetters);

  return (
    <Screen>
      <ScreenHeader title={t('letters.title')}>
        {(hasMailbox || hasFriends) && (
          <IconButton
            icon={faUserGroup}
            label={t('friends.title')}
            onPress={() => navigation.navigate('Friends')}
          />
        )}
      </ScreenHeader>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {summary && hasMailbox && (
        <Mailboxes
          summary={summary}
          mailbox={route.params?.mailbox ?? 'received'}
          onMailboxChange={mailbox => navigation.setParams({ mailbox })}
        />
      )}
      {summary && !hasMailbox && <LettersIntro />}
    </Screen>
  );
}
