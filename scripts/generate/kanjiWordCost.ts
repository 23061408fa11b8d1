import type { IpadicEntry } from './ipadic';
import { convertProbabilityToCost } from './subtitleFrequencies';

/** Scales IPADIC's word and connection costs to the unit of `convertProbabilityToCost`. */
export const IPADIC_COST_SCALE = 0.01;

/**
 * IPADIC's costs choose among analyses of written text, so they say little about which homophone is
 * meant. These weights mix them with word frequencies. They were fitted to everyday phrases.
 */
const WEIGHTS = {
  ipadicCost: 0.8,
  contentWord: -50,
  functionWord: 15,
  unlistedWord: 135,
  /** The frequency of a single kana is mostly that of the endings which contain it. */
  minSingleKanaStem: 65,
  functionWordInKanji: 30,
  inflectedWordInKanji: -5,
  listedProperNoun: -25,
  affix: 15,
  /** These short words, such as あ, would otherwise start any sentence. */
  shortInterjection: 25,
  numeral: 10,
  katakana: 15,
  shortKatakana: 30,
};

const COMPOUND_SHARE = 0.2;
const FUNCTION_WORD = /^(?:助詞|助動詞|(?:動詞|形容詞),(?:非自立|接尾)|名詞,(?:非自立|特殊))/;
const KANJI = /[一-龠々]/;
const KATAKANA = /[ァ-ヶ]/;

export function isFunctionWord(entry: IpadicEntry): boolean {
  return FUNCTION_WORD.test(entry.partOfSpeech);
}

export function hasKanji(entry: IpadicEntry): boolean {
  return KANJI.test(entry.text);
}

/** The subtitle list counts most inflected words by their stem, such as 食べ for 食べる. */
function getStem(entry: IpadicEntry): string {
  return entry.inflectionType === '*' ? entry.text : entry.lemma.slice(0, -1);
}

/** Returns 0 for a word that is not in `probabilities`. */
export function getWordProbability(entry: IpadicEntry, probabilities: Map<string, number>): number {
  const isCompoundNoun =
    /^[一-龠]{3}$/.test(entry.text) && !entry.partOfSpeech.includes('固有名詞');
  // The list splits a compound such as 金曜日 before its suffix.
  const baseProbability = isCompoundNoun ? (probabilities.get(entry.text.slice(0, 2)) ?? 0) : 0;
  return Math.max(
    probabilities.get(getStem(entry)) ?? 0,
    probabilities.get(entry.lemma) ?? 0,
    baseProbability * COMPOUND_SHARE,
  );
}

export function calculateWordCost(entry: IpadicEntry, probability: number): number {
  const { text, partOfSpeech } = entry;
  const ipadicCost = entry.cost * IPADIC_COST_SCALE;
  const isKatakana = KATAKANA.test(text);
  if (isFunctionWord(entry) && !hasKanji(entry) && !isKatakana) {
    return ipadicCost + WEIGHTS.functionWord;
  }

  const frequencyCost = Math.max(
    probability > 0 ? convertProbabilityToCost(probability) : WEIGHTS.unlistedWord,
    !hasKanji(entry) && getStem(entry).length === 1 ? WEIGHTS.minSingleKanaStem : 0,
  );
  const features: [isPresent: boolean, weight: number][] = [
    [isFunctionWord(entry), WEIGHTS.functionWordInKanji],
    [hasKanji(entry) && entry.inflectionType !== '*', WEIGHTS.inflectedWordInKanji],
    [probability > 0 && partOfSpeech.includes('固有名詞'), WEIGHTS.listedProperNoun],
    [/接尾|接頭/.test(partOfSpeech), WEIGHTS.affix],
    [partOfSpeech.startsWith('名詞,数'), WEIGHTS.numeral],
    [
      /^(?:感動詞|フィラー|接続詞)/.test(partOfSpeech) && text.length <= 2,
      WEIGHTS.shortInterjection,
    ],
    [isKatakana, WEIGHTS.katakana],
    [isKatakana && text.length <= 2, WEIGHTS.shortKatakana],
  ];
  return features.reduce(
    (cost, [isPresent, weight]) => cost + (isPresent ? weight : 0),
    ipadicCost * WEIGHTS.ipadicCost + frequencyCost + WEIGHTS.contentWord,
  );
}
