import { LANGUAGE_CODES, UI_LANGUAGES, type LanguageCode } from '@/constants/languages';

import { writeGeneratedFile } from './writeGeneratedFile';

/** CLDR files Tagalog under its standardized form, Filipino. */
function getCldrLocale(languageCode: LanguageCode): string {
  return languageCode === 'tl' ? 'fil' : languageCode;
}

/** CLDR's draft Haitian Creole locale inherits the French name. */
const NATIVE_NAME_OVERRIDES: Partial<Record<LanguageCode, string>> = { ht: 'Kreyòl ayisyen' };

function readLanguageName(languageCode: LanguageCode, displayLanguage: LanguageCode): string {
  const locale = getCldrLocale(displayLanguage);
  const { main } = require(`cldr-localenames-full/main/${locale}/languages.json`);
  const name: string = main[locale].localeDisplayNames.languages[getCldrLocale(languageCode)];
  // Georgian has no title case: its capitals are used only for whole words.
  return displayLanguage === 'ka' ? name : name.replace(/^./u, (letter) => letter.toUpperCase());
}

function collectNames(getName: (languageCode: LanguageCode) => string): Record<string, string> {
  return Object.fromEntries(LANGUAGE_CODES.map((code) => [code, getName(code)]));
}

export function generateLanguageNames(): void {
  writeGeneratedFile('languageNames.json', {
    native: collectNames((code) => NATIVE_NAME_OVERRIDES[code] ?? readLanguageName(code, code)),
    localized: Object.fromEntries(
      UI_LANGUAGES.map((uiLanguage) => [
        uiLanguage,
        collectNames((code) => readLanguageName(code, uiLanguage)),
      ]),
    ),
  });
}
