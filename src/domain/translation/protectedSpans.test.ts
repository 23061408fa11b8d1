import { findProtectedSpans } from './protectedSpans';

function findSpanTexts(text) {
  return findProtectedSpans(text).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['(see https://en.wikipedia.org/wiki/Go_(game)).', ['https://en.wikipedia.org/wiki/Go_(game)']],
  ['open HTTPS://EXAMPLE.COM/A#b, then', ['HTTPS://EXAMPLE.COM/A#b']],
  ['open example.com or sotto.app.', ['example.com', 'sotto.app']],
  ['open tg://resolve?domain=x now', ['tg://resolve?domain=x']],
  ['请看https://example.com/a', ['https://example.com/a']],
  ['mail ana.b+x@mail.technology.', ['ana.b+x@mail.technology']],
  ['hi @ana.lopez, @bob@mastodon.social.', ['@ana.lopez', '@bob@mastodon.social']],
  ['#día #नमस्ते #東京', ['#día', '#नमस्ते', '#東京']],
  ['use ``a ` b`` or `c`', ['``a ` b``', '`c`']],
  ['go 🏴󠁧󠁢󠁳󠁣󠁴󠁿👩🏽‍💻 #️⃣ :D', ['🏴󠁧󠁢󠁳󠁣󠁴󠁿👩🏽‍💻', '#️⃣', ':D']],
  ['hola amig@s, C# costs 3.50 at 7:45', []],
])('finds the spans of %j', (text, expected) => {
  expect(findSpanTexts(text)).toEqual(expected);
});
