import { inspect } from 'node:util';

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeRuntime, type FakeRuntime } from '../../dev/scenario';
import { advanceTime } from '../support/advanceTime';
import { pressControl } from '../support/pressControl';
import { pressMainAction, renderKeyboard, simulate, typeText } from '../support/renderKeyboard';
import { renderSelection } from '../support/renderSelection';

const MARKER = 'zqxmarker';
/** Auto-capitalization changes the first letter. */
const MARKER_PATTERN = new RegExp(MARKER, 'i');
const CONSOLE_METHODS = ['log', 'info', 'warn', 'error', 'debug'] as const;

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

/** Each flow leaves the marker on screen, with its translation requested. */
const KEYBOARD_FLOWS = {
  async Compose(runtime: FakeRuntime) {
    await renderKeyboard(runtime);
    await typeText(MARKER);
    await pressMainAction('Translate');
  },
  async Live(runtime: FakeRuntime) {
    await renderKeyboard(runtime);
    await pressControl('Live', 'tab');
    await typeText(MARKER);
    await advanceTime(400);
  },
  async Receive(runtime: FakeRuntime) {
    const { clipboard } = await renderKeyboard(runtime);
    clipboard.text = MARKER;
    await pressControl('Receive', 'tab');
    await pressControl('Paste');
  },
  async voice(runtime: FakeRuntime) {
    const { recognizer } = await renderKeyboard(runtime);
    recognizer.scriptedText = MARKER;
    await pressControl('Dictate');
    await advanceTime(2000);
  },
  async 'voice that ends in an error'(runtime: FakeRuntime) {
    const { recognizer } = await renderKeyboard(runtime);
    await pressControl('Dictate');
    await simulate(() => recognizer.emitEvent({ type: 'partial', text: MARKER }));
    await simulate(() => recognizer.emitEvent({ type: 'error', code: 'unavailable' }));
  },
};

const FLOWS = {
  ...KEYBOARD_FLOWS,
  async 'the Selection sheet'(runtime: FakeRuntime) {
    await renderSelection(runtime, { text: MARKER, isEditable: true });
  },
};

const ENGINES = {
  'a working engine': () => createFakeRuntime(),
  'a missing model': () => createFakeRuntime({ downloadedLanguages: [] }),
  'an unidentified language': () => createFakeRuntime({ pairs: [['auto', 'es']] }),
  'an engine that answers late'() {
    const runtime = createFakeRuntime();
    runtime.services.translator.delayMs = 5000;
    return runtime;
  },
  'an engine whose error quotes the text'() {
    const runtime = createFakeRuntime();
    runtime.services.translator.transformText = (text) => {
      throw new Error(`Cannot translate ${text}`, { cause: text });
    };
    return runtime;
  },
};

function serializeValue(value: unknown) {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

function getScreenText() {
  const elements = screen.queryAllByText(/./, { includeHiddenElements: true });
  return elements.flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

/** Presses the links of the banners, which are the only controls that build a URL. */
async function followBannerLinks() {
  for (const link of screen.queryAllByRole('button', { name: /^(Download|Voice settings)/ })) {
    fireEvent.press(link);
  }
  await advanceTime();
}

/** Runs a flow to its end, and returns what each destination outside memory received. */
async function recordOutputs(runFlow, runtime: FakeRuntime) {
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const { storage, inputMethod, device, crashReporter, translator } = runtime.services;
  const detect = jest.spyOn(translator, 'detect');
  await runFlow(runtime);
  // Shows that the marker entered the app. The source picker can cover it on screen.
  expect(serializeValue([getScreenText(), detect.mock.calls])).toMatch(MARKER_PATTERN);

  await followBannerLinks();
  await simulate(() => inputMethod.hideKeyboard());
  screen.unmount();
  await advanceTime(60_000);
  return {
    storageWrites: serializeValue(storage.writeHistory),
    console: serializeValue(consoleSpies.map((spy) => spy.mock.calls)),
    urls: serializeValue([inputMethod.openedRoutes, device.openedUrls]),
    crashReports: serializeValue(crashReporter.errors),
  };
}

describe.each(Object.entries(ENGINES))('check 10: with %s', (_engine, createRuntime) => {
  describe.each(Object.entries(FLOWS))('a message in %s', (_flow, runFlow) => {
    let outputs;

    beforeAll(async () => {
      outputs = await recordOutputs(runFlow, createRuntime());
    });

    test.each([
      ['every value written to a store', 'storageWrites'],
      ['the console', 'console'],
      ['every URL', 'urls'],
      ['every crash report', 'crashReports'],
    ])('is absent from %s', (_destination, outputName) => {
      expect(outputs[outputName]).not.toMatch(MARKER_PATTERN);
    });
  });

  test.each(Object.entries(KEYBOARD_FLOWS))(
    'a message in %s is absent from the next keyboard session',
    async (_flow, runFlow) => {
      const runtime = createRuntime();
      const { inputMethod } = runtime.services;
      await runFlow(runtime);
      await simulate(() => inputMethod.hideKeyboard());
      await simulate(() => inputMethod.focusField());
      await advanceTime(6000);

      const composeView = getScreenText();
      await pressControl('Receive', 'tab');
      expect(
        serializeValue([composeView, getScreenText(), inputMethod.getFieldText()]),
      ).not.toMatch(MARKER_PATTERN);
    },
  );
});

/** Searches React's whole tree, including the previous render that it keeps for each component. */
function isMarkerReachable({ services }: FakeRuntime) {
  // The fakes record their calls.
  const fakes = new Set<unknown>(Object.values(services));
  const pendingValues = new Set([screen.UNSAFE_root._fiber]);
  for (const value of pendingValues) {
    if (typeof value === 'string' && MARKER_PATTERN.test(value)) return true;
    if (typeof value !== 'object' || value === null || fakes.has(value)) continue;
    for (const [key, property] of Object.entries(Object.getOwnPropertyDescriptors(value))) {
      // React's debug fields exist only in development.
      if (!/^(_debug|_owner)/.test(key)) pendingValues.add(property.value);
    }
  }
  return false;
}

test.each(Object.entries(KEYBOARD_FLOWS))(
  'a message in %s is absent from the React state after a hide',
  async (_flow, runFlow) => {
    const runtime = createFakeRuntime();
    await runFlow(runtime);
    expect(isMarkerReachable(runtime)).toBe(true);

    await simulate(() => runtime.services.inputMethod.hideKeyboard());

    expect(isMarkerReachable(runtime)).toBe(false);
  },
);

test('a message in the Selection sheet is absent from the next sheet', async () => {
  const runtime = createFakeRuntime();
  await FLOWS['the Selection sheet'](runtime);
  screen.unmount();

  await renderSelection(runtime, { text: 'good morning', isEditable: true });

  expect(serializeValue(getScreenText())).not.toMatch(MARKER_PATTERN);
});
