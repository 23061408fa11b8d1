import { findSentenceRanges } from './sentenceRanges';

test.each([
  ['en', 'Hi!  Ready?! see you at 9. Bye', ['Hi!', 'Ready?!', 'see you at 9.', 'Bye']],
  [
    'en',
    'Ask Dr. J. Smith, e.g. at 3.30 p.m. today',
    ['Ask Dr. J. Smith, e.g. at 3.30 p.m. today'],
  ],
  ['en', 'Well... maybe. "Why?" she asked.', ['Well... maybe.', '"Why?" she asked.']],
  ['en', 'He said "Go." Then he left.', ['He said "Go."', 'Then he left.']],
  ['de', 'Am 3. Mai. Bis dann', ['Am 3. Mai.', 'Bis dann']],
  ['hi', 'नमस्ते। आप कैसे हैं?', ['नमस्ते।', 'आप कैसे हैं?']],
  ['ar', 'كيف حالك؟ أنا بخير', ['كيف حالك؟', 'أنا بخير']],
  ['ja', 'はい。「行く！」またね', ['はい。', '「行く！」', 'またね']],
])('splits the %s text %j', (languageCode, text, expected) => {
  const ranges = findSentenceRanges(text, languageCode);

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});
