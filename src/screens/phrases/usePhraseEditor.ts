import { useCallback, useState } from 'react';

import { useRuntime } from '@/contexts/runtime';
import type { Phrase } from '@/domain/phrases/phrase';
import { cleanPhraseDraft, type PhraseDraft } from '@/domain/phrases/phraseDraft';
import { deletePhrase, updatePhrase } from '@/persistence/phraseWrites';

import { addPhrases } from './addPhrases';

const EMPTY_DRAFT: PhraseDraft = { text: '', category: '' };

type EditorStep = 'form' | 'confirmDiscard' | 'confirmDelete';

interface EditorState {
  /** Null for a new phrase. */
  phrase: Phrase | null;
  /** Kept here, so that the form reopens with it after a question. */
  draft: PhraseDraft;
  step: EditorStep;
  hasWriteFailed?: boolean;
}

export interface PhraseEditor {
  /** Null while the editor is closed. */
  state: EditorState | null;
  openEditor(phrase: Phrase | null): void;
  changeDraft(draft: PhraseDraft): void;
  showStep(step: EditorStep): void;
  /** Asks first if the draft has changes. */
  requestClose(): void;
  closeEditor(): void;
  /** The form validates `draft` first. */
  saveDraft(draft: PhraseDraft): void;
  confirmDeletion(): void;
}

function hasChanges({ phrase, draft }: EditorState): boolean {
  const { text, category } = phrase ?? EMPTY_DRAFT;
  return draft.text.trim() !== text || draft.category.trim() !== category;
}

export function usePhraseEditor(): PhraseEditor {
  const runtime = useRuntime();
  const { stores } = runtime;
  const [state, setState] = useState<EditorState | null>(null);

  const openEditor = useCallback((phrase: Phrase | null): void => {
    const { text, category } = phrase ?? EMPTY_DRAFT;
    setState({ phrase, draft: { text, category }, step: 'form' });
  }, []);

  function changeState(changes: Partial<EditorState>): void {
    setState((current) => current && { ...current, hasWriteFailed: false, ...changes });
  }

  /** The form reports a failure itself, because the phone's keyboard would cover a toast. */
  function writeAndClose(write: () => void): void {
    try {
      write();
      setState(null);
    } catch {
      changeState({ step: 'form', hasWriteFailed: true });
    }
  }

  function saveDraft(draft: PhraseDraft): void {
    const phrase = state?.phrase;
    const otherPhrases = stores.phrases.getState().filter(({ id }) => id !== phrase?.id);
    const values = cleanPhraseDraft(draft, otherPhrases);
    writeAndClose(() =>
      phrase ? updatePhrase(stores, { ...phrase, ...values }) : addPhrases(runtime, [values]),
    );
  }

  return {
    state,
    openEditor,
    changeDraft: (draft) => changeState({ draft }),
    showStep: (step) => changeState({ step }),
    requestClose: () =>
      setState((current) =>
        current && hasChanges(current) ? { ...current, step: 'confirmDiscard' } : null,
      ),
    closeEditor: () => setState(null),
    saveDraft,
    confirmDeletion() {
      const phraseId = state?.phrase?.id;
      if (phraseId) writeAndClose(() => deletePhrase(stores, phraseId));
    },
  };
}
