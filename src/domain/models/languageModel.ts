import { BUILT_IN_LANGUAGE, type LanguageCode } from '@/constants/languages';

export type ModelState = 'notDownloaded' | 'downloading' | 'downloaded' | 'failed';

export type ModelError = 'downloadFailed' | 'connectionLost' | 'timeout';

export type ModelReadiness = 'ready' | 'missing' | 'downloading' | 'failed';

export interface LanguageModel {
  langCode: LanguageCode;
  state: ModelState;
  sizeMB: number;
  lastError: ModelError | null;
  /** ISO 8601. */
  updatedAt: string;
}

export type LanguageModels = Readonly<Record<LanguageCode, LanguageModel>>;

function isBuiltIn(model: LanguageModel): boolean {
  return model.langCode === BUILT_IN_LANGUAGE;
}

export function getMissingLanguages(
  models: LanguageModels,
  languages: readonly LanguageCode[],
): LanguageCode[] {
  return languages.filter((languageCode) => models[languageCode].state !== 'downloaded');
}

/** The combined state of the models of `languages`. One that needs the user's action prevails. */
export function getModelReadiness(
  models: LanguageModels,
  languages: readonly LanguageCode[],
): ModelReadiness {
  const states = languages.map((languageCode) => models[languageCode].state);
  if (states.includes('failed')) return 'failed';
  if (states.includes('notDownloaded')) return 'missing';
  return states.includes('downloading') ? 'downloading' : 'ready';
}

/** The built-in language comes last, because the user chose the others. */
export function getDownloadedLanguages(models: LanguageModels): LanguageCode[] {
  return Object.values(models)
    .filter((model) => model.state === 'downloaded')
    .sort((first, second) => Number(isBuiltIn(first)) - Number(isBuiltIn(second)))
    .map((model) => model.langCode);
}
