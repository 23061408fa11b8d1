import type { LanguageCode } from '@/constants/languages';
import { MIN_DETECTION_CONFIDENCE } from '@/constants/limits';
import { parseLanguageTag } from '@/domain/languages/languageCodes';

import { hasLetters } from './letters';
import { getProse, type Message } from './message';
import type { DetectionFailureReason } from './translationError';
import type { Translator } from './translator';

export type Identification =
  { language: LanguageCode } | { language: null; reason: DetectionFailureReason };

/** Ignores protected spans, because a link or a mention is no evidence of the language. */
export async function identifyLanguage(
  message: Message,
  translator: Pick<Translator, 'detect'>,
): Promise<Identification> {
  const prose = getProse(message);
  if (!hasLetters(prose)) return { language: null, reason: 'undetermined' };

  const { languageCode, confidence } = await translator.detect(prose);
  if (languageCode === 'und') return { language: null, reason: 'undetermined' };
  if (confidence < MIN_DETECTION_CONFIDENCE) return { language: null, reason: 'lowConfidence' };
  if (languageCode.endsWith('-Latn')) return { language: null, reason: 'romanized' };

  const language = parseLanguageTag(languageCode);
  return language ? { language } : { language: null, reason: 'unsupported' };
}
