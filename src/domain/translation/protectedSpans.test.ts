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
  ['josé@correo.es, иван@почта.рф', ['josé@correo.es', 'иван@почта.рф']],
  ['mail jose\u0301@correo.es', ['jose\u0301@correo.es']],
  ['hi @ana.lópez and @Иван.Петров.', ['@ana.lópez', '@Иван.Петров']],
  ['hi @\u2068Ana López\u2069, bye', ['@\u2068Ana López\u2069']],
  ['#covid-19 #l’été #sun#sea - F#m', ['#covid-19', '#l’été', '#sun#sea']],
  ['try 10.0.0.1:8080/admin or a.berlin/x, 3.50/kg', ['10.0.0.1:8080/admin', 'a.berlin/x']],
  ['看example.com吧', ['example.com']],
  ['https://a.com/x，然后告诉我', ['https://a.com/x']],
  ['https://a.com/xを見て', ['https://a.com/x']],
  ['ana@b.com으로 보내', ['ana@b.com']],
  ['请看https://a.org/wiki/北京。好吗', ['https://a.org/wiki/北京']],
  ['https://a.org/wiki/2020年 です', ['https://a.org/wiki/2020年']],
  ["oh :'( :thumbs_up: at 1:20:30", [":'(", ':thumbs_up:']],
  ['it`s fine, don`t go', []],
])('finds the spans of %j', (text, expected) => {
  expect(findSpanTexts(text)).toEqual(expected);
});
