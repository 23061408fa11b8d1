import type {
  NativeLanguageCandidate,
  TranslatorModule,
} from '@modules/translator/translatorModule';

import { BUILT_IN_LANGUAGE, type LanguageCode } from '@/constants/languages';
import { parseLanguageTag } from '@/domain/languages/languageCodes';
import { TranslationError, type TranslationFailure } from '@/domain/translation/translationError';
import type { Detection, Translator } from '@/domain/translation/translator';

const ENGINE_FAILURE: TranslationFailure = { code: 'engineFailed' };
const WARM_UP_TEXT = 'ok';

/** Discards the engine's own error, because it can quote the message text. */
function mapRejection<Result>(call: Promise<Result>, failure: TranslationFailure): Promise<Result> {
  return call.catch(() => Promise.reject(new TranslationError(failure)));
}

function toDetection(candidates: NativeLanguageCandidate[]): Detection {
  const [bestCandidate] = [...candidates].sort((left, right) => right.confidence - left.confidence);
  if (!bestCandidate || bestCandidate.languageTag === 'und') {
    return { languageCode: 'und', confidence: 0 };
  }
  const { languageTag, confidence } = bestCandidate;
  const isRomanized = languageTag.endsWith('-Latn');
  return {
    languageCode: isRomanized ? languageTag : (parseLanguageTag(languageTag) ?? languageTag),
    confidence,
  };
}

export function createMlKitTranslator(nativeModule: TranslatorModule): Translator {
  async function getDownloadedLanguages(): Promise<LanguageCode[]> {
    const languageTags = await mapRejection(nativeModule.getDownloadedLanguages(), ENGINE_FAILURE);
    const languages = languageTags.flatMap((languageTag) => parseLanguageTag(languageTag) ?? []);
    return [...new Set<LanguageCode>([BUILT_IN_LANGUAGE, ...languages])];
  }

  async function translate(
    text: string,
    source: LanguageCode,
    target: LanguageCode,
  ): Promise<string> {
    try {
      return await nativeModule.translate(text, source, target);
    } catch {
      const downloadedLanguages = await getDownloadedLanguages();
      const languages = [source, target].filter((code) => !downloadedLanguages.includes(code));
      throw new TranslationError(
        languages.length > 0 ? { code: 'modelMissing', languages } : ENGINE_FAILURE,
      );
    }
  }

  return {
    attribution: 'Google Translate',
    modelSizeMB: 30,
    translate,
    getDownloadedLanguages,
    detect: async (text) =>
      toDetection(await mapRejection(nativeModule.identifyLanguages(text), ENGINE_FAILURE)),
    download: (language) =>
      mapRejection(nativeModule.downloadModel(language), { code: 'downloadFailed', language }),
    remove: (language) => mapRejection(nativeModule.deleteModel(language), ENGINE_FAILURE),
    // ML Kit loads a pair's models at its first translation, and has no call that only loads them.
    async loadModels(source, target) {
      await translate(WARM_UP_TEXT, source, target);
    },
  };
}
