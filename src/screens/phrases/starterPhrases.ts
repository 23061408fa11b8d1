import type { TFunction } from 'i18next';

import type { PhraseDraft } from '@/domain/phrases/phraseDraft';

const STARTER_KEYS = [
  ['greetings', ['goodMorning', 'howAreYou', 'thankYou']],
  ['travel', ['onMyWay', 'howMuch', 'whereToMeet']],
  ['work', ['callBack', 'runningLate', 'sendDetails']],
] as const;

/** The starter set in the UI language. */
export function getStarterPhrases(t: TFunction): PhraseDraft[] {
  return STARTER_KEYS.flatMap(([categoryKey, textKeys]) =>
    textKeys.map((textKey) => ({
      text: t(`phrases.starter.${textKey}`),
      category: t(`phrases.starter.${categoryKey}`),
    })),
  );
}
