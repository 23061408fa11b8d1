import { LANGUAGE_CODES } from '@/constants/languages';

import {
  getDownloadedLanguages,
  getModelReadiness,
  type LanguageModels,
  type ModelState,
} from './languageModel';
import { getModelSections } from './modelSections';
import { parseLanguageList } from './modelsRoute';

const STATES: Record<string, ModelState> = {
  en: 'downloaded',
  es: 'downloaded',
  fr: 'downloading',
  de: 'failed',
};
const MODELS = Object.fromEntries(
  LANGUAGE_CODES.map((langCode) => [
    langCode,
    { langCode, state: STATES[langCode] ?? 'notDownloaded', sizeMB: langCode === 'en' ? 0 : 30 },
  ]),
) as LanguageModels;

test('parseLanguageList keeps only supported languages', () => {
  expect(parseLanguageList('ES, pt-BR,xx,,constructor')).toEqual(['es', 'pt']);
});

test('getModelSections lists each language once, the requested ones first', () => {
  const sections = getModelSections(MODELS, ['en', 'fr', 'de', 'es'], ['es']);

  expect(sections.map(({ kind, models }) => [kind, models.map((model) => model.langCode)])).toEqual(
    [
      ['requested', ['es']],
      ['downloaded', ['en']],
      ['available', ['fr', 'de']],
    ],
  );
});

test('getDownloadedLanguages puts the built-in language last', () => {
  expect(getDownloadedLanguages(MODELS)).toEqual(['es', 'en']);
});

test.each([
  [['es'], 'ready'],
  [['en', 'fr'], 'downloading'],
  [['fr', 'it'], 'missing'],
  [['it', 'de'], 'failed'],
] as const)('the readiness of %j is %s', (languages, expectedReadiness) => {
  expect(getModelReadiness(MODELS, languages)).toBe(expectedReadiness);
});
