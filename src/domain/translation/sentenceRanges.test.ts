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
  ['ja', '「行く！」と言った。', ['「行く！」と言った。']],
  ['en', 'Take No. 5 on Jan. 12. Bye', ['Take No. 5 on Jan. 12.', 'Bye']],
  ['de', '„Geh.“ Dann ging er.', ['„Geh.“', 'Dann ging er.']],
  ['fr', '« Va. » Puis il part.', ['« Va. »', 'Puis il part.']],
  ['en', 'Name\tAge', ['Name', 'Age']],
  ['en', 'a) tea\n(2) milk\n- [x] eggs\n## Fruit', ['tea', 'milk', 'eggs', 'Fruit']],
])('splits the %s text %j', (languageCode, text, expected) => {
  const ranges = findSentenceRanges(text, languageCode);

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});
