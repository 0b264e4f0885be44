import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses "one" for 1 and "other"
// for the rest, which is English; another language would need a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React shows every value as text already.
  interpolation: { escapeValue: false },
});
