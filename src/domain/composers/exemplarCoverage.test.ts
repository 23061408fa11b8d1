import { disassemble } from 'es-hangul';

import kanjiDictionary from '@/generated/composers/kanji.json';
import pinyinDictionary from '@/generated/composers/pinyin.json';

import { convertToHiragana } from '../text/kana';
import { parseWords } from './conversion/dictionaryWord';
import { findTableRows } from './conversion/sortedTable';
import { getComposer } from './getComposer';

/** The size of the expanded candidate list that must reach a character. */
const CANDIDATE_COUNT = 60;
const MAX_READING_COUNT = 4;
const TELEX_KEYS = {
  '\u0300': 'f',
  '\u0301': 's',
  '\u0303': 'x',
  '\u0309': 'r',
  '\u0323': 'j',
  '\u0306': 'w',
  '\u031b': 'w',
  đ: 'dd',
};

function readExemplars(locale) {
  const { main } = require(`cldr-misc-full/main/${locale}/characters.json`);
  return [...main[locale].characters.exemplarCharacters.replace(/[[\]{} ]/g, '')];
}

/** Types readings of the words that contain each character, and returns the characters never offered. */
function findUnreachableCharacters(composerId, characters, wordTable, convertReadingToKeys) {
  const readingsByCharacter = new Map(characters.map((character) => [character, new Set()]));
  for (const [reading, value] of findTableRows(wordTable, '')) {
    for (const { text } of parseWords(value, 0, CANDIDATE_COUNT)) {
      for (const character of text) readingsByCharacter.get(character)?.add(reading);
    }
  }
  const isOffered = (character, reading) =>
    getComposer(composerId)
      .getCandidates(convertReadingToKeys(reading), CANDIDATE_COUNT)
      .some(({ text }) => text.includes(character));
  return characters.filter(
    (character) =>
      ![...readingsByCharacter.get(character)]
        .slice(0, MAX_READING_COUNT)
        .some((reading) => isOffered(character, reading)),
  );
}

/** Finds the keys that type each single kana. Every kana is also offered as katakana. */
function mapKanaToKeys() {
  const onsets = ['', ...'kgsztdnhbpmyrwvx', 'xy', 'xt', 'xw', 'wy'];
  const spellings = [
    'xn',
    ...onsets.flatMap((onset) => [...'aiueo'].map((vowel) => onset + vowel)),
  ];
  return new Map(spellings.map((keys) => [getComposer('romaji').getComposingText(keys), keys]));
}

test('Hangul composes every Korean exemplar', () => {
  const exemplars = readExemplars('ko');

  expect(
    exemplars.map((syllable) => getComposer('hangul').getCommitText(disassemble(syllable))),
  ).toEqual(exemplars);
});

test('Telex composes every Vietnamese exemplar', () => {
  const exemplars = readExemplars('vi');
  const convertToKeys = (letter) =>
    [...letter.normalize('NFD')]
      .map((part, _, [base]) => (part === '\u0302' ? base : (TELEX_KEYS[part] ?? part)))
      .join('');

  expect(
    exemplars.map((letter) => getComposer('telex').getCommitText(convertToKeys(letter))),
  ).toEqual(exemplars);
});

test('pinyin candidates reach at least 99% of the Chinese exemplars', () => {
  const exemplars = readExemplars('zh');
  const unreachable = findUnreachableCharacters(
    'pinyin',
    exemplars,
    pinyinDictionary.words,
    (reading) => reading,
  );
  expect(unreachable.length / exemplars.length).toBeLessThanOrEqual(0.01);
});

test('romaji candidates reach at least 99% of the Japanese exemplars', () => {
  const exemplars = readExemplars('ja');
  const keysByKana = mapKanaToKeys();
  const convertToKeys = (reading) =>
    [...reading].map((kana) => keysByKana.get(kana) ?? kana).join('');
  const unreachable = findUnreachableCharacters(
    'romaji',
    exemplars,
    kanjiDictionary.words,
    convertToKeys,
  ).filter((character) => !keysByKana.has(convertToHiragana(character)));
  expect(unreachable.length / exemplars.length).toBeLessThanOrEqual(0.01);
});
