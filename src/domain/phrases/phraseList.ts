import { assignPositions, moveItem } from '../lists/ordering';
import { getCategoryKey, groupPhrases } from './categories';
import type { Phrase } from './phrase';

/** Headers and phrases share one list, so that a phrase can be dragged into another category. */
export type PhraseListItem =
  | { kind: 'header'; key: string; category: string }
  | { kind: 'phrase'; key: string; phrase: Phrase; isFirst: boolean; isLast: boolean };

export function createPhraseListItems(phrases: readonly Phrase[]): PhraseListItem[] {
  return groupPhrases(phrases).flatMap((group): PhraseListItem[] => [
    { kind: 'header', key: `header:${group.category}`, category: group.category },
    ...group.phrases.map((phrase, index) => ({
      kind: 'phrase' as const,
      key: phrase.id,
      phrase,
      isFirst: index === 0,
      isLast: index === group.phrases.length - 1,
    })),
  ]);
}

/** Returns all phrases. The moved one takes the category of the header above `toIndex`. */
export function movePhrase(
  items: readonly PhraseListItem[],
  fromIndex: number,
  toIndex: number,
): Phrase[] {
  const phrases: Phrase[] = [];
  let category = '';
  // Index 0 is the first header, which no phrase can precede.
  for (const item of moveItem(items, fromIndex, Math.max(1, toIndex))) {
    if (item.kind === 'header') category = item.category;
    else
      phrases.push(item.phrase.category === category ? item.phrase : { ...item.phrase, category });
  }
  return assignPositions(phrases);
}

/** Positions can interleave categories, so removing a phrase could otherwise reorder the groups. */
function sortByGroup(phrases: readonly Phrase[]): Phrase[] {
  return groupPhrases(phrases).flatMap((group) => group.phrases);
}

export function removePhrase(phrases: readonly Phrase[], phraseId: string): Phrase[] {
  return assignPositions(sortByGroup(phrases).filter((phrase) => phrase.id !== phraseId));
}

/** A phrase whose category changed goes to the end of that category. */
export function replacePhrase(phrases: readonly Phrase[], editedPhrase: Phrase): Phrase[] {
  const { id, category } = editedPhrase;
  const previousCategory = phrases.find((phrase) => phrase.id === id)?.category ?? '';
  return assignPositions(
    getCategoryKey(previousCategory) === getCategoryKey(category)
      ? phrases.map((phrase) => (phrase.id === id ? editedPhrase : phrase))
      : [...removePhrase(phrases, id), editedPhrase],
  );
}
