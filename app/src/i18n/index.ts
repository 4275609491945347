// Hermes has no Intl.PluralRules, and Arabic has six plural forms.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import {createInstance} from 'i18next';

import {ar} from './ar';
import {en} from './en';

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export const i18n = createInstance();

export const currentLanguage = (): Language =>
  i18n.language === 'ar' ? 'ar' : 'en';

/** Stops a name, code or time from reordering the sentence around it. */
export const isolate = (text: string): string => {
  if (RIGHT_TO_LEFT_LETTER.test(text)) return `\u2067${text}\u2069`;
  return currentLanguage() === 'ar' ? `\u2066${text}\u2069` : text;
};

export const pickLanguage = (phoneLanguages: string[]): Language =>
  phoneLanguages.find((code): code is Language =>
    LANGUAGES.some(language => language === code),
  ) ?? 'en';

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {en: {translation: en}, ar: {translation: ar}},
  // Nothing is drawn as markup, so the hook for escaping isolates instead.
  interpolation: {escape: value => isolate(String(value))},
});
