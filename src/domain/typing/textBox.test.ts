import * as fc from 'fast-check';

import { countGraphemes } from '../text/graphemes';
import { createTextBox } from './textBox';

test('keeps graphemeCount exact through any edits', () => {
  const piece = fc.constantFrom('a', ' ', '\u0301', '🇺🇸', '👨‍👩‍👧', '👋🏿', '1️⃣', 'क', 'ि', '\n', '你');
  const edit = fc.oneof(piece, fc.constantFrom(-2, -1, 1, null));

  fc.assert(
    fc.property(fc.array(edit, { maxLength: 80, size: 'max' }), (edits) => {
      const box = createTextBox();
      for (const value of edits) {
        if (value === null) box.deleteBackward();
        else if (typeof value === 'number') box.moveCursor(value);
        else box.commitText(value);
      }

      expect(box.store.getState().graphemeCount).toBe(countGraphemes(box.getText()));
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('moves the cursor over a whole emoji', () => {
  const box = createTextBox();
  box.setText('a👨‍👩‍👧');
  box.moveCursor(-1);

  expect(box.store.getState().cursor).toBe(1);
});

test('moves back through right-to-left text on a drag to the right', () => {
  const box = createTextBox();
  box.setText('שלום');
  box.moveCursor(1);

  expect(box.store.getState().cursor).toBe(3);
});

test('replaces the composing text at a commit', () => {
  const box = createTextBox();
  box.commitText('a ');
  box.setComposingText('ni');
  box.commitText('你');

  expect(box.getText()).toBe('a 你');
});
