// wanakana's converters also rewrite ー and Latin letters, and its `toKatakana` evicts the cached
// romaji table that the composer needs for every key.

const KATAKANA_OFFSET = 0x60;

function shiftCharacters(text: string, pattern: RegExp, offset: number): string {
  return text.replace(pattern, (kana) => String.fromCharCode(kana.charCodeAt(0) + offset));
}

export function convertToHiragana(text: string): string {
  return shiftCharacters(text, /[ァ-ヴ]/g, -KATAKANA_OFFSET);
}

export function convertToKatakana(text: string): string {
  return shiftCharacters(text, /[ぁ-ゔ]/g, KATAKANA_OFFSET);
}
