import 'intl-pluralrules';
import { createInstance } from 'i18next';
import account from './en/account.json';
import browse from './en/browse.json';
import common from './en/common.json';
import editor from './en/editor.json';
import exportTexts from './en/export.json';
import favorites from './en/favorites.json';
import focus from './en/focus.json';
import island from './en/island.json';
import journalErrors from './en/journalErrors.json';
import letters from './en/letters.json';
import privacy from './en/privacy.json';
import templates from './en/templates.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: {} } },
  // Text is rendered by React Native, never as HTML.
  interpolation: { escapeValue: false },
});

for (const texts of [
  common,
  templates,
  journalErrors,
  browse,
  editor,
  favorites,
  focus,
  island,
  privacy,
  exportTexts,
  account,
  letters,
]) {
  i18n.addResourceBundle('en', 'translation', texts, true);
}
