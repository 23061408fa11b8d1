import type { FieldType } from '@/domain/typing/field';

import { createFunctionKey, type FunctionKeyId, type KeyContent, type SizedKey } from './key';
import {
  splitKeyList,
  type AlternateMap,
  type KeyboardLayout,
  type KeyList,
} from './keyboardLayout';
import { createPlainKey } from './symbolKeys';

interface Pad {
  /** Columns are separated by ` | `. The keys of one column share its width. */
  rows: readonly KeyList[];
  alternates?: AlternateMap;
  hints?: Readonly<Record<string, string>>;
}

const FUNCTION_KEY_IDS: readonly FunctionKeyId[] = ['space', 'backspace', 'action', 'globe'];

// prettier-ignore
const DIAL_LETTERS = {
  2: 'ABC', 3: 'DEF', 4: 'GHI', 5: 'JKL', 6: 'MNO', 7: 'PQRS', 8: 'TUV', 9: 'WXYZ',
};

/** Pads type ASCII digits in every language, because numeric fields reject the others. */
const PADS: Partial<Record<FieldType, Pad>> = {
  number: {
    rows: [
      '1 | 2 | 3 | -',
      '4 | 5 | 6 | space',
      '7 | 8 | 9 | backspace',
      'globe , | 0 | . | action',
    ],
    alternates: { '-': '+' },
  },
  phone: {
    rows: [
      '1 | 2 | 3 | + -',
      '4 | 5 | 6 | space',
      '7 | 8 | 9 | backspace',
      'globe * | 0 | # | action',
    ],
    alternates: { 0: '+', '-': '( ) . /', '*': ',', '#': ';' },
    hints: DIAL_LETTERS,
  },
  date: {
    rows: [
      '1 | 2 | 3 | - .',
      '4 | 5 | 6 | space',
      '7 | 8 | 9 | backspace',
      'globe : | 0 | / | action',
    ],
    alternates: { ':': 'am pm', '.': ',' },
  },
  numberPassword: {
    rows: ['1 | 2 | 3', '4 | 5 | 6', '7 | 8 | 9', 'globe | 0 | backspace action'],
  },
};

function createPadKey(layout: KeyboardLayout, pad: Pad, token: string): KeyContent {
  const functionKeyId = FUNCTION_KEY_IDS.find((id) => id === token);
  if (functionKeyId) return createFunctionKey(functionKeyId);

  return {
    ...createPlainKey(layout, token, splitKeyList(pad.alternates?.[token])),
    isSecondary: !/\d/.test(token),
    hint: pad.hints?.[token],
  };
}

export function hasDigitPad(fieldType: FieldType): boolean {
  return fieldType in PADS;
}

/** Returns null if `fieldType` takes letters. */
export function createPadRows(layout: KeyboardLayout, fieldType: FieldType): SizedKey[][] | null {
  const pad = PADS[fieldType];
  if (!pad) return null;

  return pad.rows.map((row) => {
    const columns = row.split(' | ').map((column) => splitKeyList(column));
    return columns.flatMap((tokens) =>
      tokens.map((token) => ({
        ...createPadKey(layout, pad, token),
        width: 1 / columns.length / tokens.length,
      })),
    );
  });
}
