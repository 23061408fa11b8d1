import { createStubEngine } from '@test/fakes/stubEngine';
import * as fc from 'fast-check';

import { createSentenceCache } from './sentenceCache';
import { translateMessage } from './translateMessage';

const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };
const PLACEHOLDER = /\{\d+\}/g;

// No span is a substring of another, so counting occurrences is unambiguous.
// prettier-ignore
const SPANS = [
  'https://example.com/Red-car?x=1&y=two', 'www.sample.museum/a_b', 'sotto.app', 'ana.b+x@mail.org',
  '@Gato', '@bob@social.example', '#perro', '#día_2', '`let a = b. Next`', '👋🏿', '👨‍👩‍👧', '🇮🇳',
  '1️⃣', '❤️', '{0}', '{1}', '{ 2 }', '｛0｝', 'josé@correo.es', '@Иван.Петров', '#covid-19',
];
const WORDS = ['see', 'you', 'Tomorrow', 'STOP', 'mañana', 'Dr.', '42', '[0]', 'да', '你好'];
const SEPARATORS = [' ', ' ', ' ', '  ', ', ', '. ', '! ', '\n', '\r\n', '\n\n'];

const ENGINES = {
  keeps: (text) => text,
  drops: (text) => text.replace(PLACEHOLDER, ''),
  'drops the first of': (text) => text.replace(/\{\d+\}/, ''),
  repeats: (text) => text.replace(PLACEHOLDER, '$& $&'),
  reorders: (text) => text.split(' ').reverse().join(' '),
  're-cases': (text) => text.toUpperCase(),
  'adds spaces to': (text) => text.replace(/\{(\d+)\}/g, ' { $1 } '),
  'removes the spaces around': (text) => text.replaceAll(' ', ''),
  renumbers: (text) => text.replace(PLACEHOLDER, '{0}'),
  truncates: (text) => text.replaceAll('}', ''),
};

const messageArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...SPANS, ...WORDS, ...WORDS), fc.constantFrom(...SEPARATORS)), {
    maxLength: 30,
    size: 'max',
  })
  .map((tokens) => tokens.flat().join(''));

async function getTranslatedText(text, damagePlaceholders, cache = undefined) {
  const translator = createStubEngine({
    translateText: (input) => damagePlaceholders(input).replace(/[aeo]/g, 'u'),
  });
  const options = { text, sourceLang: 'en', targetLang: 'es', translator, cache };
  return (await translateMessage(options)).text;
}

const countSpans = (text) => SPANS.map((span) => [span, text.split(span).length - 1]);
const findLineBreaks = (text) => text.match(/\r?\n/g);

describe.each(Object.entries(ENGINES))('an engine that %s placeholders', (_, engine) => {
  test('returns each protected span exactly once', async () => {
    const property = fc.asyncProperty(messageArbitrary, async (text) => {
      expect(countSpans(await getTranslatedText(text, engine))).toEqual(countSpans(text));
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  test('keeps the line breaks', async () => {
    const property = fc.asyncProperty(messageArbitrary, async (text) => {
      expect(findLineBreaks(await getTranslatedText(text, engine))).toEqual(findLineBreaks(text));
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});

test('gives the same result with a shared cache as without one', async () => {
  const cache = createSentenceCache();
  const property = fc.asyncProperty(messageArbitrary, async (text) => {
    expect(await getTranslatedText(text, ENGINES.drops, cache)).toBe(
      await getTranslatedText(text, ENGINES.drops),
    );
  });

  await fc.assert(property, RUN_OPTIONS);
});
