import { LANGUAGE_CODES } from '@/constants/languages';

import { splitKeyList } from './keyboardLayout';
import { getLayout, getLayoutOptions, getLetterRows } from './layoutRegistry';

const layouts = LANGUAGE_CODES.flatMap((languageCode) => getLayoutOptions(languageCode));

test.each([
  ['en', 'qwerty'],
  ['fr', 'azerty'],
  ['de', 'qwertz'],
  ['ru', 'йцукен'],
  ['ko', 'ㅂㅈㄷㄱㅅㅛ'],
  ['ar', 'ضصثقفغ'],
])('the default %s layout starts with %s', (languageCode, expectedKeys) => {
  expect(getLetterRows(getLayout(languageCode))[0].slice(0, 6).join('')).toBe(expectedKeys);
});

test('returns the layout with the given id', () => {
  expect(getLayout('tr', 'turkish-f').name).toBe('Türkçe F');
});

test('returns the default layout for an unknown id', () => {
  expect(getLayout('fr', 'removed')).toBe(getLayout('fr'));
});

test('gives each script its label', () => {
  expect(['en', 'ru', 'ko'].map((code) => getLayout(code).scriptLabel)).toEqual([
    'ABC',
    'АБВ',
    '한',
  ]);
});

test('assigns composers to Chinese, Japanese, Korean and Vietnamese only', () => {
  const composerIds = layouts
    .filter((layout) => layout.composerId)
    .map((layout) => [layout.languageCode, layout.composerId]);

  expect(Object.fromEntries(composerIds)).toEqual({
    zh: 'pinyin',
    ja: 'romaji',
    ko: 'hangul',
    vi: 'telex',
  });
});

test('reports letter case only for scripts that have it', () => {
  const codes = ['en', 'ru', 'el', 'vi', 'ka', 'hi', 'ar', 'ko', 'ja', 'zh', 'th'];

  expect(codes.filter((code) => getLayout(code).hasLetterCase)).toEqual(['en', 'ru', 'el', 'vi']);
});

test.each(LANGUAGE_CODES)('the layouts of %s have distinct ids and names', (languageCode) => {
  const options = getLayoutOptions(languageCode);

  expect(new Set(options.map(({ id }) => id)).size).toBe(options.length);
  expect(new Set(options.map(({ name }) => name)).size).toBe(options.length);
});

test('isLatin is true exactly for the layouts that type a to z without a composer', () => {
  const typesAscii = (layout) =>
    !layout.composerId &&
    [...'abcdefghijklmnopqrstuvwxyz'].every((key) => getLetterRows(layout).flat().includes(key));

  expect(layouts.filter((layout) => layout.isLatin !== typesAscii(layout))).toEqual([]);
});

test('a Shift layer has one text for each key', () => {
  const countKeys = (rows) => rows.map((row) => splitKeyList(row).length).join();
  const mismatches = layouts.filter(
    ({ rows, shiftedRows = rows }) => countKeys(rows) !== countKeys(shiftedRows),
  );

  expect(mismatches).toEqual([]);
});

test('no layout has the same letter on two keys', () => {
  const hasDuplicate = (keys) => new Set(keys).size < keys.length;

  expect(layouts.filter((layout) => hasDuplicate(getLetterRows(layout).flat()))).toEqual([]);
});

test('every alternate belongs to a key of its layout', () => {
  const orphans = layouts.flatMap((layout) =>
    Object.keys(layout.alternates)
      .filter((text) => !getLetterRows(layout).flat().includes(text))
      .map((text) => `${layout.languageCode} ${layout.id} ${text}`),
  );

  expect(orphans).toEqual([]);
});
