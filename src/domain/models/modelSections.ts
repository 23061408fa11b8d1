import type { LanguageCode } from '@/constants/languages';

import type { LanguageModel, LanguageModels } from './languageModel';

const SECTION_KINDS = ['requested', 'downloaded', 'available'] as const;

type ModelSectionKind = (typeof SECTION_KINDS)[number];

export interface ModelSection {
  kind: ModelSectionKind;
  models: LanguageModel[];
}

/**
 * Keeps the order of `languages` and omits empty sections. A requested language stays in the first
 * section after its download, so that the user sees it finish.
 */
export function getModelSections(
  models: LanguageModels,
  languages: readonly LanguageCode[],
  requestedLanguages: readonly LanguageCode[],
): ModelSection[] {
  function getSectionKind({ langCode, state }: LanguageModel): ModelSectionKind {
    if (requestedLanguages.includes(langCode)) return 'requested';
    return state === 'downloaded' ? 'downloaded' : 'available';
  }

  const listedModels = languages.map((languageCode) => models[languageCode]);
  return SECTION_KINDS.map((kind) => ({
    kind,
    models: listedModels.filter((model) => getSectionKind(model) === kind),
  })).filter((section) => section.models.length > 0);
}
