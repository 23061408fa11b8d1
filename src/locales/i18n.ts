// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { UiLanguage } from '@/constants/languages';

import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Only the catalog of the phone's language is evaluated. */
export const CATALOG_LOADERS: Record<UiLanguage, () => object> = {
  en: () => en,
  es: () => require('./es.json'),
  pt: () => require('./pt.json'),
  fr: () => require('./fr.json'),
  de: () => require('./de.json'),
  ru: () => require('./ru.json'),
  ar: () => require('./ar.json'),
  hi: () => require('./hi.json'),
  id: () => require('./id.json'),
  ja: () => require('./ja.json'),
  zh: () => require('./zh.json'),
};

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
  // Android can format Arabic with Arabic-Indic digits, unlike the unformatted numbers beside them.
  i18n.services.formatter?.addCached('number', (language) => {
    const numberFormat = new Intl.NumberFormat(language, { numberingSystem: 'latn' });
    return (value: number) => numberFormat.format(value);
  });
  return i18n;
}

export function setUiLanguage(i18n: I18n, uiLanguage: UiLanguage): void {
  if (i18n.language === uiLanguage) return;
  i18n.addResourceBundle(uiLanguage, 'translation', CATALOG_LOADERS[uiLanguage]());
  void i18n.changeLanguage(uiLanguage);
}
