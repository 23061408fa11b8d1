import { createMlKitTranslator } from './mlKitTranslator';

const rejectWithText = () => Promise.reject(new Error('Cannot process "secret message"'));

function createTranslator(functions) {
  return createMlKitTranslator({ getDownloadedLanguages: async () => ['es'], ...functions });
}

test('lists the built-in language once, and maps former codes', async () => {
  const translator = createTranslator({ getDownloadedLanguages: async () => ['iw', 'en', 'es'] });

  expect(await translator.getDownloadedLanguages()).toEqual(['en', 'he', 'es']);
});

test('names the missing models of a failed translation', async () => {
  const translator = createTranslator({ translate: rejectWithText });

  await expect(translator.translate('hola', 'es', 'fr')).rejects.toMatchObject({
    failure: { code: 'modelMissing', languages: ['fr'] },
  });
});

test("reports an engine failure without the engine's message", async () => {
  const translator = createTranslator({ translate: rejectWithText });

  const error = await translator.translate('hola', 'es', 'en').catch((reason) => reason);

  expect(error.failure).toEqual({ code: 'engineFailed' });
  expect(`${error.stack} ${error.cause}`).not.toContain('secret message');
});

test('names the language of a failed download', async () => {
  const translator = createTranslator({ downloadModel: rejectWithText });

  await expect(translator.download('fr')).rejects.toMatchObject({
    failure: { code: 'downloadFailed', language: 'fr' },
  });
});

test('detects the candidate with the highest confidence', async () => {
  const candidates = [
    { languageTag: 'pt', confidence: 0.2 },
    { languageTag: 'es', confidence: 0.7 },
  ];
  const translator = createTranslator({ identifyLanguages: async () => candidates });

  expect(await translator.detect('hola')).toEqual({ languageCode: 'es', confidence: 0.7 });
});

test.each([
  ['fil', 'tl'],
  ['iw', 'he'],
  ['hi-Latn', 'hi-Latn'],
  ['ne', 'ne'],
  ['und', 'und'],
])('reports the identified tag %s as %s', async (languageTag, expected) => {
  const translator = createTranslator({
    identifyLanguages: async () => [{ languageTag, confidence: 1 }],
  });

  expect((await translator.detect('text')).languageCode).toBe(expected);
});
