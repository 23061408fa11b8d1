import { getEmojiVersionForApiLevel } from './emojiVersion';

test.each([
  [28, 11],
  [32, 13.1],
  [35, 15.1],
  [40, 16],
])('API level %d draws emoji version %d', (apiLevel, expected) => {
  expect(getEmojiVersionForApiLevel(apiLevel)).toBe(expected);
});
