import { decodeWordTrie, findListedForms, UNREACHABLE_COST } from '@/domain/spelling/wordTrie';

import { encodeWordTrie } from './encodeWordTrie';

const wordList = encodeWordTrie(
  new Map([
    ['año', Math.exp(-10)],
    ['años', Math.exp(-8)],
    ['Ana', Math.exp(-12)],
    ['anís', 0],
  ]),
);

function findForms(word) {
  return findListedForms(decodeWordTrie({ ...wordList, offensiveWords: [] }), word, 'es');
}

test('keeps the cost of a word that is the prefix of a more frequent word', () => {
  expect(findForms('año')).toEqual([{ word: 'año', wordCost: 100 }]);
});

test('keeps the capital of a name', () => {
  expect(findForms('ana')).toEqual([{ word: 'Ana', wordCost: 120 }]);
});

test('marks a word with frequency 0 as unranked', () => {
  expect(findForms('anís')).toEqual([{ word: 'anís', wordCost: UNREACHABLE_COST }]);
});

test('does not list a prefix as a word', () => {
  expect(findForms('añ')).toEqual([]);
});

test('writes the node fields in ASCII', () => {
  expect(wordList.symbols + wordList.childCounts + wordList.levels).toMatch(/^[ -~]+$/);
});
