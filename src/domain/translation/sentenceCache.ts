import type { LanguageCode } from '@/constants/languages';

/** Holds every sentence of the longest message, with room for its earlier drafts. */
export const MAX_CACHED_SENTENCE_COUNT = 1000;

export interface SentenceRequest {
  text: string;
  sourceLang: LanguageCode;
  targetLang: LanguageCode;
}

/** The engine's results for one draft, in memory only. */
export interface SentenceCache {
  getTranslation(request: SentenceRequest): string | undefined;
  setTranslation(request: SentenceRequest, translatedText: string): void;
}

function getCacheKey({ text, sourceLang, targetLang }: SentenceRequest): string {
  return `${sourceLang}:${targetLang}:${text}`;
}

/** Evicts the least recently used entry. */
export function createSentenceCache(): SentenceCache {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const translations = new Map<string, string>();

  function setTranslation(request: SentenceRequest, translatedText: string): void {
    const key = getCacheKey(request);
    translations.delete(key);
    translations.set(key, translatedText);
    if (translations.size > MAX_CACHED_SENTENCE_COUNT) {
      const [oldestKey = ''] = translations.keys();
      translations.delete(oldestKey);
    }
  }

  function getTranslation(request: SentenceRequest): string | undefined {
    const translatedText = translations.get(getCacheKey(request));
    if (translatedText !== undefined) setTranslation(request, translatedText);
    return translatedText;
  }

  return { getTranslation, setTranslation };
}
