import { SILENCE, WAVES_ON_SETTING } from '../../constants/focus';

const PREVIEW_DURATION_MS = 8000;

/**
 * Decides which one sound is audible: a preview, else the active session's
 * sound, else the island's waves. FocusHost plays it.
 */
export function createSoundService({ settings, changes }) {
  let sessionSound = null;
  let previewSoundId = null;
  let previewTimeout;
  let wereWavesChosenDuringSession = false;

  const publishChange = () => changes.publish('sounds', { source: 'device' });
  const areWavesOn = () => settings.get(WAVES_ON_SETTING);

  function setPreview(soundId) {
    clearTimeout(previewTimeout);
    previewSoundId = soundId;
    publishChange();
  }

  return {
    areWavesOn,

    setWavesOn(isOn) {
      wereWavesChosenDuringSession = sessionSound !== null;
      settings.set(WAVES_ON_SETTING, isOn);
    },

    getAudibleSoundId() {
      if (previewSoundId !== null) {
        return previewSoundId;
      }
      if (sessionSound && sessionSound.soundId !== SILENCE) {
        return sessionSound.isPlaying ? sessionSound.soundId : SILENCE;
      }
      // A silent session mutes the waves too, until they are switched on again.
      const areWavesMuted = sessionSound && !wereWavesChosenDuringSession;
      return areWavesOn() && !areWavesMuted ? 'waves' : SILENCE;
    },

    /** `sound` is `{ soundId, isPlaying }`, or null when no session is active. */
    setSessionSound(sound) {
      sessionSound = sound;
      wereWavesChosenDuringSession &&= sound !== null;
      setPreview(null);
    },

    startPreview(soundId) {
      setPreview(soundId);
      previewTimeout = setTimeout(() => setPreview(null), PREVIEW_DURATION_MS);
    },

    stopPreview: () => setPreview(null),
    isPreviewing: () => previewSoundId !== null,
    onDispose: () => clearTimeout(previewTimeout),
  };
}
