import { createStubEngine } from '@test/fakes/stubEngine';

import { createSentenceCache } from './sentenceCache';
import { translateMessage } from './translateMessage';

function translateWith(translator, text, options = {}) {
  return translateMessage({ text, sourceLang: 'en', targetLang: 'es', translator, ...options });
}

async function getTranslatedText(text, translateText = undefined, options = {}) {
  return (await translateWith(createStubEngine({ translateText }), text, options)).text;
}

async function getEngineInputs(text, options = {}) {
  const engine = createStubEngine();
  await translateWith(engine, text, options);
  return engine.translatedTexts;
}

const replaceVowels = (text) => text.replace(/[aeiou]/g, '_');

test('resolves to the engine output, the source language and no warnings', async () => {
  await expect(translateWith(createStubEngine(), 'good morning')).resolves.toEqual({
    text: '[es] good morning',
    sourceLang: 'en',
    warnings: [],
  });
});

describe('line structure', () => {
  test.each([
    ['Hi\n\nBye', '[es] Hi\n\n[es] Bye'],
    ['Hi\r\n\r\nBye\r\n', '[es] Hi\r\n\r\n[es] Bye\r\n'],
    ['\n  Hi \t\n \nBye ', '\n  [es] Hi \t\n \n[es] Bye '],
    ['- milk\n2. eggs\n> bread', '- [es] milk\n2. [es] eggs\n> [es] bread'],
  ])('keeps the structure of %j', async (text, expected) => {
    expect(await getTranslatedText(text)).toBe(expected);
  });

  test('removes line breaks that the engine adds', async () => {
    expect(await getTranslatedText('Hi there', () => 'Hola\namigo\n')).toBe('Hola amigo');
  });

  test('separates sentences that had no space in the source', async () => {
    const options = { sourceLang: 'zh', targetLang: 'en' };

    expect(await getTranslatedText('你好。再见。', () => 'Hi.', options)).toBe('Hi. Hi.');
  });

  test('omits the space after a full-width terminator', async () => {
    expect(await getTranslatedText('Hi. Hi.', () => '你好。', { targetLang: 'zh' })).toBe(
      '你好。你好。',
    );
  });
});

describe('protected spans', () => {
  test.each([
    ['see https://example.com/red-car', 's__ https://example.com/red-car'],
    ['hola @gato #perro', 'h_l_ @gato #perro'],
    ['Ja. 😆 Vi ses.', 'J_. 😆 V_ s_s.'],
    ['run `echo one. Two` now', 'r_n `echo one. Two` n_w'],
    ['run\n```\nmake all\n\nexit\n```\nnow', 'r_n\n```\nmake all\n\nexit\n```\nn_w'],
    ['use {1} and { 0 } at a.io', '_s_ {1} _nd { 0 } _t a.io'],
    ['use {{0}} or [0] here', '_s_ {{0}} _r [0] h_r_'],
  ])('translates only the prose of %j', async (text, expected) => {
    expect(await getTranslatedText(text, replaceVowels)).toBe(expected);
  });

  test('sends a sentence with inner spans as one request', async () => {
    expect(await getEngineInputs('ask @ana 😀 about #lunch today')).toEqual([
      'ask {0} about {1} today',
    ]);
  });

  test('needs no placeholder for emoji at the edges of a sentence', async () => {
    expect(await getEngineInputs('🎉 well done 👏🏽👏🏽')).toEqual(['well done']);
  });

  test('follows the word order of the engine', async () => {
    expect(await getTranslatedText('@ana saw #film', () => '{1} visto por {0}')).toBe(
      '#film visto por @ana',
    );
  });

  test('accepts a localized placeholder', async () => {
    expect(await getTranslatedText('ask @ana', () => 'اسأل ｛ ٠ ｝')).toBe('اسأل @ana');
  });

  test('restores the spaces that keep a link apart from adjacent words', async () => {
    expect(await getTranslatedText('see a.com/x now', () => '请看{0}吧')).toBe('请看 a.com/x 吧');
  });

  test('restores the space after a mention that follows an emoji', async () => {
    expect(await getTranslatedText('ask 😀 @ana now', () => '问{0}吧')).toBe('问😀 @ana 吧');
  });

  test.each([
    ['drops', ''],
    ['repeats', '{0} {0}'],
    ['renumbers', '{7}'],
    ['partly repeats', '{0} {0'],
  ])('translates piece by piece if the engine %s a placeholder', async (_, replacement) => {
    const translateText = (text) => replaceVowels(text).replace('{0}', replacement);

    expect(await getTranslatedText('ask @ana, then go', translateText)).toBe('_sk @ana, th_n g_');
  });
});

describe('capitals', () => {
  test('sends text in capitals in sentence case', async () => {
    expect(await getEngineInputs('WHERE ARE YOU? CALL ME')).toEqual(['Where are you?', 'Call me']);
  });

  test('keeps the English pronoun a capital', async () => {
    expect(await getEngineInputs("I THINK I'M IN")).toEqual(["I think I'm in"]);
  });

  test('returns capitals, except in protected spans', async () => {
    expect(await getTranslatedText('ASK @ana NOW', () => 'Pregunta a {0} ya')).toBe(
      'PREGUNTA A @ana YA',
    );
  });

  test('uses the casing rules of the target language', async () => {
    expect(await getTranslatedText('GOOD', () => 'iyi', { targetLang: 'tr' })).toBe('İYİ');
  });

  test.each(['I', 'NASA called', '我OK的USB'])('sends %j as typed', async (text) => {
    expect(await getTranslatedText(text)).toBe(`[es] ${text}`);
  });
});

test('sends decomposed accents in composed form', async () => {
  expect(await getEngineInputs('cafe\u0301')).toEqual(['café']);
});

test('sends pasted text without its invisible characters and special spaces', async () => {
  expect(await getEngineInputs('\u200Egood\u00A0 morn\u00ADing\u200B')).toEqual(['good morning']);
});

test.each(['', ' \n', '12:30?', '👍🏽', 'https://example.com @ana'])(
  'returns %j without an engine call or a model',
  async (text) => {
    const engine = createStubEngine({ downloadedLanguages: [] });

    const result = await translateWith(engine, text, { sourceLang: 'auto' });

    expect(result).toEqual({ text, sourceLang: 'auto', warnings: [] });
    expect([...engine.translatedTexts, ...engine.detectedTexts]).toEqual([]);
  },
);

describe('warnings', () => {
  test.each([
    ['It costs 283,82 €', 'Cuesta 283,8 €', ['digitsChanged']],
    ['Room 12', 'Sala 21', ['digitsChanged']],
    ['Room 12', 'غرفة ١٢', []],
    ['Room 509', 'कमरा ५०९', []],
    ['Pay 1,500 by 3/4', 'El 4/3 paga 1500', []],
    ['See you soon', 'see you soon', ['unchanged']],
    ['See you soon', '', ['unchanged']],
    ['我们明天见', '我们明天见', ['unchanged']],
    ['Taxi', 'Taxi', []],
    ['Ok @ana #lunch', 'Ok {0}', []],
  ])('%j translated as %j gives %j', async (text, engineText, expected) => {
    const engine = createStubEngine({ translateText: () => engineText });

    expect((await translateWith(engine, text)).warnings).toEqual(expected);
  });

  test('warns if one of several sentences is unchanged', async () => {
    const engine = createStubEngine({ translateText: (text) => text.replace('Hello', 'Hola') });

    expect((await translateWith(engine, 'Hello. See you soon.')).warnings).toEqual(['unchanged']);
  });
});

describe('auto-detection', () => {
  const autoOptions = { sourceLang: 'auto' };

  test.each([
    ['fr', 'fr'],
    ['fil', 'tl'],
    ['iw', 'he'],
  ])('reports the detected code %s as %s', async (languageCode, expected) => {
    const engine = createStubEngine({ detection: { languageCode, confidence: 0.5 } });

    expect((await translateWith(engine, 'text', autoOptions)).sourceLang).toBe(expected);
  });

  test('identifies the text without its links, mentions and emoji', async () => {
    const engine = createStubEngine({ detection: { languageCode: 'fr', confidence: 1 } });

    await translateWith(engine, '@bob salut 😀\nvoir https://example.com', autoOptions);

    expect(engine.detectedTexts).toEqual(['salut voir']);
  });

  test.each([
    ['hola', 'und', 1, 'undetermined'],
    ['ciao', 'it', 0.49, 'lowConfidence'],
    ['सुप्रभात', 'ne', 0.9, 'unsupported'],
    ['namaste dost', 'hi-Latn', 0.9, 'romanized'],
    ['buenos días', 'es', 0.9, 'sameAsTarget'],
  ])(
    'rejects %j identified as %s at %d with %s',
    async (text, languageCode, confidence, reason) => {
      const engine = createStubEngine({ detection: { languageCode, confidence } });

      await expect(translateWith(engine, text, autoOptions)).rejects.toMatchObject({
        failure: { code: 'detectUndetermined', reason },
      });
    },
  );
});

describe('failures', () => {
  test.each([
    ['en', ['es']],
    ['fr', ['fr', 'es']],
  ])('lists every missing model for the source %s', async (sourceLang, languages) => {
    const engine = createStubEngine({ downloadedLanguages: [] });

    await expect(translateWith(engine, 'text', { sourceLang })).rejects.toMatchObject({
      failure: { code: 'modelMissing', languages },
    });
  });

  test('counts the length limit in graphemes', async () => {
    const text = '👨‍👩‍👧'.repeat(2000);

    expect(await getTranslatedText(text)).toBe(text);
  });

  test.each([2001, 1_000_000])('rejects %d characters', async (length) => {
    await expect(translateWith(createStubEngine(), 'a'.repeat(length))).rejects.toMatchObject({
      code: 'textTooLong',
    });
  });

  test('replaces an engine error that quotes the text', async () => {
    const translateText = (text) => Promise.reject(new Error(`Cannot translate ${text}`));

    await expect(getTranslatedText('secret', translateText)).rejects.toMatchObject({
      code: 'engineFailed',
      message: expect.not.stringContaining('secret'),
    });
  });
});

describe('with a cache', () => {
  test('sends only the changed sentence', async () => {
    const cache = createSentenceCache();
    await getEngineInputs('Hi. See you', { cache });

    expect(await getEngineInputs('Hi. See you soon', { cache })).toEqual(['See you soon']);
  });

  test('translates again for another language pair', async () => {
    const cache = createSentenceCache();
    await getEngineInputs('Hi', { cache });

    expect(await getTranslatedText('Hi', undefined, { cache, targetLang: 'fr' })).toBe('[fr] Hi');
  });

  test('does not cache a failure', async () => {
    const cache = createSentenceCache();
    await getTranslatedText('Hi', () => Promise.reject(new Error()), { cache }).catch(() => {});

    expect(await getTranslatedText('Hi', undefined, { cache })).toBe('[es] Hi');
  });

  test('reports a model that was deleted after its results were cached', async () => {
    const cache = createSentenceCache();
    await getEngineInputs('Hi', { cache });
    const engine = createStubEngine({ downloadedLanguages: ['en'] });

    await expect(translateWith(engine, 'Hi', { cache })).rejects.toMatchObject({
      code: 'modelMissing',
    });
  });
});
