import { getInlineNativeName, searchLanguages } from './languageNames';

test('a blank query lists all 59 languages', () => {
  expect(new Set(searchLanguages(' ', 'en')).size).toBe(59);
});

test.each([
  [' SPAN ', 'en', 'es'],
  ['espanol', 'en', 'es'],
  ['Espan\u0303ol', 'en', 'es'],
  ['日本', 'en', 'ja'],
  ['alemán', 'es', 'de'],
  ['german', 'ru', 'de'],
] as const)('the query %j in the UI language %s finds %s first', (query, uiLanguage, expected) => {
  expect(searchLanguages(query, uiLanguage)[0]).toBe(expected);
});

test('a name that starts with the query precedes one that contains it', () => {
  const matches = searchLanguages('ta', 'en');

  expect(matches.indexOf('ta')).toBeLessThan(matches.indexOf('ca'));
});

test.each([
  ['de', 'en', 'Deutsch'],
  ['he', 'en', '\u200Eעברית\u200E'],
  ['de', 'ar', '\u200FDeutsch\u200F'],
] as const)('the inline name of %s follows the direction of %s', (language, uiLanguage, name) => {
  expect(getInlineNativeName(language, uiLanguage)).toBe(name);
});
