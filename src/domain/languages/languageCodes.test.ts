import { parseLanguageTag, selectPreferredLanguage } from './languageCodes';

test.each([
  ['pt-BR', 'pt'],
  ['ZH_Hant', 'zh'],
  ['iw', 'he'],
  ['nb-NO', 'no'],
  ['fil', 'tl'],
  ['und', null],
  ['', null],
])('parses the tag %j as %s', (languageTag, expectedCode) => {
  expect(parseLanguageTag(languageTag)).toBe(expectedCode);
});

test('prefers the first supported language of the phone', () => {
  expect(selectPreferredLanguage(['eu-ES', 'fr-CA', 'es-ES'], ['es', 'fr'])).toBe('fr');
});

test('prefers English if the phone has no supported language', () => {
  expect(selectPreferredLanguage(['eu-ES'], ['es'])).toBe('en');
});
