import { BUILT_IN_LANGUAGE, type LanguageCode } from '@/constants/languages';
import { TranslationError } from '@/domain/translation/translationError';
import type { Detection, Translator } from '@/domain/translation/translator';
import { waitForDelay } from '@test/fakes/emitter';

/** The first match identifies a text. */
const DETECTION_PATTERNS: readonly [languageCode: string, pattern: RegExp][] = [
  ['ja', /[\u3040-\u30ff]/],
  ['zh', /[\u4e00-\u9fff]/],
  ['ko', /[\uac00-\ud7af]/],
  ['ru', /[\u0400-\u04ff]/],
  ['he', /[\u0590-\u05ff]/],
  ['ar', /[\u0600-\u06ff]/],
  ['hi', /[\u0900-\u097f]/],
  ['es', /[¿¡ñ]|\b(el|los|las|gracias|buenos|vemos|estoy)\b/i],
  ['fr', /\b(bonjour|merci|je|vous|suis|les)\b/i],
  ['de', /\b(und|ich|danke|guten|nicht)\b/i],
  ['en', /\b(the|you|good|morning|is|am|will|thank|how|where|see)\b/i],
];

export class FakeTranslator implements Translator {
  readonly attribution = 'Google Translate';
  readonly modelSizeMB = 30;

  readonly downloadedLanguages = new Set<LanguageCode>([BUILT_IN_LANGUAGE]);
  /** The text of each `translate` call. */
  readonly translatedTexts: string[] = [];
  /** Makes `translate` and `download` reject. */
  isFailing = false;
  delayMs = 0;
  downloadDelayMs = 0;
  /** Replaces the built-in identification. */
  detection: Detection | null = null;
  /** Replace it to script results. */
  transformText = (text: string, target: LanguageCode): string => `[${target}] ${text}`;

  async translate(text: string, source: LanguageCode, target: LanguageCode): Promise<string> {
    this.translatedTexts.push(text);
    await waitForDelay(this.delayMs);
    await this.loadModels(source, target);
    if (this.isFailing) throw new TranslationError({ code: 'engineFailed' });
    return this.transformText(text, target);
  }

  async detect(text: string): Promise<Detection> {
    const [languageCode = 'und'] =
      DETECTION_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
    return this.detection ?? { languageCode, confidence: languageCode === 'und' ? 0 : 0.9 };
  }

  async download(lang: LanguageCode): Promise<void> {
    await waitForDelay(this.downloadDelayMs);
    if (this.isFailing) throw new TranslationError({ code: 'downloadFailed', language: lang });
    this.downloadedLanguages.add(lang);
  }

  async remove(lang: LanguageCode): Promise<void> {
    this.downloadedLanguages.delete(lang);
  }

  async getDownloadedLanguages(): Promise<LanguageCode[]> {
    return [...this.downloadedLanguages];
  }

  async loadModels(source: LanguageCode, target: LanguageCode): Promise<void> {
    const languages = [source, target].filter((lang) => !this.downloadedLanguages.has(lang));
    if (languages.length > 0) throw new TranslationError({ code: 'modelMissing', languages });
  }
}
