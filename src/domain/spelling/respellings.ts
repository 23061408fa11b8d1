import { EDIT_COSTS } from './errorModel';
import { restoreIrregularPast } from './irregularVerbs';
import type { Candidate } from './searchCandidates';
import type { SuggestionLanguage } from './spellingLanguages';
import { findListedForms, UNREACHABLE_COST, type WordTrie } from './wordTrie';

type RespellingRule = [pattern: RegExp, replacement: string];

/** Single mistakes that take several edits: a spelling by sound, or a missed spelling rule. */
const RESPELLING_RULES: Partial<Record<SuggestionLanguage, RespellingRule[]>> = {
  de: [
    [/ae/g, 'ä'],
    [/oe/g, 'ö'],
    [/ue/g, 'ü'],
    [/ss/, 'ß'],
    [/ß/, 'ss'],
  ],
  en: [
    [/([^aeiou])y(?=e?s$|ed$|er$|est$)e?/, '$1ie'],
    [/([^aeiou])e(ing|ly|ment|ful)?$/, '$1$2'],
    [/([^aeiou])(ly|ment|ful|less)$/, '$1e$2'],
    [/i$/, 'y'],
    [/^wh/, 'w'],
    [/^w(?!h)/, 'wh'],
    [/fe?s$/, 'ves'],
    [/er(?=s?$)/, 'or'],
    [/e?abl/, 'ibl'],
    [/icly$/, 'ically'],
    [/(sh|ch|c|ss?)i?[ou]n/, 'tion'],
    [/f/, 'ph'],
    [/ph/, 'f'],
    [/ks|cs/, 'x'],
  ],
  es: [
    [/y(?=.)/, 'll'],
    [/ll/, 'y'],
    [/k(?=[ei])/, 'qu'],
  ],
  fr: [
    [/oe/, 'œ'],
    [/f/, 'ph'],
  ],
};

export function findRespellings(
  trie: WordTrie,
  lowercaseWord: string,
  languageCode: SuggestionLanguage,
): Candidate[] {
  const respellings = (RESPELLING_RULES[languageCode] ?? []).map(([pattern, replacement]) =>
    lowercaseWord.replace(pattern, replacement),
  );
  if (languageCode === 'en') respellings.push(restoreIrregularPast(lowercaseWord));

  return respellings
    .filter((word) => word !== lowercaseWord)
    .flatMap((word) => findListedForms(trie, word, languageCode))
    .filter(({ wordCost }) => wordCost < UNREACHABLE_COST)
    .map(({ word, wordCost }) => ({
      word,
      errorCost: EDIT_COSTS.respelling,
      totalCost: EDIT_COSTS.respelling + wordCost,
    }));
}
