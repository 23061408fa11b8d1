import type { LanguageCode } from '@/constants/languages';

export interface Phrase {
  id: string;
  text: string;
  category: string;
  position: number;
  /** ISO 8601. */
  createdAt: string;
}

export interface PhraseTranslation {
  phraseId: string;
  targetLang: LanguageCode;
  text: string;
  /** The SHA-256 digest of the phrase text that was translated. */
  sourceHash: string;
}
