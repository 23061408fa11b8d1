import * as fc from 'fast-check';

import { getKeyAction, getKeyId } from '../key';
import { getNextPage } from '../keyAction';
import { buildKeyRows } from '../keyRows';
import { getLayout } from '../layoutRegistry';
import {
  CURSOR_STEP_DISTANCE,
  DOUBLE_TAP_MS,
  LONG_PRESS_MS,
  REPEAT_DELAY_MS,
  REPEAT_INTERVAL_MS,
  SLIDE_THRESHOLD,
  TouchTracker,
} from './touchTracker';

const SIZE = { width: 360, height: 204 };
const ROW_HEIGHT = 51;

const options = { layout: getLayout('en'), fieldType: 'message' };
const pages = {
  letters: buildKeyRows({ ...options, page: 'letters' }),
  symbols: buildKeyRows({ ...options, page: 'symbols' }),
  moreSymbols: buildKeyRows({ ...options, page: 'moreSymbols' }),
};

function getPoint(key, xRatio = 0.5, yRatio = 0.5) {
  return {
    x: (key.left + key.width * xRatio) * SIZE.width,
    y: (key.rowIndex + yRatio) * ROW_HEIGHT,
  };
}

function getCenter(keyId, page = 'letters') {
  return getPoint(pages[page].flat().find((key) => getKeyId(key) === keyId));
}

function createTracker() {
  const actions = [];
  const onKeyDown = jest.fn();
  const tracker = new TouchTracker({
    getKeyRows: (page) => pages[page],
    page: 'letters',
    size: SIZE,
    onKeyDown,
    onKeyAction: (action) => actions.push(action),
  });
  const pressAt = (point, id = 0) =>
    tracker.startPointer({ id, ...point, timestampMs: Date.now() });
  const press = (keyId, id = 0) => pressAt(getCenter(keyId), id);
  const moveTo = (point, id = 0) => tracker.movePointer({ id, ...point, timestampMs: Date.now() });
  const release = (id = 0) => tracker.endPointer(id);

  return {
    tracker,
    actions,
    onKeyDown,
    pressAt,
    press,
    moveTo,
    release,
    moveFrom: (keyId, distance) =>
      moveTo({ ...getCenter(keyId), x: getCenter(keyId).x + distance }),
    tap: (keyId) => {
      press(keyId);
      release();
    },
    getOutput: () => actions.map((action) => action.text ?? action.type),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a tap', () => {
  test('emits both forms of the letter', () => {
    const { tap, actions } = createTracker();
    tap('a');

    expect(actions).toEqual([{ type: 'text', text: 'a', shiftedText: 'A' }]);
  });

  test('reports the key down before the release', () => {
    const { press, onKeyDown } = createTracker();
    press('a');

    expect(onKeyDown).toHaveBeenCalledTimes(1);
  });

  test('emits its action before the feedback changes', () => {
    const { tracker, press, release, getOutput } = createTracker();
    const outputs = [];
    press('a');
    tracker.feedback.subscribe(() => outputs.push(getOutput()));
    release();

    expect(outputs).toEqual([['a']]);
  });

  test.each([
    [{ x: 1, y: 76 }, 'a'],
    [{ x: 359, y: 76 }, 'l'],
    [{ x: 400, y: -5 }, 'p'],
  ])('at %j, outside every key, types the nearest key, %s', (point, expectedText) => {
    const { pressAt, release, getOutput } = createTracker();
    pressAt(point);
    release();

    expect(getOutput()).toEqual([expectedText]);
  });

  test('on the globe key switches the keyboard', () => {
    const { tap, getOutput } = createTracker();
    tap('globe');

    expect(getOutput()).toEqual(['switchKeyboard']);
  });
});

describe('a slide', () => {
  test('below the threshold keeps the key', () => {
    const { press, moveFrom, release, getOutput } = createTracker();
    press('a');
    moveFrom('a', SLIDE_THRESHOLD - 1);
    release();

    expect(getOutput()).toEqual(['a']);
  });

  test('to another letter types that letter', () => {
    const { press, moveTo, release, getOutput } = createTracker();
    press('a');
    moveTo(getCenter('d'));
    release();

    expect(getOutput()).toEqual(['d']);
  });

  test('never reaches the action key', () => {
    const { press, moveTo, release, getOutput } = createTracker();
    press('.');
    moveTo(getCenter('action'));
    release();

    expect(getOutput()).toEqual(['.']);
  });
});

describe('rollover', () => {
  test('types "ab" when b is pressed before a is released', () => {
    const { press, release, getOutput } = createTracker();
    press('a', 0);
    press('b', 1);
    release(1);
    release(0);

    expect(getOutput()).toEqual(['a', 'b']);
  });

  test('uses a page that has not rendered yet', () => {
    const { press, pressAt, release, getOutput } = createTracker();
    press('symbols', 0);
    pressAt(getCenter('@', 'symbols'), 1);
    release(1);

    expect(getOutput()).toEqual(['page', '@']);
  });

  test.each(['space', "'"])('uses the letter page after %j on the symbol page', (keyId) => {
    const { tap, press, pressAt, release, getOutput } = createTracker();
    tap('symbols');
    pressAt(getCenter(keyId, 'symbols'), 0);
    press('s', 1);
    release(1);

    expect(getOutput()).toEqual(['page', keyId, 's']);
  });

  test('loses and reorders none of 10,000 overlapping keystrokes', () => {
    const ratio = fc.double({ min: 0.01, max: 0.99, noNaN: true });
    const keystroke = fc.record({
      keyIndex: fc.nat(),
      xRatio: ratio,
      yRatio: ratio,
      drift: fc.integer({ min: -15, max: 15 }),
      durationMs: fc.integer({ min: 1, max: 150 }),
      releasedIds: fc.shuffledSubarray([0, 1, 2, 3]),
    });
    const keystrokeLists = fc.array(keystroke, { minLength: 1000, maxLength: 1000 });

    const property = fc.property(keystrokeLists, (keystrokes) => {
      const { pressAt, moveTo, release, actions } = createTracker();
      const expectedActions = [];
      const pointers = new Map();
      let page = 'letters';

      for (const { keyIndex, xRatio, yRatio, drift, durationMs, releasedIds } of keystrokes) {
        const keys = pages[page].flat();
        const key = keys[keyIndex % keys.length];
        // Android gives a new pointer the lowest free id.
        const id = [...Array(pointers.size + 1).keys()].find((index) => !pointers.has(index));
        pointers.set(id, getPoint(key, xRatio, yRatio));
        pressAt(pointers.get(id), id);

        jest.advanceTimersByTime(durationMs);
        pointers.forEach(({ x, y }, movedId) => moveTo({ x: x + drift, y: y + drift }, movedId));
        releasedIds
          .filter((releasedId) => pointers.delete(releasedId))
          .forEach((id) => release(id));

        expectedActions.push(getKeyAction(key));
        page = getNextPage(page, getKeyAction(key));
      }
      pointers.forEach((_point, id) => release(id));

      // The second tap of a double tap on Shift is emitted as capsLock.
      const keyActions = actions.map((action) =>
        action.type === 'capsLock' ? { type: 'shift' } : action,
      );
      expect(keyActions).toEqual(expectedActions);
    });

    fc.assert(property, { seed: 20270110, numRuns: 10, endOnFailure: true });
  });
});

describe('a long press', () => {
  test.each([
    ['e', 'é'],
    ['q', '1'],
    ['a', 'à'],
    ['o', 'ó'],
    ['.', '?'],
    ['g', 'g'],
  ])('on %s with a small drift types %s', (keyId, expectedText) => {
    const { press, moveFrom, release, getOutput } = createTracker();
    press(keyId);
    jest.advanceTimersByTime(LONG_PRESS_MS);
    moveFrom(keyId, 5);
    release();

    expect(getOutput()).toEqual([expectedText]);
  });

  test('types the alternate that the pointer slides to', () => {
    const { press, moveFrom, release, getOutput } = createTracker();
    press('e');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    moveFrom('e', 72);
    release();

    expect(getOutput()).toEqual(['ê']);
  });

  test('is committed by the next pointer', () => {
    const { press, release, getOutput } = createTracker();
    press('e', 0);
    jest.advanceTimersByTime(LONG_PRESS_MS);
    press('s', 1);
    release(1);

    expect(getOutput()).toEqual(['é', 's']);
  });
});

describe('Shift', () => {
  test.each([
    [DOUBLE_TAP_MS, 'capsLock'],
    [DOUBLE_TAP_MS + 1, 'shift'],
  ])('tapped again after %d ms emits %s', (delayMs, expectedType) => {
    const { tap, getOutput } = createTracker();
    tap('shift');
    jest.advanceTimersByTime(delayMs);
    tap('shift');

    expect(getOutput()).toEqual(['shift', expectedType]);
  });

  test('does not lock when a letter separates two taps', () => {
    const { tap, getOutput } = createTracker();
    ['shift', 'a', 'shift'].forEach(tap);

    expect(getOutput()).toEqual(['shift', 'a', 'shift']);
  });

  test('locks on a long press', () => {
    const { press, getOutput } = createTracker();
    press('shift');
    jest.advanceTimersByTime(LONG_PRESS_MS);

    expect(getOutput()).toEqual(['shift', 'capsLock']);
  });
});

describe('Backspace', () => {
  test('repeats while it is held', () => {
    const { press, actions } = createTracker();
    press('backspace');
    jest.advanceTimersByTime(REPEAT_DELAY_MS + 2 * REPEAT_INTERVAL_MS);

    expect(actions).toEqual(Array(4).fill({ type: 'backspace' }));
  });

  test('stops repeating when another key is pressed', () => {
    const { press, release, getOutput } = createTracker();
    press('backspace', 0);
    press('a', 1);
    release(1);
    jest.advanceTimersByTime(2 * REPEAT_DELAY_MS);

    expect(getOutput()).toEqual(['backspace', 'a']);
  });
});

describe('a drag on the space bar', () => {
  test.each([1, -1])('in direction %d moves the cursor and types no space', (direction) => {
    const { press, moveFrom, release, actions } = createTracker();
    press('space');
    moveFrom('space', direction * (SLIDE_THRESHOLD + 2 * CURSOR_STEP_DISTANCE + 1));
    release();

    expect(actions).toEqual([{ type: 'moveCursor', stepCount: direction * 3 }]);
  });
});

describe('cancelPress', () => {
  test('types nothing', () => {
    const { tracker, press, release, actions } = createTracker();
    press('a');
    tracker.cancelPress();
    release();

    expect(actions).toEqual([]);
  });

  test('closes the popup', () => {
    const { tracker, press } = createTracker();
    press('e');
    jest.advanceTimersByTime(LONG_PRESS_MS);
    tracker.cancelPress();

    expect(tracker.feedback.getState()).toEqual({ pressedKey: null, popup: null });
  });
});
