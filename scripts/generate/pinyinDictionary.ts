import { createWordTable } from '@/domain/composers/conversion/dictionaryWord';
import { createSortedTable, type SortedTable } from '@/domain/composers/conversion/sortedTable';

import { convertProbabilityToCost, readSubtitleProbabilities } from './subtitleFrequencies';
import { writeGeneratedFile } from './writeGeneratedFile';

interface PinyinWord {
  text: string;
  /** Toneless syllables, joined by apostrophes. */
  reading: string;
  probability: number;
}

const MAX_WORD_COUNT = 60_000;
const MAX_WORD_LENGTH = 5;
/** Messages resemble dialogue more than the news text that the dictionary was counted on. */
const SUBTITLE_WEIGHT = 0.75;
/** A secondary reading of a character gets at least this share of the character's probability. */
const MIN_READING_SHARE = 0.002;
const BASIC_HAN = /^[\u4e00-\u9fff]+$/;
const SYLLABLE_SEQUENCE = /^[a-z]*[aeiouv][a-z]*(?:'[a-z]*[aeiouv][a-z]*)*$/;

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

function readWords(): PinyinWord[] {
  const entries: [string, [string, number]][] = Object.entries(
    require('@pinyin-pro/data/complete.json'),
  );
  const subtitleProbabilities = readSubtitleProbabilities('chinese');
  const totalFrequency = entries.reduce((sum, [, [, frequency]]) => sum + frequency, 0);
  return entries
    .filter(([text]) => text.length <= MAX_WORD_LENGTH && BASIC_HAN.test(text))
    .map(([text, [pinyin, frequency]]) => ({
      text,
      reading: pinyin,
      probability:
        ((1 - SUBTITLE_WEIGHT) * frequency) / totalFrequency +
        SUBTITLE_WEIGHT * (subtitleProbabilities.get(text) ?? 0),
    }))
    .sort((first, second) => second.probability - first.probability)
    .filter((word, rank) => rank < MAX_WORD_COUNT || word.text.length === 1)
    .map((word) => ({ ...word, reading: convertToTypedReading(word.reading) }))
    .filter((word) => SYLLABLE_SEQUENCE.test(word.reading));
}

/** The source has one reading for each character. The others come from the words that contain it. */
function deriveSecondaryReadings(words: PinyinWord[]): PinyinWord[] {
  const weightsByCharacter = new Map<string, Map<string, number>>();
  for (const { text, reading, probability } of words) {
    reading.split("'").forEach((syllable, index) => {
      const weights = weightsByCharacter.get(text.charAt(index)) ?? new Map<string, number>();
      weights.set(syllable, (weights.get(syllable) ?? 0) + probability);
      weightsByCharacter.set(text.charAt(index), weights);
    });
  }
  return words.flatMap(({ text, reading: primaryReading, probability }) => {
    const weights = [...(weightsByCharacter.get(text) ?? [])];
    const totalWeight = weights.reduce((sum, [, weight]) => sum + weight, 0);
    return weights
      .filter(([reading]) => reading !== primaryReading)
      .map(([reading, weight]) => ({
        text,
        reading,
        probability: probability * Math.max(MIN_READING_SHARE, weight / totalWeight),
      }));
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
  const primaryWords = readWords();
  const words = [...primaryWords, ...deriveSecondaryReadings(primaryWords)];
  writeGeneratedFile('composers/pinyin.json', {
    syllables: [...new Set(words.flatMap((word) => word.reading.split("'")))],
    readingsByInitials: createInitialsTable(words),
    words: createWordTable(
      words.map((word) => ({
        ...word,
        cost: convertProbabilityToCost(word.probability),
        contextId: 0,
      })),
    ),
  });
}
