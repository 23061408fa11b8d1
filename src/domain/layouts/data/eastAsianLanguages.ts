import type { LanguageDefinition } from '../keyboardLayout';
import { QWERTY } from './latinArrangements';

const FULL_WIDTH_PUNCTUATION = { '?': '？', '!': '！', ':': '：', '(': '（', ')': '）' };

export const EAST_ASIAN_LANGUAGES = {
  ja: {
    scriptLabel: 'あ',
    composerId: 'romaji',
    hasLetterCase: false,
    arrangements: [
      {
        id: 'romaji',
        name: 'ローマ字',
        rows: ['q w e r t y u i o p', 'a s d f g h j k l ー', 'z x c v b n m'],
      },
    ],
    alternates: { ー: '〜 々 ゝ ゞ ヽ ヾ ヵ ヶ' },
    fullStop: '。',
    localSymbols: { ...FULL_WIDTH_PUNCTUATION, ',': '、', '[': '「', ']': '」' },
    symbolAlternates: { '.': '・ 「 」', '"': '「 」 『 』' },
    currencySymbol: '¥',
  },
  ko: {
    scriptLabel: '한',
    composerId: 'hangul',
    arrangements: [
      {
        id: 'dubeolsik',
        name: '두벌식',
        rows: [
          'ㅂ ㅈ ㄷ ㄱ ㅅ ㅛ ㅕ ㅑ ㅐ ㅔ',
          'ㅁ ㄴ ㅇ ㄹ ㅎ ㅗ ㅓ ㅏ ㅣ',
          'ㅋ ㅌ ㅊ ㅍ ㅠ ㅜ ㅡ',
        ],
        shiftedRows: [
          'ㅃ ㅉ ㄸ ㄲ ㅆ ㅛ ㅕ ㅑ ㅒ ㅖ',
          'ㅁ ㄴ ㅇ ㄹ ㅎ ㅗ ㅓ ㅏ ㅣ',
          'ㅋ ㅌ ㅊ ㅍ ㅠ ㅜ ㅡ',
        ],
      },
    ],
    currencySymbol: '₩',
  },
  th: {
    scriptLabel: 'กขค',
    arrangements: [
      {
        id: 'kedmanee',
        name: 'เกษมณี',
        rows: [
          'ๅ / - ภ ถ ุ ึ ค ต จ ข ช',
          'ๆ ไ ำ พ ะ ั ี ร น ย บ ล',
          'ฟ ห ก ด เ ้ ่ า ส ว ง ฃ',
          'ผ ป แ อ ิ ื ท ม ใ ฝ',
        ],
        shiftedRows: [
          '+ ๑ ๒ ๓ ๔ ู ฿ ๕ ๖ ๗ ๘ ๙',
          '๐ " ฎ ฑ ธ ํ ๊ ณ ฯ ญ ฐ ,',
          'ฤ ฆ ฏ โ ฌ ็ ๋ ษ ศ ซ . ฅ',
          '( ) ฉ ฮ ฺ ์ ? ฒ ฬ ฦ',
        ],
      },
    ],
    alternates: { 'ื': '์ ๎' },
    currencySymbol: '฿',
    alternateDigits: '๑๒๓๔๕๖๗๘๙๐',
  },
  vi: {
    scriptLabel: 'Việt',
    composerId: 'telex',
    arrangements: [{ ...QWERTY, id: 'telex', name: 'Telex' }],
    alternates: { a: 'ă â', d: 'đ', e: 'ê', o: 'ô ơ', u: 'ư' },
    currencySymbol: '₫',
  },
  zh: {
    scriptLabel: '中',
    composerId: 'pinyin',
    hasLetterCase: false,
    arrangements: [{ ...QWERTY, id: 'pinyin', name: '拼音' }],
    fullStop: '。',
    localSymbols: { ...FULL_WIDTH_PUNCTUATION, ',': '，', ';': '；', '[': '【', ']': '】' },
    symbolAlternates: { ',': "、 '", '.': '、', '"': '“ ” 《 》' },
    currencySymbol: '¥',
  },
} satisfies Record<string, LanguageDefinition>;
