import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import LettersIllustration from '../../../../assets/art/illustrations/empty-letters.svg';
import OfflineIllustration from '../../../../assets/art/illustrations/offline.svg';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { AccessNotice } from '../../../components/letters/AccessNotice';
import { GroupedRow } from '../../../components/letters/GroupedRow';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useTheme } from '../../../context/ThemeContext';
import { useConnection } from '../../../hooks/letters/useConnection';
import {
  useAreNotificationsDenied,
  useLetterRefresh,
  useMailbox,
} from '../../../hooks/letters/useLetters';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSetting } from '../../../hooks/useSetting';
import { FeaturedLetter } from './FeaturedLetter';
import { LetterRow } from './LetterRow';

const NOTICE_DISMISSED_SETTING = {
  key: 'hasDismissedLetterNotificationNotice',
  defaultValue: false,
};

function NotificationNotice() {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useSetting(NOTICE_DISMISSED_SETTING);
  const isDenied = useAreNotificationsDenied(useIsPro());
  const isConnected = useConnection() === 'connected';

  return isDenied && isConnected && !isDismissed ? (
    <PermissionBanner
      className="mb-3"
      message={t('letters.notices.notificationsDenied')}
      onDismiss={() => setIsDismissed(true)}
    />
  ) : null;
}

function EmptyMailbox({ mailbox, hasPulled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isConnected = useConnection() === 'connected';
  const textKey = `letters.empty.${hasPulled ? mailbox : 'notLoaded'}`;

  if (!hasPulled && isConnected) {
    return (
      <ActivityIndicator
        aria-label={t('letters.loading')}
        color={colors.primary}
        className="grow"
      />
    );
  }
  return (
    <EmptyState
      Illustration={hasPulled ? LettersIllustration : OfflineIllustration}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}

/** One mailbox. The newest letter is shown large while it is unread. */
export function LetterList({ mailbox, hasPulled, bottomInset }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const query = useMailbox(mailbox);
  const refresh = useLetterRefresh();
  const letters = query.data;

  function openLetter({ id, state }) {
    const isEditable = state === 'draft' && isPro;
    navigation.navigate(isEditable ? 'Compose' : 'LetterReader', {
      letterId: id,
    });
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (!letters) {
    return <View className="flex-1" />;
  }

  const notices = (
    <View>
      <AccessNotice className="mb-3" />
      {mailbox === 'received' && <NotificationNotice />}
    </View>
  );
  if (letters.length === 0) {
    return (
      <ScreenScrollView>
        {notices}
        <EmptyMailbox mailbox={mailbox} hasPulled={hasPulled} />
      </ScreenScrollView>
    );
  }

  const featuredLetter = letters[0].isUnread ? letters[0] : null;
  const rows = featuredLetter ? letters.slice(1) : letters;
  return (
    <FlashList
      data={rows}
      keyExtractor={letter => letter.id}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: 20,
        paddingTop: 8,
        paddingBottom: bottomInset + 16,
      }}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          {notices}
          {featuredLetter && (
            <FeaturedLetter
              letter={featuredLetter}
              onPress={() => openLetter(featuredLetter)}
            />
          )}
        </>
      }
      renderItem={({ item: letter, index }) => (
        <GroupedRow index={index} rowCount={rows.length}>
          <LetterRow letter={letter} onPress={() => openLetter(letter)} />
        </GroupedRow>
      )}
    />
  );
}
