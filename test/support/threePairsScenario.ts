import type { Scenario } from '../../dev/scenario';

export const PRO_WITH_THREE_PAIRS: Scenario = {
  purchaseState: 'active',
  downloadedLanguages: ['es', 'fr', 'de'],
  pairs: [
    ['en', 'es'],
    ['en', 'fr'],
    ['en', 'de'],
  ],
};
