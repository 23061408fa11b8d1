import { createPhrase } from '@test/support/createPhrase';

import { cleanPhraseDraft, findPhraseErrors } from './phraseDraft';

test.each([
  ['500 emoji', '👨‍👩‍👧‍👦'.repeat(500), undefined],
  ['500 letters between spaces', ` ${'a'.repeat(500)}\n`, undefined],
  ['501 letters', 'a'.repeat(501), 'textTooLong'],
  ['only white space', ' \r\n\u00A0', 'textEmpty'],
])('validates a text of %s', (_, text, expectedError) => {
  expect(findPhraseErrors({ text, category: '' }).text).toBe(expectedError);
});

test('refuses a category of 31 characters', () => {
  expect(findPhraseErrors({ text: 'Hi', category: 'a'.repeat(31) })).toEqual({
    category: 'categoryTooLong',
  });
});

test('pasted text is stored like typed text', () => {
  expect(cleanPhraseDraft({ text: ' Cafe\u0301\r\nat 9 ', category: ' My  trip' }, [])).toEqual({
    text: 'Café\nat 9',
    category: 'My trip',
  });
});

test('an existing category keeps its spelling', () => {
  const otherPhrases = [createPhrase('Hallo', 0, 'Grüße')];

  expect(cleanPhraseDraft({ text: 'Hi', category: 'GRÜSSE' }, otherPhrases).category).toBe('Grüße');
});
