import { createPhrase } from '@test/support/createPhrase';

import type { Phrase } from './phrase';
import { createPhraseListItems, movePhrase, removePhrase, replacePhrase } from './phraseList';

const PHRASES = [
  createPhrase('a', 0, 'Café'),
  createPhrase('b', 1, 'Work'),
  createPhrase('c', 2, ' CAFE\u0301'),
  createPhrase('d', 3, 'Work'),
];

function formatList(phrases: Phrase[]) {
  return createPhraseListItems(phrases)
    .map((item) => (item.kind === 'header' ? `${item.category}:` : item.phrase.text))
    .join(' ');
}

test('categories match regardless of case, spaces and normalization', () => {
  expect(formatList(PHRASES)).toBe('Café: a c Work: b d');
});

test.each([
  ['within its category', 1, 2, 'Café: c a Work: b d'],
  ['below the next header', 1, 4, 'Café: c Work: b a d'],
  ['above its own header', 4, 3, 'Café: a c b Work: d'],
  ['above the first header', 5, 0, 'Café: d a c Work: b'],
  ['past the end', 5, 6, 'Café: a c Work: b d'],
])('moves a phrase %s', (_, fromIndex, toIndex, expectedList) => {
  const items = createPhraseListItems(PHRASES);

  expect(formatList(movePhrase(items, fromIndex, toIndex))).toBe(expectedList);
});

test('removing the first phrase keeps the order of the categories', () => {
  expect(removePhrase(PHRASES, 'phrase-0').map(({ text }) => text)).toEqual(['c', 'b', 'd']);
});

test('an edited phrase keeps its index', () => {
  expect(formatList(replacePhrase(PHRASES, { ...PHRASES[1], text: 'x' }))).toBe(
    'Café: a c Work: x d',
  );
});

test('a phrase with another category goes to the end of it', () => {
  expect(formatList(replacePhrase(PHRASES, { ...PHRASES[1], category: 'Café' }))).toBe(
    'Café: a c b Work: d',
  );
});
