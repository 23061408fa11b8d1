import { findLinkRanges } from './linkRanges';
import { PLACEHOLDER_PATTERN } from './placeholders';
import { findMatchRanges, type TextRange } from './textRange';

/**
 * `emoji` has no grammatical role, `block` separates sentences like a line break, and `token`
 * (a link, mention, hashtag or inline code) is a word of its sentence.
 */
type SpanKind = 'emoji' | 'block' | 'token';

/** A range whose text must reach the result unchanged. */
export interface ProtectedSpan extends TextRange {
  kind: SpanKind;
}

const SPAN_PATTERNS: readonly (readonly [SpanKind, RegExp])[] = [
  // The lookbehind excludes a backtick that is typed as an apostrophe.
  ['token', /```.+?```|``.+?``|(?<!\w)`[^`\r\n]+`/g],
  // The lookbehinds exclude a sign inside a Latin word, such as "amig@s" or "F#m".
  ['token', /(?<![\w\u00C0-\u036F])[@＠][\p{L}\p{N}_](?:[.@-]?[\p{L}\p{M}\p{N}_])*/gu],
  ['token', /(?<![\w\u00C0-\u036F])[#＃][\p{L}\p{N}_](?:[#'’·\u200C-]?[\p{L}\p{M}\p{N}_])*/gu],
  // Chat apps copy a mention of a full name between directional isolates.
  ['token', /@\u2068[^\u2068\u2069\r\n]+\u2069/g],
  ['token', PLACEHOLDER_PATTERN],
  [
    'emoji',
    /(?:[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]|[#*0-9]\uFE0F?\u20E3)(?:\uFE0E|\uFE0F|\u200D|[\u{E0020}-\u{E007F}])*/gu,
  ],
  // Emoticons, then shortcodes such as ":smile:".
  ['emoji', /(?<!\S)(?:[:;]['-]?[()DOPp*/]+|<3|[xX]D+)(?!\S)/g],
  ['emoji', /(?<!\w):[a-z+][a-z\d_-]+:(?!\w)/g],
];

const CODE_FENCE_PATTERN = /```[\s\S]+?```/g;

function createSpans(kind: SpanKind, ranges: TextRange[]): ProtectedSpan[] {
  return ranges.map(({ start, end }) => ({ kind, start, end }));
}

function findCodeBlockRanges(text: string): TextRange[] {
  return findMatchRanges(text, CODE_FENCE_PATTERN).filter(({ start, end }) =>
    /[\r\n]/.test(text.slice(start, end)),
  );
}

/** Returns the spans of `text` in order. Overlapping matches, and runs of emoji, form one span. */
export function findProtectedSpans(text: string): ProtectedSpan[] {
  const matches = [
    ...createSpans('block', findCodeBlockRanges(text)),
    ...createSpans('token', findLinkRanges(text)),
    ...SPAN_PATTERNS.flatMap(([kind, pattern]) =>
      createSpans(kind, findMatchRanges(text, pattern)),
    ),
  ].sort((first, second) => first.start - second.start);

  const spans: ProtectedSpan[] = [];
  for (const match of matches) {
    const previous = spans.at(-1);
    const isEmojiRun = previous?.kind === 'emoji' && match.kind === 'emoji';
    if (previous && (match.start < previous.end || (isEmojiRun && match.start === previous.end))) {
      previous.end = Math.max(previous.end, match.end);
      if (match.kind === 'block') previous.kind = 'block';
    } else {
      spans.push(match);
    }
  }
  return spans;
}
