import {
  KEYWORD_LANGUAGES,
  RECORD_SEPARATOR,
  TERM_SEPARATOR,
  type EmojiCategoryId,
  type EmojiRecord,
  type KeywordLanguage,
} from '@/domain/emoji/emoji';

import { writeGeneratedFile } from './writeGeneratedFile';

interface EmojibaseEntry {
  emoji: string;
  label: string;
  version: number;
  tags?: string[];
  group?: number;
  order?: number;
  /** An array for two people with different skin tones. */
  tone?: number | number[];
  skins?: EmojibaseEntry[];
}

interface CategorizedEntry extends EmojibaseEntry {
  categoryId: EmojiCategoryId;
}

/** Group 2 holds components such as bare skin tones, which are not typed on their own. */
const CATEGORY_IDS_BY_GROUP: Readonly<Record<number, EmojiCategoryId>> = {
  0: 'smileys',
  1: 'people',
  3: 'nature',
  4: 'food',
  5: 'travel',
  6: 'activities',
  7: 'objects',
  8: 'symbols',
  9: 'flags',
};

function readEntries(): CategorizedEntry[] {
  const entries: EmojibaseEntry[] = require('emojibase-data/en/data.json');
  return entries
    .flatMap((entry) => {
      const categoryId = CATEGORY_IDS_BY_GROUP[entry.group ?? -1];
      // Emojibase adds a variation selector even where the emoji form is the default.
      const emoji = entry.emoji.replace(/^(\p{Emoji_Presentation})\ufe0f$/u, '$1');
      return categoryId === undefined ? [] : [{ ...entry, emoji, categoryId }];
    })
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0));
}

function createRecord({ emoji, categoryId, version, skins = [] }: CategorizedEntry): EmojiRecord {
  const variants = skins.filter((skin) => typeof skin.tone === 'number');
  if (variants.length === 0) return [emoji, categoryId, version];
  const skinVersion = Math.max(...variants.map((skin) => skin.version));
  return [emoji, categoryId, version, variants.map((skin) => skin.emoji), skinVersion];
}

/** CLDR derives the names of flags from its names of regions, so its annotations lack them. */
function getFlagName(emoji: string, language: KeywordLanguage): string | undefined {
  if (!/^\p{Regional_Indicator}{2}$/u.test(emoji)) return undefined;
  const letterOffset = 0x1f1e6 - 'A'.charCodeAt(0);
  const regionCode = [...emoji]
    .map((indicator) => String.fromCharCode((indicator.codePointAt(0) ?? 0) - letterOffset))
    .join('');
  const { main } = require(`cldr-localenames-full/main/${language}/territories.json`);
  return main[language].localeDisplayNames.territories[regionCode];
}

function readTerms(entry: EmojibaseEntry, language: KeywordLanguage): string[] {
  if (language === 'en') return [entry.label, ...(entry.tags ?? [])];
  const { annotations } = require(`cldr-annotations-full/annotations/${language}/annotations.json`);
  const annotation = annotations.annotations[entry.emoji.replace(/\ufe0f/g, '')];
  const name = annotation?.tts?.[0] ?? getFlagName(entry.emoji, language) ?? entry.label;
  return [name, ...(annotation?.default ?? [])];
}

export function generateEmojiData(): void {
  const entries = readEntries();
  writeGeneratedFile('emoji/catalog.json', entries.map(createRecord));
  for (const language of KEYWORD_LANGUAGES) {
    const records = entries.map((entry) =>
      [...new Set(readTerms(entry, language))].map((term) => term + TERM_SEPARATOR).join(''),
    );
    writeGeneratedFile(`emoji/keywords/${language}.json`, {
      records: records.join(RECORD_SEPARATOR),
    });
  }
}
