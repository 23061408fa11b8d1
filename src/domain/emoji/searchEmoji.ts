import { convertToHiragana } from '../text/kana';
import { normalizeSearchText } from '../text/searchText';
import { UNSPACED_LETTER_RANGES } from '../text/wordSpacing';
import { RECORD_SEPARATOR, TERM_SEPARATOR, type Emoji, type KeywordLanguage } from './emoji';
import { getKeywordLanguage, loadKeywordRecords } from './emojiKeywords';

const MAX_RESULT_COUNT = 60;

/** Emoji that are common in messages, most common first. They win among equally good matches. */
const COMMON_EMOJI =
  '😂 ❤️ 🤣 👍 😭 🙏 😘 🥰 😍 😊 🎉 😁 💕 🥺 😅 🔥 🙄 😆 🤗 😉 🎂 🤔 👏 🙂 😳 🥳 😎 👌 😔 💪 ✨ 👀 😋 😢 💯 🌹 😃 😡 😄 😀 💋 💀 💔 😱 😴 ☀️ 🎁 💩 ✅ 👋 😠 🐶 🐱 ☕ ⭐ 🚗'.split(
    ' ',
  );
const POPULARITY_SCORES: ReadonlyMap<string, number> = new Map(
  COMMON_EMOJI.map((text, rank) => [text, 3 - rank / COMMON_EMOJI.length]),
);

const SCORES = { wholeName: 12, wholeKeyword: 8, wholeWord: 7, prefix: 3, infix: 1, inName: 1.5 };
/** Han and kana are written without spaces, so a match may start anywhere in a keyword. */
const UNSPACED_SCRIPT = new RegExp(`[${UNSPACED_LETTER_RANGES}]`);
/** A word of both languages, such as Spanish "pan", has its local meaning first. */
const LOCAL_LANGUAGE_WEIGHT = 1.1;

const recordsByLanguage = new Map<KeywordLanguage, string[]>();

/** Also ignores punctuation, ligatures, Arabic vowel signs and hamza, and the choice of kana script. */
function normalizeKeywords(text: string): string {
  return normalizeSearchText(convertToHiragana(text).replace(/[-:,.'’“”"()]/g, ' '))
    .replace(/œ/g, 'oe')
    .replace(/ß/g, 'ss')
    .replace(/[\u064b-\u0655]/g, '');
}

/** Every term of a returned record has a `TERM_SEPARATOR` on both sides. */
function getSearchRecords(language: KeywordLanguage): string[] {
  const records =
    recordsByLanguage.get(language) ??
    normalizeKeywords(loadKeywordRecords(language))
      .split(RECORD_SEPARATOR)
      .map((record) => TERM_SEPARATOR + record);
  recordsByLanguage.set(language, records);
  return records;
}

function isWordBoundary(character: string | undefined): boolean {
  return character === ' ' || character === TERM_SEPARATOR;
}

function scoreOccurrence(record: string, term: string, index: number): number {
  const previousCharacter = record[index - 1];
  const nextCharacter = record[index + term.length];
  if (previousCharacter === TERM_SEPARATOR && nextCharacter === TERM_SEPARATOR) {
    return index === 1 ? SCORES.wholeName : SCORES.wholeKeyword;
  }
  if (isWordBoundary(previousCharacter)) {
    return isWordBoundary(nextCharacter) ? SCORES.wholeWord : SCORES.prefix;
  }
  return UNSPACED_SCRIPT.test(term) ? SCORES.infix : 0;
}

/** Returns 0 if `term` does not match `record`. */
function scoreTerm(record: string, term: string): number {
  let bestScore = 0;
  let nameScore = 0;
  for (let index = record.indexOf(term); index >= 0; index = record.indexOf(term, index + 1)) {
    const score = scoreOccurrence(record, term, index);
    const nameLength = record.indexOf(TERM_SEPARATOR, 1) - 1;
    // The more of the name the term covers, the more likely it is the emoji's subject.
    if (score > 0 && index <= nameLength) nameScore = SCORES.inName + term.length / nameLength;
    bestScore = Math.max(bestScore, score);
  }
  return bestScore + nameScore;
}

function scoreRecord(record: string, phrase: string, words: string[]): number {
  const phraseScore = scoreTerm(record, phrase);
  if (phraseScore > 0 || words.length === 1) return phraseScore;
  return Math.min(...words.map((word) => scoreTerm(record, word))) / words.length;
}

/** Searches the English keywords and those of `languageCode`. The best match is first. */
export function searchEmoji(
  catalog: readonly Emoji[],
  query: string,
  languageCode: string,
): Emoji[] {
  const phrase = normalizeKeywords(query);
  if (phrase === '') return [];
  const words = phrase.split(' ');
  const language = getKeywordLanguage(languageCode);
  const englishRecords = getSearchRecords('en');
  const localRecords = language === 'en' ? [] : getSearchRecords(language);
  const matches: { emoji: Emoji; score: number }[] = [];
  for (const emoji of catalog) {
    const englishScore = scoreRecord(englishRecords[emoji.recordIndex] ?? '', phrase, words);
    const localScore = scoreRecord(localRecords[emoji.recordIndex] ?? '', phrase, words);
    const score = Math.max(englishScore, localScore * LOCAL_LANGUAGE_WEIGHT);
    if (score > 0) matches.push({ emoji, score: score + (POPULARITY_SCORES.get(emoji.text) ?? 0) });
  }
  return matches
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => match.emoji);
}
