import type { Phrase } from '@/domain/phrases/phrase';
import { removePhrase, replacePhrase } from '@/domain/phrases/phraseList';

import type { Stores } from './stores';

/** Runs before the phrase is written, so that a crash between the two loses only cached text. */
function eraseTranslations({ phraseTranslations }: Stores, phraseId: string): void {
  const translations = phraseTranslations.getState();
  const otherTranslations = translations.filter((translation) => translation.phraseId !== phraseId);
  if (otherTranslations.length < translations.length) {
    phraseTranslations.replaceRecords(otherTranslations);
  }
}

/** Erases the phrase's text and its translations from the files. Throws if a write fails. */
export function deletePhrase(stores: Stores, phraseId: string): void {
  eraseTranslations(stores, phraseId);
  stores.phrases.replaceRecords(removePhrase(stores.phrases.getState(), phraseId));
}

/** Erases the previous text and its translations from the files. Throws if a write fails. */
export function updatePhrase(stores: Stores, editedPhrase: Phrase): void {
  const phrases = stores.phrases.getState();
  const previousPhrase = phrases.find((phrase) => phrase.id === editedPhrase.id);
  if (previousPhrase?.text !== editedPhrase.text) eraseTranslations(stores, editedPhrase.id);
  stores.phrases.replaceRecords(replacePhrase(phrases, editedPhrase));
}
