import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faStamp } from '@fortawesome/free-solid-svg-icons/faStamp';
import { usePreventRemove } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { MAX_CAPTION_LENGTH } from '../../constants/island';
import { useConfirm } from '../../context/FeedbackContext';
import {
  isCaptionValid,
  normalizeCaption,
  POSTCARD_ASPECT_RATIO,
} from '../../domain/island/postcard';
import { useCurrentHour } from '../../hooks/island/useCurrentHour';
import { useGarden } from '../../hooks/island/useGarden';
import { useIsland } from '../../hooks/island/useIsland';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { usePostcardCapture } from '../../hooks/island/usePostcards';
import { DeliveryActions } from './components/DeliveryActions';
import { PostcardPreview } from './components/PostcardPreview';

const SCREEN_PADDING = 20;
// The header, the fields and the buttons, which stay visible on a short screen.
const CONTROLS_HEIGHT = 316;

/** With the `returnTo` parameter, it hands that route a `postcardId`. */
export function PostcardScreen({ navigation, route }) {
  const returnTo = route.params?.returnTo;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const confirm = useConfirm();
  const theme = useIslandTheme();
  const { name } = useIsland();
  const { data: garden } = useGarden();
  const today = startOfDay(useCurrentHour()).getTime();
  const scrollRef = useRef(null);
  const [caption, setCaption] = useState('');
  const [hasDateStamp, setHasDateStamp] = useState(true);
  const [isTyping, setIsTyping] = useState(false);

  const defaultCaption = name
    ? t('postcard.greetings', { name })
    : t('postcard.defaultGreetings');
  const design = {
    theme,
    plants: garden?.plants,
    caption: normalizeCaption(caption) || defaultCaption,
    stampDate: hasDateStamp ? today : null,
  };
  const { viewRef, isCaptured, capturePostcard } = usePostcardCapture(design);
  const isValid = isCaptionValid(caption);

  usePreventRemove(caption.trim() !== '', async ({ data }) => {
    const canLeave =
      isCaptured() ||
      (await confirm({
        title: t('postcard.discardTitle'),
        message: t('postcard.discardMessage'),
        confirmLabel: t('postcard.discard'),
        cancelLabel: t('postcard.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  const returnWithPostcard = ({ id }) =>
    navigation.popTo(returnTo, { postcardId: id }, { merge: true });

  return (
    <Screen>
      <ScreenHeader title={t('postcard.title')}>
        {!returnTo && (
          <IconButton
            icon={faImages}
            label={t('postcard.listTitle')}
            onPress={() => navigation.navigate('Postcards')}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView
        ref={scrollRef}
        // The keyboard shrinks the scroll view; this keeps the caption in it.
        onLayout={() => isTyping && scrollRef.current.scrollToEnd()}
        footer={
          <DeliveryActions
            getPostcard={capturePostcard}
            disabled={!isValid}
            onAddToLetter={returnTo && returnWithPostcard}
          />
        }
      >
        <PostcardPreview
          ref={viewRef}
          width={Math.min(
            width - 2 * SCREEN_PADDING,
            (height - CONTROLS_HEIGHT) * POSTCARD_ASPECT_RATIO,
          )}
          {...design}
        />
        <TextField
          label={t('postcard.caption')}
          placeholder={defaultCaption}
          value={caption}
          onChangeText={setCaption}
          characterLimit={MAX_CAPTION_LENGTH}
          error={
            isValid
              ? null
              : t('errors.captionTooLong', { maxLength: MAX_CAPTION_LENGTH })
          }
          enterKeyHint="done"
          className="mt-2"
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
        <ListGroup>
          <SwitchRow
            icon={faStamp}
            title={t('postcard.dateStamp')}
            isOn={hasDateStamp}
            onChange={setHasDateStamp}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
