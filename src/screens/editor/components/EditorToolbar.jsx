import { faBold } from '@fortawesome/free-solid-svg-icons/faBold';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faHeading } from '@fortawesome/free-solid-svg-icons/faHeading';
import { faItalic } from '@fortawesome/free-solid-svg-icons/faItalic';
import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faQuoteLeft } from '@fortawesome/free-solid-svg-icons/faQuoteLeft';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FloatingBar } from '../../../components/FloatingBar';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useFloatingBarInset } from '../../../hooks/useBottomInset';
import { useKeyboardInset } from '../../../hooks/useKeyboardInset';

const KEYBOARD_GAP = 8;
const SIDE_MARGIN = 8;
// The narrowest window that fits eight 44 pt buttons.
const MIN_WIDTH_FOR_CAMERA = 390;

// `name` is a key of the input's state event, and `command` its method.
const FORMATS = [
  { name: 'bold', command: 'toggleBold', icon: faBold },
  { name: 'italic', command: 'toggleItalic', icon: faItalic },
  { name: 'h2', command: 'toggleH2', icon: faHeading },
  { name: 'unorderedList', command: 'toggleUnorderedList', icon: faListUl },
  { name: 'orderedList', command: 'toggleOrderedList', icon: faListOl },
  { name: 'blockQuote', command: 'toggleBlockQuote', icon: faQuoteLeft },
];

export function EditorToolbar({ formats, onCommand, onAddPhoto, onDone }) {
  const { t } = useTranslation();
  const hasCameraButton = useWindowDimensions().width >= MIN_WIDTH_FOR_CAMERA;
  const bottomInset = useFloatingBarInset();
  const marginBottom = useKeyboardInset() > 0 ? KEYBOARD_GAP : bottomInset;

  return (
    <FloatingBar style={{ marginBottom, marginHorizontal: SIDE_MARGIN }}>
      <ScrollView
        role="toolbar"
        aria-label={t('editor.formatting')}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow items-center"
      >
        {FORMATS.map(({ name, command, icon }) => {
          const isActive = Boolean(formats?.[name].isActive);
          return (
            <Touchable
              key={name}
              role="switch"
              aria-label={t(`editor.formats.${name}`)}
              aria-checked={isActive}
              onPress={() => onCommand(command)}
              className={`h-11 w-11 grow items-center justify-center rounded-thumbnail ${isActive ? 'bg-primary-surface' : ''}`}
            >
              <Icon
                icon={icon}
                color={isActive ? 'primary' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </ScrollView>
      {/* The photo grid offers the same action where this has no room. */}
      {hasCameraButton && (
        <>
          <View className="h-6 w-px bg-border" />
          <IconButton
            icon={faCamera}
            color="textSecondary"
            label={t('editor.photos.attach')}
            onPress={onAddPhoto}
          />
        </>
      )}
      <IconButton
        icon={faCheck}
        variant="primary"
        label={t('common.done')}
        className="mx-0.5"
        onPress={onDone}
      />
    </FloatingBar>
  );
}
