import { TAG_COLORS } from './theme';

/** A mid green that keeps its hue when translucent, in light and dark. */
export const CHART_COLOR = TAG_COLORS[0];

export const MODES = ['countdown', 'stopwatch', 'pomodoro'];

export const SILENCE = 'silence';
export const SOUND_IDS = ['waves', 'rain', 'wind', 'birds', SILENCE];

export const MODE_SETTING = { key: 'focus.mode', defaultValue: 'countdown' };
export const COUNTDOWN_MIN_SETTING = {
  key: 'focus.countdownMin',
  defaultValue: 25,
};
export const LABEL_SETTING = { key: 'focus.label', defaultValue: null };
export const SOUND_SETTING = { key: 'focus.soundId', defaultValue: 'waves' };
export const POMODORO_SETTING = {
  key: 'pomodoro',
  defaultValue: { workMin: 25, shortMin: 5, longMin: 15, rounds: 4 },
  isSynced: true,
};

export const VOLUME_SETTING = { key: 'sounds.volume', defaultValue: 0.8 };
export const WAVES_ON_SETTING = { key: 'sounds.wavesOn', defaultValue: false };

/** The ID of a counted session whose completion screen has not been shown. */
export const UNSEEN_SESSION_SETTING = {
  key: 'focus.unseenSessionId',
  defaultValue: null,
};
export const PERMISSION_REQUESTED_SETTING = {
  key: 'focus.wasPermissionRequested',
  defaultValue: false,
};
export const PERMISSION_BANNER_DISMISSED_SETTING = {
  key: 'focus.isPermissionBannerDismissed',
  defaultValue: false,
};
