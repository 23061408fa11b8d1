import {
  encodeConnectionCost,
  type ConnectionMatrix,
} from '@/domain/composers/conversion/connectionMatrix';

import { getWordClass, WORD_CLASSES, type WordClass } from './chineseWordClasses';

type CostAdjustments = Partial<Record<WordClass, number>>;

// In the unit of `convertProbabilityToCost`: 10 is a factor of e.
const TYPICAL = -25;
const LIKELY = -12.5;
const UNLIKELY = 15;
const UNGRAMMATICAL = 30;

/** The search needs non-negative connection costs, so this much of each word's cost moves there. */
export const NEUTRAL_CONNECTION_COST = -TYPICAL;

/** For a pair of classes that `ADJUSTMENTS_BY_PREVIOUS_CLASS` does not list. */
const DEFAULT_ADJUSTMENTS: CostAdjustments = {
  boundCharacter: UNLIKELY,
  measure: UNLIKELY,
  complementMarker: UNLIKELY,
};

/** How the probability of each class changes after a word of another class. */
// prettier-ignore
const ADJUSTMENTS_BY_PREVIOUS_CLASS: Partial<Record<WordClass, CostAdjustments>> = {
  boundary: { boundCharacter: 0, measure: 0, complementMarker: 0 },
  pronoun: { adverb: LIKELY, only: LIKELY, modal: LIKELY, verb: LIKELY, copula: LIKELY, preposition: LIKELY, otherWord: LIKELY },
  determiner: { measure: TYPICAL, only: LIKELY, copula: LIKELY, noun: LIKELY },
  numeral: { measure: TYPICAL, only: TYPICAL, numeral: TYPICAL },
  measure: { noun: TYPICAL, interrogative: UNLIKELY },
  modifier: { noun: TYPICAL, copula: UNLIKELY, interrogative: UNLIKELY, degree: UNLIKELY },
  degree: { adjective: TYPICAL, modal: LIKELY, adverb: UNLIKELY, noun: UNLIKELY, boundary: UNLIKELY },
  adverb: { verb: LIKELY, complement: LIKELY, otherWord: LIKELY, modal: LIKELY, adjective: LIKELY, interrogative: UNLIKELY, noun: UNLIKELY, aspect: UNGRAMMATICAL },
  only: { verb: LIKELY, modal: TYPICAL, noun: LIKELY },
  modal: { verb: TYPICAL, otherWord: LIKELY },
  preposition: { otherWord: LIKELY, noun: LIKELY, pronoun: LIKELY, determiner: LIKELY, modifier: LIKELY, aspect: UNLIKELY, preposition: UNLIKELY },
  verb: { aspect: LIKELY, complement: LIKELY, complementMarker: TYPICAL, noun: LIKELY, modifier: LIKELY, measure: 0 },
  complement: { aspect: LIKELY },
  adjective: { aspect: TYPICAL, finalParticle: LIKELY, boundary: LIKELY, complementMarker: 0 },
  otherWord: { aspect: LIKELY },
  noun: { locative: LIKELY },
  complementMarker: { degree: TYPICAL, adjective: TYPICAL, boundary: UNGRAMMATICAL, noun: UNGRAMMATICAL, otherWord: UNLIKELY, finalParticle: UNGRAMMATICAL, pronoun: UNLIKELY },
};

function getCostAdjustment(previousClass: WordClass, nextClass: WordClass): number {
  // A final particle rarely has a word after it, which tells 把 from 吧 and 妈 from 吗.
  if (previousClass === 'finalParticle') return nextClass === 'boundary' ? 0 : UNGRAMMATICAL;
  return (
    ADJUSTMENTS_BY_PREVIOUS_CLASS[previousClass]?.[nextClass] ?? DEFAULT_ADJUSTMENTS[nextClass] ?? 0
  );
}

export function getPinyinContextId(text: string): number {
  return WORD_CLASSES.indexOf(getWordClass(text));
}

export function createPinyinConnectionMatrix(): ConnectionMatrix {
  const cells = WORD_CLASSES.flatMap((previousClass) =>
    WORD_CLASSES.map((nextClass) =>
      encodeConnectionCost(NEUTRAL_CONNECTION_COST + getCostAdjustment(previousClass, nextClass)),
    ),
  );
  return { size: WORD_CLASSES.length, cells: cells.join('') };
}
