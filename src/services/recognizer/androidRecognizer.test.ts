import { createNativeModuleStub } from '@test/support/createNativeModuleStub';

import { createAndroidRecognizer } from './androidRecognizer';

// The values in Android's reference for SpeechRecognizer.
const ERROR_NO_MATCH = 7;
const ERROR_RECOGNIZER_BUSY = 8;
const ERROR_INSUFFICIENT_PERMISSIONS = 9;
const ERROR_LANGUAGE_UNAVAILABLE = 13;

function startRecognizer({
  languageCode = 'es',
  allowsOnlineRecognizer = false,
  ...functions
} = {}) {
  const requests = [];
  const events = [];
  const nativeModule = createNativeModuleStub({
    isPermissionGranted: () => true,
    isRecognizerAvailable: () => true,
    destroyRecognizer: jest.fn(),
    startListening: (requestId, languageTag, isOnDevice) =>
      requests.push({ requestId, languageTag, isOnDevice }),
    ...functions,
  });
  const recognizer = createAndroidRecognizer(nativeModule, { getLanguageTags: () => ['pt-PT'] });
  recognizer.onEvent((event) => events.push(event));
  recognizer.start(15, 1500, { languageCode, allowsOnlineRecognizer });
  const emitEvent = (eventName, payload) =>
    nativeModule.emit(eventName, { requestId: requests.at(-1).requestId, ...payload });
  return { recognizer, nativeModule, requests, events, emitEvent };
}

test('reports partial and final results', () => {
  const { events, emitEvent } = startRecognizer();

  emitEvent('onPartialResult', { text: 'buenos' });
  emitEvent('onFinalResult', { text: 'buenos días' });

  expect(events).toEqual([
    { type: 'partial', text: 'buenos' },
    { type: 'final', text: 'buenos días' },
  ]);
});

test('ends a segment without speech with an empty result', () => {
  const { events, emitEvent } = startRecognizer();

  emitEvent('onError', { errorCode: ERROR_NO_MATCH });

  expect(events).toEqual([{ type: 'final', text: '' }]);
});

test('keeps the partial text of a segment that fails', () => {
  const { events, emitEvent } = startRecognizer();

  emitEvent('onPartialResult', { text: 'buenos' });
  emitEvent('onError', { errorCode: ERROR_RECOGNIZER_BUSY });

  expect(events.at(-1)).toEqual({ type: 'final', text: 'buenos' });
});

test('releases the microphone and reports nothing after stop', () => {
  const { recognizer, nativeModule, events, emitEvent } = startRecognizer();

  recognizer.stop();
  emitEvent('onFinalResult', { text: 'late' });

  expect(nativeModule.destroyRecognizer).toHaveBeenCalled();
  expect(events).toEqual([]);
});

test('never uses the online recognizer unless it is allowed', () => {
  const { requests, events, emitEvent } = startRecognizer();

  emitEvent('onError', { errorCode: ERROR_LANGUAGE_UNAVAILABLE });

  expect(requests).toMatchObject([{ isOnDevice: true }]);
  expect(events).toEqual([{ type: 'error', code: 'unavailable' }]);
});

test('falls back to the online recognizer when it is allowed', () => {
  const { requests, emitEvent } = startRecognizer({ allowsOnlineRecognizer: true });

  emitEvent('onError', { errorCode: ERROR_LANGUAGE_UNAVAILABLE });

  expect(requests).toMatchObject([{ isOnDevice: true }, { isOnDevice: false }]);
});

test('is unavailable on a phone that has only the online recognizer', () => {
  const { events } = startRecognizer({ isRecognizerAvailable: (isOnDevice) => !isOnDevice });

  expect(events).toEqual([{ type: 'error', code: 'unavailable' }]);
});

test("tries the phone's region before the language's default", () => {
  const { requests, emitEvent } = startRecognizer({ languageCode: 'pt' });

  emitEvent('onError', { errorCode: ERROR_LANGUAGE_UNAVAILABLE });

  expect(requests).toMatchObject([{ languageTag: 'pt-PT' }, { languageTag: 'pt' }]);
});

test('retries a busy recognizer twice before it reports unavailable', () => {
  const { requests, events, emitEvent } = startRecognizer();

  [1, 2, 3].forEach(() => emitEvent('onError', { errorCode: ERROR_RECOGNIZER_BUSY }));

  expect(requests).toHaveLength(3);
  expect(events).toEqual([{ type: 'error', code: 'unavailable' }]);
});

test('reports permissionDenied without listening', () => {
  const { requests, events } = startRecognizer({ isPermissionGranted: () => false });

  expect(requests).toEqual([]);
  expect(events).toEqual([{ type: 'error', code: 'permissionDenied' }]);
});

test("reports unavailable when the recognizer's own app lacks the permission", () => {
  const { events, emitEvent } = startRecognizer();

  emitEvent('onError', { errorCode: ERROR_INSUFFICIENT_PERMISSIONS });

  expect(events).toEqual([{ type: 'error', code: 'unavailable' }]);
});

test.each([
  ['granted', true, true],
  ['denied', false, true],
  ['undetermined', false, false],
])('reports the permission as %s', (expected, isGranted, wasDenied) => {
  const { recognizer } = startRecognizer({
    isPermissionGranted: () => isGranted,
    wasPermissionDenied: () => wasDenied,
  });

  expect(recognizer.getPermissionStatus()).toBe(expected);
});

test.each([
  [-20, 0],
  [4, 0.5],
  [30, 1],
])('reports %d dB as level %d', (rmsDecibels, level) => {
  const { events, emitEvent } = startRecognizer();

  emitEvent('onVolumeChange', { rmsDecibels });

  expect(events).toEqual([{ type: 'level', level }]);
});
