import { createStubEngine } from '@test/fakes/stubEngine';

import { createTranslationTask, TRANSLATION_TIMEOUT_MS } from './translationTask';

function createRequest(text, overrides = {}) {
  return { text, sourceLang: 'en', targetLang: 'es', direction: 'fixed', ...overrides };
}

/** The engine takes as many milliseconds as the text has characters. */
function createDelayedEngine() {
  return createStubEngine({
    translateText: (text) =>
      new Promise((resolve) => setTimeout(resolve, text.length, `<${text}>`)),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('becomes pending synchronously', () => {
  const task = createTranslationTask(createStubEngine());
  const request = createRequest('Hi');

  task.startTranslation(request);

  expect(task.store.getState()).toMatchObject({
    status: 'pending',
    request,
    previousOutcome: null,
  });
});

test('stores and resolves to the outcome', async () => {
  const task = createTranslationTask(createStubEngine());
  const request = createRequest('Hi');
  const outcome = { text: '[es] Hi', sourceLang: 'en', targetLang: 'es', warnings: [] };

  await expect(task.startTranslation(request)).resolves.toEqual(outcome);
  expect(task.store.getState()).toMatchObject({ status: 'success', request, outcome });
});

test('keeps the previous outcome through consecutive pending requests', async () => {
  const task = createTranslationTask(createStubEngine());
  const outcome = await task.startTranslation(createRequest('Hi'));

  task.startTranslation(createRequest('Hi you'));
  task.startTranslation(createRequest('Hi you all'));

  expect(task.store.getState().previousOutcome).toBe(outcome);
});

test('stores a failure and resolves to null', async () => {
  const task = createTranslationTask(createStubEngine({ downloadedLanguages: ['en'] }));

  await expect(task.startTranslation(createRequest('Hi'))).resolves.toBeNull();
  expect(task.store.getState().failure).toEqual({ code: 'modelMissing', languages: ['es'] });
});

test('discards a result that arrives after a newer one', async () => {
  const task = createTranslationTask(createDelayedEngine());

  const supersededResult = task.startTranslation(createRequest('A slow request'));
  await jest.advanceTimersByTimeAsync(1);
  task.startTranslation(createRequest('Hi'));
  await jest.runAllTimersAsync();

  await expect(supersededResult).resolves.toBeNull();
  expect(task.store.getState().outcome.text).toBe('<Hi>');
});

test('fails if the engine exceeds the timeout', async () => {
  const engine = createStubEngine({ translateText: () => new Promise(() => {}) });
  const task = createTranslationTask(engine);

  const result = task.startTranslation(createRequest('Hi'));
  await jest.advanceTimersByTimeAsync(TRANSLATION_TIMEOUT_MS);

  await expect(result).resolves.toBeNull();
  expect(task.store.getState().failure).toEqual({ code: 'engineFailed' });
});

test('resetTranslation discards the result in flight', async () => {
  const task = createTranslationTask(createDelayedEngine());

  const result = task.startTranslation(createRequest('Hi'));
  await jest.advanceTimersByTimeAsync(1);
  task.resetTranslation();
  await jest.runAllTimersAsync();

  await expect(result).resolves.toBeNull();
  expect(task.store.getState()).toEqual({ status: 'idle' });
});

test('resetTranslation keeps the sentence cache', async () => {
  const engine = createStubEngine();
  const task = createTranslationTask(engine);
  await task.startTranslation(createRequest('Hi'));

  task.resetTranslation();
  await task.startTranslation(createRequest('Hi'));

  expect(engine.translatedTexts).toEqual(['Hi']);
});

test('clearTranslation leaves nothing cached, even by a request in flight', async () => {
  const engine = createDelayedEngine();
  const task = createTranslationTask(engine);
  task.startTranslation(createRequest('Hi'));
  await jest.advanceTimersByTimeAsync(1);

  task.clearTranslation();
  await jest.runAllTimersAsync();
  task.startTranslation(createRequest('Hi'));
  await jest.runAllTimersAsync();

  expect(engine.translatedTexts).toEqual(['Hi', 'Hi']);
});

test.each([
  ['fixed', 'es', 1, 'en', 'es'],
  ['detectOrForward', 'es', 1, 'es', 'en'],
  ['detectOrForward', 'es', 0.4, 'en', 'es'],
  ['detectOrForward', 'und', 1, 'en', 'es'],
  ['detectOrReverse', 'en', 1, 'en', 'es'],
  ['detectOrReverse', 'fr', 1, 'es', 'en'],
])(
  '%s with text identified as %s at %d translates from %s to %s',
  async (direction, languageCode, confidence, sourceLang, targetLang) => {
    const engine = createStubEngine({ detection: { languageCode, confidence } });
    const request = createRequest('text', { direction });

    const outcome = await createTranslationTask(engine).startTranslation(request);

    expect(outcome).toMatchObject({ sourceLang, targetLang });
  },
);

test('exposes the identified direction while the request is pending', async () => {
  const translateText = () => new Promise(() => {});
  const detection = { languageCode: 'es', confidence: 1 };
  const task = createTranslationTask(createStubEngine({ translateText, detection }));

  task.startTranslation(createRequest('Hola', { direction: 'detectOrForward' }));
  await jest.advanceTimersByTimeAsync(1);

  expect(task.store.getState()).toMatchObject({
    status: 'pending',
    languages: { sourceLang: 'es', targetLang: 'en' },
  });
});
