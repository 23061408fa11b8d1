import { convertToKatakana } from '../../text/kana';
import type { Candidate, Composer } from '../composer';
import type { LatticeWord } from '../conversion/dictionaryWord';
import { selectCloseTexts } from '../conversion/searchLattice';
import { selectCandidates } from '../conversion/selectCandidates';
import {
  convertDoubledNRomaji,
  convertRomaji,
  flushFinalN,
  splitPendingLetters,
} from './convertRomaji';
import { convertKana, findLeadingWords, predictWords } from './kanjiLookup';

/** Bounds the time of one lookup. Later kana stay in `remainingInput`. */
const MAX_KANA_COUNT = 30;
const MAX_SENTENCE_COUNT = 4;
const SENTENCE_COST_MARGIN = 35;
const PHRASE_COST_MARGIN = 70;
const MAX_PHRASE_WORD_COUNT = 4;
const HIRAGANA_WORD = /^[ぁ-ゔー]+$/;

function createCandidates(texts: string[], remainingInput = ''): Candidate[] {
  return texts.map((text) => ({ text, remainingInput }));
}

/** Converts the first word with its endings and particles, so that a sentence can be fixed in parts. */
function getFirstPhraseCandidates(kana: string, words: LatticeWord[]): Candidate[] {
  const firstWords = words.slice(0, MAX_PHRASE_WORD_COUNT);
  const nextPhraseIndex = firstWords.findIndex(
    (word, index) => index > 0 && !HIRAGANA_WORD.test(word.text),
  );
  const endIndex = firstWords.at(nextPhraseIndex > 0 ? nextPhraseIndex - 1 : -1)?.endIndex ?? 0;
  const { sentences } = convertKana(kana.slice(0, endIndex));
  return createCandidates(selectCloseTexts(sentences, PHRASE_COST_MARGIN), kana.slice(endIndex));
}

/** Returns the words for the other reading of `nn` before a vowel, such as 店員 for `tennin`. */
function getDoubledNTexts(input: string): string[] {
  if (input.length > MAX_KANA_COUNT || !/nn[aiueo]/i.test(input)) return [];
  const kana = convertDoubledNRomaji(input);
  return findLeadingWords(kana, MAX_SENTENCE_COUNT)
    .filter((word) => word.endIndex === kana.length)
    .map((word) => word.text);
}

function getCandidates(input: string, maxCount: number): Candidate[] {
  if (input === '') return [];
  const composingText = convertRomaji(input);
  const kana = flushFinalN(composingText);
  const [completeKana, pendingLetters] = splitPendingLetters(kana);
  const convertedKana = completeKana.slice(0, MAX_KANA_COUNT);
  const { sentences, bestWords } = convertKana(convertedKana);
  const sentenceTexts = selectCloseTexts(sentences, SENTENCE_COST_MARGIN);
  const conversions = [
    ...createCandidates(
      sentenceTexts.slice(0, MAX_SENTENCE_COUNT),
      kana.slice(convertedKana.length),
    ),
    ...createCandidates(getDoubledNTexts(input)),
  ];
  const predictions = createCandidates(predictWords(composingText));
  const bestCandidates =
    pendingLetters === '' ? [...conversions, ...predictions] : [...predictions, ...conversions];
  const plainKana = createCandidates([kana, convertToKatakana(kana)]);
  const leadingWords = findLeadingWords(kana, maxCount).map(({ text, endIndex }) => ({
    text,
    remainingInput: kana.slice(endIndex),
  }));
  return selectCandidates(
    [
      ...bestCandidates.slice(0, Math.max(1, maxCount - plainKana.length)),
      ...plainKana,
      ...leadingWords.filter(({ remainingInput }) => remainingInput === ''),
      ...getFirstPhraseCandidates(kana, bestWords),
      ...leadingWords,
    ],
    maxCount,
  );
}

/** After a Backspace or a partial selection, the input holds kana in place of their keys. */
export const romajiComposer: Composer = {
  acceptsKey: (_input, key) => /^[a-zー]$/i.test(key),
  getComposingText: convertRomaji,
  getCommitText: (input) => flushFinalN(convertRomaji(input)),
  deleteLastKey: (input) => convertRomaji(input).slice(0, -1),
  getCandidates,
};
