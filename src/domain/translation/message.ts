import type { LanguageCode } from '@/constants/languages';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { exceedsLength } from '@/domain/text/graphemes';

import { hasLetters } from './letters';
import type { Template } from './placeholders';
import { findProtectedSpans, type ProtectedSpan } from './protectedSpans';
import { findSentenceRanges } from './sentenceRanges';
import type { TextRange } from './textRange';
import { TranslationError } from './translationError';

const TOKEN_MASK = '\uFFFC';
const MASK_CHARACTERS = { emoji: ' ', block: '\n', token: TOKEN_MASK } as const;
/** Soft hyphens, zero-width spaces and direction marks. The joiners are part of spelling. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

export interface Message {
  text: string;
  spans: ProtectedSpan[];
  /**
   * `text` with every span overwritten at equal length. An emoji becomes whitespace, so one at
   * the edge of a sentence falls outside it and needs no placeholder.
   */
  maskedText: string;
}

export interface Sentence extends TextRange {
  template: Template;
}

/** Throws `textTooLong` before any work that depends on the size of `text`. */
export function parseMessage(text: string): Message {
  if (exceedsLength(text, MAX_MESSAGE_LENGTH)) throw new TranslationError({ code: 'textTooLong' });

  const spans = findProtectedSpans(text);
  let maskedText = '';
  for (const { kind, start, end } of spans) {
    maskedText += text.slice(maskedText.length, start) + MASK_CHARACTERS[kind].repeat(end - start);
  }
  return { text, spans, maskedText: maskedText + text.slice(maskedText.length) };
}

/** An engine does not recognize a word that differs from its usual form in invisible ways. */
function normalizeEngineInput(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').normalize('NFC');
}

/** Returns the text without its protected spans, on one line. */
export function getProse({ maskedText }: Message): string {
  return normalizeEngineInput(maskedText.replaceAll(TOKEN_MASK, ' ')).trim();
}

/** Spans with only whitespace between them share one placeholder. */
function createTemplate(text: string, range: TextRange, spans: ProtectedSpan[]): Template {
  const template: Template = { pieces: [], spans: [] };
  let offset = range.start;
  for (const { start, end } of spans) {
    const piece = text.slice(offset, start);
    if (template.spans.length > 0 && piece.trim() === '') {
      template.spans.push(template.spans.pop() + text.slice(offset, end));
    } else {
      template.pieces.push(normalizeEngineInput(piece));
      template.spans.push(text.slice(start, end));
    }
    offset = end;
  }
  template.pieces.push(normalizeEngineInput(text.slice(offset, range.end)));
  return template;
}

/** Returns the sentences that have letters to translate, in order. */
export function splitSentences(message: Message, languageCode: LanguageCode): Sentence[] {
  const { text, spans, maskedText } = message;
  let spanIndex = 0;
  const takeSpansBefore = (offset: number): ProtectedSpan[] => {
    const firstIndex = spanIndex;
    while ((spans[spanIndex]?.start ?? Infinity) < offset) spanIndex += 1;
    return spans.slice(firstIndex, spanIndex);
  };

  return findSentenceRanges(maskedText, languageCode)
    .filter(({ start, end }) => hasLetters(maskedText.slice(start, end)))
    .map((range) => {
      const innerSpans = takeSpansBefore(range.end).filter(({ start }) => start >= range.start);
      return { ...range, template: createTemplate(text, range, innerSpans) };
    });
}
