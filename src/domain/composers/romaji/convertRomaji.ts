import { toKana } from 'wanakana';

/** Spellings that Japanese input methods accept and wanakana lacks. */
const EXTRA_SPELLINGS = { xn: 'ん' };

/**
 * Converts romaji in `input` to hiragana. The letters of an unfinished syllable stay at the end.
 * Both `onna` and `onnna` give おんな, so `nn` before a vowel starts a syllable of the な row.
 */
export function convertRomaji(input: string): string {
  const romaji = input.toLowerCase().replace(/nn(?![aiueo])|n(?=n[aiueo])/g, 'ん');
  return toKana(romaji, { IMEMode: true, customKanaMapping: EXTRA_SPELLINGS });
}

/** Like `convertRomaji`, for finished input: a final `n` can no longer start a syllable. */
export function convertFinishedRomaji(input: string): string {
  return convertRomaji(input).replace(/n$/, 'ん');
}

/** Returns the reading in which every `nn` is ん, as in `tennin` for てんいん. */
export function convertDoubledNRomaji(input: string): string {
  return convertFinishedRomaji(input.replace(/nn/gi, 'ん'));
}
