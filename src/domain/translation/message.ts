import type { LanguageCode } from '@/constants/languages';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { exceedsLength } from '@/domain/text/graphemes';

import { hasLetters } from './letters';
import type { Template } from './placeholders';
import { findProtectedSpans, type ProtectedSpan } from './protectedSpans';
import { findSentenceRanges, type TextRange } from './sentenceRanges';
import { TranslationError } from './translationError';

const TOKEN_MASK = '\uFFFC';
const MASK_CHARACTERS = { emoji: ' ', block: '\n', token: TOKEN_MASK } as const;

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

/** Returns the text without its protected spans, on one line. */
export function getProse({ maskedText }: Message): string {
  return maskedText.replaceAll(TOKEN_MASK, ' ').replace(/\s+/g, ' ').trim().normalize('NFC');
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
      template.pieces.push(piece.normalize('NFC'));
      template.spans.push(text.slice(start, end));
    }
    offset = end;
  }
  template.pieces.push(text.slice(offset, range.end).normalize('NFC'));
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
