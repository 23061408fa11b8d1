import * as fc from 'fast-check';

import { getComposer } from '../getComposer';

const composer = getComposer('telex');

function expectCompositions(table) {
  test.each(Object.entries(table))('composes %s to %s', (input, expected) => {
    expect(composer.getComposingText(input)).toBe(expected);
  });
}

describe('vowel marks and đ', () => {
  expectCompositions({
    caan: 'cân',
    awn: 'ăn',
    ddeem: 'đêm',
    tw: 'tư',
    muaw: 'mưa',
    xoawn: 'xoăn',
    quawng: 'quăng',
    cuwus: 'cứu',
    aaw: 'ă',
    ddc: 'đc',
  });
});

describe('the horns of uo', () => {
  expectCompositions({
    nguwowif: 'người',
    nguowif: 'người',
    nguoiwf: 'người',
    nguwoif: 'người',
    thuowr: 'thuở',
    thuowngf: 'thường',
    quowr: 'quở',
  });
});

describe('tone placement', () => {
  expectCompositions({
    hoaf: 'hòa',
    hoanf: 'hoàn',
    thuys: 'thúy',
    khuyur: 'khuỷu',
    chuyeenj: 'chuyện',
    quas: 'quá',
    gias: 'giá',
    gif: 'gì',
    gieengs: 'giếng',
    ngoeof: 'ngoèo',
    sooocs: 'soóc',
  });
});

describe('keys after the vowel, in any order', () => {
  expectCompositions({
    vieejt: 'việt',
    viejet: 'việt',
    vietje: 'việt',
    hofan: 'hoàn',
    duocwjd: 'được',
  });
});

describe('undoing a mark', () => {
  expectCompositions({
    ass: 'as',
    aaa: 'aa',
    ddd: 'dd',
    ww: 'w',
    uww: 'uw',
    asf: 'à',
    asz: 'a',
    az: 'az',
  });
});

describe('capitals', () => {
  expectCompositions({ Vieetj: 'Việt', VIEETJ: 'VIỆT', Ddi: 'Đi', DDawsk: 'Đắk', Wf: 'Ừ' });
});

describe('foreign words', () => {
  expectCompositions({
    google: 'google',
    facebook: 'facebook',
    windows: 'windows',
    text: 'text',
    mark: 'mark',
  });
});

test.each([
  ['vieetj', 'việ'],
  ['Nguwowif', 'Ngườ'],
  ['hoanf', 'hòa'],
  ['ddi', 'đ'],
  ['tesst', 'tes'],
  ['google', 'googl'],
  ['as', ''],
])('Backspace after %s leaves "%s"', (input, expected) => {
  expect(composer.getComposingText(composer.deleteLastKey(input))).toBe(expected);
});

test('Backspace shortens the text of any input by one letter', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[aeouwdsfzngiqtAW]{1,9}$/), (input) => {
      expect(composer.getComposingText(composer.deleteLastKey(input))).toHaveLength(
        composer.getComposingText(input).length - 1,
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each(['1', '.', ' '])('rejects the key "%s"', (key) => {
  expect(composer.acceptsKey('vieet', key)).toBe(false);
});
