import { millisecondsInDay } from 'date-fns/constants';
import tokens from './tokens.json';

// Lengths are in Unicode code points.
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 100_000;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_COLLECTION_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 140;
export const MAX_PHOTO_COUNT = 10;

export const RETENTION_DAYS = 30;
export const RETENTION_MS = RETENTION_DAYS * millisecondsInDay;
export const PAGE_SIZE = 30;
export const MOODS = [1, 2, 3, 4, 5];
export const TAG_COLORS = tokens.colors.tags;
