import type { Arrangement } from '../keyboardLayout';

/** Appends `extraKeys[index]` to the right of each row of `base`. */
function extendArrangement(
  base: Arrangement,
  languageTag: string,
  extraKeys: readonly string[],
): Arrangement {
  return {
    id: `${base.id}-${languageTag}`,
    name: `${base.name} (${extraKeys.join(' ').trim().toUpperCase()})`,
    rows: base.rows.map((row, index) => `${row} ${extraKeys[index] ?? ''}`.trim()),
  };
}

export const QWERTY: Arrangement = {
  id: 'qwerty',
  name: 'QWERTY',
  rows: ['q w e r t y u i o p', 'a s d f g h j k l', 'z x c v b n m'],
};

export const QWERTZ: Arrangement = {
  id: 'qwertz',
  name: 'QWERTZ',
  rows: ['q w e r t z u i o p', 'a s d f g h j k l', 'y x c v b n m'],
};

export const AZERTY: Arrangement = {
  id: 'azerty',
  name: 'AZERTY',
  rows: ['a z e r t y u i o p', 'q s d f g h j k l m', "w x c v b n '"],
};

export const DVORAK: Arrangement = {
  id: 'dvorak',
  name: 'Dvorak',
  rows: ["' , . p y f g c r l", 'a o e u i d h t n s', 'q j k x b m w v z'],
};

export const COLEMAK: Arrangement = {
  id: 'colemak',
  name: 'Colemak',
  rows: ['q w f p g j l u y ;', 'a r s t d h n e i o', 'z x c v b k m'],
};

export const TURKISH_Q: Arrangement = {
  id: 'turkish-q',
  name: 'Türkçe Q',
  rows: ['q w e r t y u ı o p ğ ü', 'a s d f g h j k l ş i', 'z x c v b n m ö ç'],
};

export const TURKISH_F: Arrangement = {
  id: 'turkish-f',
  name: 'Türkçe F',
  rows: ['f g ğ ı o d r n h p q w', 'u i e a ü t k m l y ş x', 'j ö v c ç z s b'],
};

export const ALBANIAN = extendArrangement(QWERTZ, 'sq', ['ç', 'ë']);
export const DANISH = extendArrangement(QWERTY, 'da', ['å', 'æ ø']);
export const ESTONIAN = extendArrangement(QWERTY, 'et', ['ü', 'ö ä', 'õ']);
export const GERMAN = extendArrangement(QWERTZ, 'de', ['ü', 'ö ä']);
export const ICELANDIC = extendArrangement(QWERTY, 'is', ['ð', 'æ ö', 'þ']);
export const NORWEGIAN = extendArrangement(QWERTY, 'no', ['å', 'ø æ']);
export const PORTUGUESE = extendArrangement(QWERTY, 'pt', ['', 'ç']);
export const SOUTH_SLAVIC = extendArrangement(QWERTZ, 'hr', ['š', 'č ć', 'đ ž']);
export const SPANISH = extendArrangement(QWERTY, 'es', ['', 'ñ']);
export const SWEDISH = extendArrangement(QWERTY, 'sv', ['å', 'ö ä']);
