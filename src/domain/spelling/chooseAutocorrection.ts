import { classifyError, type ErrorKind } from './classifyError';
import type { GetKeyDistance } from './keyDistance';
import { APOSTROPHE, getBareSpelling } from './letters';
import type { Candidate } from './searchCandidates';
import type { SuggestionLanguage } from './spellingLanguages';
import type { GetWholeWordCost } from './wholeWordCost';
import { UNREACHABLE_COST, type ListedForm } from './wordTrie';

export interface AutocorrectionInput {
  lowercaseWord: string;
  /** True for the first word of a sentence, which may also be a name. */
  isCapitalized: boolean;
  /** The list's entries for the typed word. */
  listedForms: readonly ListedForm[];
  /** Best first, without completions. */
  corrections: readonly Candidate[];
  languageCode: SuggestionLanguage;
  getKeyDistance: GetKeyDistance;
  getWholeWordCost: GetWholeWordCost;
}

interface AutocorrectPolicy {
  /** The lead over the runner-up that counts as certain. 20 is odds of about 7 to 1. */
  minMargin: number;
  /** Above this `totalCost`, a correct word that the list lacks is the likelier explanation. */
  maxSlipCost: number;
  /** The same limit for an `other` error, which often is just another inflection. */
  maxMisspellingCost: number;
  /** The share of the whole-word costs that counts. They describe English misspellings. */
  wholeWordWeight: number;
  /** Capitals that grammar requires. Those of names are suggested but never forced. */
  requiredCapital?: RegExp;
}

const DEFAULT_POLICY: AutocorrectPolicy = {
  minMargin: 20,
  maxSlipCost: 220,
  maxMisspellingCost: 130,
  wholeWordWeight: 0,
};

const POLICY_OVERRIDES: Partial<Record<SuggestionLanguage, Partial<AutocorrectPolicy>>> = {
  de: { minMargin: 24, requiredCapital: /^\p{Lu}/u },
  // The English list holds a whole dictionary, so an unlisted word is almost always an error.
  en: {
    minMargin: 22,
    maxSlipCost: 240,
    maxMisspellingCost: 190,
    wholeWordWeight: 0.55,
    requiredCapital: /^I$|^I'/,
  },
  // Many frequent French words are one key apart: le, me, de, se, ce.
  fr: { minMargin: 27, maxSlipCost: 210 },
};

/** On a touch screen, mechanical errors are more frequent than the error model assumes. */
const ERROR_DISCOUNTS: Record<ErrorKind, number> = {
  marks: 29,
  neighborKey: 34,
  transposition: 12,
  doubling: 12,
  other: 0,
};

/** One error, with room for a missing diacritic. */
const MAX_ERROR_COST = 70;
/** About the 1,500 most frequent words. */
export const MAX_SENTENCE_START_COST = 98;
/** Added to `minMargin` for an `other` error. */
const EXTRA_MISSPELLING_MARGIN = 8;
/** The restored form must be over 100 times as frequent as the typed one. */
const MIN_RESTORATION_MARGIN = 40;

/** A listed word changes only into another form of itself: `cant` into `can't`, `i` into `I`. */
function restoreListedWord(
  { lowercaseWord, listedForms, corrections: [best] }: AutocorrectionInput,
  { requiredCapital }: AutocorrectPolicy,
): string | null {
  if (!best) return null;
  if (best.word === listedForms[0]?.word)
    return requiredCapital?.test(best.word) ? best.word : null;

  const typedCost = Math.min(...listedForms.map(({ wordCost }) => wordCost));
  const isRestoration = getBareSpelling(best.word.toLowerCase()) === lowercaseWord;
  const isCertain =
    typedCost < UNREACHABLE_COST && typedCost - best.totalCost >= MIN_RESTORATION_MARGIN;
  return isRestoration && isCertain ? best.word : null;
}

/** A diacritic or an apostrophe takes an extra gesture, so it is deliberate. */
function removesMarks(lowercaseWord: string, word: string): boolean {
  return (
    getBareSpelling(lowercaseWord) === word ||
    (lowercaseWord.includes(APOSTROPHE) && !word.includes(APOSTROPHE))
  );
}

/** An unlisted name is likelier than a typo for a rare word or for another name. */
function isLikelierThanName(
  { word, totalCost, errorCost }: Candidate,
  errorKind: ErrorKind,
  { requiredCapital }: AutocorrectPolicy,
): boolean {
  const isLowercase = word === word.toLowerCase();
  if (errorKind === 'marks') return isLowercase || Boolean(requiredCapital?.test(word));
  return isLowercase && totalCost - errorCost <= MAX_SENTENCE_START_COST;
}

function correctUnlistedWord(
  {
    lowercaseWord,
    isCapitalized,
    corrections,
    getKeyDistance,
    getWholeWordCost,
  }: AutocorrectionInput,
  policy: AutocorrectPolicy,
): string | null {
  const { minMargin, maxSlipCost, maxMisspellingCost, wholeWordWeight } = policy;
  const [best, runnerUp] = corrections
    .map((candidate) => {
      const errorKind = classifyError(lowercaseWord, candidate.word.toLowerCase(), getKeyDistance);
      const wholeWordCost = getWholeWordCost(candidate.word) * wholeWordWeight;
      const score = candidate.totalCost + wholeWordCost - ERROR_DISCOUNTS[errorKind];
      return { ...candidate, errorKind, score };
    })
    .sort((first, second) => first.score - second.score);
  if (!best || best.errorCost > MAX_ERROR_COST || removesMarks(lowercaseWord, best.word))
    return null;

  if (isCapitalized && !isLikelierThanName(best, best.errorKind, policy)) return null;

  const margin = (runnerUp?.score ?? Infinity) - best.score;
  const isCertain =
    best.errorKind === 'other'
      ? best.totalCost <= maxMisspellingCost && margin >= minMargin + EXTRA_MISSPELLING_MARGIN
      : best.totalCost <= maxSlipCost && margin >= minMargin;
  return isCertain ? best.word : null;
}

/** Returns the listed word that should replace the typed one, or null if none is certain. */
export function chooseAutocorrection(input: AutocorrectionInput): string | null {
  const policy = { ...DEFAULT_POLICY, ...POLICY_OVERRIDES[input.languageCode] };
  if (input.listedForms.length > 0) return restoreListedWord(input, policy);
  return input.lowercaseWord.length > 1 ? correctUnlistedWord(input, policy) : null;
}
