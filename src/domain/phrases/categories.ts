import type { Phrase } from './phrase';

export interface PhraseGroup {
  /** Empty for the phrases that have no category. */
  category: string;
  phrases: Phrase[];
}

export function cleanCategory(category: string): string {
  return category.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two categories with the same key are the same category. */
export function getCategoryKey(category: string): string {
  // Upper-casing first also equates ß with ss, and ς with σ.
  return cleanCategory(category).toUpperCase().toLowerCase();
}

/** The groups are in the order of their first phrases, whose spelling they take. */
export function groupPhrases(phrases: readonly Phrase[]): PhraseGroup[] {
  const groupsByKey = new Map<string, PhraseGroup>();
  for (const phrase of phrases) {
    const key = getCategoryKey(phrase.category);
    const group = groupsByKey.get(key) ?? { category: cleanCategory(phrase.category), phrases: [] };
    group.phrases.push(phrase);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}
