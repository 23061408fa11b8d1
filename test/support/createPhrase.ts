import type { Phrase } from '@/domain/phrases/phrase';

/** The id is derived from `position`, as in a scenario. */
export function createPhrase(text: string, position: number, category = ''): Phrase {
  return { id: `phrase-${position}`, text, category, position, createdAt: '2027-01-01T00:00:00Z' };
}
