// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: 'en',
  initAsync: false,
  // Values are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
