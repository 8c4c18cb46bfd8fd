export const AUTOSAVE_INTERVAL_MS = 3000;
export const MAX_PHOTO_SIDE_PX = 2048;
export const PHOTO_QUALITY = 0.8;
