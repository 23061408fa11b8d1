import { getTypedWord, isSentenceStart } from './wordContext';

test.each(['\n', '\nHi. ', '\nHi!  ', '\n"Hi?" ', '\nHola. ¿', '\nHi\n'])(
  'a sentence starts after %j',
  (knownText) => {
    expect(isSentenceStart(knownText)).toBe(true);
  },
);

test.each(['', '\nHi ', '\nHi.', '\nWell... ', '\nsay e.g. '])(
  'no sentence starts after %j',
  (knownText) => {
    expect(isSentenceStart(knownText)).toBe(false);
  },
);

test('finds the word after opening punctuation', () => {
  expect(getTypedWord('\nsay ("don’t')?.text).toBe('don’t');
});

test('marks a word as partial when the text before it is unknown', () => {
  expect(getTypedWord('ing')?.isWhole).toBe(false);
});
