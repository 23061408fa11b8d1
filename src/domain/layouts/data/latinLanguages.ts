import { splitKeyList, type KeyList, type LanguageDefinition } from '../keyboardLayout';
import {
  ALBANIAN,
  AZERTY,
  COLEMAK,
  DANISH,
  DVORAK,
  ESTONIAN,
  GERMAN,
  ICELANDIC,
  NORWEGIAN,
  PORTUGUESE,
  QWERTY,
  QWERTZ,
  SOUTH_SLAVIC,
  SPANISH,
  SWEDISH,
  TURKISH_F,
  TURKISH_Q,
} from './latinArrangements';

/** Offered in every language, after its own letters, for names and loanwords. */
const COMMON_LETTERS = 'à á â ä æ ã å ç é è ê ë ē í ì î ï ñ ó ò ô ö õ ø œ ß ú ù û ü';

/** The key of each character that Unicode does not decompose into an ASCII letter and marks. */
// prettier-ignore
const BASE_LETTERS: Readonly<Record<string, string>> = {
  æ: 'a', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', '·': 'l', ø: 'o', œ: 'o', ß: 's', þ: 't',
};

/** Puts each of `letters`, ordered by frequency, on the long press of its base letter. */
function defineLanguage(
  arrangements: LanguageDefinition['arrangements'],
  currencySymbol: string,
  letters: KeyList = '',
  symbolAlternates: LanguageDefinition['symbolAlternates'] = {},
): LanguageDefinition {
  const alternates: Record<string, KeyList> = {};
  for (const letter of new Set([...splitKeyList(letters), ...splitKeyList(COMMON_LETTERS)])) {
    const baseLetter = BASE_LETTERS[letter] ?? letter.normalize('NFD').charAt(0);
    alternates[baseLetter] = `${alternates[baseLetter] ?? ''} ${letter}`.trim();
  }
  return { arrangements, currencySymbol, alternates, symbolAlternates, isLatin: true };
}

const INVERTED_MARKS = { '.': '¿ ¡' };
const GUILLEMETS = { '"': '« »' };
const LOW_QUOTES = { '"': '„ “' };

export const LATIN_LANGUAGES = {
  af: defineLanguage([QWERTY], '$', 'ê ë é è á â ï î ô ö û'),
  ca: defineLanguage([PORTUGUESE, SPANISH, QWERTY], '€', 'à è é í ï ò ó ú ü ç ·', GUILLEMETS),
  cs: defineLanguage([QWERTZ, QWERTY], 'Kč', 'á č ď ě é í ň ó ř š ť ů ú ý ž', LOW_QUOTES),
  cy: defineLanguage([QWERTY], '£', 'â ê î ô û ŵ ẃ ẁ ẅ ŷ ý ỳ ÿ'),
  da: defineLanguage([DANISH, QWERTY], '€', 'å æ ø é'),
  de: defineLanguage([GERMAN, QWERTZ, QWERTY], '€', 'ä ö ü ß', LOW_QUOTES),
  en: defineLanguage([QWERTY, AZERTY, QWERTZ, DVORAK, COLEMAK], '$'),
  eo: defineLanguage([QWERTY], '€', 'ĉ ĝ ĥ ĵ ŝ ŭ'),
  es: defineLanguage([SPANISH, QWERTY], '$', 'á é í ó ú ü ñ', INVERTED_MARKS),
  et: defineLanguage([ESTONIAN, QWERTY], '€', 'ä õ ö ü š ž', LOW_QUOTES),
  fi: defineLanguage([SWEDISH, QWERTY], '€', 'ä å ö š ž'),
  fr: defineLanguage([AZERTY, QWERTY, QWERTZ], '€', 'é è ê ë à â ç î ï ô œ ù û ü ÿ', GUILLEMETS),
  ga: defineLanguage([QWERTY], '€', 'á é í ó ú'),
  gl: defineLanguage([SPANISH, QWERTY], '€', 'á é í ï ó ú ü ñ', INVERTED_MARKS),
  hr: defineLanguage([SOUTH_SLAVIC, QWERTZ, QWERTY], '€', 'č ć đ š ž', LOW_QUOTES),
  ht: defineLanguage([QWERTY, AZERTY], '$', 'è ò à'),
  hu: defineLanguage([QWERTZ, QWERTY], 'Ft', 'á é í ó ö ő ú ü ű', LOW_QUOTES),
  id: defineLanguage([QWERTY], 'Rp'),
  is: defineLanguage([ICELANDIC, QWERTY], '€', 'á æ ð é í ó ö ú ý þ', LOW_QUOTES),
  it: defineLanguage([QWERTY], '€', 'à è é ì ò ù', GUILLEMETS),
  lt: defineLanguage([QWERTY], '€', 'ą č ė ę į š ų ū ž', LOW_QUOTES),
  lv: defineLanguage([QWERTY], '€', 'ā č ē ģ ī ķ ļ ņ š ū ž'),
  ms: defineLanguage([QWERTY], 'RM'),
  mt: defineLanguage([QWERTY], '€', 'à ċ è ġ ħ ì ò ù ż'),
  nl: defineLanguage([QWERTY, AZERTY], '€', 'é ë á ä ï í j\u0301 ó ö ü ú'),
  no: defineLanguage([NORWEGIAN, QWERTY], '€', 'å æ à é ø ó ò ô', GUILLEMETS),
  pl: defineLanguage([QWERTY, QWERTZ], 'zł', 'ą ć ę ł ń ó ś ż ź', LOW_QUOTES),
  pt: defineLanguage([QWERTY, PORTUGUESE], '$', 'ã á à â ç é ê í ó õ ô ú', { $: 'R$' }),
  ro: defineLanguage([QWERTY, QWERTZ], '€', 'ă â î ș ț', LOW_QUOTES),
  sk: defineLanguage([QWERTZ, QWERTY], '€', 'á ä č ď é í ľ ĺ ň ô ó ŕ š ť ú ý ž', LOW_QUOTES),
  sl: defineLanguage([SOUTH_SLAVIC, QWERTZ, QWERTY], '€', 'č ć đ š ž', LOW_QUOTES),
  sq: defineLanguage([ALBANIAN, QWERTY], '€', 'ë ç'),
  sv: defineLanguage([SWEDISH, QWERTY], '€', 'å ä à é ö'),
  sw: defineLanguage([QWERTY], '$'),
  tl: defineLanguage([SPANISH, QWERTY], '₱', 'ñ'),
  tr: defineLanguage([TURKISH_Q, TURKISH_F, QWERTY], '₺', 'â ç ğ ı î ö ş ü û'),
};
