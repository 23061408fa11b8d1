const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Converts katakana letter by letter. Unlike wanakana's `toHiragana`, it keeps ー and Latin text. */
export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヴ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}
