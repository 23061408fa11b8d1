import type { LanguageDefinition } from '../keyboardLayout';

const CYRILLIC = { scriptLabel: 'АБВ', symbolAlternates: { '"': '« » „ “', '#': '№' } };

/** Cyrillic, Greek and Georgian. */
export const EUROPEAN_SCRIPT_LANGUAGES = {
  be: {
    ...CYRILLIC,
    arrangements: [
      {
        id: 'jcuken',
        name: 'ЙЦУКЕН',
        rows: ['й ц у к е н г ш ў з х', 'ф ы в а п р о л д ж э', 'я ч с м і т ь б ю'],
      },
    ],
    alternates: { е: 'ё', ь: '’ ъ', і: 'и', ў: 'щ' },
  },
  bg: {
    ...CYRILLIC,
    arrangements: [
      {
        id: 'phonetic',
        name: 'Фонетична',
        rows: ['я в е р т ъ у и о п ч', 'а с д ф г х й к л ш щ', 'з ь ц ж б н м ю'],
      },
      {
        id: 'bds',
        name: 'БДС',
        rows: ['у е и ш щ к с д з ц б', 'ь я а о ж г т н в м ч', 'ю й ъ э ф х п р л'],
      },
    ],
    alternates: { и: 'ѝ' },
    currencySymbol: '€',
  },
  el: {
    scriptLabel: 'ΑΒΓ',
    arrangements: [
      {
        id: 'greek',
        name: 'Ελληνικά',
        rows: ['; ς ε ρ τ υ θ ι ο π', 'α σ δ φ γ η ξ κ λ', 'ζ χ ψ ω β ν μ'],
      },
    ],
    alternates: { α: 'ά', ε: 'έ', η: 'ή', ι: 'ί ϊ ΐ', ο: 'ό', υ: 'ύ ϋ ΰ', ω: 'ώ' },
    symbolAlternates: { '"': '« »', ';': '·' },
    currencySymbol: '€',
  },
  ka: {
    scriptLabel: 'აბგ',
    arrangements: [
      {
        id: 'georgian',
        name: 'ქართული',
        rows: ['ქ წ ე რ ტ ყ უ ი ო პ', 'ა ს დ ფ გ ჰ ჯ კ ლ', 'ზ ხ ც ვ ბ ნ მ'],
        shiftedRows: ['ქ ჭ ე ღ თ ყ უ ი ო პ', 'ა შ დ ფ გ ჰ ჟ კ ლ', 'ძ ხ ჩ ვ ბ ნ მ'],
      },
    ],
    symbolAlternates: { '"': '„ “' },
    currencySymbol: '₾',
  },
  mk: {
    ...CYRILLIC,
    arrangements: [
      {
        id: 'macedonian',
        name: 'ЉЊЕРТЅ',
        rows: ['љ њ е р т ѕ у и о п ш', 'а с д ф г х ј к л ч ќ', 'з џ ц в б н м ѓ ж'],
      },
    ],
    alternates: { е: 'ѐ', и: 'ѝ' },
    currencySymbol: '€',
  },
  ru: {
    ...CYRILLIC,
    arrangements: [
      {
        id: 'jcuken',
        name: 'ЙЦУКЕН',
        rows: ['й ц у к е н г ш щ з х', 'ф ы в а п р о л д ж э', 'я ч с м и т ь б ю'],
      },
      {
        id: 'phonetic',
        name: 'ЯВЕРТЫ',
        rows: ['я в е р т ы у и о п ю', 'а с д ф г х й к л ш щ', 'з ь ц ж б н м ч э'],
      },
    ],
    alternates: { е: 'ё', ь: 'ъ' },
    currencySymbol: '₽',
  },
  uk: {
    ...CYRILLIC,
    arrangements: [
      {
        id: 'jcuken',
        name: 'ЙЦУКЕН',
        rows: ['й ц у к е н г ш щ з х ї', 'ф і в а п р о л д ж є ʼ', 'я ч с м и т ь б ю'],
      },
    ],
    alternates: { г: 'ґ', і: 'ї', ь: 'ʼ' },
    currencySymbol: '₴',
  },
} satisfies Record<string, LanguageDefinition>;
