import type { SuggestionLanguage } from '@/domain/spelling/spellingLanguages';

import type { IsCorrect } from './dictionary';
import type { WordFrequencies } from './encodeWordTrie';
import { findOffensiveWords } from './offensiveWords';

/**
 * Model-written. A paradigm lists the endings of one stem, separated by spaces, with the base form
 * first. `-` is the empty ending. German has none, since its dictionary is under the GPL alone.
 */
// prettier-ignore
const PARADIGMS: Partial<Record<SuggestionLanguage, string[]>> = {
  es: [
    '- s', '- es', 'o a os as amente',
    'ar o as a amos an é aste ó aron aba abas ábamos aban aré ará aremos arán aría arían e es emos en ara ado ada ados adas ando arse arme arte arlo arla arle arnos',
    'er o es e emos en í iste ió imos ieron ía ías íamos ían eré erá eremos erán ería a as amos an iera ido ida idos idas iendo erse erme erte erlo erla erle',
    'ir o es e imos en í iste ió ieron ía ías íamos ían iré irá iremos irán iría a as amos an iera ido ida idos idas iendo irse irme irte irlo irla irle',
  ],
  fr: [
    '- s', '- e s es ement', 'al ale ales aux', 'if ive ifs ives', 'eux euse euses',
    'er e es ons ez ent é ée és ées ais ait iez aient ant erai eras era erons erez eront erais erait a',
    'ir is it issons issez issent i ie ies issais issait issaient issant isse irai ira iront irait',
    're s - ons ez ent u ue us ues ais ait aient ant e rai ra ront rait it',
  ],
  nl: [
    '- s', '- en', '- e er ere ste', '- je jes', 'en ing ingen',
    'en - t de den d end ende', 'en - t te ten end ende', 'eren eer eert eerde eerden ering',
  ],
  pt: [
    '- s', 'o a os as amente', 'ão ões', 'al ais',
    'ar o a amos am ei ou aram ava avam ará arão aria e em asse arem ado ada ados adas ando',
    'er o e emos em i eu eram ia iam erá erão eria a am esse erem ido ida idos idas endo',
    'ir o e imos em i iu iram ia iam irá irão iria a am isse irem ido ida idos idas indo',
  ],
};

const MIN_STEM_LENGTH = 3;
/** A stem must have this share of a paradigm's forms listed, or the match is a coincidence. */
const MIN_LISTED_SHARE = 0.1;
/** A form that the frequency lists lack is rarer than their last word, and than its listed forms. */
const MAX_INFLECTION_FREQUENCY = 2e-7;
const INFLECTION_FREQUENCY_FACTOR = 0.2;
/** Bounds the size of a list and the time that the dictionary takes. */
const MAX_INFLECTION_COUNT = 30_000;

/** Returns the frequencies of each stem's listed forms. */
function groupByStem(words: WordFrequencies, endings: readonly string[]): Map<string, number[]> {
  const formFrequencies = new Map<string, number[]>();
  for (const [word, frequency] of words) {
    if (word !== word.toLowerCase()) continue;
    for (const ending of endings) {
      if (!word.endsWith(ending) || word.length - ending.length < MIN_STEM_LENGTH) continue;
      const stem = word.slice(0, word.length - ending.length);
      formFrequencies.set(stem, [...(formFrequencies.get(stem) ?? []), frequency]);
    }
  }
  return formFrequencies;
}

/** Returns the unlisted forms of `paradigm`, each with the mean frequency of its stem's forms. */
function proposeInflections(
  words: WordFrequencies,
  paradigm: string,
  offensiveWords: Set<string>,
): [string, number][] {
  const endings = paradigm.split(' ').map((ending) => ending.replace('-', ''));
  return [...groupByStem(words, endings)]
    .filter(([stem]) => words.has(stem + endings[0]) && !offensiveWords.has(stem + endings[0]))
    .filter(([, frequencies]) => frequencies.length / endings.length >= MIN_LISTED_SHARE)
    .flatMap(([stem, frequencies]) => {
      const meanFrequency = frequencies.reduce((sum, value) => sum + value) / endings.length;
      return endings.map((ending): [string, number] => [stem + ending, meanFrequency]);
    })
    .filter(([word]) => !words.has(word));
}

/** Returns the likeliest forms of `words` that the frequency lists lack and the dictionary accepts. */
export function createInflections(
  languageCode: SuggestionLanguage,
  words: WordFrequencies,
  isCorrect: IsCorrect,
): WordFrequencies {
  const offensiveWords = new Set(findOffensiveWords(languageCode, words.keys()));
  const proposals = (PARADIGMS[languageCode] ?? [])
    .flatMap((paradigm) => proposeInflections(words, paradigm, offensiveWords))
    .sort((first, second) => second[1] - first[1]);

  const inflections: WordFrequencies = new Map();
  for (const [word, meanFrequency] of proposals) {
    if (inflections.size === MAX_INFLECTION_COUNT) break;
    if (inflections.has(word) || !isCorrect(word)) continue;
    inflections.set(
      word,
      Math.min(MAX_INFLECTION_FREQUENCY, meanFrequency * INFLECTION_FREQUENCY_FACTOR),
    );
  }
  return inflections;
}
