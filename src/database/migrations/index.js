import { JOURNAL_SCHEMA } from './001-journal';
import { FAVORITES_SCHEMA } from './002-favorites';
import { FOCUS_SCHEMA } from './003-focus';
import { GARDEN_SCHEMA } from './004-garden';
import { SYNC_SCHEMA } from './005-sync';
import { LETTERS_SCHEMA } from './006-letters';

/** Append only: a released migration never changes. */
export const MIGRATIONS = [
  JOURNAL_SCHEMA,
  FAVORITES_SCHEMA,
  FOCUS_SCHEMA,
  GARDEN_SCHEMA,
  SYNC_SCHEMA,
  LETTERS_SCHEMA,
];
