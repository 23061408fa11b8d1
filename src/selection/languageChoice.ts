import type { SourceLanguage } from '@/constants/languages';
import { swapLanguages, type PairLanguages, type PairSide } from '@/domain/pairs/languagePair';

/**
 * Choosing the language of the other side swaps the pair. An `auto` source cannot be swapped, so
 * the result then has the same language on both sides and needs a new target.
 */
export function applyLanguageChoice(
  languages: PairLanguages,
  side: PairSide,
  language: SourceLanguage,
): PairLanguages {
  if (language === 'auto') return { ...languages, sourceLang: language };

  const chosenLanguages =
    side === 'source'
      ? { ...languages, sourceLang: language }
      : { ...languages, targetLang: language };
  if (chosenLanguages.sourceLang !== chosenLanguages.targetLang) return chosenLanguages;
  return swapLanguages(languages) ?? chosenLanguages;
}
