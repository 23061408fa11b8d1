import type { Settings } from '@/persistence/settingsSchema';

import type { KeyboardSession } from './session/keyboardSession';
import { getNativeLayout } from './session/sessionLanguages';

/** In dp. The top bar includes the accent line. */
export const TOP_BAR_HEIGHT = 46;
export const PLAIN_BAR_HEIGHT = 34;
export const STRIP_HEIGHT = 36;
/** One line of `AppText`'s `message` and `result` variants. */
export const MESSAGE_LINE_HEIGHT = 22;

const PORTRAIT = { rowHeight: 51, cardHeight: 106, stripHeight: STRIP_HEIGHT };
/** The strip moves into the top bar, and the box and the preview share one row. */
const LANDSCAPE = { rowHeight: 36, cardHeight: 44, stripHeight: 0 };

const ROW_SCALES: Record<Settings['keyboardSize'], number> = { short: 0.88, medium: 1, tall: 1.14 };
const STANDARD_ROW_COUNT = 4;
/** A further row adds less than a full one, so that the keyboard leaves room for the chat. */
const EXTRA_ROW_SCALE = 0.6;

export interface KeyboardMetrics {
  isLandscape: boolean;
  gridHeight: number;
  /** The box and the preview, with one line each. */
  cardHeight: number;
  /** Everything under the top bar, which a panel fills. */
  bodyHeight: number;
}

export function selectKeyboardMetrics({ runtime, store }: KeyboardSession): KeyboardMetrics {
  const state = store.getState();
  const { isLandscape } = state.input;
  const { keyboardSize, hasNumberRow } = runtime.stores.settings.getState();
  const { rowHeight, cardHeight, stripHeight } = isLandscape ? LANDSCAPE : PORTRAIT;

  // The native layout decides, so that the Latin key does not change the height.
  const rowCount = getNativeLayout(runtime, state).rows.length + 1 + Number(hasNumberRow);
  const scaledRowCount = STANDARD_ROW_COUNT + (rowCount - STANDARD_ROW_COUNT) * EXTRA_ROW_SCALE;
  const gridHeight = Math.round(rowHeight * ROW_SCALES[keyboardSize] * scaledRowCount);
  const bodyHeight = gridHeight + stripHeight + (state.mode === 'direct' ? 0 : cardHeight);

  return { isLandscape, gridHeight, cardHeight, bodyHeight };
}
