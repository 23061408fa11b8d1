const LETTER_PATTERN = /\p{L}/u;
/** The Hebrew and Arabic blocks, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff]/;

/** The direction of the first letter, which decides that of a paragraph. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const [firstLetter = ''] = LETTER_PATTERN.exec(text) ?? [];
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
