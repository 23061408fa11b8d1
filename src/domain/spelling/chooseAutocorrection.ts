import { APOSTROPHE, getBareSpelling } from './letters';
import type { Candidate } from './searchCandidates';
import type { SuggestionLanguage } from './spellingLanguages';

interface AutocorrectionInput {
  lowercaseWord: string;
  isKnownWord: boolean;
  /** Best first, without completions. */
  corrections: readonly Candidate[];
  languageCode: SuggestionLanguage;
}

export const T = { margin: 15, known: 45, total: 200, error: 60, perLetter: 5 };

const REQUIRED_CAPITALS: Partial<Record<SuggestionLanguage, RegExp>> = {
  en: /^I($|')/,
  de: /^\p{Lu}\p{Ll}/u,
};

export function chooseAutocorrection({
  lowercaseWord,
  isKnownWord,
  corrections,
  languageCode,
}: AutocorrectionInput): string | null {
  const [best] = corrections;
  if (!best) return null;
  const exact = corrections.find((c) => c.errorCost === 0);
  if (isKnownWord) {
    const restored = corrections.find(
      (c) => c.errorCost > 0 && getBareSpelling(c.word.toLowerCase()) === lowercaseWord,
    );
    if (restored && exact && exact.totalCost - restored.totalCost >= T.known) return restored.word;
    return exact &&
      REQUIRED_CAPITALS[languageCode]?.test(exact.word) &&
      !corrections.some((c) => c.word === lowercaseWord)
      ? exact.word
      : null;
  }
  if (lowercaseWord.length < 2) return null;
  if (lowercaseWord.includes(APOSTROPHE) && !best.word.includes(APOSTROPHE)) return null;
  const runnerUp = corrections.find((c) => c.word.toLowerCase() !== best.word.toLowerCase());
  if (runnerUp && runnerUp.totalCost - best.totalCost < T.margin) return null;
  if (best.totalCost > T.total || best.errorCost > T.error) return null;
  return best.word;
}
