import { normalizeSearchText } from './searchText';

test.each([' Tiếng  Việt\n', 'TIE\u0302\u0301NG\u00A0VIỆT', 'ｔｉｅｎｇ ｖｉｅｔ'])(
  'normalizes %j like plain text',
  (text) => {
    expect(normalizeSearchText(text)).toBe('tieng viet');
  },
);
