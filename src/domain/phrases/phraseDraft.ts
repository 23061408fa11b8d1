import { MAX_CATEGORY_LENGTH, MAX_PHRASE_LENGTH } from '@/constants/limits';

import { exceedsLength } from '../text/graphemes';
import { cleanCategory, getCategoryKey } from './categories';
import type { Phrase } from './phrase';

export type PhraseDraft = Pick<Phrase, 'text' | 'category'>;

export interface PhraseErrors {
  text?: 'textEmpty' | 'textTooLong';
  category?: 'categoryTooLong';
}

export function cleanPhraseText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Returns the values to store. A category that `otherPhrases` already has takes their spelling. */
export function cleanPhraseDraft(draft: PhraseDraft, otherPhrases: readonly Phrase[]): PhraseDraft {
  const categoryKey = getCategoryKey(draft.category);
  const sibling = otherPhrases.find((phrase) => getCategoryKey(phrase.category) === categoryKey);
  return {
    text: cleanPhraseText(draft.text),
    category: cleanCategory((sibling ?? draft).category),
  };
}

export function findPhraseErrors(draft: PhraseDraft): PhraseErrors {
  const errors: PhraseErrors = {};
  const text = cleanPhraseText(draft.text);
  if (text === '') errors.text = 'textEmpty';
  if (exceedsLength(text, MAX_PHRASE_LENGTH)) errors.text = 'textTooLong';
  if (exceedsLength(cleanCategory(draft.category), MAX_CATEGORY_LENGTH)) {
    errors.category = 'categoryTooLong';
  }
  return errors;
}
