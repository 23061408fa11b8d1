import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { getLayout } from '@/domain/layouts/layoutRegistry';
import { LONG_PRESS_MS, REPEAT_DELAY_MS } from '@/domain/layouts/touch/touchTracker';
import { createI18n } from '@/locales/i18n';

import { KeyGrid } from './KeyGrid';

const i18n = createI18n();

// Key centers of the English layout in a 360 by 204 grid.
const POINTS = {
  e: { x: 90, y: 25 },
  a: { x: 36, y: 76 },
  b: { x: 216, y: 127 },
  backspace: { x: 333, y: 127 },
  symbols: { x: 27, y: 178 },
};
const GRID_TOP = 188;

function renderGrid(initialProps = {}) {
  const actions = [];
  const createElement = (props) => (
    <I18nextProvider i18n={i18n}>
      <KeyGrid
        sessionId={1}
        layout={getLayout('en')}
        fieldType="message"
        page="letters"
        shiftState="off"
        hasNumberRow={false}
        showsKeyPreviews
        latinToggleLabel={null}
        spaceLabel="English"
        actionIcon="send"
        actionLabel="Send"
        height={204}
        onKeyDown={() => {}}
        onKeyAction={(action) => actions.push(action)}
        {...props}
      />
    </I18nextProvider>
  );
  render(createElement(initialProps));

  return {
    updateProps: (props) => screen.rerender(createElement({ ...initialProps, ...props })),
    getOutput: () => actions.map((action) => action.text ?? action.type),
  };
}

function fireTouch(eventName, { x, y }, { identifier = 0, top = GRID_TOP, touches = [] } = {}) {
  const touch = { identifier, pageX: x, pageY: y + top, locationX: x, locationY: y, timestamp: 0 };
  fireEvent(screen.getByTestId('key-grid'), eventName, {
    nativeEvent: { ...touch, changedTouches: [touch], touches },
  });
}

function pressAt(point, options = {}) {
  fireTouch('responderGrant', point, options);
  fireTouch('responderStart', point, options);
}

function releaseAt(point, options = {}) {
  fireTouch('responderEnd', point, options);
  fireTouch('responderRelease', point, options);
}

function tapAt(point, options = {}) {
  pressAt(point, options);
  releaseAt(point, options);
}

function fireAccessibilityAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function queryOverlay(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

// An icon whose font is still loading updates after the test has ended.
beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('touch', () => {
  test('types overlapping presses in order', () => {
    const { getOutput } = renderGrid();
    pressAt(POINTS.a);
    fireTouch('responderStart', POINTS.b, { identifier: 1 });
    fireTouch('responderEnd', POINTS.b, { identifier: 1, touches: [{ identifier: 0 }] });
    releaseAt(POINTS.a);

    expect(getOutput()).toEqual(['a', 'b']);
  });

  test('hits the same key after the grid has moved between two gestures', () => {
    const { getOutput } = renderGrid();
    tapAt(POINTS.a, { top: 82 });
    tapAt(POINTS.a, { top: 188 });

    expect(getOutput()).toEqual(['a', 'a']);
  });

  test('hits the right key after the grid has moved during a gesture', () => {
    const { getOutput } = renderGrid();
    pressAt(POINTS.a);
    fireEvent(screen.getByTestId('key-grid'), 'layout', {
      nativeEvent: { layout: { y: 44, width: 360 } },
    });
    fireTouch('responderStart', POINTS.b, { identifier: 1, top: GRID_TOP + 44 });
    releaseAt(POINTS.b, { identifier: 1 });

    expect(getOutput()).toEqual(['a', 'b']);
  });

  test('types nothing when the system cancels the gesture', () => {
    const { getOutput } = renderGrid();
    pressAt(POINTS.a);
    fireTouch('responderEnd', POINTS.a);
    fireTouch('responderTerminate', POINTS.a);

    expect(getOutput()).toEqual([]);
  });

  test('follows the page prop when a page action does not change it', () => {
    const { getOutput } = renderGrid();
    tapAt(POINTS.symbols);
    tapAt(POINTS.a);

    expect(getOutput()).toEqual(['page', 'a']);
  });

  test('stops repeating Backspace when sessionId changes', () => {
    const { updateProps, getOutput } = renderGrid();
    pressAt(POINTS.backspace);
    updateProps({ sessionId: 2 });
    advanceTime(2 * REPEAT_DELAY_MS);

    expect(getOutput()).toEqual(['backspace']);
  });

  test('stops repeating Backspace on unmount', () => {
    const { getOutput } = renderGrid();
    pressAt(POINTS.backspace);
    screen.unmount();
    advanceTime(2 * REPEAT_DELAY_MS);

    expect(getOutput()).toEqual(['backspace']);
  });
});

describe('rendering', () => {
  // A host element gets a new props object whenever its component renders.
  const getKeyProps = () => screen.getAllByTestId(/^key-(?!grid)/).map((key) => key.props);
  const getRenderedIds = (previousProps) =>
    getKeyProps()
      .filter((props) => !previousProps.includes(props))
      .map((props) => props.testID);

  test('a letter press re-renders no other key', () => {
    const { updateProps } = renderGrid();
    const previousProps = getKeyProps();
    tapAt(POINTS.a);
    updateProps({});

    expect(getRenderedIds(previousProps)).toEqual(['key-a']);
  });

  test('a new action icon re-renders only the action key', () => {
    const { updateProps } = renderGrid();
    const previousProps = getKeyProps();
    updateProps({ actionIcon: 'language' });

    expect(getRenderedIds(previousProps)).toEqual(['key-action']);
  });

  test('shows shifted labels', () => {
    renderGrid({ layout: getLayout('tr'), shiftState: 'on' });

    expect(screen.getByTestId('key-i')).toHaveTextContent('İ');
  });

  test('shows a preview of the pressed key', () => {
    renderGrid();
    pressAt(POINTS.a);

    expect(queryOverlay('preview-popup')).toHaveTextContent('a');
  });

  test('shows no preview when showsKeyPreviews is false', () => {
    renderGrid({ showsKeyPreviews: false });
    pressAt(POINTS.a);

    expect(queryOverlay('preview-popup')).toBeNull();
  });

  test('shows the alternates on a long press, even without previews', () => {
    renderGrid({ showsKeyPreviews: false });
    pressAt(POINTS.e);
    advanceTime(LONG_PRESS_MS);

    expect(queryOverlay('alternates-popup')).toHaveTextContent('3éèêëē');
  });
});

describe('a screen reader', () => {
  test.each([
    ['a', 'activate', 'a'],
    ['e', 'é', 'é'],
    ['Delete', 'activate', 'backspace'],
    ['Shift', 'capsLock', 'capsLock'],
    ['Send', 'activate', 'action'],
    ['Switch alphabet to АБВ', 'activate', 'toggleLatin'],
  ])('on the key "%s" with the action %s emits %s', (name, actionName, expectedOutput) => {
    const { getOutput } = renderGrid({ latinToggleLabel: 'АБВ' });
    fireAccessibilityAction(name, actionName);

    expect(getOutput()).toEqual([expectedOutput]);
  });

  test('reads a name for the invisible Persian half space', () => {
    renderGrid({ layout: getLayout('fa') });

    expect(screen.getByRole('button', { name: 'Half space' })).toBeOnTheScreen();
  });
});
