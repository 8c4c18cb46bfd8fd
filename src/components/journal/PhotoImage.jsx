import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { Icon } from '../Icon';

/**
 * An entry's photo, or a placeholder when its file is missing or still on the
 * server. The caller sets its size. Without `label` it is decorative.
 */
export function PhotoImage({
  photo,
  label,
  resizeMode = 'cover',
  className = '',
  style,
}) {
  const { t } = useTranslation();
  const { journal, sync } = useServices();
  const [failedUri, setFailedUri] = useState(null);
  const uri = journal.getPhotoUri(photo);
  const isRemote = photo.state === 'remote';

  useEffect(() => {
    if (isRemote) {
      sync.prioritizePhoto(photo.id);
    }
  }, [isRemote, photo.id, sync]);

  if (!uri || uri === failedUri) {
    return (
      <View
        role="img"
        aria-label={t(isRemote ? 'photo.notDownloaded' : 'photo.missing')}
        className={`items-center justify-center bg-surface-muted ${className}`}
        style={style}
      >
        <Icon icon={isRemote ? faCloudArrowDown : faImage} color="textMuted" />
      </View>
    );
  }
  return (
    <View
      className={`overflow-hidden ${resizeMode === 'cover' ? 'bg-surface-muted' : ''} ${className}`}
      style={style}
    >
      {/* The key stops a recycled row from showing its previous photo. */}
      <Image
        key={uri}
        source={{ uri }}
        accessible={Boolean(label)}
        aria-label={label}
        resizeMode={resizeMode}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUri(uri)}
      />
    </View>
  );
}
