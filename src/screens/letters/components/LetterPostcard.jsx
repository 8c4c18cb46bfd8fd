import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../context/ServicesContext';
import { POSTCARD_ASPECT_RATIO } from '../../../domain/island/postcard';
import { BANNER_STYLE } from './IslandBanner';

// Shows the island, without the postcard's border and caption.
const CROPPED_IMAGE_STYLE = {
  width: '109%',
  marginLeft: '-4.5%',
  marginTop: '-4.5%',
  aspectRatio: POSTCARD_ASPECT_RATIO,
};
const FULL_IMAGE_STYLE = { width: '100%', aspectRatio: POSTCARD_ASPECT_RATIO };

/** A letter's postcard, or a note in its place while the phone has no image. */
export function LetterPostcard({ letter, isCropped = false }) {
  const { t } = useTranslation();
  const { letters } = useServices();
  const isRemote = letter.postcardState === 'remote';

  if (letter.postcardState !== 'local') {
    return (
      <View className="items-center gap-2 rounded-input bg-surface-muted p-6">
        <Icon
          icon={isRemote ? faCloudArrowDown : faImage}
          size={24}
          color="textMuted"
        />
        <AppText
          variant="label"
          weight="regular"
          color="textSecondary"
          className="text-center"
        >
          {t(isRemote ? 'letters.postcardRemote' : 'letters.postcardMissing')}
        </AppText>
      </View>
    );
  }
  return (
    <View
      className={`overflow-hidden bg-white ${isCropped ? 'rounded-input' : 'rounded-tile'}`}
      style={isCropped ? BANNER_STYLE : undefined}
    >
      <View style={isCropped ? CROPPED_IMAGE_STYLE : FULL_IMAGE_STYLE}>
        <Image
          accessible
          aria-label={t('letters.postcard')}
          source={{ uri: letters.getPostcardUri(letter) }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
