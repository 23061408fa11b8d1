import type { LanguageCode } from '@/constants/languages';

export interface Detection {
  /** A BCP 47 tag: `und` if undetermined, ending in `-Latn` if romanized. It may be unsupported. */
  languageCode: string;
  /** From 0 to 1. */
  confidence: number;
}

/** The on-device engine. Every method rejects with a `TranslationError`. */
export interface Translator {
  /** The engine's name, which its terms require beside each result. */
  readonly attribution: string;
  readonly modelSizeMB: number;
  translate(text: string, source: LanguageCode, target: LanguageCode): Promise<string>;
  detect(text: string): Promise<Detection>;
  download(lang: LanguageCode): Promise<void>;
  remove(lang: LanguageCode): Promise<void>;
  /** Includes the built-in language. */
  getDownloadedLanguages(): Promise<LanguageCode[]>;
  /** Loads downloaded models into memory, so that the first `translate` call is fast. */
  loadModels(source: LanguageCode, target: LanguageCode): Promise<void>;
}
