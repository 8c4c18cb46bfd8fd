import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { AccessNotice } from '../../components/letters/AccessNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { MAX_LETTER_LENGTH } from '../../constants/letters';
import { useToast } from '../../context/FeedbackContext';
import { getContentErrorCode } from '../../domain/letters/letterBody';
import { useConnection } from '../../hooks/letters/useConnection';
import { useDraft, useInitialDraft } from '../../hooks/letters/useDraft';
import {
  useConfirmDiscard,
  useLetterDiscard,
} from '../../hooks/letters/useLetters';
import { useIsPro } from '../../hooks/useIsPro';
import { PostcardField } from './components/PostcardField';
import { RecipientField } from './components/RecipientField';

// Far above the letter limit, but below the largest row that Android can read.
const MAX_INPUT_LENGTH = 100_000;

function ComposeForm({ initialDraft, newPostcardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isPro = useIsPro();
  const isConnected = useConnection() === 'connected';
  const confirmDiscard = useConfirmDiscard();
  const discard = useLetterDiscard(leaveDiscarded);
  const { draft, attachPostcard, ...editor } = useDraft(initialDraft, {
    onSent: leaveSent,
  });
  const errorCode = getContentErrorCode(draft);

  useEffect(() => {
    if (newPostcardId) {
      attachPostcard(newPostcardId);
      navigation.setParams({ postcardId: undefined });
    }
  }, [newPostcardId, attachPostcard, navigation]);

  function leaveSent() {
    const textKey = isConnected ? 'queued' : 'queuedOffline';
    showToast({
      message: t(`letters.compose.${textKey}`, {
        name: draft.correspondent.displayName,
      }),
    });
    navigation.goBack();
  }

  function leaveDiscarded() {
    // The reader beneath would otherwise show a letter that no longer exists.
    const previous = navigation.getState().routes.at(-2);
    navigation.pop(previous?.params?.letterId === draft.id ? 2 : 1);
  }

  async function discardDraft() {
    if (await confirmDiscard()) {
      editor.cancelAutosave();
      discard.mutate(draft);
    }
  }

  return (
    <>
      <ScreenHeader title={t('letters.compose.title')}>
        {errorCode !== 'letter_empty' && (
          <IconButton
            icon={faTrash}
            iconSize={18}
            label={t('letters.discard.label')}
            onPress={discardDraft}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView
        footer={
          <Button
            label={t('letters.compose.send')}
            icon={faPaperPlane}
            disabled={!isPro || !draft.correspondent || errorCode !== null}
            isLoading={editor.isSending}
            onPress={editor.sendLetter}
          />
        }
      >
        <AccessNotice />
        <RecipientField
          recipient={draft.correspondent}
          onChange={editor.setCorrespondent}
        />
        <TextField
          multiline
          label={t('letters.compose.body')}
          placeholder={t('letters.compose.placeholder')}
          value={draft.body}
          onChangeText={editor.setBody}
          readOnly={!isPro}
          characterLimit={MAX_LETTER_LENGTH}
          maxLength={MAX_INPUT_LENGTH}
          error={errorCode === 'letter_too_long' && t('errors.letter_too_long')}
          className="mt-1"
          inputClassName="max-h-[260px] min-h-[200px]"
        />
        <PostcardField
          draft={draft}
          onAttach={attachPostcard}
          onRemove={editor.removePostcard}
        />
      </ScreenScrollView>
    </>
  );
}

/** Opens `letterId`, or a draft to `friendId`. The Postcard screen adds `postcardId`. */
export function ComposeScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { data: draft, error, refetch } = useInitialDraft(params);

  return (
    <Screen>
      {draft ? (
        <ComposeForm
          key={draft.id}
          initialDraft={draft}
          newPostcardId={params.postcardId}
        />
      ) : (
        <ScreenHeader title={t('letters.compose.title')} />
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
