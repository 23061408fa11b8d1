import { getEmojiCatalog } from './emojiCatalog';
import { createEmojiGridLayout, getSectionIdAt } from './emojiGrid';
import { choosePreferredVariants } from './emojiHistory';

const choices = choosePreferredVariants(getEmojiCatalog(15), {});
const { rows, sections } = createEmojiGridLayout([], choices, 7);

test('lays out every emoji once, in order', () => {
  expect(rows.flatMap((row) => row.choices)).toEqual(choices);
});

test('starts each row where the previous row ends', () => {
  expect(rows.slice(1).map((row) => row.offset)).toEqual(
    rows.slice(0, -1).map((row) => row.offset + row.height),
  );
});

test('puts recent emoji in the first section', () => {
  expect(createEmojiGridLayout([choices[9]], choices, 7).rows[0]).toMatchObject({
    sectionId: 'recent',
    choices: [choices[9]],
  });
});

test('finds each section at its offset', () => {
  expect(sections.map(({ offset }) => getSectionIdAt(sections, offset))).toEqual(
    sections.map(({ id }) => id),
  );
});
