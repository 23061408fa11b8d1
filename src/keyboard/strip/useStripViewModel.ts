import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectRemainingLiveCount } from '@/contexts/runtimeSelectors';
import type { WordSuggestions } from '@/domain/typing/editor';

import { useSession, useSessionValue } from '../session/sessionContext';

export interface StripViewModel extends WordSuggestions {
  hasCandidates: boolean;
  /** True under a banner whose action would hide the keyboard and so clear the draft. */
  offersOriginal: boolean;
  /** Null outside Live, and for Pro. */
  remainingLiveCount: number | null;
  pickSuggestion(word: string): void;
  insertOriginal(): void;
  dismissBanner(): void;
}

export function useStripViewModel(): StripViewModel {
  const { runtime, store, targets, typing, message, translationTask } = useSession();
  const suggestions = useStore(
    typing.store,
    useShallow(({ words, willAutocorrect, candidates }) => ({
      words,
      willAutocorrect,
      hasCandidates: candidates.length > 0,
    })),
  );
  const hasDraft = useStore(targets.draftBox.store, ({ text }) => text !== '');
  const { hasDraftBanner, liveCount } = useSessionValue(() => {
    const { mode, banner } = store.getState();
    const hasBanner = banner !== null || translationTask.store.getState().status === 'error';
    return {
      hasDraftBanner: hasBanner && (mode === 'compose' || mode === 'live'),
      liveCount: mode === 'live' ? selectRemainingLiveCount(runtime) : Infinity,
    };
  });

  return {
    ...suggestions,
    offersOriginal: hasDraftBanner && hasDraft,
    remainingLiveCount: Number.isFinite(liveCount) ? liveCount : null,
    pickSuggestion: typing.pickSuggestion,
    insertOriginal: message.insertOriginal,
    dismissBanner() {
      if (store.getState().banner) store.setState({ banner: null });
      else translationTask.resetTranslation();
    },
  };
}
