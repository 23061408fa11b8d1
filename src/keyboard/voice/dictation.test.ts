import { createDictation, MIN_RESTART_INTERVAL_MS } from './dictation';

const DEFAULT_OPTIONS = {
  maxSeconds: 15,
  silenceMs: 1500,
  languageCode: 'en',
  allowsOnlineRecognizer: false,
};

/** The recognizer ignores its timers and emits only what the test tells it to. */
function startRecording(overrides = {}) {
  const listeners = new Set();
  const recognizer = {
    start: jest.fn(),
    stop: jest.fn(),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const callbacks = { onFinish: jest.fn(), onError: jest.fn() };
  const dictation = createDictation(recognizer, callbacks);
  const emitEvent = (event) => listeners.forEach((listener) => listener(event));
  dictation.startDictation({ ...DEFAULT_OPTIONS, ...overrides });
  return {
    ...callbacks,
    dictation,
    recognizer,
    emitEvent,
    emitPartial: (text) => emitEvent({ type: 'partial', text }),
    emitFinal: (text) => emitEvent({ type: 'final', text }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes the limits and the options to the recognizer', () => {
  const { recognizer } = startRecording({ languageCode: 'es' });

  expect(recognizer.start.mock.calls).toEqual([
    [15, 1500, { languageCode: 'es', allowsOnlineRecognizer: false }],
  ]);
});

test('exposes the text, the countdown and the level', () => {
  const { dictation, emitEvent, emitFinal, emitPartial } = startRecording();

  emitFinal('I will bring');
  emitPartial('the tickets');
  emitEvent({ type: 'level', level: 0.6 });
  jest.advanceTimersByTime(1000);

  expect(dictation.store.getState()).toEqual({
    isListening: true,
    finalText: 'I will bring',
    partialText: 'the tickets',
    remainingSeconds: 14,
    level: 0.6,
  });
});

test('stops at maxSeconds with the last partial result', () => {
  const { emitPartial, onFinish, recognizer } = startRecording();
  jest.advanceTimersByTime(14_000);
  emitPartial('good morning');

  jest.advanceTimersByTime(1000);

  expect(onFinish.mock.calls).toEqual([['good morning']]);
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

test('waits until maxSeconds for the first word', () => {
  const { onFinish } = startRecording();

  jest.advanceTimersByTime(14_999);
  expect(onFinish).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(onFinish.mock.calls).toEqual([['']]);
});

test('finishes silenceMs after the last new word', () => {
  const { emitFinal, emitPartial, onFinish } = startRecording();
  emitPartial('hello');
  jest.advanceTimersByTime(1000);

  emitFinal('hello');
  jest.advanceTimersByTime(500);

  expect(onFinish.mock.calls).toEqual([['hello']]);
});

test('keeps listening through a 2 s pause with silenceMs 3000', () => {
  const { emitFinal, emitPartial, onFinish, recognizer } = startRecording({ silenceMs: 3000 });
  emitFinal('see you');

  jest.advanceTimersByTime(2000);
  emitPartial('at nine');
  jest.advanceTimersByTime(3000);

  expect(recognizer.start).toHaveBeenCalledTimes(2);
  expect(onFinish.mock.calls).toEqual([['see you at nine']]);
});

test('includes the text of growing partial results once', () => {
  const { dictation, emitFinal, emitPartial, onFinish } = startRecording();
  ['see', 'see you', 'see you soon'].forEach(emitPartial);
  emitFinal('See you soon');

  dictation.stopDictation();

  expect(onFinish.mock.calls).toEqual([['See you soon']]);
});

test('stopDictation hands over the last partial result once', () => {
  const { dictation, emitPartial, onFinish } = startRecording();
  emitPartial('thank you');

  dictation.stopDictation();
  dictation.stopDictation();
  jest.runAllTimers();

  expect(onFinish.mock.calls).toEqual([['thank you']]);
});

test('keeps the partial result of a segment whose final result is empty', () => {
  const { dictation, emitFinal, emitPartial } = startRecording();
  emitPartial('hello');

  emitFinal('');

  expect(dictation.store.getState().finalText).toBe('hello');
});

test.each(['zh', 'ja'])('joins %s segments without a space', (languageCode) => {
  const { dictation, emitFinal, onFinish } = startRecording({ languageCode });
  ['明日', '東京'].forEach(emitFinal);

  dictation.stopDictation();

  expect(onFinish).toHaveBeenCalledWith('明日東京');
});

test('limits the restart rate of a recognizer that ends at once', () => {
  const { emitFinal, recognizer } = startRecording();
  recognizer.start.mockImplementation(() => emitFinal(''));

  emitFinal('');
  jest.advanceTimersByTime(3 * MIN_RESTART_INTERVAL_MS);

  expect(recognizer.start).toHaveBeenCalledTimes(4);
});

test('hands over the text heard before an error, then reports the error', () => {
  const { emitEvent, emitPartial, onError, onFinish } = startRecording();
  emitPartial('hello');

  emitEvent({ type: 'error', code: 'unavailable' });

  expect(onFinish.mock.calls).toEqual([['hello']]);
  expect(onError.mock.invocationCallOrder[0]).toBeGreaterThan(onFinish.mock.invocationCallOrder[0]);
});

test('reports only the error if nothing was heard', () => {
  const { emitEvent, onError, onFinish } = startRecording();

  emitEvent({ type: 'error', code: 'permissionDenied' });
  jest.runAllTimers();

  expect(onError.mock.calls).toEqual([['permissionDenied']]);
  expect(onFinish).not.toHaveBeenCalled();
});

test('cancelDictation releases the microphone and drops the text', () => {
  const { dictation, emitPartial, onFinish, recognizer } = startRecording();
  emitPartial('secret');

  dictation.cancelDictation();
  jest.runAllTimers();

  expect(recognizer.stop).toHaveBeenCalledTimes(1);
  expect(onFinish).not.toHaveBeenCalled();
  expect(dictation.store.getState()).toMatchObject({ isListening: false, partialText: '' });
});

test('cancelDictation prevents a scheduled restart', () => {
  const { dictation, emitFinal, recognizer } = startRecording();
  emitFinal('');

  dictation.cancelDictation();
  jest.runAllTimers();

  expect(recognizer.start).toHaveBeenCalledTimes(1);
});
