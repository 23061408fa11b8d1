import { LinkifyIt } from 'linkify-it';

import { PLACEHOLDER_PATTERN } from './placeholders';

/**
 * `emoji` has no grammatical role, `block` separates sentences like a line break, and `token`
 * (a link, mention, hashtag or inline code) is a word of its sentence.
 */
type SpanKind = 'emoji' | 'block' | 'token';

/** A range of UTF-16 offsets whose text must reach the result unchanged. `end` is exclusive. */
export interface ProtectedSpan {
  kind: SpanKind;
  start: number;
  end: number;
}

const SPAN_PATTERNS: readonly (readonly [SpanKind, RegExp])[] = [
  ['token', /```.+?```|``.+?``|`[^`\r\n]+`/g],
  // The lookbehind excludes gender-neutral spellings such as "amig@s".
  ['token', /(?<![\w\u00C0-\u024F])[@＠][\p{L}\p{M}\p{N}_]+(?:[.@-]\w+)*/gu],
  ['token', /[#＃][\p{L}\p{N}_][\p{L}\p{M}\p{N}_\u200C]*/gu],
  ['token', PLACEHOLDER_PATTERN],
  [
    'emoji',
    /(?:[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]|[#*0-9]\uFE0F?\u20E3)(?:\uFE0E|\uFE0F|\u200D|[\u{E0020}-\u{E007F}])*/gu,
  ],
  ['emoji', /(?<!\S)(?:[:;]-?[()DPp]+|<3|[xX]D+)(?!\S)/g],
];

const CODE_FENCE_PATTERN = /```[\s\S]+?```/g;

/** A word with an inner period or colon. Only these reach the much slower link patterns. */
const LINK_CANDIDATE_PATTERN = /(?<!\S)\S+?[.:]\S+/g;

/** Forms that linkify-it rejects: any scheme, and any top-level domain after `www.` or `@`. */
const OTHER_LINK_PATTERN =
  /(?:\b[a-z][a-z0-9+]*:\/\/|\bwww\.)[!-~]*[\w/=#]|(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+/gi;

/** Common top-level domains that the default list of linkify-it lacks. */
// prettier-ignore
const EXTRA_TOP_LEVEL_DOMAINS = [
  'app', 'blog', 'chat', 'cloud', 'club', 'dev', 'link', 'live', 'news', 'online', 'page', 'site',
  'social', 'store', 'tech', 'wiki', 'xyz',
];

const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(EXTRA_TOP_LEVEL_DOMAINS, true);

function findMatches(text: string, kind: SpanKind, pattern: RegExp, offset = 0): ProtectedSpan[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    kind,
    start: offset + match.index,
    end: offset + match.index + match[0].length,
  }));
}

function findLinks(text: string): ProtectedSpan[] {
  return [...text.matchAll(LINK_CANDIDATE_PATTERN)].flatMap(({ 0: word, index: offset }) => [
    ...findMatches(word, 'token', OTHER_LINK_PATTERN, offset),
    ...(linkify.match(word) ?? []).map((link): ProtectedSpan => ({
      kind: 'token',
      start: offset + link.index,
      end: offset + link.lastIndex,
    })),
  ]);
}

function findCodeBlocks(text: string): ProtectedSpan[] {
  return findMatches(text, 'block', CODE_FENCE_PATTERN).filter(({ start, end }) =>
    /[\r\n]/.test(text.slice(start, end)),
  );
}

/** Returns the spans of `text` in order. Overlapping matches, and runs of emoji, form one span. */
export function findProtectedSpans(text: string): ProtectedSpan[] {
  const matches = [
    ...findCodeBlocks(text),
    ...findLinks(text),
    ...SPAN_PATTERNS.flatMap(([kind, pattern]) => findMatches(text, kind, pattern)),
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
