import { LANGUAGE_CODES } from '@/constants/languages';

import { getKeyId } from './key';
import { buildKeyRows } from './keyRows';
import { getLayout, getLayoutOptions } from './layoutRegistry';

const PAGES = ['letters', 'symbols', 'moreSymbols'];

const layoutCases = LANGUAGE_CODES.flatMap((languageCode) =>
  getLayoutOptions(languageCode).map((layout) => [languageCode, layout.id, layout]),
);

function buildRows(layout, options = {}) {
  return buildKeyRows({
    layout,
    fieldType: 'message',
    page: 'letters',
    hasNumberRow: false,
    hasLatinKey: false,
    ...options,
  });
}

function getRowIds(languageCode, rowIndex, options = {}) {
  return buildRows(getLayout(languageCode), options).at(rowIndex).map(getKeyId).join(' ');
}

function findKeyById(languageCode, id, options = {}) {
  return buildRows(getLayout(languageCode), options)
    .flat()
    .find((key) => getKeyId(key) === id);
}

function getAlternates(languageCode, id, options = {}) {
  return findKeyById(languageCode, id, options).alternates.map(({ text }) => text);
}

function findMissingCharacters(layout, text, options = {}) {
  const typeableTexts = PAGES.flatMap((page) => buildRows(layout, { page, ...options }).flat())
    .filter((key) => key.type === 'text')
    .flatMap((key) => [key, ...key.alternates])
    .flatMap((keyText) => [keyText.text, keyText.shiftedText]);
  const isTypeable = (rest) =>
    rest === '' ||
    typeableTexts.some(
      (prefix) => rest.startsWith(prefix) && isTypeable(rest.slice(prefix.length)),
    );

  return text.filter((character) => !isTypeable(character));
}

function getExemplars(languageCode) {
  const locale = languageCode === 'tl' ? 'fil' : languageCode;
  const { main } = require(`cldr-misc-full/main/${locale}/characters.json`);
  const { exemplarCharacters } = main[locale].characters;
  return exemplarCharacters.replace(/[[\]{}]/g, '').split(' ');
}

describe('coverage', () => {
  test.each(layoutCases.filter(([, , layout]) => !layout.composerId))(
    '%s %s types every CLDR main exemplar character',
    (languageCode, _layoutId, layout) => {
      expect(findMissingCharacters(layout, getExemplars(languageCode))).toEqual([]);
    },
  );

  test.each(layoutCases.filter(([, , layout]) => layout.isLatin))(
    '%s %s types every printable ASCII character in a password field',
    (_languageCode, _layoutId, layout) => {
      const characters = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));

      expect(findMissingCharacters(layout, characters, { fieldType: 'password' })).toEqual([]);
    },
  );

  test('every key lies inside the grid and is at least a thirteenth of its width', () => {
    const keys = layoutCases.flatMap(([, , layout]) =>
      PAGES.flatMap((page) => buildRows(layout, { page, hasLatinKey: true }).flat()),
    );

    expect(Math.min(...keys.map((key) => key.left))).toBeCloseTo(0);
    expect(Math.max(...keys.map((key) => key.left + key.width))).toBeCloseTo(1);
    expect(Math.min(...keys.map((key) => key.width))).toBeGreaterThan(1 / 13);
  });
});

describe('Shift', () => {
  test.each([
    ['tr', 'i', 'İ'],
    ['tr', 'ı', 'I'],
    ['en', 'i', 'I'],
    ['el', 'ς', 'Σ'],
    ['ko', 'ㄱ', 'ㄲ'],
    ['hi', 'क', 'ख'],
    ['ka', 'ა', 'ა'],
  ])('in %s turns %s into %s', (languageCode, text, expectedText) => {
    expect(findKeyById(languageCode, text).shiftedText).toBe(expectedText);
  });

  test.each([
    ['de', 's', 'ẞ'],
    ['el', 'α', 'Ά'],
  ])('in %s gives the alternate of %s as %s', (languageCode, text, expectedText) => {
    expect(findKeyById(languageCode, text).alternates[0].shiftedText).toBe(expectedText);
  });

  test('does not change a domain suffix', () => {
    const [suffix] = findKeyById('en', '.', { fieldType: 'url' }).alternates;

    expect(suffix.shiftedText).toBe('.com');
  });
});

describe('alternates', () => {
  test('start with the digit on the top row', () => {
    expect(getAlternates('en', 'e')).toEqual(['3', 'é', 'è', 'ê', 'ë', 'ē']);
  });

  test("put the language's own letter first", () => {
    expect(getAlternates('pl', 'a')[0]).toBe('ą');
  });

  test('include the letter of the Shift layer', () => {
    expect(getAlternates('hi', 'क')[0]).toBe('ख');
  });

  test('omit digits when the number row shows', () => {
    expect(getAlternates('en', 'q', { hasNumberRow: true })).toEqual([]);
  });

  test('offer the ASCII form of a local symbol first', () => {
    expect(getAlternates('ja', '。')[0]).toBe('.');
  });
});

describe('labels', () => {
  test('show a combining mark on a dotted circle', () => {
    expect(findKeyById('hi', 'ा').label).toBe('◌ा');
  });

  test('show the Hebrew opening bracket, U+0028, as it appears in right-to-left text', () => {
    expect(findKeyById('he', '\u0028', { page: 'symbols' }).label).toBe(')');
  });
});

describe('rows', () => {
  test('put the opening bracket to the right of the closing one in Hebrew', () => {
    expect(getRowIds('he', 1, { page: 'symbols' })).toContain(') (');
  });

  test('start with digits when hasNumberRow is true', () => {
    expect(getRowIds('en', 0, { hasNumberRow: true })).toBe('1 2 3 4 5 6 7 8 9 0');
  });

  test('use local digits on the symbol page', () => {
    expect(getRowIds('fa', 0, { page: 'symbols' })).toBe('۱ ۲ ۳ ۴ ۵ ۶ ۷ ۸ ۹ ۰');
  });

  test('use ASCII digits in a URL field', () => {
    expect(getRowIds('fa', 0, { page: 'symbols', fieldType: 'url' })).toBe('1 2 3 4 5 6 7 8 9 0');
  });

  test.each([
    ['en', {}, 'symbols , globe space . action'],
    ['en', { page: 'symbols' }, 'letters , globe space . action'],
    ['en', { fieldType: 'email' }, 'symbols @ globe space . action'],
    ['zh', { fieldType: 'url' }, 'symbols / globe space . action'],
    ['zh', {}, 'symbols ， globe space 。 action'],
    ['zh', { page: 'symbols' }, 'letters ， globe space . action'],
    ['ru', { hasLatinKey: true }, 'symbols latin , globe space . action'],
    ['en', { fieldType: 'phone' }, 'globe * 0 # action'],
    ['en', { fieldType: 'numberPassword' }, 'globe 0 backspace action'],
  ])('of %s with %j end with "%s"', (languageCode, options, expectedIds) => {
    expect(getRowIds(languageCode, -1, options)).toBe(expectedIds);
  });

  test.each(['number', 'phone', 'date', 'numberPassword'])(
    'of a %s field have ASCII digits in every language',
    (fieldType) => {
      expect(getRowIds('ar', 0, { fieldType })).toMatch(/^1 2 3/);
    },
  );
});
