/** The Unicode Emoji version of each Android release's font, newest first. */
const EMOJI_VERSIONS = [
  { apiLevel: 36, emojiVersion: 16 },
  { apiLevel: 35, emojiVersion: 15.1 },
  { apiLevel: 34, emojiVersion: 15 },
  { apiLevel: 33, emojiVersion: 14 },
  { apiLevel: 31, emojiVersion: 13.1 },
  { apiLevel: 30, emojiVersion: 13 },
  { apiLevel: 29, emojiVersion: 12 },
];
const MIN_SDK_EMOJI_VERSION = 11;

export function getEmojiVersionForApiLevel(apiLevel: number): number {
  const release = EMOJI_VERSIONS.find((entry) => apiLevel >= entry.apiLevel);
  return release?.emojiVersion ?? MIN_SDK_EMOJI_VERSION;
}
