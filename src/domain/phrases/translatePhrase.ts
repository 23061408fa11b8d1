import type { PairLanguages } from '../pairs/languagePair';
import { identifyLanguage } from '../translation/identifyLanguage';
import { parseMessage } from '../translation/message';
import { translateMessage, type MessageTranslator } from '../translation/translateMessage';
import type { TranslationFailure } from '../translation/translationError';
import { findWarnings, type TranslationWarning } from '../translation/warnings';

export type PhraseResult =
  | { status: 'translated'; text: string; warning?: TranslationWarning }
  | { status: 'failed'; failure: TranslationFailure };

/** Uses `languages.sourceLang` only if the language of `text` cannot be identified. */
export async function translatePhrase(
  text: string,
  { sourceLang, targetLang }: PairLanguages,
  translator: MessageTranslator,
): Promise<string> {
  const { language } = await identifyLanguage(parseMessage(text), translator);
  const translation = await translateMessage({
    text,
    sourceLang: language ?? sourceLang,
    targetLang,
    translator,
  });
  return translation.text;
}

/** The cache holds no warnings, so they are derived from the two texts. */
export function createTranslatedResult(sourceText: string, text: string): PhraseResult {
  const [warning] = findWarnings(
    { pieces: [sourceText], spans: [] },
    { pieces: [text], spans: [] },
  );
  return { status: 'translated', text, warning };
}
