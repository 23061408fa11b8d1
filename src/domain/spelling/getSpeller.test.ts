import * as fc from 'fast-check';

import { getLayout, getLetterRows } from '@/domain/layouts/layoutRegistry';

import { getSpeller } from './getSpeller';
import { AUTOCORRECT_LANGUAGES, SUGGESTION_LANGUAGES } from './spellingLanguages';
import { WORD_LIST_LOADERS } from './wordListLoaders';

function loadSpeller(languageCode) {
  return getSpeller(languageCode, getLetterRows(getLayout(languageCode)));
}

function checkWord(word, languageCode = 'en', isSentenceStart = false) {
  return loadSpeller(languageCode).checkWord(word, { isSentenceStart });
}

describe('getSpeller', () => {
  test('returns null for a language without a word list', () => {
    expect(loadSpeller('ja')).toBeNull();
  });

  test('reuses the speller for equal letterRows', () => {
    expect(loadSpeller('en')).toBe(loadSpeller('en'));
  });

  test('ranks corrections by the key distance of the given layout', () => {
    const getFirstSuggestion = (letterRows) =>
      getSpeller('en', letterRows).checkWord('qight', { isSentenceStart: false }).suggestions[0];

    expect(getFirstSuggestion([['q', 'n']])).toBe('night');
    expect(getFirstSuggestion([['q', 'l']])).toBe('light');
  });

  test.each(SUGGESTION_LANGUAGES)('has a word list for %s that completes a letter', (code) => {
    const [firstLetter] = WORD_LIST_LOADERS[code]().alphabet;

    expect(checkWord(firstLetter, code).suggestions).toHaveLength(3);
  });
});

describe('suggestions', () => {
  test('completes a prefix', () => {
    expect(checkWord('tomor').suggestions[0]).toBe('tomorrow');
  });

  test('includes a completion when frequent words are one key away', () => {
    expect(checkWord('caf').suggestions).toContain('cafe');
  });

  test('puts a correctly typed word first', () => {
    expect(checkWord('yew').suggestions[0]).toBe('yew');
  });

  test.each([
    ['a neighboring key', 'wprld', 'world'],
    ['a transposition', 'becuase', 'because'],
    ['a missing double', 'adress', 'address'],
    ['an extra double', 'untill', 'until'],
    ['a wrong vowel', 'seperate', 'separate'],
    ['two errors', 'neccesary', 'necessary'],
    ['a spelling by sound', 'fotograph', 'photograph'],
    ['a missed plural rule', 'storys', 'stories'],
    ['a regular ending on an irregular verb', 'bringed', 'brought'],
    ['a doubled consonant in such an ending', 'forbidded', 'forbade'],
    ['a rare word', 'transmissable', 'transmissible'],
  ])('corrects %s', (_, word, expected) => {
    expect(checkWord(word).suggestions[0]).toBe(expected);
  });

  test.each([
    ['Freind', 'en', 'Friend'],
    ['FREIND', 'en', 'FRIEND'],
    ['londn', 'en', 'London'],
    ['İNSN', 'tr', 'İNSAN'],
    ['Привт', 'ru', 'Привет'],
  ])('applies the casing of %s', (word, languageCode, expected) => {
    expect(checkWord(word, languageCode).suggestions[0]).toBe(expected);
  });

  test('treats NFD input like NFC input', () => {
    expect(checkWord('mañan'.normalize('NFD'), 'es')).toEqual(checkWord('mañan', 'es'));
  });

  test('keeps a typographic apostrophe', () => {
    expect(checkWord('don’').suggestions).toContain('don’t');
  });

  test.each(['', "'", 'a'.repeat(100_000)])('has none for a token that is no word (%#)', (word) => {
    expect(checkWord(word)).toEqual({ suggestions: [], autocorrection: null });
  });

  test('returns at most three distinct words for any input', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-zA-Z']{1,12}$/)),
        (word) => {
          const { suggestions } = checkWord(word);

          expect(suggestions).toEqual([...new Set(suggestions)].slice(0, 3));
        },
      ),
    );
  });
});

describe('offensive words', () => {
  test.each([
    ['fuc', 'en', /fuck/i],
    ['Bitche', 'en', /bitch/i],
    ['mierd', 'es', /mierda/i],
    ['lenculé', 'fr', /encul/i],
    ['говн', 'ru', /говн/i],
  ])('are not offered for %s', (word, languageCode, pattern) => {
    expect(checkWord(word, languageCode).suggestions.join(' ')).not.toMatch(pattern);
  });

  test.each(AUTOCORRECT_LANGUAGES)('are not autocorrected when typed in %s', (code) => {
    const { offensiveWords } = WORD_LIST_LOADERS[code]();

    expect(offensiveWords.filter((word) => checkWord(word, code).autocorrection)).toEqual([]);
  });

  test('are not replaced by an unrelated word when mistyped', () => {
    expect(checkWord('fuvk').autocorrection).toBeNull();
  });
});

describe('autocorrection', () => {
  test.each([
    ['teh', 'en', 'the'],
    ['thanls', 'en', 'thanks'],
    ['definately', 'en', 'definitely'],
    ['dont', 'en', "don't"],
    ['cant', 'en', "can't"],
    ['im', 'en', "I'm"],
    ['i', 'en', 'I'],
    ["i'm", 'en', "I'm"],
    ['manana', 'es', 'mañana'],
    ['cest', 'fr', "c'est"],
    ['nao', 'pt', 'não'],
    ['haus', 'de', 'Haus'],
    ['caminábamps', 'es', 'caminábamos'],
  ])('replaces %s in %s with %s', (word, languageCode, expected) => {
    expect(checkWord(word, languageCode).autocorrection).toBe(expected);
  });

  test('is also the first suggestion', () => {
    const { suggestions, autocorrection } = checkWord('hrllo');

    expect([suggestions[0], autocorrection]).toEqual(['hello', 'hello']);
  });

  test('corrects a capitalized word at the start of a sentence', () => {
    expect(checkWord('Teh', 'en', true).autocorrection).toBe('The');
  });

  test('corrects a lowercase slip that spells a first name', () => {
    expect(checkWord('evey').autocorrection).toBe('every');
  });

  test('restores the apostrophe of a capitalized contraction at the start of a sentence', () => {
    expect(checkWord('Im', 'en', true).autocorrection).toBe("I'm");
  });

  test('does not add an accent to a name at the start of a sentence', () => {
    expect(checkWord('Hernandez', 'es', true).autocorrection).toBeNull();
  });

  test.each([
    ['a capitalized word inside a sentence', 'Teh', 'en'],
    ['an acronym', 'TEH', 'en'],
    ['mixed casing', 'tEh', 'en'],
    ['a chat word', 'gonna', 'en'],
    ['a chat abbreviation', 'tbh', 'en'],
    ['a rare inflection', 'flapped', 'en'],
    ['a possessive', "plumber's", 'en'],
    ['a word that is also a contraction without its apostrophe', 'were', 'en'],
    ['a lowercase name', 'john', 'en'],
    ['an unfinished word', 'tomor', 'en'],
    ['a slip with two likely readings', 'jind', 'en'],
    ['a word that also exists with an accent', 'esta', 'es'],
    ['an unlisted inflection', 'hubieseis', 'es'],
    ['a typed accent', 'asomó', 'es'],
    ['an unlisted elision', "m'envoler", 'fr'],
    ['a typo in a language with a small word list', 'привт', 'ru'],
  ])('leaves %s unchanged', (_, word, languageCode) => {
    expect(checkWord(word, languageCode).autocorrection).toBeNull();
  });

  test.each(['Jaume', 'Melisa', 'Jen'])(
    'leaves the name %s unchanged at the start of a sentence',
    (name) => {
      expect(checkWord(name, 'en', true).autocorrection).toBeNull();
    },
  );
});
