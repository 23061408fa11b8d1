import { createSortedTable, findTableRows, findTableValue } from './sortedTable';

const valuesByKey = new Map([
  ['b', '2'],
  ['a', '1'],
  ['cat', '3'],
  ['cow', '4'],
]);
const table = createSortedTable(valuesByKey);

test.each([...valuesByKey])('finds the value of %s', (key, expected) => {
  expect(findTableValue(table, key)).toBe(expected);
});

test('returns an empty value for a prefix of a key', () => {
  expect(findTableValue(table, 'ca')).toBe('');
});

test.each(['A', 'ab', 'cats', 'z'])('returns null for the missing key %s', (key) => {
  expect(findTableValue(table, key)).toBeNull();
});

test('finds every row whose key has a prefix', () => {
  expect(findTableRows(table, 'c')).toEqual([
    ['cat', '3'],
    ['cow', '4'],
  ]);
});
