import { UNSPACED_LETTER_RANGES } from '@/domain/text/wordSpacing';

import { hasLetters } from './letters';
import { hasSameNumbers } from './numbers';
import type { Template } from './placeholders';

export type TranslationWarning = 'digitsChanged' | 'unchanged';

/** Without spaces to count, four characters are taken to be several words. */
const UNSPACED_WORDS_PATTERN = new RegExp(`[${UNSPACED_LETTER_RANGES}]{4}`);

function normalizeProse({ pieces }: Template): string {
  return pieces.join(' ').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** A single word, such as a name or "OK", is often the same in both languages. */
function hasSeveralWords(prose: string): boolean {
  return prose.split(' ').filter(hasLetters).length > 1 || UNSPACED_WORDS_PATTERN.test(prose);
}

export function findWarnings(source: Template, translation: Template): TranslationWarning[] {
  const sourceProse = normalizeProse(source);
  const translatedProse = normalizeProse(translation);
  if (sourceProse === translatedProse) return hasSeveralWords(sourceProse) ? ['unchanged'] : [];
  return hasSameNumbers(sourceProse, translatedProse) ? [] : ['digitsChanged'];
}
