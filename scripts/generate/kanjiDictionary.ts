import { createWordTable } from '@/domain/composers/conversion/dictionaryWord';
import { convertToHiragana } from '@/domain/text/kana';

import { readIpadicEntries, type IpadicEntry } from './ipadic';
import { createContextModel } from './kanjiContextModel';
import { calculateWordCost, getWordProbability, hasKanji, isFunctionWord } from './kanjiWordCost';
import { readSubtitleProbabilities } from './subtitleFrequencies';
import { writeGeneratedFile } from './writeGeneratedFile';

interface KanjiWord extends IpadicEntry {
  probability: number;
}

const MIN_PREDICTED_READING_LENGTH = 3;
const COMMON_NOUN_CONTEXT_ID = 1285;
const TYPICAL_NOUN_COST = 5000;
/** IPADIC's training made one reading of a word cheap and its other readings arbitrarily costly. */
const MAX_READING_COST_GAP = 3500;
/** The limits on IPADIC's cost for words that are not in the subtitle list. */
const MAX_UNLISTED_COST = { properNoun: 7700, katakana: 5000, other: 9000 };

const TYPEABLE_READING = /^[ぁ-ゔー]+$/;
const JAPANESE_TEXT = /^[ぁ-ヶー一-龠々]+$/;
const LOANWORD = /^[ァ-ヴ][ァ-ヴー]{2,}$/;
const ARCHAIC_INFLECTION = /文語|[上下]二|四段|ラ変|体言接続特殊２|仮定縮約２|未然ヌ|命令ｙｏ/;
/** Forms that are rare enough to be left out for a word that is itself rare. */
const MINOR_INFLECTION = /命令|縮約|特殊|ガル|ゴザイ|体言接続|未然ウ|仮定/;

function readJoyoKanji(): Set<string> {
  const { main } = require('cldr-misc-full/main/ja/characters.json');
  return new Set<string>(main.ja.characters.exemplarCharacters);
}

/** IPADIC dates from 2007. Emoji keywords and subtitles supply newer loanwords, such as スマホ. */
function createLoanwordEntries(knownTexts: Set<string>, subtitleWords: string[]): IpadicEntry[] {
  const { annotations } = require('cldr-annotations-full/annotations/ja/annotations.json');
  const keywords = Object.values<{ default?: string[] }>(annotations.annotations).flatMap(
    (annotation) => annotation.default ?? [],
  );
  return [...new Set([...keywords, ...subtitleWords])]
    .filter((text) => LOANWORD.test(text) && !knownTexts.has(text))
    .map((text) => ({
      text,
      lemma: text,
      reading: convertToHiragana(text),
      partOfSpeech: '名詞,一般,*',
      inflectionType: '*',
      inflectedForm: '*',
      contextId: COMMON_NOUN_CONTEXT_ID,
      cost: TYPICAL_NOUN_COST,
    }));
}

function limitReadingCosts(entries: IpadicEntry[]): IpadicEntry[] {
  const lowestCosts = new Map<string, number>();
  for (const { text, contextId, cost } of entries) {
    lowestCosts.set(text + contextId, Math.min(cost, lowestCosts.get(text + contextId) ?? cost));
  }
  return entries.map((entry) => {
    const lowestCost = lowestCosts.get(entry.text + entry.contextId) ?? entry.cost;
    return { ...entry, cost: Math.min(entry.cost, lowestCost + MAX_READING_COST_GAP) };
  });
}

function isUnlistedWordKept(entry: IpadicEntry, joyoKanji: Set<string>): boolean {
  const { text, partOfSpeech, cost } = entry;
  if (isFunctionWord(entry)) return true;
  if (text.length === 1 && joyoKanji.has(text)) return true;
  if (MINOR_INFLECTION.test(entry.inflectedForm)) return false;
  if (partOfSpeech.includes('固有名詞'))
    return cost <= MAX_UNLISTED_COST.properNoun && !partOfSpeech.includes('組織');
  if (LOANWORD.test(text)) return cost <= MAX_UNLISTED_COST.katakana;
  if (!hasKanji(entry)) return entry.inflectionType === '*' && cost <= MAX_UNLISTED_COST.other;
  return (
    [...text].every((character) => joyoKanji.has(character)) && cost <= MAX_UNLISTED_COST.other
  );
}

function selectWords(): KanjiWord[] {
  const probabilities = readSubtitleProbabilities('japanese');
  const joyoKanji = readJoyoKanji();
  const ipadicEntries = readIpadicEntries().filter(
    ({ text, reading, inflectionType, inflectedForm }) =>
      JAPANESE_TEXT.test(text) &&
      TYPEABLE_READING.test(reading) &&
      !ARCHAIC_INFLECTION.test(inflectionType + inflectedForm),
  );
  const knownTexts = new Set(ipadicEntries.map((entry) => entry.text));
  const loanwordEntries = createLoanwordEntries(knownTexts, [...probabilities.keys()]);
  const keptEntries = [...ipadicEntries, ...loanwordEntries].filter(
    (entry) => getWordProbability(entry, probabilities) > 0 || isUnlistedWordKept(entry, joyoKanji),
  );
  return limitReadingCosts(keptEntries).map((entry) => {
    const probability = getWordProbability(entry, probabilities);
    return { ...entry, probability, cost: calculateWordCost(entry, probability) };
  });
}

function isPredictedWord(word: KanjiWord): boolean {
  return (
    word.probability > 0 &&
    word.text === word.lemma &&
    word.reading.length >= MIN_PREDICTED_READING_LENGTH &&
    !isFunctionWord(word) &&
    !word.partOfSpeech.includes('人名')
  );
}

export function generateKanjiDictionary(): void {
  const words = selectWords();
  const { matrix, getContextIndex, getWordCostOffset } = createContextModel(
    words.map((word) => word.contextId),
  );
  writeGeneratedFile('composers/kanji.json', {
    nounContextId: getContextIndex(COMMON_NOUN_CONTEXT_ID),
    connectionMatrix: matrix,
    predictions: createWordTable(
      words.filter(isPredictedWord).map((word) => ({ ...word, contextId: 0 })),
    ),
    words: createWordTable(
      words.map(({ text, reading, cost, contextId }) => ({
        text,
        reading,
        cost: cost + getWordCostOffset(contextId),
        contextId: getContextIndex(contextId),
      })),
    ),
  });
}
