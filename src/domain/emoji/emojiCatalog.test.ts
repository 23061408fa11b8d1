import { EMOJI_CATEGORY_IDS, KEYWORD_LANGUAGES } from './emoji';
import { getEmojiCatalog } from './emojiCatalog';
import { getEmojiNames } from './emojiKeywords';

function findEmoji(text, version = 17) {
  return getEmojiCatalog(version).find((emoji) => emoji.text === text);
}

test('has every category, in order', () => {
  expect([...new Set(getEmojiCatalog(17).map((emoji) => emoji.categoryId))]).toEqual(
    EMOJI_CATEGORY_IDS,
  );
});

test('omits an emoji that is newer than the font', () => {
  expect([findEmoji('🫠', 13.1), findEmoji('🫠', 14)?.text]).toEqual([undefined, '🫠']);
});

test('omits skin tones that are newer than the font', () => {
  expect([13.1, 14].map((version) => findEmoji('🤝', version).skinVariants.length)).toEqual([0, 5]);
});

test.each(KEYWORD_LANGUAGES)('names every emoji in %s', (language) => {
  const names = getEmojiNames(language);

  expect(getEmojiCatalog(17).filter((emoji) => !names[emoji.recordIndex])).toEqual([]);
});

test('uses English names for a language without keywords', () => {
  expect(getEmojiNames('sw')[findEmoji('🍕').recordIndex]).toBe('pizza');
});
