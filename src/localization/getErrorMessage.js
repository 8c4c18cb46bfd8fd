import { i18n } from './i18n';

// SQLite and the file system report a full disk only in their message text.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

/** The sentence to show for `error`. Raw error text never reaches the user. */
export function getErrorMessage(error) {
  const code = STORAGE_FULL_PATTERN.test(error.message)
    ? 'storageFull'
    : error.code;
  return i18n.t([`errors.${code}`, 'errors.unknown'], { ...error.details });
}
