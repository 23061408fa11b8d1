import type { LanguageCode } from '@/constants/languages';

export type ModelState = 'notDownloaded' | 'downloading' | 'downloaded' | 'failed';

export type ModelError = 'downloadFailed' | 'connectionLost' | 'timeout';

export interface LanguageModel {
  langCode: LanguageCode;
  state: ModelState;
  sizeMB: number;
  lastError: ModelError | null;
  /** ISO 8601. */
  updatedAt: string;
}

export type LanguageModels = Readonly<Record<LanguageCode, LanguageModel>>;

export function getMissingLanguages(
  models: LanguageModels,
  languages: readonly LanguageCode[],
): LanguageCode[] {
  return languages.filter((languageCode) => models[languageCode].state !== 'downloaded');
}

/** The built-in language comes last, because a downloaded one shows what the user wants. */
export function getDownloadedLanguages(models: LanguageModels): LanguageCode[] {
  return Object.values(models)
    .filter((model) => model.state === 'downloaded')
    .sort((first, second) => Math.sign(second.sizeMB) - Math.sign(first.sizeMB))
    .map((model) => model.langCode);
}
