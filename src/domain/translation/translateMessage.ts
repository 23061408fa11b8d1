import { BUILT_IN_LANGUAGE, type LanguageCode, type SourceLanguage } from '@/constants/languages';
import { getWordSeparator } from '@/domain/text/wordSpacing';

import { identifyLanguage } from './identifyLanguage';
import { hasLetters } from './letters';
import { parseMessage, splitSentences, type Message } from './message';
import { renderTemplate } from './placeholders';
import { createSentenceCache, type SentenceCache } from './sentenceCache';
import { translateSentence, type SentenceContext } from './translateSentence';
import { getTranslationFailure, TranslationError } from './translationError';
import type { Translator } from './translator';
import { findWarnings, type TranslationWarning } from './warnings';

export type MessageTranslator = Pick<Translator, 'translate' | 'detect' | 'getDownloadedLanguages'>;

export interface TranslateMessageOptions {
  text: string;
  sourceLang: SourceLanguage;
  targetLang: LanguageCode;
  translator: MessageTranslator;
  /** Shared between calls, it limits the engine's work to the sentences that changed. */
  cache?: SentenceCache;
}

export interface TranslatedMessage {
  text: string;
  /** The identified language. It stays `auto` only if the text has no letters to identify. */
  sourceLang: SourceLanguage;
  warnings: TranslationWarning[];
}

async function requireSourceLanguage(
  message: Message,
  { sourceLang, targetLang, translator }: TranslateMessageOptions,
): Promise<LanguageCode> {
  const identification =
    sourceLang === 'auto' ? await identifyLanguage(message, translator) : { language: sourceLang };
  if (identification.language === null) {
    throw new TranslationError({ code: 'detectUndetermined', reason: identification.reason });
  }
  if (identification.language === targetLang) {
    throw new TranslationError({ code: 'detectUndetermined', reason: 'sameAsTarget' });
  }
  return identification.language;
}

async function requireModels(pair: LanguageCode[], translator: MessageTranslator): Promise<void> {
  const downloadedLanguages = await translator.getDownloadedLanguages();
  const languages = pair.filter(
    (language) => language !== BUILT_IN_LANGUAGE && !downloadedLanguages.includes(language),
  );
  if (languages.length > 0) throw new TranslationError({ code: 'modelMissing', languages });
}

/** Adapts the text between two sentences to the target language's spacing. */
function convertSentenceGap(gap: string, previousSentence: string, target: LanguageCode): string {
  if (gap === '') return getWordSeparator(target);
  return gap === ' ' && /[。！？]$/.test(previousSentence) ? '' : gap;
}

async function translateSentences(
  message: Message,
  context: SentenceContext,
): Promise<TranslatedMessage> {
  const { sourceLang, targetLang } = context;
  const sentences = await Promise.all(
    splitSentences(message, sourceLang).map(async (sentence) => {
      const translation = await translateSentence(sentence.template, context);
      return {
        ...sentence,
        text: renderTemplate(translation),
        warnings: findWarnings(sentence.template, translation),
      };
    }),
  );

  const parts = sentences.map((sentence, index) => {
    const previous = sentences[index - 1];
    const gap = message.text.slice(previous?.end ?? 0, sentence.start);
    return (previous ? convertSentenceGap(gap, previous.text, targetLang) : gap) + sentence.text;
  });
  return {
    text: parts.join('') + message.text.slice(sentences.at(-1)?.end),
    sourceLang,
    warnings: [...new Set(sentences.flatMap(({ warnings }) => warnings))],
  };
}

/**
 * Translates chat text sentence by sentence. Links, e-mail addresses, mentions, hashtags, code,
 * emoji and line structure come out unchanged. Rejects only with a `TranslationError`.
 */
export async function translateMessage(
  options: TranslateMessageOptions,
): Promise<TranslatedMessage> {
  const { text, targetLang, translator, cache = createSentenceCache() } = options;
  try {
    const message = parseMessage(text);
    if (!hasLetters(message.maskedText)) {
      return { text, sourceLang: options.sourceLang, warnings: [] };
    }
    const sourceLang = await requireSourceLanguage(message, options);
    await requireModels([sourceLang, targetLang], translator);
    return await translateSentences(message, { sourceLang, targetLang, translator, cache });
  } catch (error) {
    // An engine's own error can quote the message text, so it never propagates.
    throw new TranslationError(getTranslationFailure(error));
  }
}
