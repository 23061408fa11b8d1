import type { SuggestionLanguage } from '@/domain/spelling/spellingLanguages';

import type { IsCorrect } from './dictionary';
import type { WordFrequencies } from './encodeWordTrie';

/**
 * The source lists split words at the apostrophe. A rule joins them again: `template` is applied to
 * each host word, and the result occurs `share` times as often as the host. The shares are
 * model-written estimates.
 */
interface ContractionRule {
  /** `_` stands for the host. */
  template: string;
  hosts: RegExp;
  share: number;
}

const VOWEL_START = /^[aâeéèêhiîoôœuy]/;
const MIN_CONTRACTION_FREQUENCY = 5e-7;

function createElisionRules(shares: Record<string, number>, hosts: RegExp): ContractionRule[] {
  return Object.entries(shares).map(([prefix, share]) => ({
    template: `${prefix}'_`,
    hosts,
    share,
  }));
}

// prettier-ignore
const CONTRACTION_RULES: Partial<Record<SuggestionLanguage, ContractionRule[]>> = {
  en: [
    { template: "_'t", hosts: /^(ain|(are|could|did|do|does|had|has|have|is|must|need|should|was|were|would)n|won)$/, share: 1 },
    { template: "_'t", hosts: /^can$/, share: 0.4 },
    { template: "_'m", hosts: /^i$/, share: 0.25 },
    { template: "_'re", hosts: /^(you|we|they)$/, share: 0.15 },
    { template: "_'ve", hosts: /^(i|you|we|they|could|should|would|must|might)$/, share: 0.04 },
    { template: "_'ll", hosts: /^(i|you|he|she|it|we|they|that|there|who)$/, share: 0.04 },
    { template: "_'d", hosts: /^(i|you|he|she|we|they|who)$/, share: 0.02 },
    { template: "_'s", hosts: /^(he|she|it|that|there|here|what|who|where|how|let)$/, share: 0.3 },
    { template: "_'s", hosts: /^(\w+(one|body|thing)|today|tomorrow|people|children|men|women|mom|dad)$/, share: 0.03 },
  ],
  fr: [
    ...createElisionRules({ l: 0.4, d: 0.15, j: 0.1, n: 0.08, s: 0.08, qu: 0.02, m: 0.03, t: 0.02 }, VOWEL_START),
    ...createElisionRules({ c: 0.7 }, /^(est|était)$/),
    ...createElisionRules({ j: 0.7 }, /^(ai|avais|étais|aime|espère)$/),
    ...createElisionRules({ qu: 0.3, lorsqu: 0.004, puisqu: 0.002 }, /^(ils?|elles?|on|une?|est)$/),
    ...createElisionRules({ jusqu: 0.02 }, /^(à|aux?|ici|où|en)$/),
    ...createElisionRules({ qu: 0.01 }, /^à$/),
  ],
  it: [
    ...createElisionRules({ l: 0.3, un: 0.05, dell: 0.08, all: 0.05, nell: 0.02, dall: 0.02, sull: 0.01 }, VOWEL_START),
    ...createElisionRules({ c: 0.15, cos: 0.02, dov: 0.02, com: 0.01 }, /^(è|era|erano)$/),
  ],
};

/** Keeps only the contractions that the dictionary accepts, which excludes `j'homme`. */
export function createContractions(
  languageCode: SuggestionLanguage,
  frequencies: WordFrequencies,
  isCorrect: IsCorrect,
): WordFrequencies {
  const contractions: WordFrequencies = new Map();
  for (const { template, hosts, share } of CONTRACTION_RULES[languageCode] ?? []) {
    for (const [host, frequency] of frequencies) {
      if (frequency * share < MIN_CONTRACTION_FREQUENCY || !hosts.test(host.toLowerCase()))
        continue;
      const contraction = template.replace('_', host);
      if (isCorrect(contraction)) contractions.set(contraction, frequency * share);
    }
  }
  return contractions;
}
