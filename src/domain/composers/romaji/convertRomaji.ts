import { toKana } from 'wanakana';

/** Spellings that Japanese input methods accept and wanakana lacks. */
const EXTRA_SPELLINGS = { xn: 'ん', tcha: 'っちゃ', tchi: 'っち', tcho: 'っちょ', tchu: 'っちゅ' };

/**
 * Converts romaji in `input` to hiragana. The letters of an unfinished syllable stay at the end.
 * Both `onna` and `onnna` give おんな, so `nn` before a vowel starts a syllable of the な row.
 */
export function convertRomaji(input: string): string {
  const romaji = input.toLowerCase().replace(/nn(?![aiueo])|n(?=n[aiueo])/g, 'ん');
  return toKana(romaji, { IMEMode: true, customKanaMapping: EXTRA_SPELLINGS });
}

/** In finished text, a final `n` can no longer start a syllable. */
export function flushFinalN(text: string): string {
  return text.replace(/n$/, 'ん');
}

/** Splits converted text into its kana and the letters of an unfinished last syllable. */
export function splitPendingLetters(text: string): [kana: string, pendingLetters: string] {
  const kana = text.replace(/[a-z]+$/, '');
  return [kana, text.slice(kana.length)];
}

/** Returns the reading in which every `nn` is ん, as in `tennin` for てんいん. */
export function convertDoubledNRomaji(input: string): string {
  return flushFinalN(convertRomaji(input.replace(/nn/gi, 'ん')));
}
