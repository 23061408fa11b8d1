import dictionary from '@/generated/composers/pinyin.json';

import { parseWords, type LatticeWord } from '../conversion/dictionaryWord';
import { findTableValue } from '../conversion/sortedTable';
import type { PinyinToken } from './pinyinTokens';

/** Makes a word that was typed in full precede a more frequent one that needs more letters. */
const COMPLETION_COST = 35;
/** After another syllable, a syllable without an initial is rare unless an apostrophe marks it. */
const VOWEL_INITIAL = /^[aeo]/;
const VOWEL_INITIAL_COST = 15;

interface WordQuery {
  input: string;
  tokensByIndex: PinyinToken[][];
  /** The limit for each sequence of tokens. */
  maxWordCount: number;
}

/** Returns the readings that start with the letters of each of `tokens`, most frequent first. */
function findCompletedReadings(
  tokens: PinyinToken[],
  readings: string,
  maxCount: number,
): string[] {
  const syllablePatterns = tokens.map(({ letters, isComplete }, index) =>
    isComplete && index < tokens.length - 1 ? letters : `${letters}[a-z]*`,
  );
  const pattern = new RegExp(` (${syllablePatterns.join("'")})(?![a-z])`, 'g');
  const matches: string[] = [];
  while (matches.length < maxCount) {
    const reading = pattern.exec(readings)?.[1];
    if (reading === undefined) break;
    matches.push(reading);
  }
  return matches;
}

function findWordsOfTokens(
  query: WordQuery,
  tokens: PinyinToken[],
  readings: string,
): LatticeWord[] {
  const typedReading = tokens.map((token) => token.letters).join("'");
  const endIndex = tokens[tokens.length - 1]?.endIndex ?? 0;
  const isComplete = tokens.every((token) => token.isComplete);
  const findWords = (reading: string, maxCount: number): LatticeWord[] =>
    parseWords(findTableValue(dictionary.words, reading) ?? '', endIndex, maxCount);

  const exactWords = isComplete ? findWords(typedReading, query.maxWordCount) : [];
  // The last syllable may be unfinished even if it is valid, as hu is in dianhua.
  if (isComplete && endIndex < query.input.length) return exactWords;
  const maxCount = Math.round(Math.sqrt(query.maxWordCount));
  const completedWords = findCompletedReadings(tokens, readings, maxCount)
    .filter((reading) => reading !== typedReading)
    .flatMap((reading) => findWords(reading, maxCount));
  for (const word of completedWords) word.cost += COMPLETION_COST;
  return exactWords.concat(completedWords);
}

/** Returns the dictionary words that match the input from `startIndex`. */
export function findPinyinWords(query: WordQuery, startIndex: number): LatticeWord[] {
  const words: LatticeWord[] = [];
  const visitTokens = (
    tokens: PinyinToken[],
    initials: string,
    index: number,
    cost: number,
  ): void => {
    for (const token of query.tokensByIndex[index] ?? []) {
      const nextInitials = initials + token.letters.charAt(0);
      const readings = findTableValue(dictionary.readingsByInitials, nextInitials);
      if (readings === null) continue;
      const isUnmarkedVowel =
        index > 0 && query.input[index - 1] !== "'" && VOWEL_INITIAL.test(token.letters);
      const nextCost = cost + (isUnmarkedVowel ? VOWEL_INITIAL_COST : 0);
      const nextTokens = [...tokens, token];
      for (const word of readings === '' ? [] : findWordsOfTokens(query, nextTokens, readings)) {
        word.cost += nextCost;
        words.push(word);
      }
      visitTokens(nextTokens, nextInitials, token.endIndex, nextCost);
    }
  };
  visitTokens([], '', startIndex, 0);
  return words;
}
