import type { LanguageCode } from '@/constants/languages';
import type { ComposerId } from '@/domain/composers/composer';

/** Key texts separated by spaces, from left to right: `'q w e'`. */
export type KeyList = string;

/** Maps the text of a key to its long-press alternates, the most likely first. */
export type AlternateMap = Readonly<Record<string, KeyList>>;

/** The positions of the letters. Several languages can share an arrangement. */
export interface Arrangement {
  /** Stored in the settings, so it must not change. */
  id: string;
  /** A proper name, such as "QWERTY". It is not translated. */
  name: string;
  rows: readonly KeyList[];
  /** The Shift layer, key for key. Without it, Shift gives the upper case. */
  shiftedRows?: readonly KeyList[];
}

export interface KeyboardLayout extends Arrangement {
  languageCode: LanguageCode;
  /** True if the layout types ASCII letters without a composer. */
  isLatin: boolean;
  /** False if Shift is a second layer, which auto-capitalization must not select. */
  hasLetterCase: boolean;
  composerId?: ComposerId;
  /** Identifies the script on the keys that lead to this layout, such as "АБВ". */
  scriptLabel: string;
  alternates: AlternateMap;
  /** Ends a sentence. A double space types it. */
  fullStop: string;
  /** Maps an ASCII symbol to the local form that replaces it. A long press gives the ASCII one. */
  localSymbols: Readonly<Record<string, string>>;
  /** Symbols of the language that precede the common ones in a long-press popup. */
  symbolAlternates: AlternateMap;
  currencySymbol: string;
  /** Ten digits in key order, from 1 to 0. */
  digits: string;
  /** A second set of ten digits, offered on long press. */
  alternateDigits?: string;
  /** Multiplies the label size for a script with wide glyphs. */
  labelScale: number;
}

/** The layouts of one language. An omitted property takes its default from the registry. */
export interface LanguageDefinition extends Partial<
  Omit<KeyboardLayout, keyof Arrangement | 'languageCode'>
> {
  /** The first one is the default. */
  arrangements: readonly [Arrangement, ...Arrangement[]];
}

export const ASCII_DIGITS = '1234567890';

export function splitKeyList(keyList: KeyList = ''): string[] {
  return keyList === '' ? [] : keyList.split(' ');
}
