import { UI_LANGUAGES } from '@/constants/languages';

import { CATALOG_LOADERS, createI18n, setUiLanguage } from './i18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

/** A plural form can spell its count out, as Arabic does for one and two. */
function getPlaceholders(text = '') {
  return (text.match(/{{.+?}}/g) ?? []).filter((name) => !name.startsWith('{{count')).sort();
}

const englishStrings = new Map(flattenCatalog(CATALOG_LOADERS.en()));

describe.each(UI_LANGUAGES)('the %s catalog', (uiLanguage) => {
  const strings = flattenCatalog(CATALOG_LOADERS[uiLanguage]());

  test('has exactly the English keys, with the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(uiLanguage).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );

    expect(strings.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of each English string', () => {
    const mismatchedKeys = strings.filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty string', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('lays Arabic out from right to left', () => {
  const i18n = createI18n();
  setUiLanguage(i18n, 'ar');

  expect(i18n.dir()).toBe('rtl');
});
