import { createWordTable } from '@/domain/composers/conversion/dictionaryWord';
import { createSortedTable, type SortedTable } from '@/domain/composers/conversion/sortedTable';

import { CHAT_WORDS, COLLOQUIAL_READINGS } from './chineseChatVocabulary';
import {
  createPinyinConnectionMatrix,
  getPinyinContextId,
  NEUTRAL_CONNECTION_COST,
} from './pinyinContextModel';
import { convertProbabilityToCost, readSubtitleProbabilities } from './subtitleFrequencies';
import { writeGeneratedFile } from './writeGeneratedFile';

interface PinyinWord {
  text: string;
  /** Toneless syllables, joined by apostrophes. */
  reading: string;
  probability: number;
}

const MAX_WORD_COUNT = 60_000;
/** Messages resemble dialogue more than the written text that the dictionary was counted on. */
const SUBTITLE_WEIGHT = 0.75;
/** Keeps the traditional characters, which the subtitles mix in, below their simplified forms. */
const MAX_CHARACTER_BOOST = 30;
const CHAT_WORD_PROBABILITY = 4e-5;
/** A secondary reading of a character gets at least this share of the character's probability. */
const MIN_READING_SHARE = 0.002;
const COLLOQUIAL_READING_SHARE = 0.2;
const BASIC_HAN = /^[\u4e00-\u9fff]+$/;
const SYLLABLE_SEQUENCE = /^[a-z]*[aeiouv][a-z]*(?:'[a-z]*[aeiouv][a-z]*)*$/;

function compareProbabilities(first: PinyinWord, second: PinyinWord): number {
  return second.probability - first.probability;
}

function convertToTypedReading(pinyin: string): string {
  return pinyin
    .normalize('NFD')
    .replace(/u\u0308/g, 'v')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ve/g, 'ue')
    .replace(/\bng?\b/g, 'en')
    .replace(/\br\b/g, 'er')
    .replace(/ /g, "'");
}

function readSourceWords(subtitleProbabilities: Map<string, number>): PinyinWord[] {
  const entries = Object.entries<[pinyin: string, frequency: number]>(
    require('@pinyin-pro/data/complete.json'),
  );
  const totalFrequency = entries.reduce((sum, [, [, frequency]]) => sum + frequency, 0);
  return entries
    .filter(([text]) => BASIC_HAN.test(text))
    .map(([text, [pinyin, frequency]]) => {
      const writtenProbability = frequency / totalFrequency;
      const spokenProbability = Math.min(
        subtitleProbabilities.get(text) ?? 0,
        text.length === 1 ? writtenProbability * MAX_CHARACTER_BOOST : 1,
      );
      const probability =
        (1 - SUBTITLE_WEIGHT) * writtenProbability + SUBTITLE_WEIGHT * spokenProbability;
      return { text, reading: pinyin, probability };
    })
    .sort(compareProbabilities)
    .filter((word, rank) => rank < MAX_WORD_COUNT || word.text.length === 1)
    .map((word) => ({ ...word, reading: convertToTypedReading(word.reading) }))
    .filter((word) => SYLLABLE_SEQUENCE.test(word.reading));
}

/** Sums the probabilities of the words in which each character has each reading. */
function sumReadingWeights(words: PinyinWord[]): Map<string, Map<string, number>> {
  const weightsByCharacter = new Map<string, Map<string, number>>();
  for (const { text, reading, probability } of words) {
    reading.split("'").forEach((syllable, index) => {
      const weights = weightsByCharacter.get(text.charAt(index)) ?? new Map<string, number>();
      weights.set(syllable, (weights.get(syllable) ?? 0) + probability);
      weightsByCharacter.set(text.charAt(index), weights);
    });
  }
  return weightsByCharacter;
}

/** The source has at most one reading for a character. The others come from the words that use it. */
function deriveCharacterReadings(
  words: PinyinWord[],
  subtitleProbabilities: Map<string, number>,
): PinyinWord[] {
  const wordsByText = new Map(words.map((word) => [word.text, word]));
  return [...sumReadingWeights(words)].flatMap(([text, weights]) => {
    const sourceWord = wordsByText.get(text);
    const totalWeight = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
    const probability =
      sourceWord?.probability ?? subtitleProbabilities.get(text) ?? totalWeight * MIN_READING_SHARE;
    const colloquialReading = COLLOQUIAL_READINGS[text];
    if (colloquialReading) weights.set(colloquialReading, totalWeight * COLLOQUIAL_READING_SHARE);
    return [...weights]
      .filter(([reading]) => reading !== sourceWord?.reading)
      .map(([reading, weight]) => ({
        text,
        reading,
        probability: probability * Math.max(MIN_READING_SHARE, weight / totalWeight),
      }));
  });
}

/** `words` must be sorted by probability. */
function createChatWords(words: PinyinWord[]): PinyinWord[] {
  const wordsByText = new Map([...words].reverse().map((word) => [word.text, word]));
  return CHAT_WORDS.map((text) => {
    const characterWords = [...text].map((character) => wordsByText.get(character));
    return {
      text,
      reading: characterWords.map((word) => word?.reading).join("'"),
      probability: CHAT_WORD_PROBABILITY + (wordsByText.get(text)?.probability ?? 0),
    };
  });
}

/** Maps the first letters of the syllables to the readings, in the order of `words`. */
function createInitialsTable(words: PinyinWord[]): SortedTable {
  const readingsByInitials = new Map<string, string>();
  for (const reading of new Set(words.map((word) => word.reading))) {
    const initials = reading.replace(/([a-z])[a-z]*'?/g, '$1');
    readingsByInitials.set(initials, `${readingsByInitials.get(initials) ?? ''} ${reading}`);
  }
  return createSortedTable(readingsByInitials);
}

export function generatePinyinDictionary(): void {
  const subtitleProbabilities = readSubtitleProbabilities('chinese');
  const sourceWords = readSourceWords(subtitleProbabilities);
  const generalWords = sourceWords
    .concat(deriveCharacterReadings(sourceWords, subtitleProbabilities))
    .sort(compareProbabilities);
  const words = generalWords
    .filter((word) => !CHAT_WORDS.includes(word.text))
    .concat(createChatWords(generalWords))
    .sort(compareProbabilities);
  writeGeneratedFile('composers/pinyin.json', {
    syllables: [...new Set(words.flatMap((word) => word.reading.split("'")))],
    connectionMatrix: createPinyinConnectionMatrix(),
    readingsByInitials: createInitialsTable(words),
    words: createWordTable(
      words.map(({ text, reading, probability }) => ({
        text,
        reading,
        cost: convertProbabilityToCost(probability) - NEUTRAL_CONNECTION_COST,
        contextId: getPinyinContextId(text),
      })),
    ),
  });
}
