import { exceedsLength, getLastGrapheme } from './graphemes';

test.each([
  ['abc', false],
  ['abcd', true],
  ['👨‍👩‍👧‍👦🇺🇸e\u0301', false],
  ['👨‍👩‍👧‍👦🇺🇸e\u0301!', true],
  [`a${'\u0301'.repeat(1000)}`, true],
])('exceedsLength compares case %# with a limit of 3', (text, expected) => {
  expect(exceedsLength(text, 3)).toBe(expected);
});

test.each([
  ['', ''],
  ['hello ', ' '],
  ['a 1️⃣', '1️⃣'],
  ['👋🏿🇺🇸🇮🇳', '🇮🇳'],
  [`a${'🇺🇸'.repeat(20)}🇮🇳`, '🇮🇳'],
])('the last grapheme of %j is %j', (text, expected) => {
  expect(getLastGrapheme(text)).toBe(expected);
});
