import type { Key } from '@/domain/layouts/key';
import { countGraphemes } from '@/domain/text/graphemes';

const STANDARD_FONT_SIZE = 20;
const LARGE_FONT_SIZE = 24;
/** A key at least this wide in dp, on a tablet or a digit pad, can take the larger font size. */
const LARGE_KEY_WIDTH = 60;
const FONT_SIZE_PER_KEY_WIDTH = 0.64;
const FONT_SIZE_PER_ROW_HEIGHT = 0.5;
/** For labels such as "Kč" and ".com". */
const MULTI_GRAPHEME_SCALE = 0.75;
/** Hebrew and Arabic vowel marks are too small to tell apart at the size of a letter. */
const VOWEL_MARK_SCALE = 1.3;
const VOWEL_MARK_PATTERN = /^◌[\u0591-\u0670]$/;
/** Tamil and Kannada vowels that are written on both sides of a consonant, or in several parts. */
const WIDE_VOWEL_SCALE = 0.68;
const WIDE_VOWEL_PATTERN = /[\u0B94\u0BCA-\u0BCC\u0CCB]/;
const ASCII_PATTERN = /^[ -~]+$/;

interface LabelSizeOptions {
  label: string;
  keyWidth: number;
  rowHeight: number;
  /** The layout's `labelScale`. */
  labelScale: number;
}

/** The narrowest letter key sets the label size of all, as a fraction of the grid's width. */
export function getMinLetterWidth(keys: readonly Key[]): number {
  const letterKeys = keys.filter((key) => key.type === 'text' && !key.isSecondary);
  return Math.min(...letterKeys.map((key) => key.width));
}

function getShapeScale(label: string): number {
  if (VOWEL_MARK_PATTERN.test(label)) return VOWEL_MARK_SCALE;
  if (WIDE_VOWEL_PATTERN.test(label)) return WIDE_VOWEL_SCALE;
  return countGraphemes(label) > 1 ? MULTI_GRAPHEME_SCALE : 1;
}

/** Returns the font size in dp at which `label` fits a key of the given size. */
export function getLabelFontSize(options: LabelSizeOptions): number {
  const { label, keyWidth, rowHeight, labelScale } = options;
  const maxFontSize = keyWidth >= LARGE_KEY_WIDTH ? LARGE_FONT_SIZE : STANDARD_FONT_SIZE;
  const scriptScale = ASCII_PATTERN.test(label) ? 1 : labelScale;
  const fittingFontSize = Math.min(
    keyWidth * FONT_SIZE_PER_KEY_WIDTH * scriptScale,
    rowHeight * FONT_SIZE_PER_ROW_HEIGHT,
  );
  return Math.min(maxFontSize, fittingFontSize) * getShapeScale(label);
}
