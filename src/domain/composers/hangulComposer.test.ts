import { disassemble } from 'es-hangul';
import * as fc from 'fast-check';

import { getComposer } from './getComposer';

const composer = getComposer('hangul');

test.each([
  ['ㅇㅏㄴㄴㅕㅇ', '안녕'],
  ['ㄱㅗㅐㄴㅊㅏㄴㅎㅇㅏ', '괜찮아'],
  ['ㄷㅏㄹㄱㅣ', '달기'],
  ['ㄱㅏㄸㅏ', '가따'],
  ['ㅋㅋㅋ', 'ㅋㅋㅋ'],
  ['ㅜㅓㄴㅎㅐ', 'ㅝㄴ해'],
  ['', ''],
])('composes "%s" to "%s"', (input, expected) => {
  expect(composer.getComposingText(input)).toBe(expected);
});

test.each([
  ['글', '그'],
  ['과', '고'],
  ['닭', '달'],
  ['가나', '간'],
])('Backspace removes one jamo of %s and leaves %s', (text, expected) => {
  expect(composer.getComposingText(composer.deleteLastKey(disassemble(text)))).toBe(expected);
});

test('keeps every key of any input', () => {
  const key = fc.constantFrom(...'ㅂㅈㄷㄱㅅㅁㄴㅇㄹㅎㅌㄸㄲㅆㅕㅐㅔㅗㅓㅏㅣㅜㅡ');
  fc.assert(
    fc.property(fc.string({ unit: key }), (input) => {
      expect(disassemble(composer.getComposingText(input))).toBe(input);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each(['.', ' ', 'a', '1'])('rejects the key "%s"', (key) => {
  expect(composer.acceptsKey('ㅇㅏㄴ', key)).toBe(false);
});
