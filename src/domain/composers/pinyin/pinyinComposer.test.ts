import * as fc from 'fast-check';

import { getComposer } from '../getComposer';

const composer = getComposer('pinyin');

function getTexts(input, maxCount = 30) {
  return composer.getCandidates(input, maxCount).map((candidate) => candidate.text);
}

function expectFirstCandidates(table) {
  test.each(Object.entries(table))('%s gives %s first', (input, expected) => {
    expect(getTexts(input)[0]).toBe(expected);
  });
}

describe('words', () => {
  expectFirstCandidates({
    nihao: '你好',
    xiexie: '谢谢',
    zhongguo: '中国',
    bu: '不',
    Nihao: '你好',
  });
});

describe('sentences', () => {
  expectFirstCandidates({
    jintiantianqihenhao: '今天天气很好',
    womenyiqiqukandianying: '我们一起去看电影',
    qingbawenjianfageiwo: '请把文件发给我',
  });
});

describe('homophones that the neighboring word class decides', () => {
  expectFirstCandidates({
    jintiantaileile: '今天太累了',
    bangwomailiangpingshui: '帮我买两瓶水',
    tapaodehenkuai: '他跑得很快',
    youshenmeshima: '有什么事吗',
  });
});

describe('incomplete syllables and initials', () => {
  expectFirstCandidates({
    zhongg: '中国',
    dianhu: '电话',
    nh: '你好',
    wsm: '为什么',
    nhao: '你好',
  });
});

describe('ü', () => {
  expectFirstCandidates({ lvxing: '旅行', celve: '策略', celue: '策略', xvyao: '需要' });
});

describe('syllable boundaries', () => {
  expectFirstCandidates({ xian: '先', "xi'an": '西安', fangan: '方案', keneng: '可能' });
});

test.each([
  ['行', 'xing', 'hang'],
  ['长', 'chang', 'zhang'],
  ['乐', 'le', 'yue'],
  ['谁', 'shui', 'shei'],
])('offers %s for both %s and %s', (character, firstReading, secondReading) => {
  expect(getTexts(firstReading)).toContain(character);
  expect(getTexts(secondReading)).toContain(character);
});

test('leaves the unconverted syllables in remainingInput', () => {
  expect(composer.getCandidates("nihao'shijie", 30)).toContainEqual({
    text: '你好',
    remainingInput: 'shijie',
  });
});

test('converts the start of a very long input and keeps the rest', () => {
  expect(composer.getCandidates('nihao'.repeat(100), 1)).toEqual([
    { text: '你好'.repeat(10), remainingInput: 'nihao'.repeat(90) },
  ]);
});

test('offers the letters themselves if they are not pinyin', () => {
  expect(getTexts('iii')).toEqual(['iii']);
});

test('accepts an apostrophe only after a letter', () => {
  expect([composer.acceptsKey('', "'"), composer.acceptsKey('xi', "'")]).toEqual([false, true]);
});

test('every candidate of any input consumes some of it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z][a-z']{0,14}$/), (input) => {
      const candidates = composer.getCandidates(input, 10);

      expect(candidates.length).toBeGreaterThan(0);
      expect(
        candidates.filter(({ text, remainingInput }) => text === '' || remainingInput === input),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the best candidate does not depend on maxCount', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^([bmzxj][aiu]?n?){1,4}$/), (input) => {
      expect(getTexts(input, 1)[0]).toBe(getTexts(input, 60)[0]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
