import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en } },
  // Text is rendered by React Native, never as HTML.
  interpolation: { escapeValue: false },
});
