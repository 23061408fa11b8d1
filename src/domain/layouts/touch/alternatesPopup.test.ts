import { LANGUAGE_CODES } from '@/constants/languages';

import { buildKeyRows } from '../keyRows';
import { getLayout } from '../layoutRegistry';
import { createPopup } from './alternatesPopup';
import { getKeyBounds } from './gridGeometry';

const SIZE = { width: 320, height: 204 };

const cases = LANGUAGE_CODES.flatMap((languageCode) =>
  ['letters', 'symbols', 'moreSymbols'].flatMap((page) => {
    const rows = buildKeyRows({ layout: getLayout(languageCode), fieldType: 'message', page });
    return rows
      .flat()
      .filter((key) => key.alternates?.length > 0)
      .map((key) => ({
        key,
        popup: createPopup(key, getKeyBounds(key, rows.length, SIZE), SIZE.width),
      }));
  }),
);

test('every popup stays inside a 320 dp grid', () => {
  const overflowingCases = cases.filter(
    ({ popup }) => popup.left < 0 || popup.left + popup.cells.length * popup.cellWidth > SIZE.width,
  );

  expect(overflowingCases).toEqual([]);
});

test('every popup opens with the default alternate selected', () => {
  const failingCases = cases.filter(
    ({ key, popup }) =>
      popup.cells[popup.selectedIndex] !== key.alternates[key.defaultAlternateIndex],
  );

  expect(failingCases).toEqual([]);
});
