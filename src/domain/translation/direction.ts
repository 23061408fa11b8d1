import type { PairLanguages } from '@/domain/pairs/languagePair';

import { identifyLanguage } from './identifyLanguage';
import { parseMessage } from './message';
import type { Translator } from './translator';

/**
 * `fixed` runs the pair as given. The other two translate a text in either of the pair's languages
 * into the other one, and name the direction for any other text.
 */
export type TranslationDirection = 'fixed' | 'detectOrForward' | 'detectOrReverse';

export interface TranslationRequest extends PairLanguages {
  text: string;
  direction: TranslationDirection;
}

/** The languages of `request` if its text is identified as neither of them. */
export function getDefaultLanguages(request: TranslationRequest): PairLanguages {
  const { sourceLang, targetLang, direction } = request;
  return direction === 'detectOrReverse' && sourceLang !== 'auto'
    ? { sourceLang: targetLang, targetLang: sourceLang }
    : { sourceLang, targetLang };
}

export async function resolveLanguages(
  request: TranslationRequest,
  translator: Pick<Translator, 'detect'>,
): Promise<PairLanguages> {
  const { text, sourceLang, targetLang, direction } = request;
  if (direction === 'fixed' || sourceLang === 'auto') return { sourceLang, targetLang };

  const { language } = await identifyLanguage(parseMessage(text), translator);
  if (language === sourceLang) return { sourceLang, targetLang };
  if (language === targetLang) return { sourceLang: targetLang, targetLang: sourceLang };
  return getDefaultLanguages(request);
}
