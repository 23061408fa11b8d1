import {
  ASCII_DIGITS,
  type Arrangement,
  type KeyList,
  type LanguageDefinition,
} from '../keyboardLayout';

/** InScript (IS 16350) in three rows. Keys outside those rows move to the last row or a popup. */
function defineInScript(rows: KeyList[], shiftedRows: KeyList[]): [Arrangement] {
  return [{ id: 'inscript', name: 'InScript', rows, shiftedRows }];
}

const DEVANAGARI_DIGITS = '१२३४५६७८९०';

const DEVANAGARI = {
  scriptLabel: 'कखग',
  arrangements: defineInScript(
    ['ौ ै ा ी ू ब ह ग द ज ड', 'ो े ् ि ु प र क त च ट', 'ॉ ं म न व ल स य ृ'],
    ['औ ऐ आ ई ऊ भ ङ घ ध झ ढ', 'ओ ए अ इ उ फ ऱ ख थ छ ठ', 'ऑ ँ ण ञ ़ ळ श ष ऋ'],
  ),
  // prettier-ignore
  alternates: {
    'ं': 'ँ ः', 'ॉ': 'ॅ ऍ ॲ', 'ो': 'ॐ', 'ा': 'ऽ', '्': '\u200C \u200D', क: 'क्ष क़ ख़', ग: 'ग़',
    ज: 'ज्ञ ज़', ड: 'ड़ ढ़', त: 'त्र', प: 'फ़', र: '्र र्', ल: 'ऌ', स: 'श्र',
  },
  symbolAlternates: { '.': '। ॥' },
  currencySymbol: '₹',
  labelScale: 0.95,
} satisfies LanguageDefinition;

export const INDIC_LANGUAGES = {
  bn: {
    scriptLabel: 'কখগ',
    arrangements: defineInScript(
      ['ৌ ৈ া ী ূ ব হ গ দ জ ড', 'ো ে ্ ি ু প র ক ত চ ট', 'ৃ ং ম ন য় ল স য ়'],
      ['ঔ ঐ আ ঈ ঊ ভ ঙ ঘ ধ ঝ ঢ', 'ও এ অ ই উ ফ ড় খ থ ছ ঠ', 'ঋ ঁ ণ ঞ ৎ ঢ় শ ষ ঃ'],
    ),
    // prettier-ignore
    alternates: {
      'ৃ': 'ৄ ৠ', 'ৌ': 'ৗ', 'া': 'ঽ', 'ং': 'ঁ ঃ ৺', '্': '\u200C \u200D', ক: 'ক্ষ', জ: 'জ্ঞ',
      ড: 'ড় ঢ়', ত: 'ৎ', য: '্য', র: '্র', ল: 'ঌ ৡ ৢ ৣ',
    },
    fullStop: '।',
    currencySymbol: '৳',
    digits: '১২৩৪৫৬৭৮৯০',
    alternateDigits: ASCII_DIGITS,
    labelScale: 0.85,
  },
  gu: {
    scriptLabel: 'કખગ',
    arrangements: defineInScript(
      ['ૌ ૈ ા ી ૂ બ હ ગ દ જ ડ', 'ો ે ્ િ ુ પ ર ક ત ચ ટ', 'ૉ ં મ ન વ લ સ ય ૃ'],
      ['ઔ ઐ આ ઈ ઊ ભ ઙ ઘ ધ ઝ ઢ', 'ઓ એ અ ઇ ઉ ફ ઃ ખ થ છ ઠ', 'ઑ ઁ ણ ઞ ઼ ળ શ ષ ઋ'],
    ),
    // prettier-ignore
    alternates: {
      'ં': 'ઁ ઃ', 'ૉ': 'ૅ ઍ', 'ો': 'ૐ', 'ા': 'ઽ', 'ૃ': 'ૄ ૠ', ક: 'ક્ષ', જ: 'જ્ઞ', ત: 'ત્ર', સ: 'શ્ર',
    },
    currencySymbol: '₹',
    alternateDigits: '૧૨૩૪૫૬૭૮૯૦',
    labelScale: 0.9,
  },
  hi: { ...DEVANAGARI, fullStop: '।', alternateDigits: DEVANAGARI_DIGITS },
  kn: {
    scriptLabel: 'ಅಆಇ',
    arrangements: defineInScript(
      ['ೌ ೈ ಾ ೀ ೂ ಬ ಹ ಗ ದ ಜ ಡ', 'ೋ ೇ ್ ಿ ು ಪ ರ ಕ ತ ಚ ಟ', 'ೆ ೊ ಂ ಮ ನ ವ ಲ ಸ ಯ'],
      ['ಔ ಐ ಆ ಈ ಊ ಭ ಙ ಘ ಧ ಝ ಢ', 'ಓ ಏ ಅ ಇ ಉ ಫ ೃ ಖ ಥ ಛ ಠ', 'ಎ ಒ ಃ ಣ ಞ ಋ ಳ ಶ ಷ'],
    ),
    // prettier-ignore
    alternates: {
      'ೀ': 'ೕ', 'ೈ': 'ೖ', 'ಾ': 'ಽ', 'ಂ': 'ಃ ಼', '್': '\u200C \u200D', ಕ: 'ಕ್ಷ', ಜ: 'ಜ್ಞ',
      ರ: 'ೃ ೄ ಋ ೠ ಱ', ಲ: 'ಌ ೡ',
    },
    currencySymbol: '₹',
    alternateDigits: '೧೨೩೪೫೬೭೮೯೦',
    labelScale: 0.85,
  },
  mr: { ...DEVANAGARI, digits: DEVANAGARI_DIGITS, alternateDigits: ASCII_DIGITS },
  ta: {
    scriptLabel: 'அஆ',
    arrangements: defineInScript(
      ['ௌ ை ா ீ ூ ஹ ங ஜ ஞ ற', 'ோ ே ் ி ு ப ர க த ச ட', 'ெ ொ ம ந ன வ ல ஸ ய'],
      ['ஔ ஐ ஆ ஈ ஊ ஃ ங ஜ ஞ ற', 'ஓ ஏ அ இ உ ப ற க த ச ட', 'எ ஒ ண ன ண ழ ள ஶ ஷ'],
    ),
    alternates: { 'ோ': 'ௐ', ஸ: 'ஷ' },
    currencySymbol: '₹',
    alternateDigits: '௧௨௩௪௫௬௭௮௯௦',
    labelScale: 0.75,
  },
  te: {
    scriptLabel: 'అఆఇ',
    arrangements: defineInScript(
      ['ౌ ై ా ీ ూ బ హ గ ద జ డ', 'ో ే ్ ి ు ప ర క త చ ట', 'ె ొ ం మ న వ ల స య'],
      ['ఔ ఐ ఆ ఈ ఊ భ ఙ ఘ ధ ఝ ఢ', 'ఓ ఏ అ ఇ ఉ ఫ ృ ఖ థ ఛ ఠ', 'ఎ ఒ ః ణ ఞ ఋ ళ శ ష'],
    ),
    // prettier-ignore
    alternates: {
      'ీ': 'ౕ', 'ై': 'ౖ', 'ం': 'ః ఁ', '్': '\u200C \u200D', క: 'క్ష', జ: 'జ్ఞ', ర: 'ృ ౄ ఋ ౠ ఱ',
      ల: 'ఌ ౡ',
    },
    currencySymbol: '₹',
    alternateDigits: '౧౨౩౪౫౬౭౮౯౦',
    labelScale: 0.85,
  },
} satisfies Record<string, LanguageDefinition>;
