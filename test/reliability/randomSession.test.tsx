import * as fc from 'fast-check';

import { createRootDriver, createSessionDriver, type KeyboardDriver } from './keyboardDriver';
import { KeyboardModel, MODEL_SCENARIO } from './keyboardModel';
import { SYSTEM_ACTIONS, USER_ACTIONS } from './randomActions';

const ACTIONS = Object.entries({ ...USER_ACTIONS, ...SYSTEM_ACTIONS });
const MAX_CHOICES_PER_ACTION = 4;
const LANGUAGE_TAG_PATTERN = /\[(\w+)\] /g;

/** Any text that the keys did not type must be the requested translation of the current draft. */
function checkFieldText(model: KeyboardModel, fieldText: string) {
  const { textBeforeCursor, textAfterCursor, boxes } = model;
  if (fieldText === textBeforeCursor + textAfterCursor) return false;

  const cursor = fieldText.length - textAfterCursor.length;
  const insertedText = fieldText.slice(textBeforeCursor.length, cursor);
  expect({
    fieldText,
    languages: new Set([...insertedText.matchAll(LANGUAGE_TAG_PATTERN)].map(([, code]) => code)),
    sourceText: insertedText.replace(LANGUAGE_TAG_PATTERN, '').trim(),
    requestedDraft: model.requestedDraft,
  }).toEqual({
    fieldText: textBeforeCursor + insertedText + textAfterCursor,
    languages: new Set([model.targetLang]),
    sourceText: boxes.draft.trim(),
    requestedDraft: boxes.draft,
  });
  model.setFieldText(fieldText, cursor);
  model.boxes.draft = '';
  model.requestedDraft = null;
  return true;
}

/** Returns true if a translation was inserted. Jest itself fails on an unhandled rejection. */
function checkInvariants(model: KeyboardModel, driver: KeyboardDriver) {
  const { inputMethod, recognizer, clipboard, crashReporter } = driver.services;
  const hasInserted = checkFieldText(model, inputMethod.getFieldText());
  if (model.recording && !recognizer.isListening) model.finishRecording();

  const view = driver.readView();
  expect({
    crashes: crashReporter.errors,
    draft: view.draft ?? model.boxes.draft,
    receivedText: view.receivedText ?? model.boxes.receivedText,
    hasTranslationWithoutText: view.hasTranslation && model.boxes[model.activeBox] === '',
    clipboardReadCount: clipboard.readCount,
    isLiveBlocked: view.isLiveBlocked,
    isListeningPastLimit:
      recognizer.isListening && Date.now() >= (model.recording?.deadlineMs ?? 0),
  }).toEqual({
    crashes: [],
    ...model.boxes,
    hasTranslationWithoutText: false,
    clipboardReadCount: model.pasteCount,
    isLiveBlocked: model.isLiveBlocked,
    isListeningPastLimit: false,
  });
  return hasInserted;
}

/** Returns the number of inserted translations. */
async function runRandomActions(driver: KeyboardDriver, seed: number, actionCount: number) {
  const numRuns = (actionCount + 1) * MAX_CHOICES_PER_ACTION;
  const randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns });
  const pickOption = (options) => options[randomNumbers.pop() % options.length];
  const model = new KeyboardModel();
  const history = [];
  let insertCount = 0;

  async function passTime(durationMs: number) {
    await driver.advanceTime(durationMs);
    if (checkInvariants(model, driver)) insertCount += 1;
  }

  const { inputMethod, recognizer } = driver.services;
  recognizer.scriptedText = '';
  inputMethod.selectionDelayMs = pickOption([5, 60, 300]);
  inputMethod.mergesSelectionEvents = pickOption([true, false]);

  while (history.length < actionCount) {
    const [name, action] = pickOption(
      ACTIONS.filter(([, { isPossible }]) => isPossible?.(model) ?? true).flatMap((entry) =>
        Array(entry[1].weight).fill(entry),
      ),
    );
    history.push(name);
    try {
      await action.runAction({ model, driver, pickOption, passTime });
      await passTime(pickOption([0, 20, 20, 150]));
    } catch (error) {
      error.message = `Action ${history.length}, after ${history.slice(-12)}\n${error.message}`;
      throw error;
    }
  }
  return insertCount;
}

beforeEach(() => {
  // Early in the day, so that only the `advanceDate` action changes the date.
  jest.useFakeTimers({ now: new Date(2027, 0, 4, 1) });
});

test.each([1, 2, 3, 4, 5])(
  'the session keeps every invariant for 3,000 random actions of seed %i',
  async (seed) => {
    const driver = await createSessionDriver(MODEL_SCENARIO);

    expect(await runRandomActions(driver, seed, 3000)).toBeGreaterThan(30);
  },
);

test('the real root keeps every invariant for 400 random actions', async () => {
  const driver = await createRootDriver(MODEL_SCENARIO);

  expect(await runRandomActions(driver, 9, 400)).toBeGreaterThan(0);
});
