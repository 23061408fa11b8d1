import { findMatches } from './sourceFiles';

function listMatchingFiles(pattern) {
  return findMatches(['src/keyboard'], pattern).map((location) => location.split(':')[0]);
}

// By default a scroll view consumes the tap and blurs the focused TextInput. All roots share that
// focus, so the keyboard would close while it types into one of Sotto's own fields.
test('every scroll view in the keyboard passes taps to its children', () => {
  expect(listMatchingFiles(/keyboardShouldPersistTaps="always"/)).toEqual(
    listMatchingFiles(/(?<!\w)<(ScrollView|FlatList|SectionList)\b/),
  );
});
