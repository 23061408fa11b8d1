import type { PairLanguages } from '@/domain/pairs/languagePair';
import { deletePhrase, updatePhrase } from '@/persistence/phraseWrites';

import { createFakeRuntime, type FakeRuntime } from '../../dev/scenario';
import { createPhraseTranslator, getResultKey } from './phraseTranslator';

const ENGLISH_TO_FRENCH: PairLanguages = { sourceLang: 'en', targetLang: 'fr' };
const ENGINE_DELAY_MS = 100;

function createRuntime(...texts: string[]) {
  const phrases = texts.map((text) => ({ text, category: '' }));
  const runtime = createFakeRuntime({ phrases, downloadedLanguages: ['fr', 'es'] });
  runtime.services.translator.delayMs = ENGINE_DELAY_MS;
  return runtime;
}

async function translateAll(runtime: FakeRuntime, languages = ENGLISH_TO_FRENCH) {
  const phraseTranslator = createPhraseTranslator(runtime, languages);
  const phrases = runtime.stores.phrases.getState();
  phrases.forEach(phraseTranslator.requestTranslation);
  await jest.runAllTimersAsync();
  return phrases.map((phrase) => phraseTranslator.getState().get(getResultKey(phrase)));
}

beforeEach(() => jest.useFakeTimers());

test('stores the translation with the SHA-256 digest of its source', async () => {
  const runtime = createRuntime('abc');

  await translateAll(runtime);

  expect(runtime.stores.phraseTranslations.getState()).toEqual([
    {
      phraseId: 'phrase-0',
      targetLang: 'fr',
      text: '[fr] abc',
      sourceHash: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    },
  ]);
});

test('a cached phrase does not reach the engine again', async () => {
  const runtime = createRuntime('Good morning');
  await translateAll(runtime);

  const [result] = await translateAll(runtime);

  expect(result).toMatchObject({ text: '[fr] Good morning' });
  expect(runtime.services.translator.translatedTexts).toHaveLength(1);
});

test('each target language has its own cache entry', async () => {
  const runtime = createRuntime('Good morning');
  await translateAll(runtime);

  const [result] = await translateAll(runtime, { sourceLang: 'en', targetLang: 'es' });

  expect(result).toMatchObject({ text: '[es] Good morning' });
  expect(runtime.stores.phraseTranslations.getState()).toHaveLength(2);
});

test('a cache entry with another sourceHash is regenerated', async () => {
  const runtime = createRuntime('Good morning');
  runtime.stores.phraseTranslations.saveRecords([
    { phraseId: 'phrase-0', targetLang: 'fr', text: 'Stale', sourceHash: 'other' },
  ]);

  expect(await translateAll(runtime)).toMatchObject([{ text: '[fr] Good morning' }]);
});

test('translates from the identified language, or else from the source of the pair', async () => {
  const runtime = createRuntime('Muchas gracias', 'Okey dokey');
  const translate = jest.spyOn(runtime.services.translator, 'translate');

  await translateAll(runtime);

  expect(translate.mock.calls.map(([, source]) => source)).toEqual(['es', 'en']);
});

test.each([
  ['Okey dokey', { code: 'detectUndetermined', reason: 'undetermined' }],
  ['Bonjour', { code: 'detectUndetermined', reason: 'sameAsTarget' }],
  ['Guten Tag', { code: 'modelMissing', languages: ['de'] }],
])('with Auto-detect, %s fails with its reason', async (text, failure) => {
  const results = await translateAll(createRuntime(text), { sourceLang: 'auto', targetLang: 'fr' });

  expect(results).toEqual([{ status: 'failed', failure }]);
});

test('a cached translation keeps its warning', async () => {
  const runtime = createRuntime('See you at 10');
  runtime.services.translator.transformText = () => 'À 1';
  await translateAll(runtime);

  expect(await translateAll(runtime)).toMatchObject([{ warning: 'digitsChanged' }]);
});

test.each([
  ['deleted', ({ stores }: FakeRuntime) => deletePhrase(stores, 'phrase-0')],
  [
    'edited',
    ({ stores }: FakeRuntime) =>
      updatePhrase(stores, { ...stores.phrases.getState()[0], text: 'Edited' }),
  ],
])('a phrase %s during its batch leaves no translation on the disk', async (_, changePhrase) => {
  const runtime = createRuntime('Secret', 'Good morning');
  setTimeout(() => changePhrase(runtime), 1.5 * ENGINE_DELAY_MS);

  await translateAll(runtime);

  expect(runtime.services.storage.readDiskContent()).not.toContain('Secret');
});

test('1,000 translations are stored in batches', async () => {
  const runtime = createRuntime(...Array.from({ length: 1000 }, (_, index) => `Gate ${index}`));
  const listener = jest.fn();
  runtime.stores.phraseTranslations.subscribe(listener);

  await translateAll(runtime);

  expect(runtime.stores.phraseTranslations.getState()).toHaveLength(1000);
  expect(listener.mock.calls.length).toBeLessThanOrEqual(50);
});

test('a cancelled request does not reach the engine', async () => {
  const runtime = createRuntime('Good morning');
  const [phrase] = runtime.stores.phrases.getState();

  createPhraseTranslator(runtime, ENGLISH_TO_FRENCH).requestTranslation(phrase)();
  await jest.runAllTimersAsync();

  expect(runtime.services.translator.translatedTexts).toEqual([]);
});

test('phrases are translated on a full disk', async () => {
  const runtime = createRuntime('Good morning');
  runtime.services.storage.isFailing = true;

  expect(await translateAll(runtime)).toMatchObject([{ text: '[fr] Good morning' }]);
});
