import { getEmojiCatalog } from './emojiCatalog';
import { searchEmoji } from './searchEmoji';

function searchTexts(query, languageCode = 'en', version = 17) {
  return searchEmoji(getEmojiCatalog(version), query, languageCode).map((emoji) => emoji.text);
}

test.each([
  ['en', 'heart', '❤️'],
  ['en', 'thumbs up', '👍'],
  ['en', 'pizz', '🍕'],
  ['es', 'pan', '🍞'],
  ['es', 'España', '🇪🇸'],
  ['pt', 'cerveja', '🍺'],
  ['fr', 'fromage', '🧀'],
  ['de', 'Fussball', '⚽'],
  ['ru', 'пицца', '🍕'],
  ['ar', 'اسد', '🦁'],
  ['hi', 'दिल', '❤️'],
  ['id', 'kucing', '🐈'],
  ['ja', 'ぴざ', '🍕'],
  ['zh', '熊猫', '🐼'],
])('in %s, "%s" gives %s first', (languageCode, query, expected) => {
  expect(searchTexts(query, languageCode)[0]).toBe(expected);
});

test.each(['es', 'sw'])('searches English keywords in %s', (languageCode) => {
  expect(searchTexts('rocket', languageCode)[0]).toBe('🚀');
});

test.each([' CORAZÓN  ', 'corazon', 'corazo\u0301n'])('treats "%s" as corazón', (query) => {
  expect(searchTexts(query, 'es')).toEqual(searchTexts('corazón', 'es'));
});

test('matches words in any order', () => {
  expect(searchTexts('heart blue')).toContain('💙');
});

test('does not match inside a word', () => {
  expect(searchTexts('izza')).toEqual([]);
});

test('omits an emoji that is newer than the font', () => {
  expect(searchTexts('melting', 'en', 13)).not.toContain('🫠');
});

test.each(['', '  ', '(', '\\'])('finds nothing for "%s"', (query) => {
  expect(searchTexts(query)).toEqual([]);
});
