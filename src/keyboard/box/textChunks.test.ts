import { splitIntoChunks } from './textChunks';

const TEXT = 'The train is about ten minutes late. 火车晚点了。'.repeat(20);

function splitAfterCursor(cursor) {
  return splitIntoChunks({ text: TEXT.slice(cursor), start: cursor - TEXT.length });
}

test('the chunks add up to the text', () => {
  const chunks = splitIntoChunks({ text: TEXT, start: 0 });

  expect(chunks.map(({ text }) => text).join('')).toBe(TEXT);
});

test('a character typed at the end changes only the last chunk', () => {
  const chunks = splitIntoChunks({ text: TEXT, start: 0 });

  expect(splitIntoChunks({ text: `${TEXT}a`, start: 0 }).slice(0, -1)).toEqual(chunks.slice(0, -1));
});

test('a cursor step changes only the first chunk after the cursor', () => {
  expect(splitAfterCursor(101).slice(1)).toEqual(splitAfterCursor(100).slice(1));
});
