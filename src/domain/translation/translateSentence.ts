import type { LanguageCode } from '@/constants/languages';

import { convertToSentenceCase, hasLetters, isAllCapitals } from './letters';
import { insertPlaceholders, parsePlaceholders, type Template } from './placeholders';
import type { SentenceCache } from './sentenceCache';
import type { Translator } from './translator';

export interface SentenceContext {
  sourceLang: LanguageCode;
  targetLang: LanguageCode;
  translator: Pick<Translator, 'translate'>;
  cache: SentenceCache;
}

async function callEngine(text: string, context: SentenceContext): Promise<string> {
  const { sourceLang, targetLang, translator, cache } = context;
  const request = { text, sourceLang, targetLang };
  const cachedText = cache.getTranslation(request);
  if (cachedText !== undefined) return cachedText;

  const engineText = await translator.translate(text, sourceLang, targetLang);
  // Line structure comes from the source alone.
  const translatedText = engineText.replace(/[\r\n]+/g, ' ').trim();
  // An empty result would drop the sentence silently; the source text gets a warning instead.
  if (translatedText === '') return text;

  cache.setTranslation(request, translatedText);
  return translatedText;
}

/** Engines translate capitals badly, so they receive sentence case. */
async function translateText(text: string, context: SentenceContext): Promise<string> {
  if (!isAllCapitals(text)) return callEngine(text, context);

  const translatedText = await callEngine(convertToSentenceCase(text, context.sourceLang), context);
  return translatedText.toLocaleUpperCase(context.targetLang);
}

async function translatePiece(piece: string, context: SentenceContext): Promise<string> {
  if (!hasLetters(piece)) return piece;

  // Punctuation that follows a span stays attached to it.
  const start = piece.search(/[^\s,.;:!?)]/);
  const end = piece.trimEnd().length;
  const translatedText = await translateText(piece.slice(start, end), context);
  return piece.slice(0, start) + translatedText + piece.slice(end);
}

/**
 * Translates the whole sentence with placeholders, which keeps its grammar. If the engine damages
 * a placeholder, translates each piece between the protected spans separately.
 */
export async function translateSentence(
  source: Template,
  context: SentenceContext,
): Promise<Template> {
  const translatedText = await translateText(insertPlaceholders(source), context);
  return (
    parsePlaceholders(translatedText, source) ?? {
      pieces: await Promise.all(source.pieces.map((piece) => translatePiece(piece, context))),
      spans: source.spans,
    }
  );
}
