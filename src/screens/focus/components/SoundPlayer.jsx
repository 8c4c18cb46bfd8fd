import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import birds from '../../../../assets/sounds/birds.m4a';
import rain from '../../../../assets/sounds/rain.m4a';
import waves from '../../../../assets/sounds/waves.m4a';
import wind from '../../../../assets/sounds/wind.m4a';
import { SILENCE, VOLUME_SETTING } from '../../../constants/focus';
import { useToast } from '../../../context/FeedbackContext';
import { usePlatform, useServices } from '../../../context/ServicesContext';
import { useServiceValue } from '../../../hooks/useServiceValue';
import { useSetting } from '../../../hooks/useSetting';

const ASSETS = { birds, rain, waves, wind };

/** The app's one audio player. In silence it is paused, so it keeps its position. */
export function SoundPlayer() {
  const { t } = useTranslation();
  const { AudioPlayer } = usePlatform().views;
  const { focus } = useServices();
  const showToast = useToast();
  const [volume] = useSetting(VOLUME_SETTING);
  const soundId = useServiceValue(({ sounds }) => sounds.getAudibleSoundId());
  const [loadedSoundId, setLoadedSoundId] = useState(null);
  if (soundId !== SILENCE && soundId !== loadedSoundId) {
    setLoadedSoundId(soundId);
  }

  if (loadedSoundId === null) {
    return null;
  }
  return (
    <AudioPlayer
      asset={ASSETS[loadedSoundId]}
      isPlaying={soundId !== SILENCE}
      volume={volume}
      // Android stops JavaScript timers in the background, but not these events.
      onProgress={focus.refresh}
      onError={() => showToast({ message: t('sounds.playbackFailed') })}
    />
  );
}
