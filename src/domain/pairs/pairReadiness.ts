import type { LanguageModels } from '../models/languageModel';
import { getPairLanguageCodes, type PairLanguages } from './languagePair';

export type PairReadiness = 'ready' | 'missing' | 'downloading' | 'failed';

/** Of the states of the pair's models, the one that needs the user's action takes precedence. */
export function getPairReadiness(languages: PairLanguages, models: LanguageModels): PairReadiness {
  const states = getPairLanguageCodes(languages).map((code) => models[code].state);
  if (states.includes('failed')) return 'failed';
  if (states.includes('notDownloaded')) return 'missing';
  return states.includes('downloading') ? 'downloading' : 'ready';
}
