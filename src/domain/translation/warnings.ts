import { hasSameDigits } from './digits';
import { hasLetters } from './letters';
import type { Template } from './placeholders';

export type TranslationWarning = 'digitsChanged' | 'unchanged';

/** Four characters of Thai, kana or Han, the scripts that put no spaces between words. */
const UNSPACED_WORDS_PATTERN = /[\u0E00-\u0E7F\u3040-\u30FF\u4E00-\u9FFF]{4}/;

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
  return hasSameDigits(sourceProse, translatedProse) ? [] : ['digitsChanged'];
}
