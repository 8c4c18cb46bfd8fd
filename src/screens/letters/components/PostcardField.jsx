import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { POSTCARD_ASPECT_RATIO } from '../../../domain/island/postcard';
import { usePostcards } from '../../../hooks/island/usePostcards';

const THUMBNAIL_STYLE = { width: 44, height: 44 / POSTCARD_ASPECT_RATIO };

function SavedPostcards({ onChoose }) {
  const { t } = useTranslation();
  const postcards = usePostcards().data ?? [];

  if (postcards.length === 0) {
    return (
      <AppText color="textSecondary">
        {t('letters.compose.noSavedPostcards')}
      </AppText>
    );
  }
  return (
    <View className="-m-1 flex-row flex-wrap">
      {postcards.map(({ id, caption, uri }) => (
        <Touchable
          key={id}
          aria-label={t('postcard.preview', { caption })}
          className="w-1/3 p-1"
          onPress={() => onChoose(id)}
        >
          <View
            className="overflow-hidden rounded-tile border border-border"
            style={{ aspectRatio: POSTCARD_ASPECT_RATIO }}
          >
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Attaches a saved postcard, or opens the Postcard screen for a new one. */
export function PostcardField({ draft, onAttach, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { letters } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function makePostcard() {
    setIsOpen(false);
    navigation.navigate('Postcard', { returnTo: 'Compose' });
  }

  function choosePostcard(savedPostcardId) {
    setIsOpen(false);
    onAttach(savedPostcardId);
  }

  return (
    <Card>
      {draft.postcardId ? (
        <ListRow
          title={t('letters.compose.postcardAdded')}
          leading={
            <Image
              source={{ uri: letters.getPostcardUri(draft) }}
              style={THUMBNAIL_STYLE}
            />
          }
          trailing={
            <IconButton
              icon={faXmark}
              iconSize={16}
              variant="muted"
              label={t('letters.compose.removePostcard')}
              onPress={onRemove}
            />
          }
        />
      ) : (
        <ListRow
          icon={faImage}
          title={t('letters.compose.addPostcard')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <BottomSheet
        isVisible={isOpen}
        title={t('letters.compose.addPostcard')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('letters.compose.makePostcard')}
            icon={faCamera}
            onPress={makePostcard}
          />
        }
      >
        <SavedPostcards onChoose={choosePostcard} />
      </BottomSheet>
    </Card>
  );
}
