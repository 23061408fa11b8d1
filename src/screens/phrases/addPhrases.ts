import type { Runtime } from '@/contexts/createRuntime';
import { getNextPosition } from '@/domain/lists/ordering';
import type { PhraseDraft } from '@/domain/phrases/phraseDraft';

/** Appends `drafts` to the saved phrases. Throws if the write fails. */
export function addPhrases({ stores, services }: Runtime, drafts: readonly PhraseDraft[]): void {
  const firstPosition = getNextPosition(stores.phrases.getState());
  const createdAt = services.clock.getNow().toISOString();
  stores.phrases.saveRecords(
    drafts.map((draft, index) => ({
      ...draft,
      id: services.crypto.createId(),
      position: firstPosition + index,
      createdAt,
    })),
  );
}
