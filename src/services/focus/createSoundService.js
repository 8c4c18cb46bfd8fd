import { SILENCE, WAVES_ON_SETTING } from '../../constants/focus';

const PREVIEW_DURATION_MS = 8000;

/**
 * Decides which one sound is audible: a preview, else the active session's
 * sound, else the island's waves. FocusHost plays it.
 */
export function createSoundService({ platform, settings, changes }) {
  let sessionSound = null;
  let previewSoundId = null;
  let previewTimeout;
  let areWavesSuspended = false;
  let unsubscribe;

  const publishChange = () => changes.publish('sounds', { source: 'device' });
  const areWavesOn = () => settings.get(WAVES_ON_SETTING);

  function setPreview(soundId) {
    clearTimeout(previewTimeout);
    previewSoundId = soundId;
    publishChange();
  }

  /** After a session that ends in the background, the phone stays quiet. */
  function restoreWaves() {
    const isVisible = platform.appState.getState() === 'active';
    if (areWavesSuspended && sessionSound === null && isVisible) {
      areWavesSuspended = false;
      publishChange();
    }
  }

  return {
    areWavesOn,

    setWavesOn(isOn) {
      areWavesSuspended = false;
      settings.set(WAVES_ON_SETTING, isOn);
    },

    getAudibleSoundId() {
      if (previewSoundId !== null) {
        return previewSoundId;
      }
      if (sessionSound && sessionSound.soundId !== SILENCE) {
        return sessionSound.isPlaying ? sessionSound.soundId : SILENCE;
      }
      return areWavesOn() && !areWavesSuspended ? 'waves' : SILENCE;
    },

    /** `sound` is `{ soundId, isPlaying }`, or null when no session is active. */
    setSessionSound(sound) {
      // A silent session suspends the waves too, until they are switched on.
      areWavesSuspended ||= sessionSound === null && sound !== null;
      sessionSound = sound;
      setPreview(null);
      restoreWaves();
    },

    startPreview(soundId) {
      setPreview(soundId);
      previewTimeout = setTimeout(() => setPreview(null), PREVIEW_DURATION_MS);
    },

    stopPreview: () => setPreview(null),

    onLaunch() {
      unsubscribe = platform.appState.subscribe(restoreWaves);
    },

    onDispose() {
      unsubscribe();
      clearTimeout(previewTimeout);
    },
  };
}
