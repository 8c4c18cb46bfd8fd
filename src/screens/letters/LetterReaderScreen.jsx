import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LettersIllustration from '../../../assets/art/illustrations/empty-letters.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { AccessNotice } from '../../components/letters/AccessNotice';
import { IslandAvatar } from '../../components/letters/IslandAvatar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useOpenLetter } from '../../hooks/letters/useLetters';
import { useOpenCompose } from '../../hooks/letters/useOpenCompose';
import { useIsPro } from '../../hooks/useIsPro';
import { LetterMenu } from './components/LetterMenu';
import { LetterNotice } from './components/LetterNotice';
import { LetterPostcard } from './components/LetterPostcard';

/** The Compose screen's button label and parameters for `letter`, or null. */
function getComposeAction({ id, state, friendStatus, correspondent }) {
  if (state === 'received' && friendStatus === 'active') {
    return {
      textKey: 'letters.reader.reply',
      icon: faReply,
      params: { friendId: correspondent.userId },
    };
  }
  if (state === 'rejected' || state === 'draft') {
    const textKey = state === 'draft' ? 'common.edit' : 'letters.reader.edit';
    return { textKey, icon: faPen, params: { letterId: id } };
  }
  return null;
}

function LetterPage({ letter }) {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  const isPro = useIsPro();
  const action = isPro ? getComposeAction(letter) : null;
  const name = letter.correspondent?.displayName;
  const heading = t(
    letter.state === 'received' ? 'letters.from' : 'letters.to',
    { name },
  );

  return (
    <ScreenScrollView
      footer={
        action && (
          <Button
            label={t(action.textKey)}
            icon={action.icon}
            onPress={() => openCompose(action.params)}
          />
        )
      }
    >
      <LetterNotice letter={letter} />
      <Card className="gap-4 p-5">
        <View className="flex-row items-center gap-3">
          <IslandAvatar person={letter.correspondent} />
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              {name ? heading : t('letters.states.draft')}
            </AppText>
            <AppText variant="caption" weight="regular" color="textMuted">
              {format(letter.sentAt, 'd MMMM yyyy, HH:mm')}
            </AppText>
          </View>
        </View>
        {letter.body.trim() !== '' && (
          <>
            <View className="h-px bg-border" />
            <AppText selectable variant="reading">
              {letter.body}
            </AppText>
          </>
        )}
      </Card>
      {letter.postcardId && <LetterPostcard letter={letter} />}
      {!isPro && <AccessNotice />}
    </ScreenScrollView>
  );
}

export function LetterReaderScreen({ route }) {
  const { t } = useTranslation();
  const { data: letter, error, refetch } = useOpenLetter(route.params.letterId);

  return (
    <Screen>
      <ScreenHeader title={t('letters.reader.title')}>
        {letter && <LetterMenu letter={letter} />}
      </ScreenHeader>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {letter === null && (
        <ScreenScrollView>
          <EmptyState
            Illustration={LettersIllustration}
            title={t('letters.reader.missingTitle')}
            message={t('letters.reader.missingMessage')}
          />
        </ScreenScrollView>
      )}
      {letter && <LetterPage key={letter.id} letter={letter} />}
    </Screen>
  );
}
