// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { UiLanguage } from '@/constants/languages';

import { en } from './en/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function setUiLanguage(i18n: I18n, uiLanguage: UiLanguage): void {
  if (i18n.language !== uiLanguage) void i18n.changeLanguage(uiLanguage);
}
