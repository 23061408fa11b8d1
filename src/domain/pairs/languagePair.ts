import type { LanguageCode, SourceLanguage } from '@/constants/languages';

import type { ProLimits } from '../pro/proLimits';

export interface PairLanguages {
  sourceLang: SourceLanguage;
  targetLang: LanguageCode;
}

export type PairSide = 'source' | 'target';

export interface LanguagePair extends PairLanguages {
  id: string;
  position: number;
  /** ISO 8601. */
  createdAt: string;
}

export function hasSameLanguages(first: PairLanguages, second: PairLanguages): boolean {
  return first.sourceLang === second.sourceLang && first.targetLang === second.targetLang;
}

/** The languages whose models the pair is known to need. */
export function getPairLanguageCodes({ sourceLang, targetLang }: PairLanguages): LanguageCode[] {
  return sourceLang === 'auto' ? [targetLang] : [sourceLang, targetLang];
}

/** `pairs` is in position order. The pairs past the limit are read-only. */
export function getUsablePairs(pairs: readonly LanguagePair[], limits: ProLimits): LanguagePair[] {
  return pairs.slice(0, limits.maxPairCount);
}

export function getActivePair(
  pairs: readonly LanguagePair[],
  activePairId: string | null,
  limits: ProLimits,
): LanguagePair | null {
  const usablePairs = getUsablePairs(pairs, limits);
  return usablePairs.find((pair) => pair.id === activePairId) ?? usablePairs[0] ?? null;
}

/** The languages to use when no pair is saved, or null if the user must choose. */
export function getFallbackLanguages(
  phoneLanguage: LanguageCode,
  downloadedLanguages: readonly LanguageCode[],
): PairLanguages | null {
  const targetLang = downloadedLanguages.find((languageCode) => languageCode !== phoneLanguage);
  return targetLang ? { sourceLang: phoneLanguage, targetLang } : null;
}

/** Returns null while the source is `auto` and no other language has been identified. */
export function swapLanguages(
  { sourceLang, targetLang }: PairLanguages,
  identifiedLanguage: SourceLanguage = 'auto',
): PairLanguages | null {
  const newTarget = sourceLang === 'auto' ? identifiedLanguage : sourceLang;
  if (newTarget === 'auto' || newTarget === targetLang) return null;
  return { sourceLang: targetLang, targetLang: newTarget };
}
