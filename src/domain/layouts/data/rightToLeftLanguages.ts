import { ASCII_DIGITS, type LanguageDefinition } from '../keyboardLayout';

// Rows list keys from left to right, although an editor displays these strings from right to
// left. Vowel marks and joiners are escaped because they are invisible on their own.

const ARABIC_PUNCTUATION = { ',': '،', ';': '؛', '?': '؟' };
const PERSIAN_DIGITS = '۱۲۳۴۵۶۷۸۹۰';

export const RIGHT_TO_LEFT_SCRIPT_LANGUAGES = {
  ar: {
    scriptLabel: 'أ\u200Cب\u200Cج',
    arrangements: [
      {
        id: 'arabic',
        name: 'العربية',
        rows: ['ض ص ث ق ف غ ع ه خ ح ج', 'ش س ي ب ل ا ت ن م ك ط', 'ذ ء ر ى ة و ز ظ د'],
        shiftedRows: [
          '\u064E \u064B \u064F \u064C \u0650 \u064D \u0651 \u0652 \u0670 ح ج',
          'ش س ئ ب لا أ ـ ن م ك ط',
          'ذ إ ر آ ة ؤ ز ظ د',
        ],
      },
    ],
    alternates: { ا: 'أ إ آ ٱ', ء: 'ئ ؤ', ى: 'ئ', ل: 'لا لأ لإ لآ', ب: 'پ', ج: 'چ', ك: 'گ' },
    localSymbols: { ...ARABIC_PUNCTUATION, '%': '٪' },
    symbolAlternates: { '"': '« »' },
    digits: '١٢٣٤٥٦٧٨٩٠',
    alternateDigits: ASCII_DIGITS,
    labelScale: 0.92,
  },
  fa: {
    scriptLabel: 'ا\u200Cب\u200Cپ',
    arrangements: [
      {
        id: 'persian',
        name: 'فارسی',
        rows: ['ض ص ث ق ف غ ع ه خ ح ج چ', 'ش س ی ب ل ا ت ن م ک گ', 'ظ ط ز ر ذ د پ و \u200C'],
        shiftedRows: [
          '\u0652 \u064C \u064D \u064B \u064F \u0650 \u064E \u0651 خ ح ج چ',
          'ؤ ئ ي إ أ آ ة » « ك گ',
          'ظ ط ژ \u0670 ذ \u0654 ء و \u200C',
        ],
      },
    ],
    alternates: { ا: 'آ أ ء', ی: 'ئ', و: 'ؤ', ه: 'ه\u0654 ة' },
    localSymbols: { ...ARABIC_PUNCTUATION, '%': '٪' },
    symbolAlternates: { '"': '« »', $: '﷼' },
    digits: PERSIAN_DIGITS,
    alternateDigits: ASCII_DIGITS,
    labelScale: 0.92,
  },
  he: {
    scriptLabel: 'אבג',
    arrangements: [
      {
        id: 'hebrew',
        name: 'עברית',
        rows: ['׳ - ק ר א ט ו ן ם פ', 'ש ד ג כ ע י ח ל ך ף', 'ז ס ב ה נ מ צ ת ץ'],
        shiftedRows: [
          '״ ־ \u05B8 \u05B3 \u05B1 \u05B2 \u05B9 ן ם \u05B7',
          '\u05B0 \u05BC \u05C1 \u05C2 ע י \u05B4 ל ך ף',
          'ז \u05B6 \u05BB ה נ מ \u05B5 ת ץ',
        ],
      },
    ],
    alternates: { '׳': '״', ג: 'ג׳', ז: 'ז׳', צ: 'צ׳', ץ: 'ץ׳' },
    currencySymbol: '₪',
  },
  ur: {
    scriptLabel: 'ا\u200Cب\u200Cپ',
    arrangements: [
      {
        id: 'phonetic',
        name: 'اردو',
        rows: ['ق و ع ر ت ے ء ی ہ پ', 'ا س د ف گ ح ج ک ل', 'ز ش چ ط ب ن م'],
        shiftedRows: [
          '\u0652 \u0651 \u0670 ڑ ٹ \u064E ئ \u0650 ۃ \u064F',
          'آ ص ڈ \u064B غ ھ ض خ ل',
          'ذ ژ ث ظ ب ں م',
        ],
      },
    ],
    alternates: { و: 'ؤ', ہ: 'ھ ۂ', ے: 'ۓ' },
    fullStop: '۔',
    localSymbols: ARABIC_PUNCTUATION,
    currencySymbol: 'Rs',
    alternateDigits: PERSIAN_DIGITS,
    labelScale: 0.92,
  },
} satisfies Record<string, LanguageDefinition>;
