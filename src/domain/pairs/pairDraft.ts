import type { LanguageCode, SourceLanguage } from '@/constants/languages';

import { hasSameLanguages, type LanguagePair, type PairLanguages } from './languagePair';

export interface PairDraft {
  /** Null for a new pair. */
  id: string | null;
  sourceLang: SourceLanguage;
  targetLang: LanguageCode | null;
}

type PairError = 'targetMissing' | 'sameLanguage' | 'duplicate';

export type PairValidation = { languages: PairLanguages } | { error: PairError };

export function validatePairDraft(
  { id, sourceLang, targetLang }: PairDraft,
  savedPairs: readonly LanguagePair[],
): PairValidation {
  if (targetLang === null) return { error: 'targetMissing' };
  if (sourceLang === targetLang) return { error: 'sameLanguage' };
  const languages = { sourceLang, targetLang };
  const isDuplicate = savedPairs.some(
    (pair) => pair.id !== id && hasSameLanguages(pair, languages),
  );
  return isDuplicate ? { error: 'duplicate' } : { languages };
}
