import { countGraphemes } from '@/domain/text/graphemes';

const STANDARD_FONT_SIZE = 20;
const LARGE_FONT_SIZE = 24;
/** A key at least this wide in dp, on a tablet or a digit pad, can take the larger font size. */
const LARGE_KEY_WIDTH = 60;
const FONT_SIZE_PER_KEY_WIDTH = 0.64;
const FONT_SIZE_PER_ROW_HEIGHT = 0.5;
/** For labels such as "Kč" and ".com". */
const MULTI_GRAPHEME_SCALE = 0.75;

interface LabelSizeOptions {
  label: string;
  keyWidth: number;
  rowHeight: number;
  /** The layout's `labelScale`. */
  labelScale: number;
}

/** Returns the font size in dp at which `label` fits a key of the given size. */
export function getLabelFontSize(options: LabelSizeOptions): number {
  const { label, keyWidth, rowHeight, labelScale } = options;
  const maxFontSize = keyWidth >= LARGE_KEY_WIDTH ? LARGE_FONT_SIZE : STANDARD_FONT_SIZE;
  const lengthScale = countGraphemes(label) > 1 ? MULTI_GRAPHEME_SCALE : 1;
  const scriptScale = /^[ -~]+$/.test(label) ? 1 : labelScale;
  const fittingFontSize = Math.min(
    keyWidth * FONT_SIZE_PER_KEY_WIDTH * scriptScale,
    rowHeight * FONT_SIZE_PER_ROW_HEIGHT,
  );
  return Math.min(maxFontSize, fittingFontSize) * lengthScale;
}
