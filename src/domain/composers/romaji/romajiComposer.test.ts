import * as fc from 'fast-check';

import { getComposer } from '../getComposer';

const composer = getComposer('romaji');

function getTexts(input, maxCount = 30) {
  return composer.getCandidates(input, maxCount).map((candidate) => candidate.text);
}

test.each([
  ['konnichiha', 'こんにちは'],
  ['konnnichiha', 'こんにちは'],
  ['kinnyoubi', 'きんようび'],
  ['kitte', 'きって'],
  ['matcha', 'まっちゃ'],
  ['raーmenn', 'らーめん'],
  ['Sushi', 'すし'],
  ['hon', 'ほn'],
  ['ky', 'ky'],
])('shows %s as %s', (input, expected) => {
  expect(composer.getComposingText(input)).toBe(expected);
});

test('commits a final n as ん', () => {
  expect(composer.getCommitText('hon')).toBe('ほん');
});

test.each([
  ['sakura', 'さく'],
  ['kyo', 'き'],
  ['kak', 'か'],
  ['honnda', 'ほん'],
])('Backspace after %s leaves %s', (input, expected) => {
  expect(composer.getComposingText(composer.deleteLastKey(input))).toBe(expected);
});

test.each([
  ['kyou', '今日'],
  ['taberu', '食べる'],
  ['nihon', '日本'],
  ['tabeta', '食べた'],
  ['ikimasu', '行きます'],
  ['tanoshikatta', '楽しかった'],
  ['sumaho', 'スマホ'],
  ['denshagaokureteimasu', '電車が遅れています'],
  ['koーhiーwonomitai', 'コーヒーを飲みたい'],
])('%s gives %s first', (input, expected) => {
  expect(getTexts(input)[0]).toBe(expected);
});

test('offers hiragana and katakana even among three candidates', () => {
  expect(getTexts('kikai', 3).slice(1)).toEqual(['きかい', 'キカイ']);
});

test('offers the homophones of an inflected word', () => {
  expect(getTexts('itta')).toEqual(expect.arrayContaining(['行った', '言った']));
});

test('offers the word in which nn before a vowel is ん', () => {
  expect(getTexts('tennin')).toContain('店員');
});

test('predicts a word from its first letters', () => {
  expect(getTexts('arig')[0]).toBe('ありがとう');
});

test('converts the rest of a sentence after its first phrase is selected', () => {
  const candidate = composer
    .getCandidates('watashihagakuseidesu', 30)
    .find(({ text }) => text === '私は');

  expect(getTexts(candidate.remainingInput)[0]).toBe('学生です');
});

test('keeps the kana of a very long input that it does not convert', () => {
  expect(composer.getCandidates('neko'.repeat(50), 1)[0].remainingInput).toBe('ねこ'.repeat(35));
});

test('any input has a candidate, and none is empty', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zー]{1,14}$/), (input) => {
      expect(getTexts(input)).not.toHaveLength(0);
      expect(getTexts(input)).not.toContain('');
    }),
    { seed: 1, numRuns: 300 },
  );
});
