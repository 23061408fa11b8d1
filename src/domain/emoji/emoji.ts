export const EMOJI_CATEGORY_IDS = [
  'smileys',
  'people',
  'nature',
  'food',
  'travel',
  'activities',
  'objects',
  'symbols',
  'flags',
] as const;

export type EmojiCategoryId = (typeof EMOJI_CATEGORY_IDS)[number];

/** The languages whose emoji names and keywords are bundled. All 59 would add about 9 MB. */
export const KEYWORD_LANGUAGES = [
  'en',
  'es',
  'pt',
  'fr',
  'de',
  'ru',
  'ar',
  'hi',
  'id',
  'ja',
  'zh',
] as const;

export type KeywordLanguage = (typeof KEYWORD_LANGUAGES)[number];

/** A keyword file is one string: a record for each emoji, made of its name and then its keywords. */
export const RECORD_SEPARATOR = '\u001e';
export const TERM_SEPARATOR = '\u001f';

export interface Emoji {
  text: string;
  /** The index of the emoji's record in every keyword file. */
  recordIndex: number;
  categoryId: EmojiCategoryId;
  /** The five skin tones from light to dark, or empty. */
  skinVariants: readonly string[];
}

/** The generated form of an emoji. Versions are Unicode Emoji versions. */
export type EmojiRecord = [
  text: string,
  categoryId: EmojiCategoryId,
  version: number,
  skinVariants?: string[],
  skinVersion?: number,
];
