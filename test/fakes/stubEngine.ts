import { LANGUAGE_CODES, type LanguageCode } from '@/constants/languages';
import type { MessageTranslator } from '@/domain/translation/translateMessage';
import type { Detection } from '@/domain/translation/translator';

interface StubEngineOptions {
  translateText?: (text: string, targetLang: LanguageCode) => string | Promise<string>;
  detection?: Detection;
  downloadedLanguages?: readonly LanguageCode[];
}

export interface StubEngine extends MessageTranslator {
  translatedTexts: string[];
  detectedTexts: string[];
}

/** An engine whose output the caller defines, and which records the text that it receives. */
export function createStubEngine({
  translateText = (text, targetLang) => `[${targetLang}] ${text}`,
  detection = { languageCode: 'und', confidence: 0 },
  downloadedLanguages = LANGUAGE_CODES,
}: StubEngineOptions = {}): StubEngine {
  const translatedTexts: string[] = [];
  const detectedTexts: string[] = [];
  return {
    translatedTexts,
    detectedTexts,
    async translate(text, _sourceLang, targetLang) {
      translatedTexts.push(text);
      return translateText(text, targetLang);
    },
    async detect(text) {
      detectedTexts.push(text);
      return detection;
    },
    getDownloadedLanguages: async () => [...downloadedLanguages],
  };
}
